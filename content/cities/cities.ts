// Selects the bundled cities from two editions of GeoNames.
import type { Location } from '../../src/prayer/types';
import { type CityName, createCityNames } from './cityNames';
import { readSourceCities, type SourceCity } from './geoNames';
import { mergeNewerEdition, readRegionNames } from './newerEdition';

const MIN_POPULATION = 5000;
/** The seats of countries, regions and districts, whose populations are often 0 or far too low. */
const SEAT_FEATURE_CODES = ['PPLC', 'PPLA', 'PPLA2'];
/** A section of a city, and a place of unknown kind, which is often one too. */
const SEARCH_ONLY_FEATURE_CODES = ['PPLX', ''];
/** A cell's diagonal is at most 79 km, within the radius that `findNearestCity` gives a zone. */
const CELL_SIZE_DEGREES = 0.5;

export interface BundledCity extends Location {
  regionCode: string;
  regionName: string | null;
  /** True for a place that never gives a position its name. */
  isSearchOnly: boolean;
  names: CityName[];
}

function isSearchOnly({ featureCode }: SourceCity): boolean {
  return SEARCH_ONLY_FEATURE_CODES.includes(featureCode);
}

function getCellKey({ lat, lng, countryCode, timeZone }: SourceCity): string {
  const row = Math.floor(lat / CELL_SIZE_DEGREES);
  const column = Math.floor(lng / CELL_SIZE_DEGREES);
  return `${row} ${column} ${countryCode} ${timeZone}`;
}

/** Adds each grid cell's largest village, so that every village has a town of its zone nearby. */
function selectCities(cities: SourceCity[]): SourceCity[] {
  const largestByCell = new Map<string, SourceCity>();
  for (const city of cities) {
    if (isSearchOnly(city)) continue;
    const cellKey = getCellKey(city);
    const largestCity = largestByCell.get(cellKey);
    if (!largestCity || city.population > largestCity.population) largestByCell.set(cellKey, city);
  }

  const largestCities = new Set(largestByCell.values());
  return cities.filter(
    (city) =>
      city.population >= MIN_POPULATION ||
      SEAT_FEATURE_CODES.includes(city.featureCode) ||
      largestCities.has(city),
  );
}

export function readCities(): BundledCity[] {
  const sourceCities = readSourceCities();
  const selectedCities = selectCities(sourceCities);
  const addedTowns = mergeNewerEdition(sourceCities, selectedCities);
  const regionNames = readRegionNames();

  return [...selectedCities, ...addedTowns].map((city) => ({
    city: city.name,
    lat: city.lat,
    lng: city.lng,
    countryCode: city.countryCode,
    timeZone: city.timeZone,
    regionCode: city.regionCode,
    regionName: regionNames.get(city.regionCode) ?? null,
    isSearchOnly: isSearchOnly(city),
    names: createCityNames(city),
  }));
}
