// The attribution of the bundled content.
import type { Language } from '../i18n/languages';
import type { Database } from '../sqlite/database';
import { getReciters, type Reciter } from './reciters';

interface SourceCredit {
  subject: 'text' | 'font' | 'layout' | 'translations' | 'timings' | 'cities';
  /** Proper names only, so it needs no translation. */
  name: string;
  /** Null where the rights holder's own terms apply. */
  license: string | null;
}

interface TranslationCredit {
  language: Language;
  translator: string;
}

export interface Credits {
  sources: SourceCredit[];
  translations: TranslationCredit[];
  reciters: Reciter[];
}

const KING_FAHD_COMPLEX = 'King Fahd Glorious Quran Printing Complex';

const SOURCES: SourceCredit[] = [
  { subject: 'text', name: `${KING_FAHD_COMPLEX}, quran-json`, license: 'CC BY-SA 4.0' },
  { subject: 'font', name: `KFGQPC Uthmanic Script Hafs, ${KING_FAHD_COMPLEX}`, license: null },
  { subject: 'layout', name: 'holy-quran-word-by-word-full-data, quran-meta', license: 'ISC, MIT' },
  { subject: 'translations', name: 'Tanzil.net, quran-json, holy-quran', license: null },
  { subject: 'timings', name: 'Quranic Universal Library, Tarteel', license: null },
  { subject: 'cities', name: 'GeoNames.org', license: 'CC BY 4.0' },
];

export async function getCredits(database: Database): Promise<Credits> {
  const translations = await database.getAllAsync<TranslationCredit>(
    'SELECT language, translator FROM editions ORDER BY language',
    [],
  );
  return { sources: SOURCES, translations, reciters: await getReciters(database) };
}
