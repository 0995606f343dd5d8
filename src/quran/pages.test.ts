import { openContentDatabase } from '../../test/support/contentDatabase';
import { describeWithSharedData, readSharedJson } from '../../test/support/sharedData';
import { formatAyahKey, SURAH_COUNT, TOTAL_AYAH_COUNT } from './ayah';
import { getPage, type Page, PAGE_COUNT } from './pages';

let pages: Page[];

beforeAll(async () => {
  const database = await openContentDatabase();
  pages = await Promise.all(
    Array.from({ length: PAGE_COUNT }, (_item, index) => getPage(database, index + 1)),
  );
});

/** Returns `H`, `B` or the line's first and last word, as the reference layout writes them. */
function describeLine(line: Page['lines'][number]): string {
  if (line.type !== 'text') return line.type === 'header' ? 'H' : 'B';
  const wordKeys = line.spans.flatMap((span) =>
    span.tokens
      .filter(({ word }) => word !== null)
      .map(({ word }) => `${formatAyahKey(span)}:${word}`),
  );
  return `${wordKeys[0]}-${wordKeys.at(-1)}`;
}

test('every page after the first two has 15 lines', () => {
  expect(pages.map((page) => page.lines.length)).toEqual([8, 8, ...Array(602).fill(15)]);
});

test('the lines hold every word and every medallion', () => {
  const spans = pages
    .flatMap((page) => page.lines)
    .flatMap((line) => (line.type === 'text' ? line.spans : []));

  expect(spans.flatMap((span) => span.tokens).length).toBe(77_429 + TOTAL_AYAH_COUNT);
});

test('every surah but 1 and 9 has a basmala line between its header and its first word', () => {
  const lines = pages.flatMap((page) => page.lines);

  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    const headerIndex = lines.findIndex((line) => line.type === 'header' && line.surah === surah);
    const opening = lines
      .slice(headerIndex, headerIndex + 3)
      .map(describeLine)
      .join(' ');
    expect(opening).toContain(surah === 1 || surah === 9 ? `H ${surah}:1:1-` : `H B ${surah}:1:1-`);
  }
});

test('a short closing line is centred and a full line is not', () => {
  expect(pages[603].lines[14]).toMatchObject({ isCentered: true });
  expect(pages[49].lines[14]).toMatchObject({ isCentered: false });
});

test.each([0, 605, 1.5])('getPage rejects page %d', async (page) => {
  await expect(getPage(await openContentDatabase(), page)).rejects.toThrow(RangeError);
});

describeWithSharedData('the layout against the 1405H reference', () => {
  test('lines differ only in the position of word 36:52:11', () => {
    const expectedLines = readSharedJson<string[][]>('quran/lines-1405.json');

    const differences = pages.flatMap((page, pageIndex) =>
      page.lines
        .map((line, index) => ({
          page: page.number,
          actual: describeLine(line),
          expected: expectedLines[pageIndex][index],
        }))
        .filter(({ actual, expected }) => actual !== expected),
    );

    expect(differences).toEqual([
      { page: 443, actual: '36:52:1-36:52:11', expected: '36:52:1-36:52:10' },
      { page: 443, actual: '36:52:12-36:53:4', expected: '36:52:11-36:53:4' },
    ]);
  });

  test('every page begins and ends with the reference ayahs', () => {
    const ranges = pages.map(({ ayahs }) => [ayahs[0].key, ayahs.at(-1).key]);

    expect(ranges).toEqual(readSharedJson('quran/pages.json'));
  });
});
