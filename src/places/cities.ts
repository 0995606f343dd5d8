// Offline city search and reverse lookup in the bundled GeoNames list.
import type { Language } from '../i18n/languages';
import type { Coordinates, Location } from '../prayer/types';
import type { Database } from '../sqlite/database';
import { createSearchKey } from './searchKey';

export interface City extends Location {
  id: number;
  /** In the requested language. */
  countryName: string;
  /** Distinguishes namesakes within one country. Null for a name that is unique there. */
  region: string | null;
}

const MAX_RESULT_COUNT = 10;
/** The cities among which a typed country or region selects. */
const MAX_CANDIDATE_COUNT = 20;
/** One letter matches up to 20,000 names. Only this many of the best are grouped by city. */
const MAX_NAME_COUNT = 200;
const EXACT_MATCH_FACTOR = 100;
const MAX_CODE_POINT = '\u{10ffff}';
/** Each latitude band is searched only if the previous one has no city within its radius. */
const SEARCH_RADII_DEGREES = [0.5, 5, 360];

const CITY_COLUMNS = `
  cities.id, lat, lng, cities.country_code AS countryCode, time_zone AS timeZone, region,
  countries.name AS countryName`;
const COUNTRY_JOIN = `
  CROSS JOIN countries ON countries.country_code = cities.country_code AND language = ?1`;

// With MAX, SQLite takes `spelling` from the row that has the highest score.
const SEARCH_SQL = `
  SELECT COALESCE(spelling, cities.name) AS city, ${CITY_COLUMNS}
  FROM (
    SELECT city_id, spelling, MAX(name_score) AS score
    FROM (
      SELECT city_id, spelling, weight * IIF(search_key = ?2, ${EXACT_MATCH_FACTOR}, 1) AS name_score
      FROM city_names WHERE search_key BETWEEN ?2 AND ?3
      ORDER BY name_score DESC LIMIT ${MAX_NAME_COUNT}
    )
    GROUP BY city_id ORDER BY score DESC LIMIT ${MAX_CANDIDATE_COUNT}
  )
  CROSS JOIN cities ON cities.id = city_id ${COUNTRY_JOIN}
  ORDER BY score DESC`;

// An equirectangular distance in degrees, with the longitude difference wrapped at 180.
const NEAREST_SQL = `
  SELECT cities.name AS city, ${CITY_COLUMNS}
  FROM (
    SELECT id AS city_id, lat - ?2 AS y, MIN(ABS(lng - ?3), 360 - ABS(lng - ?3)) * ?4 AS x
    FROM cities WHERE lat BETWEEN ?2 - ?5 AND ?2 + ?5
  )
  CROSS JOIN cities ON cities.id = city_id ${COUNTRY_JOIN}
  WHERE x * x + y * y <= ?5 * ?5
  ORDER BY x * x + y * y LIMIT 1`;

async function searchByPrefix(
  database: Database,
  name: string,
  language: Language,
): Promise<City[]> {
  const key = createSearchKey(name);
  if (key === '') return [];
  return database.getAllAsync<City>(SEARCH_SQL, [language, key, key + MAX_CODE_POINT]);
}

function matchesQualifier(city: City, qualifier: string): boolean {
  const qualifierKey = createSearchKey(qualifier);
  return [city.countryName, city.countryCode, city.region ?? ''].some((name) =>
    createSearchKey(name).startsWith(qualifierKey),
  );
}

/**
 * Finds cities by a prefix of any of their names, ranked by population, with a boost for exact matches.
 * A country or region may follow the name, as in "London, Canada". A city matched in a non-Latin
 * script is named in that script.
 */
export async function searchCities(
  database: Database,
  query: string,
  language: Language,
): Promise<City[]> {
  const words = query.trim().split(/[\s,،]+/);
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    const cities = await searchByPrefix(database, words.slice(0, nameLength).join(' '), language);
    const qualifier = words.slice(nameLength).join(' ');
    const matches = cities.filter((city) => matchesQualifier(city, qualifier));
    if (matches.length > 0) return matches.slice(0, MAX_RESULT_COUNT);
  }
  // The list has no state names, so an unknown qualifier after a comma is ignored.
  const commaIndex = query.search(/[,،]/);
  return commaIndex < 0 ? [] : searchCities(database, query.slice(0, commaIndex), language);
}

/** Returns the nearest city's name, country and time zone, with `coordinates` as its position. */
export async function findNearestCity(
  database: Database,
  { lat, lng }: Coordinates,
  language: Language,
): Promise<City> {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  for (const radius of SEARCH_RADII_DEGREES) {
    const city = await database.getFirstAsync<City>(NEAREST_SQL, [
      language,
      lat,
      lng,
      longitudeScale,
      radius,
    ]);
    if (city) return { ...city, lat, lng };
  }
  throw new RangeError(`No city was found for lat ${lat}, lng ${lng}.`);
}
