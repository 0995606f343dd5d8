import { assert, property, string } from 'fast-check';

import { openContentDatabase } from '../../../test/support/contentDatabase';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { getSurahName, getSurahs, type Surah } from '../../quran/surahs';
import { filterSurahs } from './surahFilter';

let surahs: Surah[];

beforeAll(async () => {
  surahs = await getSurahs(await openContentDatabase());
});

const findNumbers = (query: string) => filterSurahs(surahs, query).map(({ number }) => number);

test.each(['yasin', 'Ya-Sin', ' YĀ SĪN\r\n', 'يس', 'يسٓ', 'یاسین', '36', '٣٦', '۳۶', '৩৬', '036'])(
  '%j finds only Ya-Sin',
  (query) => {
    expect(findNumbers(query)).toEqual([36]);
  },
);

test.each([
  ['Surah Yaseen', 36],
  ['سورة الكهف', 18],
  ['سورۃ البقرۃ', 2],
  ['كهف', 18],
  ['al rahman', 55],
  ['Rehman', 55],
  ['Bakara suresi', 2],
  ['Kehf', 18],
  ['kausar', 108],
  ['Ikhlaas', 112],
  ['İhlâs', 112],
  ['waqia', 56],
  ['tauba', 9],
  ['anbiya', 21],
  ['al imran', 3],
  ['nas', 114],
  ['Lahab', 111],
  ['2:255', 2],
])('the best match for %j is surah %i', (query, expected) => {
  expect(findNumbers(query)[0]).toBe(expected);
});

test('a digit finds that surah, then those whose number starts with it', () => {
  expect(findNumbers('3')).toEqual([3, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39]);
});

test.each(['', '  ', 'surah', '.*'])('%j keeps the whole list', (query) => {
  expect(findNumbers(query)).toHaveLength(114);
});

test.each(['115', 'xylophone'])('%j finds nothing', (query) => {
  expect(findNumbers(query)).toEqual([]);
});

test.each(LANGUAGE_CODES)('every name shown in %s finds its surah', (language) => {
  const missedSurahs = surahs.filter(
    (surah) => !findNumbers(getSurahName(surah, language)).includes(surah.number),
  );
  expect(missedSurahs).toEqual([]);
});

test('no query lists a surah twice', () => {
  const hasNoDuplicate = property(string({ unit: 'binary', maxLength: 4 }), (query) => {
    const numbers = findNumbers(query);
    return new Set(numbers).size === numbers.length;
  });
  assert(hasNoDuplicate, { seed: 4103 });
});
