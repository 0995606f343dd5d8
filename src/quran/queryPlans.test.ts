import { openContentDatabase } from '../../test/support/contentDatabase';
import { findNearestCity, searchCities } from '../places/cities';
import type { Database } from '../sqlite/database';
import { getAyahs } from './ayahText';
import { getPage } from './pages';
import { getSurahTimeline } from './timeline';

const QUERIES: Record<string, (database: Database) => Promise<unknown>> = {
  getAyahs: (database) => getAyahs(database, 100, 110, 'ur'),
  getPage: (database) => getPage(database, 300),
  getSurahTimeline: (database) => getSurahTimeline(database, 'test-slow', 2),
  searchCities: (database) => searchCities(database, 'ca', 'en'),
  findNearestCity: (database) => findNearestCity(database, { lat: 30, lng: 31 }, 'en'),
};

test.each(Object.entries(QUERIES))('%s scans no table', async (_name, runQuery) => {
  const database = await openContentDatabase();
  const getAllAsync = jest.fn(database.getAllAsync);
  const getFirstAsync = jest.fn(database.getFirstAsync);
  await runQuery({ ...database, getAllAsync, getFirstAsync });
  const [[sql, parameters]] = [...getAllAsync.mock.calls, ...getFirstAsync.mock.calls];

  const plan = await database.getAllAsync<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );

  expect(plan.filter((step) => /^SCAN \w|AUTOMATIC/.test(step.detail))).toEqual([]);
});
