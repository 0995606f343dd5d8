// Checks that a built content database has the reciters and translations that a release requires.
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import { TRANSLATION_LANGUAGES } from '../content/translations/edition';
import { SURAH_COUNT } from '../src/quran/ayah';
import { getAudioPath } from '../src/services/audioHost';

function queryRows(database: Database, sql: string): SqlValue[][] {
  return database.exec(sql)[0]?.values ?? [];
}

function findReciterErrors(database: Database): string[] {
  if (queryRows(database, 'SELECT id FROM reciters').length === 0) {
    return ['No reciter is bundled. Set MEDIA_DIR to a directory with recitations/<reciter>/.'];
  }
  // The content build stores a null byte_count for an audio file that does not exist.
  const incompleteReciters = queryRows(
    database,
    `SELECT reciter_id, COUNT(*), MIN(surah) FROM timelines
     WHERE byte_count IS NULL GROUP BY reciter_id`,
  );
  return incompleteReciters.map(([reciterId, missingCount, firstSurah]) => {
    const firstPath = getAudioPath({ reciterId: String(reciterId), surah: Number(firstSurah) });
    return `Reciter "${reciterId}" lacks ${missingCount} of ${SURAH_COUNT} audio files, starting with MEDIA_DIR/${firstPath}.`;
  });
}

function findTranslationErrors(database: Database): string[] {
  const suppliedLanguages = queryRows(
    database,
    'SELECT language FROM editions WHERE NOT is_packaged',
  ).flat();
  return TRANSLATION_LANGUAGES.filter((language) => !suppliedLanguages.includes(language)).map(
    (language) =>
      `Translation "${language}" is not supplied, and a release takes no packaged edition. Add MEDIA_DIR/translations/${language}.csv.`,
  );
}

/** Returns one message for each reciter or translation that `databaseBytes` lacks. */
export async function findContentErrors(databaseBytes: Uint8Array): Promise<string[]> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(databaseBytes);
  try {
    return [...findReciterErrors(database), ...findTranslationErrors(database)];
  } finally {
    database.close();
  }
}
