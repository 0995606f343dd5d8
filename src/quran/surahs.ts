// Queries the surahs' names and metadata.
import { type Language, LANGUAGES } from '../i18n/languages';
import type { Database } from '../sqlite/database';

export interface Surah {
  number: number;
  /** Ordinary Arabic text, not in the Quran font's encoding. */
  nameArabic: string;
  nameTransliterated: string;
  /** The name in each language that has its own script or spelling for it. */
  localNames: Partial<Record<Language, string>>;
  revelation: 'meccan' | 'medinan';
}

type SurahRow = Omit<Surah, 'localNames'> & { localNames: string };

const SURAHS_SQL = `
  SELECT number, name_arabic AS nameArabic, name_transliterated AS nameTransliterated,
    local_names AS localNames, revelation
  FROM surahs ORDER BY number`;

/** Returns all 114 surahs in order. */
export async function getSurahs(database: Database): Promise<Surah[]> {
  const rows = await database.getAllAsync<SurahRow>(SURAHS_SQL, []);
  return rows.map((row) => ({ ...row, localNames: JSON.parse(row.localNames) }));
}

export function getSurahName(surah: Surah, language: Language): string {
  if (LANGUAGES[language].script === 'arabic') return surah.nameArabic;
  return surah.localNames[language] ?? surah.nameTransliterated;
}
