// The attribution of the bundled content.
import type { Language } from '../i18n/languages';
import type { Database } from '../sqlite/database';
import { getReciters, type Reciter } from './reciters';

interface SourceCredit {
  subject: 'text' | 'font' | 'layout' | 'timings' | 'cities';
  /** Proper names only, so it needs no translation. */
  name: string;
  /** Null where the rights holder's own terms apply. */
  license: string | null;
}

export interface EditionCredit {
  /** The translator or the publisher. */
  translator: string;
  source: string | null;
  version: string | null;
}

interface TranslationCredit extends EditionCredit {
  language: Language;
}

export interface Credits {
  sources: SourceCredit[];
  translations: TranslationCredit[];
  reciters: Reciter[];
}

const KING_FAHD_COMPLEX = 'King Fahd Glorious Quran Printing Complex';

const SOURCES: SourceCredit[] = [
  { subject: 'text', name: KING_FAHD_COMPLEX, license: null },
  { subject: 'font', name: `KFGQPC Uthmanic Script Hafs, ${KING_FAHD_COMPLEX}`, license: null },
  {
    subject: 'layout',
    name: 'holy-quran-word-by-word-full-data, quran-meta, quran-json',
    license: 'ISC, MIT, CC BY-SA 4.0',
  },
  { subject: 'timings', name: 'Quranic Universal Library, Tarteel', license: null },
  { subject: 'cities', name: 'GeoNames.org', license: 'CC BY 4.0' },
];

/** Returns a line such as "Helmi Nasr · QuranEnc.com · v1.4.1-csv.1". */
export function formatEditionCredit({ translator, source, version }: EditionCredit): string {
  // In right-to-left text, a line break between these two would put both dots side by side.
  const release = [source, version].filter(Boolean).join('\u00a0·\u00a0');
  return release ? `${translator} · ${release}` : translator;
}

export async function getCredits(database: Database): Promise<Credits> {
  const translations = await database.getAllAsync<TranslationCredit>(
    'SELECT language, translator, source, version FROM editions ORDER BY language',
    [],
  );
  return { sources: SOURCES, translations, reciters: await getReciters(database) };
}
