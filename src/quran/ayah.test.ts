import {
  formatAyahKey,
  getAyahAtIndex,
  getAyahCount,
  getAyahIndex,
  getNextAyah,
  getPreviousAyah,
  parseAyahKey,
  TOTAL_AYAH_COUNT,
} from './ayah';

test.each([
  [0, '1:1'],
  [7, '2:1'],
  [261, '2:255'],
  [6235, '114:6'],
])('index %i is ayah %s', (index, expectedKey) => {
  expect(formatAyahKey(getAyahAtIndex(index))).toBe(expectedKey);
});

test('every index round-trips through its key', () => {
  const indices = Array.from({ length: TOTAL_AYAH_COUNT }, (_item, index) => index);
  const keys = indices.map((index) => formatAyahKey(getAyahAtIndex(index)));

  expect(keys.map((key) => getAyahIndex(parseAyahKey(key)))).toEqual(indices);
});

test.each(['0:1', '1:0', '1:8', '115:1', '2', '2:255:1', '2:1.5', '-2:1', ''])(
  'parseAyahKey rejects "%s"',
  (key) => {
    expect(parseAyahKey(key)).toBeNull();
  },
);

test.each([-1, 0.5, 6236, NaN])('getAyahAtIndex rejects %d', (index) => {
  expect(() => getAyahAtIndex(index)).toThrow(RangeError);
});

test.each([0, 1.5, 115, NaN])('getAyahCount rejects surah %d', (surah) => {
  expect(() => getAyahCount(surah)).toThrow(RangeError);
});

test('getAyahIndex rejects an ayah past the end of its surah', () => {
  expect(() => getAyahIndex({ surah: 1, ayah: 8 })).toThrow('Ayah 1:8 does not exist.');
});

test('next and previous cross a surah boundary', () => {
  expect(getNextAyah({ surah: 2, ayah: 286 })).toEqual({ surah: 3, ayah: 1 });
  expect(getPreviousAyah({ surah: 3, ayah: 1 })).toEqual({ surah: 2, ayah: 286 });
});

test('next and previous return null at the ends of the Quran', () => {
  expect(getNextAyah({ surah: 114, ayah: 6 })).toBeNull();
  expect(getPreviousAyah({ surah: 1, ayah: 1 })).toBeNull();
});
