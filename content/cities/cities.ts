// Selects the bundled cities from GeoNames and derives their search keys.
import { createSearchKey } from '../../src/places/searchKey';
import type { Location } from '../../src/prayer/types';
import { readSourceCities, type SourceCity } from './geoNames';

const MIN_POPULATION = 15_000;
/** For a time zone's largest town, so that a position in Bermuda or Nuuk gets its own zone. */
const MIN_ZONE_TOWN_POPULATION = 1000;
/** A city's own name outranks an alternate name of a city up to this many times larger. */
const PRIMARY_NAME_FACTOR = 10;
/** GeoNames lists airport codes (all upper case) and machine romanisations (all lower case). */
const GENERATED_NAME = /^([A-Z]+|[a-z][^A-Z]*)$/;
const LATIN_LETTER = /\p{Script=Latin}/u;

interface CityName {
  searchKey: string;
  /** The name to display when this key matches. Null selects the city's primary name. */
  spelling: string | null;
  weight: number;
}

export interface BundledCity extends Location {
  region: string | null;
  names: CityName[];
}

function selectCities(cities: SourceCity[]): SourceCity[] {
  const coveredZones = new Set<string>();
  return cities
    .sort((first, second) => second.population - first.population)
    .filter((city) => {
      const isLargestInZone = !coveredZones.has(city.timezone);
      coveredZones.add(city.timezone);
      return city.population >= (isLargestInZone ? MIN_ZONE_TOWN_POPULATION : MIN_POPULATION);
    });
}

function createNames(city: SourceCity): CityName[] {
  const primaryNames = [city.name, city.asciiName];
  const alternateNames = city.alternateNames
    .split(',')
    .filter((name) => !GENERATED_NAME.test(name));
  const namesByKey = new Map<string, CityName>();
  for (const name of [...primaryNames, ...alternateNames]) {
    const searchKey = createSearchKey(name);
    if (searchKey === '' || namesByKey.has(searchKey)) continue;
    const factor = primaryNames.includes(name) ? PRIMARY_NAME_FACTOR : 1;
    namesByKey.set(searchKey, {
      searchKey,
      spelling: LATIN_LETTER.test(name) ? null : name,
      weight: Math.round((city.population * factor) / 1000),
    });
  }
  return [...namesByKey.values()];
}

function groupCities(
  cities: SourceCity[],
  getKey: (city: SourceCity) => string,
): Map<string, SourceCity[]> {
  const groups = new Map<string, SourceCity[]>();
  for (const city of cities) {
    const key = getKey(city);
    const group = groups.get(key) ?? [];
    group.push(city);
    groups.set(key, group);
  }
  return groups;
}

/** The package has no region names, so use a postal-style code ("IL") or the region's capital. */
function getRegionLabel(city: SourceCity, regionCities: SourceCity[]): string | null {
  if (/^[A-Z]+$/.test(city.admin1Code)) return city.admin1Code;
  const capital = regionCities.find((candidate) => candidate.featureCode === 'PPLA');
  return (capital ?? regionCities[0])?.name ?? null;
}

/** Returns the cities in descending order of population. */
export function readCities(): BundledCity[] {
  const cities = selectCities(readSourceCities());
  const getNameKey = (city: SourceCity) => `${city.countryCode}:${createSearchKey(city.name)}`;
  const getRegionKey = (city: SourceCity) => `${city.countryCode}:${city.admin1Code}`;
  const citiesByName = groupCities(cities, getNameKey);
  const citiesByRegion = groupCities(cities, getRegionKey);

  return cities.map((city) => {
    const hasNamesake = citiesByName.get(getNameKey(city))?.length !== 1;
    const regionCities = citiesByRegion.get(getRegionKey(city)) ?? [];
    return {
      city: city.name,
      lat: city.latitude,
      lng: city.longitude,
      countryCode: city.countryCode,
      timeZone: city.timezone,
      region: hasNamesake ? getRegionLabel(city, regionCities) : null,
      names: createNames(city),
    };
  });
}
