// Queries the bundled reciters.
import { type Language, LANGUAGES } from '../i18n/languages';
import type { Database } from '../sqlite/database';

export interface Reciter {
  /** The reciter's directory name on the audio host. */
  id: string;
  name: string;
  nameArabic: string;
}

/** The first reciter is the default. Empty in a production asset built without MEDIA_DIR. */
export function getReciters(database: Database): Promise<Reciter[]> {
  return database.getAllAsync<Reciter>(
    'SELECT id, name, name_arabic AS nameArabic FROM reciters ORDER BY position',
    [],
  );
}

export function getReciterName(reciter: Reciter, language: Language): string {
  return LANGUAGES[language].script === 'arabic' ? reciter.nameArabic : reciter.name;
}
