// The rows of the countries, regions and cities.
import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { COORDINATE_SCALE } from '../../src/places/cityEncoding';
import { createSearchKey } from '../../src/places/searchKey';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';
import { getCountryName, listCountryNames, listRegionNames } from './areaNames';
import type { BundledCity } from './cities';

/** The weight of the primary name of a town of 20,000 people. */
const MIN_MAJOR_WEIGHT = 500;

function getRegionKey({ regionCode, timeZone }: BundledCity): string {
  return `${regionCode} ${timeZone}`;
}

function getIcuTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

function createAreaNameRows(areaCode: string, names: string[]): string[][] {
  return Array.from(new Set(names.map(createSearchKey)), (searchKey) => [searchKey, areaCode]);
}

export function createCityTables({ cities }: Pick<Content, 'cities'>): Tables {
  // One city represents each row of the regions table.
  const regions = [...new Map(cities.map((city) => [getRegionKey(city), city])).values()];
  const regionIds = new Map(regions.map((region, id) => [getRegionKey(region), id]));
  const regionNames = new Map(regions.map((region) => [region.regionCode, region.regionName]));
  const countryCodes = [...new Set(regions.map((region) => region.countryCode))];
  const timeZones = [...new Set(regions.map((region) => region.timeZone))];
  const icuTimeZones = new Map(timeZones.map((timeZone) => [timeZone, getIcuTimeZone(timeZone)]));

  return {
    countries: countryCodes.flatMap((code) =>
      LANGUAGE_CODES.map((language) => [code, language, getCountryName(code, language)]),
    ),
    regions: regions.map((region, id) => [
      id,
      region.countryCode,
      region.regionCode,
      region.regionName,
      region.timeZone,
      icuTimeZones.get(region.timeZone) ?? null,
    ]),
    area_names: [
      ...countryCodes.flatMap((code) => createAreaNameRows(code, listCountryNames(code))),
      ...[...regionNames].flatMap(([code, name]) =>
        name ? createAreaNameRows(code, listRegionNames(code, name)) : [],
      ),
    ],
    cities: cities.map((city, id) => [
      id,
      city.city,
      Math.round(city.lat * COORDINATE_SCALE),
      Math.round(city.lng * COORDINATE_SCALE),
      regionIds.get(getRegionKey(city)) ?? null,
      Number(city.isSearchOnly),
    ]),
    city_names: cities.flatMap((city, id) =>
      city.names.map(({ searchKey, weight, spellings }) => [
        Number(weight >= MIN_MAJOR_WEIGHT),
        searchKey,
        id,
        weight,
        spellings,
      ]),
    ),
  };
}
