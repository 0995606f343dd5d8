// Queries the text of ayahs: Arabic words, transliteration, translation and notes.
import type { Language } from '../i18n/languages';
import type { Database } from '../sqlite/database';
import { type AyahKey, type AyahReference, formatAyahKey, getAyahAtIndex } from './ayah';
import type { EditionCredit } from './credits';
import { type NumberedText, parseNotes, parseTranslation } from './translationText';

/** Separates the words in a stored ayah. A word can itself contain a space. */
export const WORD_SEPARATOR = '|';

/** The Quran font has one character for each medallion, from 1 to 286. */
const FIRST_MEDALLION_CODE_POINT = 0xfc00;
const MEDALLION_PATTERN = /[\ufc00-\ufd1d]/g;

interface Word {
  /** Renders correctly only in the Quran font. */
  arabic: string;
  transliteration: string;
  /** In English, whatever the requested language. */
  meaning: string;
}

export interface Translation extends EditionCredit {
  id: number;
  /** Plain text, without the ayah's own number or note marks. */
  text: string;
  /** `text`, split where a note's mark stands. */
  parts: NumberedText[];
  hasNotes: boolean;
  language: Language;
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

interface AyahRow extends EditionCredit {
  ayahIndex: number;
  words: string;
  transliterations: string;
  meanings: string;
  translationId: number;
  text: string;
  hasNotes: 0 | 1;
  language: Language;
}

const AYAHS_SQL = `
  SELECT ayah_index AS ayahIndex, words, transliterations, meanings,
    id AS translationId, text, has_notes AS hasNotes, language, translator, source, version
  FROM editions
  JOIN ayahs ON ayah_index BETWEEN ? AND ?
  JOIN translations ON translations.id = editions.first_translation_id + ayah_index
  WHERE language = COALESCE((SELECT language FROM editions WHERE language = ?), 'en')
  ORDER BY ayah_index`;

function createTranslation(row: AyahRow, ayah: number, requestedLanguage: Language): Translation {
  const parts = parseTranslation(row.text, ayah);
  return {
    id: row.translationId,
    text: parts
      .map((part) => part.text)
      .join('')
      .trim(),
    parts,
    hasNotes: row.hasNotes === 1,
    language: row.language,
    translator: row.translator,
    source: row.source,
    version: row.version,
    isFallback: row.language !== requestedLanguage,
  };
}

function createAyah(row: AyahRow, requestedLanguage: Language): Ayah {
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
      requestedLanguage === 'ar' ? null : createTranslation(row, reference.ayah, requestedLanguage),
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

/** Returns the paragraphs of a translation's notes. */
export async function getNotes(
  notesDatabase: Database,
  translationId: number,
): Promise<NumberedText[]> {
  const row = await notesDatabase.getFirstAsync<{ text: string }>(
    'SELECT text FROM notes WHERE translation_id = ?',
    [translationId],
  );
  return row ? parseNotes(row.text) : [];
}

/**
 * Returns the character that only the Quran font draws as the numbered medallion after an ayah.
 * The font also forms medallions from digits, but older Android versions reverse those first.
 */
export function formatAyahMedallion(ayah: number): string {
  return String.fromCharCode(FIRST_MEDALLION_CODE_POINT + ayah - 1);
}

/** Replaces each medallion with its number, because a screen reader would speak it as letters. */
export function replaceMedallions(text: string): string {
  return text.replace(MEDALLION_PATTERN, (medallion) =>
    String(medallion.charCodeAt(0) - FIRST_MEDALLION_CODE_POINT + 1),
  );
}
