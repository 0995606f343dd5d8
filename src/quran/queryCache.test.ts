import { openContentDatabase } from '../../test/support/contentDatabase';
import { getPage } from './pages';
import { getQueryEntry } from './queryCache';

function requestManyEntries(query: typeof getPage): void {
  for (let page = 100; page < 200; page++) getQueryEntry(query, [page]);
}

test('equal arguments run the query once', async () => {
  const query = jest.fn(getPage);

  await getQueryEntry(query, [3]).loadData(openContentDatabase);
  await getQueryEntry(query, [3]).loadData(openContentDatabase);

  expect(query).toHaveBeenCalledTimes(1);
});

test('a failed query can be retried', async () => {
  const entry = getQueryEntry(jest.fn(getPage), [3]);
  await entry.loadData(() => Promise.reject(new Error('disk full')));
  expect(entry.getState().hasFailed).toBe(true);

  await entry.loadData(openContentDatabase);

  expect(entry.getState()).toMatchObject({ data: { number: 3 }, hasFailed: false });
});

test('an old entry without listeners is evicted', () => {
  const query = jest.fn(getPage);
  const entry = getQueryEntry(query, [3]);

  requestManyEntries(query);

  expect(getQueryEntry(query, [3])).not.toBe(entry);
});

test('an entry with a listener is never evicted', () => {
  const query = jest.fn(getPage);
  const entry = getQueryEntry(query, [3]);
  entry.addListener(jest.fn());

  requestManyEntries(query);

  expect(getQueryEntry(query, [3])).toBe(entry);
});
