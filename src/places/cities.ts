// Offline city search and reverse lookup in the bundled GeoNames list.
import type { Language } from '../i18n/languages';
import type { Coordinates, Location } from '../prayer/types';
import type { Database } from '../sqlite/database';
import { decodeSpellings } from './cityEncoding';
import { type City, type NameMatch, queryCitiesByName, queryNearestTown } from './cityQueries';
import { countCoveredWords, findQualifiers, type Qualifier } from './qualifiers';
import { createSearchKey } from './searchKey';

interface Search {
  database: Database;
  /** The search key of each word of the query. */
  words: string[];
  allQualifiers: Qualifier[];
  language: Language;
  signal?: AbortSignal;
}

interface Candidate {
  match: NameMatch;
  /** How many of the query's words the city's name, region and country account for. */
  matchedWordCount: number;
}

export const MAX_QUERY_LENGTH = 100;
/** Bounds the SQL queries of one search. Later words are ignored. */
const MAX_WORD_COUNT = 12;
const MAX_RESULT_COUNT = 10;
/** The cities among which a qualifier selects. The most common name has fewer. */
const MAX_CANDIDATE_COUNT = 100;
const WORD_SEPARATORS = /[\s,،;/()-]+/;

/** The device's time zone applies to a position if it has a town within this distance. */
const DEVICE_ZONE_RADIUS_KM = 100;
/** A small radius reads few rows, so it is tried first. The last one covers the Earth. */
const SEARCH_RADII_KM = [50, 500, 30_000];

function isInArea({ regionCode, countryCode }: NameMatch, { areaCode }: Qualifier): boolean {
  return areaCode === regionCode || areaCode === countryCode;
}

/** Reads the words as a name followed by qualifiers, from the longest name to the shortest. */
async function matchLeadingName(search: Search): Promise<Candidate[]> {
  const { database, words, allQualifiers, language, signal } = search;
  const candidates: Candidate[] = [];

  for (let nameWordCount = words.length; nameWordCount > 0 && !signal?.aborted; nameWordCount--) {
    const qualifiers = allQualifiers.filter(({ startIndex }) => startIndex >= nameWordCount);
    // "Salem OR" also starts other names. After a first match, a shorter name counts only if it is
    // whole and its own region or country follows it.
    const isFirstMatch = candidates.length === 0;
    const isFollowedByArea = qualifiers.some(
      ({ startIndex, isComplete }) => startIndex === nameWordCount && isComplete,
    );
    if (!isFirstMatch && !isFollowedByArea) continue;

    const matches = await queryCitiesByName(database, {
      searchKey: words.slice(0, nameWordCount).join(''),
      isPrefix: isFirstMatch,
      language,
      maxCityCount: qualifiers.length > 0 ? MAX_CANDIDATE_COUNT : MAX_RESULT_COUNT,
    });
    for (const match of matches) {
      const areaWordCount = countCoveredWords(
        qualifiers.filter((qualifier) => isInArea(match, qualifier)),
      );
      if (isFirstMatch || areaWordCount > 0) {
        candidates.push({ match, matchedWordCount: nameWordCount + areaWordCount });
      }
    }
  }
  return candidates;
}

/** Reads the words as an area followed by the whole name of its city, as in "Pakistan Lahore". */
async function matchTrailingName(search: Search): Promise<Candidate[]> {
  const { database, words, allQualifiers, language, signal } = search;
  const areas = allQualifiers.filter(
    ({ startIndex, endIndex }) => startIndex === 0 && endIndex < words.length,
  );
  if (areas.length === 0 || signal?.aborted) return [];

  const nameStartIndex = Math.max(...areas.map(({ endIndex }) => endIndex));
  const matches = await queryCitiesByName(database, {
    searchKey: words.slice(nameStartIndex).join(''),
    isPrefix: false,
    language,
    maxCityCount: MAX_CANDIDATE_COUNT,
  });
  return matches
    .filter((match) => areas.some((area) => isInArea(match, area)))
    .map((match) => ({ match, matchedWordCount: words.length }));
}

function countCommonLetters(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

/** Of the spellings that share the matched key, such as Koln and Köln, the nearest to `query`. */
function selectSpelling({ city, spellings, searchKey }: NameMatch, query: string): string {
  if (spellings === null) return city;
  const typedText = query.trim().normalize().toLowerCase();
  const getSimilarity = (spelling: string) => countCommonLetters(spelling.toLowerCase(), typedText);
  return decodeSpellings(spellings, searchKey).reduce((best, spelling) =>
    getSimilarity(spelling) > getSimilarity(best) ? spelling : best,
  );
}

/**
 * Finds cities by a prefix of any of their names, and names each as it was typed. The other
 * words rank the results by region and country, and never remove one. Returns no cities for a
 * `query` over `MAX_QUERY_LENGTH`. Once `signal` is aborted, it starts no further SQL query.
 */
export async function searchCities(
  database: Database,
  query: string,
  language: Language,
  signal?: AbortSignal,
): Promise<City[]> {
  if (query.length > MAX_QUERY_LENGTH || signal?.aborted) return [];
  const allWords = query.split(WORD_SEPARATORS).map(createSearchKey).filter(Boolean);
  const words = allWords.slice(0, MAX_WORD_COUNT);
  const allQualifiers = await findQualifiers(database, words);
  const search = { database, words, allQualifiers, language, signal };
  const candidates = [...(await matchLeadingName(search)), ...(await matchTrailingName(search))];
  candidates.sort(
    (first, second) =>
      second.matchedWordCount - first.matchedWordCount || second.match.score - first.match.score,
  );

  const cities = new Map<number, City>();
  for (const { match } of candidates) {
    if (cities.size === MAX_RESULT_COUNT) break;
    if (cities.has(match.id)) continue;
    const { id, lat, lng, region, countryCode, countryName, timeZone } = match;
    const city = selectSpelling(match, query);
    cities.set(id, { id, city, lat, lng, region, countryCode, countryName, timeZone });
  }
  return [...cities.values()];
}

/**
 * The location at `coordinates`, with `deviceTimeZone` and the name and country of the nearest town
 * in that zone. With no such town within 100 km, the nearest town of any zone gives all three.
 */
export async function findNearestCity(
  database: Database,
  coordinates: Coordinates,
  deviceTimeZone: string,
): Promise<Location> {
  const { lat, lng } = coordinates;
  const zoneTown = await queryNearestTown(
    database,
    coordinates,
    DEVICE_ZONE_RADIUS_KM,
    deviceTimeZone,
  );
  if (zoneTown) return { ...zoneTown, lat, lng, timeZone: deviceTimeZone };

  for (const radiusKm of SEARCH_RADII_KM) {
    const town = await queryNearestTown(database, coordinates, radiusKm, null);
    if (town) return { ...town, lat, lng };
  }
  throw new RangeError(`No city was found for lat ${lat}, lng ${lng}.`);
}
