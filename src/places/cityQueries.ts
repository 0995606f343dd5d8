// The SQL queries on the bundled cities.
import type { Language } from '../i18n/languages';
import type { Coordinates, Location } from '../prayer/types';
import type { Database } from '../sqlite/database';
import { COORDINATE_SCALE } from './cityEncoding';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
import { getPrefixRange } from './searchKey';

export interface City extends Location {
  id: number;
  /** In the requested language. */
  countryName: string;
  /** The state or province, in English. Null where GeoNames names none. */
  region: string | null;
}

export interface NameMatch extends City {
  regionCode: string;
  /** The key of the city's best matching name. */
  searchKey: string;
  /** From `encodeSpellings`. Null for the city's primary name. */
  spellings: string | null;
  score: number;
}

interface NameQuery {
  searchKey: string;
  isPrefix: boolean;
  language: Language;
  maxCityCount: number;
}

type NearestTown = Omit<Location, keyof Coordinates>;

/** A short prefix matches thousands of names. Only this many of the best are grouped by city. */
const MAX_NAME_COUNT = 200;
/** A whole name outranks a prefix of the name of a city up to this many times larger. */
const EXACT_MATCH_FACTOR = 100;
/** A shorter prefix is searched among the major names only, which are a fifth of all names. */
const MIN_MINOR_PREFIX_LENGTH = 3;

// With MAX, SQLite takes the other columns from the row that has the highest score.
const NAME_SQL = `
  SELECT cities.id, cities.name AS city, regions.name AS region, countries.name AS countryName,
    regions.country_code AS countryCode, time_zone AS timeZone,
    lat / ${COORDINATE_SCALE}.0 AS lat, lng / ${COORDINATE_SCALE}.0 AS lng,
    region_code AS regionCode, search_key AS searchKey, spellings, score
  FROM (
    SELECT city_id, search_key, spellings, MAX(name_score) AS score
    FROM (
      SELECT city_id, search_key, spellings,
        weight * IIF(search_key = ?1, ${EXACT_MATCH_FACTOR}, 1) AS name_score
      FROM (
        SELECT * FROM city_names WHERE is_major = 1 AND search_key BETWEEN ?1 AND ?2
        UNION ALL
        SELECT * FROM city_names WHERE is_major = 0 AND search_key BETWEEN ?1 AND ?3
      )
      ORDER BY name_score DESC LIMIT ${MAX_NAME_COUNT}
    )
    GROUP BY city_id ORDER BY score DESC LIMIT ?4
  )
  CROSS JOIN cities ON cities.id = city_id
  CROSS JOIN regions ON regions.id = region_id
  CROSS JOIN countries ON countries.country_code = regions.country_code AND language = ?5`;

// An equirectangular distance in coordinate units, with the longitude difference wrapped at 180°.
const NEAREST_SQL = `
  SELECT town.name AS city, country_code AS countryCode, time_zone AS timeZone
  FROM (
    SELECT name, region_id, lat - ?1 AS y,
      MIN(ABS(lng - ?2), ${360 * COORDINATE_SCALE} - ABS(lng - ?2)) * ?3 AS x
    FROM cities WHERE NOT is_search_only AND lat BETWEEN ?1 - ?4 AND ?1 + ?4
  ) AS town
  CROSS JOIN regions ON regions.id = region_id
  WHERE x * x + y * y <= ?4 * ?4 AND (?5 IS NULL OR ?5 IN (time_zone, icu_time_zone))
  ORDER BY x * x + y * y LIMIT 1`;

/** The best cities that have a matching name, in no particular order. */
export function queryCitiesByName(database: Database, query: NameQuery): Promise<NameMatch[]> {
  const { searchKey, isPrefix, language, maxCityCount } = query;
  const lastMajorKey = isPrefix ? getPrefixRange(searchKey)[1] : searchKey;
  const lastMinorKey = searchKey.length >= MIN_MINOR_PREFIX_LENGTH ? lastMajorKey : searchKey;
  return database.getAllAsync(NAME_SQL, [
    searchKey,
    lastMajorKey,
    lastMinorKey,
    maxCityCount,
    language,
  ]);
}

/** A null `timeZone` matches a town in any zone. */
export function queryNearestTown(
  database: Database,
  { lat, lng }: Coordinates,
  radiusKm: number,
  timeZone: string | null,
): Promise<NearestTown | null> {
  return database.getFirstAsync(NEAREST_SQL, [
    lat * COORDINATE_SCALE,
    lng * COORDINATE_SCALE,
    Math.cos(lat * RADIANS_PER_DEGREE),
    (radiusKm / KM_PER_DEGREE) * COORDINATE_SCALE,
    timeZone,
  ]);
}
