import { openContentDatabase } from '../../test/support/contentDatabase';
import { formatAyahKey, getAyahIndex, parseAyahKey } from './ayah';
import { type Divisions, findDivisionNumber, getDivisions, getFirstAyah } from './divisions';

let divisions: Divisions;

beforeAll(async () => {
  divisions = await getDivisions(await openContentDatabase());
});

test.each([
  ['1:1', 1],
  ['2:5', 2],
  ['2:6', 3],
  ['18:1', 293],
  ['114:6', 604],
])('ayah %s is on page %i', (key, expectedPage) => {
  expect(findDivisionNumber(divisions.pages, getAyahIndex(parseAyahKey(key)))).toBe(expectedPage);
});

test.each([
  [1, '1:1'],
  [2, '2:142'],
  [30, '78:1'],
])('juz %i begins at %s', (juz, expectedKey) => {
  expect(formatAyahKey(getFirstAyah(divisions.juz, juz))).toBe(expectedKey);
});

test('getFirstAyah rejects juz 31', () => {
  expect(() => getFirstAyah(divisions.juz, 31)).toThrow('from 1 to 30');
});
