import * as fc from 'fast-check';

import { readSourceCities } from '../../content/cities/geoNames';
import { openContentDatabase } from '../../test/support/contentDatabase';
import type { Coordinates } from '../prayer/types';
import type { Database } from '../sqlite/database';
import { findNearestCity } from './cities';

let database: Database;

beforeAll(async () => {
  database = await openContentDatabase();
});

test.each([
  { lat: 35.919, lng: 74.312, timeZone: 'Asia/Karachi', city: 'Gilgit', countryCode: 'PK' },
  { lat: 28.482, lng: 34.495, timeZone: 'Africa/Cairo', city: 'Dahab', countryCode: 'EG' },
  {
    lat: 53.074,
    lng: -108.909,
    timeZone: 'America/Edmonton',
    city: 'Lloydminster',
    countryCode: 'CA',
  },
  // In Kehl, 5 km from Strasbourg.
  { lat: 48.573, lng: 7.815, timeZone: 'Europe/Berlin', city: 'Kehl', countryCode: 'DE' },
])("a position near $city takes the device's zone and that town's country", async (location) => {
  const { lat, lng, timeZone } = location;

  expect(await findNearestCity(database, { lat, lng }, timeZone)).toEqual(location);
});

test('a device that reports the older id of its zone is placed in that zone', async () => {
  // The nearest town is Birgunj, in Nepal.
  const location = await findNearestCity(database, { lat: 27.01, lng: 84.88 }, 'Asia/Calcutta');

  expect(location).toMatchObject({ countryCode: 'IN', timeZone: 'Asia/Calcutta' });
});

test("with no town of the device's zone within 100 km, the nearest town's zone applies", async () => {
  // North Battleford is 127 km from Lloydminster.
  const location = await findNearestCity(
    database,
    { lat: 52.78, lng: -108.28 },
    'America/Edmonton',
  );

  expect(location).toMatchObject({ city: 'North Battleford', timeZone: 'America/Regina' });
});

test('distance is measured across the antimeridian', async () => {
  const location = await findNearestCity(database, { lat: -16.5, lng: -179.99 }, 'Pacific/Fiji');

  expect(location.city).toBe('Labasa');
});

test("a device in any village keeps that village's zone", async () => {
  const villages = readSourceCities().filter(({ population }) => population < 5000);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(villages.length - 1)), async (index) => {
      const { lat, lng, timeZone } = villages[index];
      expect(await findNearestCity(database, { lat, lng }, timeZone)).toMatchObject({ timeZone });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a city is found from any position on Earth', async () => {
  const positions = fc.record<Coordinates>({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });

  await fc.assert(
    fc.asyncProperty(positions, async (position) => {
      expect((await findNearestCity(database, position, 'UTC')).city).not.toBe('');
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('every bundled time zone is known to Intl', async () => {
  const rows = await database.getAllAsync<{ timeZone: string }>(
    'SELECT DISTINCT time_zone AS timeZone FROM regions',
    [],
  );

  expect(() =>
    rows.map(({ timeZone }) => new Intl.DateTimeFormat('en', { timeZone })),
  ).not.toThrow();
});
