// The rows of the countries and cities.
import { LANGUAGE_CODES } from '../../src/i18n/languages';
import type { Content } from '../readContent';
import type { Tables } from '../serializeContent';

export function createCityTables({ cities }: Content): Tables {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  return {
    // Hermes has no Intl.DisplayNames, so the names come from Node's CLDR data.
    countries: LANGUAGE_CODES.flatMap((language) => {
      const countryNames = new Intl.DisplayNames(language, { type: 'region' });
      return countryCodes.map((code) => [code, language, countryNames.of(code) ?? code]);
    }),
    cities: cities.map((city, id) => [
      id,
      city.city,
      city.lat,
      city.lng,
      city.countryCode,
      city.timeZone,
      city.region,
    ]),
    city_names: cities.flatMap((city, id) =>
      city.names.map((name) => [name.searchKey, id, name.weight, name.spelling]),
    ),
  };
}
