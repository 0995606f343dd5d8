// Queries the text of ayahs: Arabic words, transliteration and translation.
import { localizeDigits } from '../i18n/digits';
import type { Language } from '../i18n/languages';
import type { Database } from '../sqlite/database';
import { type AyahKey, type AyahReference, formatAyahKey, getAyahAtIndex } from './ayah';

/** Separates the words in a stored ayah. A word can itself contain a space. */
export const WORD_SEPARATOR = '|';

interface Word {
  /** Renders correctly only in the Quran font. */
  arabic: string;
  transliteration: string;
  /** In English, whatever the requested language. */
  meaning: string;
}

interface Translation {
  text: string;
  language: Language;
  translator: string;
  /** True when the requested language is not bundled and `text` is the English translation. */
  isFallback: boolean;
}

export interface Ayah extends AyahReference {
  key: AyahKey;
  index: number;
  /** Word number n, as timelines count it, is `words[n - 1]`. */
  words: Word[];
  /** Null in Arabic. */
  translation: Translation | null;
}

interface AyahRow {
  ayahIndex: number;
  words: string;
  transliterations: string;
  meanings: string;
  text: string;
  language: Language;
  translator: string;
}

const AYAHS_SQL = `
  SELECT ayah_index AS ayahIndex, words, transliterations, meanings, text, language, translator
  FROM editions
  JOIN ayahs ON ayah_index BETWEEN ? AND ?
  JOIN translations ON translations.id = editions.first_translation_id + ayah_index
  WHERE language = COALESCE((SELECT language FROM editions WHERE language = ?), 'en')
  ORDER BY ayah_index`;

function createAyah(row: AyahRow, requestedLanguage: Language): Ayah {
  const { text, language, translator } = row;
  const reference = getAyahAtIndex(row.ayahIndex);
  const transliterations = row.transliterations.split(WORD_SEPARATOR);
  const meanings = row.meanings.split(WORD_SEPARATOR);
  return {
    ...reference,
    key: formatAyahKey(reference),
    index: row.ayahIndex,
    words: row.words.split(WORD_SEPARATOR).map((arabic, index) => ({
      arabic,
      transliteration: transliterations[index] ?? '',
      meaning: meanings[index] ?? '',
    })),
    translation:
      requestedLanguage === 'ar'
        ? null
        : { text, language, translator, isFallback: language !== requestedLanguage },
  };
}

/** Returns the ayahs from `firstIndex` to `lastIndex`, inclusive. */
export async function getAyahs(
  database: Database,
  firstIndex: number,
  lastIndex: number,
  language: Language,
): Promise<Ayah[]> {
  const rows = await database.getAllAsync<AyahRow>(AYAHS_SQL, [firstIndex, lastIndex, language]);
  return rows.map((row) => createAyah(row, language));
}

/** Returns the text that the Quran font draws as the numbered medallion after an ayah. */
export function formatAyahMedallion(ayah: number): string {
  return localizeDigits(String(ayah), 'ar');
}
