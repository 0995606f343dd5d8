import * as fc from 'fast-check';

import { openContentDatabase } from '../../test/support/contentDatabase';
import type { Coordinates } from '../prayer/types';
import type { Database } from '../sqlite/database';
import { findNearestCity, searchCities } from './cities';

let database: Database;

beforeAll(async () => {
  database = await openContentDatabase();
});

describe('searchCities', () => {
  test.each([
    ['sao paulo', 'São Paulo', 'America/Sao_Paulo'],
    ['ISTANBUL ', 'Istanbul', 'Europe/Istanbul'],
    ['İstanbul', 'Istanbul', 'Europe/Istanbul'],
    ['Mecca', 'Mecca', 'Asia/Riyadh'],
    ['Makkah', 'Mecca', 'Asia/Riyadh'],
    ['القاهرة', 'القاهرة', 'Africa/Cairo'],
    ['القَاهـره', 'القاهرة', 'Africa/Cairo'],
    ['москва', 'Москва', 'Europe/Moscow'],
    ['ঢাকা', 'ঢাকা', 'Asia/Dhaka'],
    ['lon', 'London', 'Europe/London'],
    ['London, Canada', 'London', 'America/Toronto'],
    ['hyderabad pakistan', 'Hyderabad', 'Asia/Karachi'],
    ['Houston, Texas', 'Houston', 'America/Chicago'],
  ])('"%s" finds %s first', async (query, city, timeZone) => {
    const [firstResult] = await searchCities(database, query, 'en');

    expect(firstResult).toMatchObject({ city, timeZone });
  });

  test('namesakes carry their country in the requested language', async () => {
    const results = await searchCities(database, 'Tripoli', 'fr');

    expect(results.slice(0, 2).map((city) => city.countryName)).toEqual(['Libye', 'Liban']);
  });

  test('namesakes in one country carry their region', async () => {
    const results = await searchCities(database, 'Springfield', 'en');

    expect(results.slice(0, 3).map((city) => city.region)).toEqual(['MO', 'MA', 'IL']);
  });

  test.each(['', '  ', '%', '_', 'zzzzqq', "'; DROP TABLE cities; --"])(
    '"%s" finds nothing',
    async (query) => {
      expect(await searchCities(database, query, 'en')).toEqual([]);
    },
  );

  test('any city is found by its own name', async () => {
    const cities = await database.getAllAsync<{ id: number; name: string }>(
      'SELECT id, name FROM cities',
      [],
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(cities.length - 1), async (index) => {
        const results = await searchCities(database, cities[index].name, 'en');
        expect(results.map((city) => city.id)).toContain(cities[index].id);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('findNearestCity', () => {
  test("returns the city's name and zone at the caller's coordinates", async () => {
    const coordinates = { lat: 21.4, lng: 39.85 };

    expect(await findNearestCity(database, coordinates, 'en')).toMatchObject({
      ...coordinates,
      city: 'Mecca',
      timeZone: 'Asia/Riyadh',
    });
  });

  test('measures across the antimeridian', async () => {
    const city = await findNearestCity(database, { lat: -16.8, lng: -179.95 }, 'en');

    expect(city.countryCode).toBe('FJ');
  });

  test('resolves a territory without a large city to its own zone', async () => {
    const city = await findNearestCity(database, { lat: 64.2, lng: -51.7 }, 'en');

    expect(city.timeZone).toBe('America/Nuuk');
  });

  test('finds a city from any position on Earth', async () => {
    const positions = fc.record<Coordinates>({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });

    await fc.assert(
      fc.asyncProperty(positions, async (position) => {
        expect((await findNearestCity(database, position, 'en')).city).not.toBe('');
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

test('every bundled time zone is known to Intl', async () => {
  const rows = await database.getAllAsync<{ timeZone: string }>(
    'SELECT DISTINCT time_zone AS timeZone FROM cities',
    [],
  );

  expect(() =>
    rows.map(({ timeZone }) => new Intl.DateTimeFormat('en', { timeZone })),
  ).not.toThrow();
});
