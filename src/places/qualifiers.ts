// Recognises the regions and countries beside a city's name, as in "Portland, Maine, USA".
import type { Database } from '../sqlite/database';
import { getPrefixRange } from './searchKey';

/** A run of the query's words that names an area. */
export interface Qualifier {
  /** A country code such as "US", or a region code such as "US.ME". */
  areaCode: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** False when the query ends before the area's name does. */
  isComplete: boolean;
}

interface AreaName {
  searchKey: string;
  areaCode: string;
}

/** One letter starts hundreds of area names, and selects among none. */
const MIN_WORD_LENGTH = 2;
const INCOMPLETE_WORD_SCORE = 0.5;

function matchAreaName(words: string[], startIndex: number, area: AreaName): Qualifier[] {
  const { searchKey, areaCode } = area;
  for (let endIndex = startIndex + 1; endIndex <= words.length; endIndex++) {
    const phrase = words.slice(startIndex, endIndex).join('');
    if (!searchKey.startsWith(phrase)) return [];
    if (searchKey === phrase) return [{ areaCode, startIndex, endIndex, isComplete: true }];
  }
  return [{ areaCode, startIndex, endIndex: words.length, isComplete: false }];
}

/** `words` are search keys. A single word is never a qualifier, because it names the city. */
export async function findQualifiers(database: Database, words: string[]): Promise<Qualifier[]> {
  const starts = words
    .map((word, index) => ({ word, index }))
    .filter(({ word }) => word.length >= MIN_WORD_LENGTH);
  if (words.length === 1 || starts.length === 0) return [];

  const conditions = starts.map(() => 'search_key BETWEEN ? AND ?').join(' OR ');
  const areaNames = await database.getAllAsync<AreaName>(
    `SELECT search_key AS searchKey, area_code AS areaCode FROM area_names WHERE ${conditions}`,
    starts.flatMap(({ word }) => getPrefixRange(word)),
  );
  return starts.flatMap(({ index }) =>
    areaNames.flatMap((area) => matchAreaName(words, index, area)),
  );
}

/** Counts the words that `qualifiers` cover, each once. A word of an incomplete one counts less. */
export function countCoveredWords(qualifiers: Qualifier[]): number {
  const wordScores = new Map<number, number>();
  for (const { startIndex, endIndex, isComplete } of qualifiers) {
    const score = isComplete ? 1 : INCOMPLETE_WORD_SCORE;
    for (let index = startIndex; index < endIndex; index++) {
      wordScores.set(index, Math.max(wordScores.get(index) ?? 0, score));
    }
  }
  return [...wordScores.values()].reduce((sum, score) => sum + score, 0);
}
