// The audio that the stand-in host serves for a surah with no file in MEDIA_DIR.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database } from 'sql.js';

import { decodeTimings } from '../../src/quran/timeline';
import { createTickAudio } from './tickAudio';

const DATABASE_PATH = path.join(__dirname, 'generated', 'content.db');
const TIMINGS_SQL = 'SELECT timings FROM timelines WHERE reciter_id = ? AND surah = ?';

let connection: Promise<Database> | undefined;

/** Returns an MP3 that follows the bundled timeline, or null for an unknown reciter or surah. */
export async function getTestAudio(reciterId: string, surah: number): Promise<Buffer | null> {
  connection ??= initSqlJs().then((sqlJs) => new sqlJs.Database(readFileSync(DATABASE_PATH)));
  const [result] = (await connection).exec(TIMINGS_SQL, [reciterId, surah]);
  const timings = result?.values[0]?.[0];
  return typeof timings === 'string' ? createTickAudio(decodeTimings(timings)) : null;
}
