import * as fc from 'fast-check';

import { openContentDatabase } from '../../test/support/contentDatabase';
import type { Database } from '../sqlite/database';
import { searchCities } from './cities';

let database: Database;

beforeAll(async () => {
  database = await openContentDatabase();
});

async function findFirstCity(query: string) {
  return (await searchCities(database, query, 'en'))[0];
}

test.each([
  ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
  ['ISTANBUL ', 'Istanbul', 'Europe/Istanbul'],
  ['İstanbul', 'Istanbul', 'Europe/Istanbul'],
  ['القاهرة', 'القاهرة', 'Africa/Cairo'],
  ['القَاهـره', 'القاهرة', 'Africa/Cairo'],
  ['москва', 'Москва', 'Europe/Moscow'],
  ['ঢাকা', 'ঢাকা', 'Asia/Dhaka'],
  ['東京', '東京', 'Asia/Tokyo'],
  ['lon', 'London', 'Europe/London'],
  ['ka', 'Karachi', 'Asia/Karachi'],
  ['San Fr', 'San Francisco', 'America/Los_Angeles'],
  ['Ft. Worth', 'Ft Worth', 'America/Chicago'],
  ['Saint Albans', 'Saint Albans', 'Europe/London'],
])('"%s" finds %s first', async (query, city, timeZone) => {
  expect(await findFirstCity(query)).toMatchObject({ city, timeZone });
});

test.each([
  ['Gilgit', 'PK', 'Asia/Karachi'],
  ['Skardu', 'PK', 'Asia/Karachi'],
  ['Karawang', 'ID', 'Asia/Jakarta'],
  ['Marsa Alam', 'EG', 'Africa/Cairo'],
  ['Gazipur', 'BD', 'Asia/Dhaka'],
  ['Kajang', 'MY', 'Asia/Kuala_Lumpur'],
  ['Gurugram', 'IN', 'Asia/Kolkata'],
])(
  '%s, which is small, new or renamed in GeoNames, is found',
  async (city, countryCode, timeZone) => {
    expect(await findFirstCity(city)).toMatchObject({ city, countryCode, timeZone });
  },
);

test.each([
  ['München', 'München', 'DE'],
  ['mu\u0308nchen', 'München', 'DE'],
  ['Munich', 'Munich', 'DE'],
  ['Roma', 'Roma', 'IT'],
  ['Wien', 'Wien', 'AT'],
  ['Den Haag, NL', 'Den Haag', 'NL'],
  ['Mecca', 'Mecca', 'SA'],
  ['Makkah', 'Makkah', 'SA'],
])('"%s" is shown as %s', async (query, city, countryCode) => {
  expect(await findFirstCity(query)).toMatchObject({ city, countryCode });
});

describe('a qualifier', () => {
  test.each([
    ['London UK', 'London', 'England'],
    ['London, Canada', 'London', 'Ontario'],
    ['London ON', 'London', 'Ontario'],
    ['Dubai UAE', 'Dubai', 'Dubai'],
    ['New York USA', 'New York', 'New York'],
    ['Houston TX', 'Houston', 'Texas'],
    ['Dearborn Michigan', 'Dearborn', 'Michigan'],
    ['Toronto Ontario', 'Toronto', 'Ontario'],
    ['Portland, Maine', 'Portland', 'Maine'],
    ['portland me 04101 u.s.a.', 'Portland', 'Maine'],
    ['Birmingham USA', 'Birmingham', 'Alabama'],
    ['Perth UK', 'Perth', 'Scotland'],
    ['Salem MA', 'Salem', 'Massachusetts'],
    ['Charleston West Virginia', 'Charleston', 'West Virginia'],
    ['Paris (Texas)', 'Paris', 'Texas'],
    ['Pakistan Lahore', 'Lahore', 'Punjab'],
    ['New York, Albany', 'Albany', 'New York'],
    ['السعودية الرياض', 'الرياض', 'Riyadh Region'],
    ['Hyderabad, Pak', 'Hyderabad', 'Sindh'],
    ['Tripoli Liban', 'Tripoli', expect.stringContaining('No')],
    ['طرابلس، لبنان', 'طرابلس', expect.stringContaining('No')],
  ])('in "%s" selects %s', async (query, city, region) => {
    expect(await findFirstCity(query)).toMatchObject({ city, region });
  });

  test('keeps the namesakes that it does not match', async () => {
    const results = await searchCities(database, 'Portland, Maine', 'en');

    expect(results.slice(0, 2).map((city) => city.region)).toEqual(['Maine', 'Oregon']);
  });

  test.each(['Lahore qqq', 'Lahore, qqq zzz', 'Lahore Brazil', 'Lahore ٥٤٠٠٠'])(
    'that matches no result, as in "%s", changes nothing',
    async (query) => {
      const expectedResults = await searchCities(database, 'Lahore', 'en');

      expect(await searchCities(database, query, 'en')).toEqual(expectedResults);
    },
  );
});

test('namesakes carry their country in the requested language', async () => {
  const results = await searchCities(database, 'Tripoli', 'fr');

  expect(results.slice(0, 2).map((city) => city.countryName)).toEqual(['Libye', 'Liban']);
});

test.each(['', '  ', '%', '_', 'zzzzqq', "zzzzqq'; DROP TABLE cities; --"])(
  '"%s" finds nothing',
  async (query) => {
    expect(await searchCities(database, query, 'en')).toEqual([]);
  },
);

test('a query of 100 characters is searched', async () => {
  expect(await findFirstCity('Cairo'.padEnd(100, ' qq'))).toMatchObject({ city: 'Cairo' });
});

test('a query of 101 characters runs no SQL', async () => {
  const getAllAsync = jest.fn(database.getAllAsync);

  await searchCities({ ...database, getAllAsync }, 'Cairo'.padEnd(101, ' qq'), 'en');

  expect(getAllAsync).not.toHaveBeenCalled();
});

test('an aborted search runs no further SQL', async () => {
  const controller = new AbortController();
  const getAllAsync = jest.fn((sql, parameters) => {
    controller.abort();
    return database.getAllAsync(sql, parameters);
  });

  await searchCities({ ...database, getAllAsync }, 'Cairo qq zz', 'en', controller.signal);

  expect(getAllAsync).toHaveBeenCalledTimes(1);
});

test('any city is found by its name, region and country', async () => {
  const cities = await database.getAllAsync<{ id: number; query: string }>(
    `SELECT cities.id, cities.name || ', ' || IFNULL(regions.name, '') || ' ' || country_code AS query
     FROM cities JOIN regions ON regions.id = region_id WHERE cities.id % 100 = 0`,
    [],
  );

  const failedQueries = [];
  for (const { id, query } of cities) {
    const results = await searchCities(database, query, 'en');
    if (!results.some((city) => city.id === id)) failedQueries.push(query);
  }

  expect(cities.length).toBeGreaterThan(1000);
  expect(failedQueries).toEqual([]);
});

test('any text after a name leaves results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 12 }), async (text) => {
      expect(await searchCities(database, `Karachi, ${text}`, 'en')).not.toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
