// Resolves the stored reciter preference against the bundled reciters.
import { getReciters, type Reciter } from '../quran/reciters';
import { getSurahTimeline, type SurahTimeline } from '../quran/timeline';
import type { Database } from '../sqlite/database';

/** `getReciterTimeline`, bound to a database. */
export type TimelineQuery = (
  reciterId: string | null,
  surah: number,
) => Promise<SurahTimeline | null>;

/** Falls back to the first reciter when `reciterId` is null or no longer bundled. */
export function resolveReciter(reciters: Reciter[], reciterId: string | null): Reciter | undefined {
  return reciters.find(({ id }) => id === reciterId) ?? reciters[0];
}

export async function getReciterTimeline(
  database: Database,
  reciterId: string | null,
  surah: number,
): Promise<SurahTimeline | null> {
  const reciter = resolveReciter(await getReciters(database), reciterId);
  return reciter ? getSurahTimeline(database, reciter.id, surah) : null;
}
