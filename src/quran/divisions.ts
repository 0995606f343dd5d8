// The division of the Quran into pages and into juz.
import type { Database } from '../sqlite/database';
import { type AyahReference, getAyahAtIndex } from './ayah';

/** The index of the first ayah of each page, or of each juz, in order. */
export type DivisionStarts = number[];

export interface Divisions {
  pages: DivisionStarts;
  juz: DivisionStarts;
}

async function getStarts(database: Database, table: keyof Divisions): Promise<DivisionStarts> {
  const rows = await database.getAllAsync<{ ayahIndex: number }>(
    `SELECT first_ayah_index AS ayahIndex FROM ${table} ORDER BY number`,
    [],
  );
  return rows.map((row) => row.ayahIndex);
}

export async function getDivisions(database: Database): Promise<Divisions> {
  return { pages: await getStarts(database, 'pages'), juz: await getStarts(database, 'juz') };
}

/** Returns the number, from 1, of the page or juz that contains `ayahIndex`. */
export function findDivisionNumber(starts: DivisionStarts, ayahIndex: number): number {
  return starts.findLastIndex((startIndex) => startIndex <= ayahIndex) + 1;
}

/** Throws a RangeError unless `number` is the number of a page or juz in `starts`. */
export function getFirstAyah(starts: DivisionStarts, number: number): AyahReference {
  const ayahIndex = starts[number - 1];
  if (ayahIndex === undefined) {
    throw new RangeError(`number must be an integer from 1 to ${starts.length}, got ${number}.`);
  }
  return getAyahAtIndex(ayahIndex);
}
