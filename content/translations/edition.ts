// A translation of the whole Quran, as the build holds it.
import { type Language, LANGUAGE_CODES } from '../../src/i18n/languages';
import type { EditionCredit } from '../../src/quran/credits';

export const TRANSLATION_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== 'ar');

export interface TranslatedAyah {
  text: string;
  /** Empty when the ayah has none. */
  notes: string;
}

export interface Edition extends EditionCredit {
  language: Language;
  /** The file's own header or comments. */
  information: string;
  /** True for an edition from an npm package, which comes with no right to publish it. */
  isPackaged: boolean;
  /** By ayah index. */
  ayahs: TranslatedAyah[];
}

export type EditionFile = Omit<Edition, 'language' | 'isPackaged'>;
