// Queries the surahs' names and metadata.
import { type Language, LANGUAGES } from '../i18n/languages';
import type { Database } from '../sqlite/database';

export interface Surah {
  number: number;
  /** Ordinary Arabic text, not in the Quran font's encoding. */
  nameArabic: string;
  nameTransliterated: string;
  /** The name's meaning, in the languages that have one bundled. */
  meanings: Partial<Record<Language, string>>;
  revelation: 'meccan' | 'medinan';
}

type SurahRow = Omit<Surah, 'meanings'> & { meanings: string };

const SURAHS_SQL = `
  SELECT number, name_arabic AS nameArabic, name_transliterated AS nameTransliterated,
    meanings, revelation
  FROM surahs ORDER BY number`;

/** Returns all 114 surahs in order. */
export async function getSurahs(database: Database): Promise<Surah[]> {
  const rows = await database.getAllAsync<SurahRow>(SURAHS_SQL, []);
  return rows.map((row) => ({ ...row, meanings: JSON.parse(row.meanings) }));
}

export function getSurahName(surah: Surah, language: Language): string {
  return LANGUAGES[language].script === 'arabic' ? surah.nameArabic : surah.nameTransliterated;
}
