// Each source of translations, from its files through SQLite to the text on screen.
import type { Language } from '../../src/i18n/languages';
import { getAyahAtIndex, getAyahIndex, parseAyahKey } from '../../src/quran/ayah';
import { getAyahs, getNotes } from '../../src/quran/ayahText';
import { formatEditionCredit } from '../../src/quran/credits';
import { parseTranslation } from '../../src/quran/translationText';
import type { Database } from '../../src/sqlite/database';
import { openContentDatabase, openNotesDatabase } from '../../test/support/contentDatabase';
import { describeWithSharedData, getSharedPath } from '../../test/support/sharedData';
import type { Tables } from '../serializeContent';
import type { Edition } from './edition';
import { readEditions } from './readEditions';
import { createNotesTables, createTranslationTables } from './translationTables';

let editions: Edition[];
let reportLines: string[];

async function replaceRows(database: Database, tables: Tables): Promise<void> {
  for (const [table, rows] of Object.entries(tables)) {
    await database.execAsync(`DELETE FROM ${table}`);
    if (rows.length === 0) continue;
    const columns = rows[0].map((_value, index) => `value ->> ${index}`);
    await database.runAsync(`INSERT INTO ${table} SELECT ${columns} FROM json_each(?)`, [
      JSON.stringify(rows),
    ]);
  }
}

/** Replaces the translations and their notes in the test's copies of the databases. */
async function loadEditions(mediaDirectory: string | null): Promise<void> {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  editions = readEditions(mediaDirectory);
  reportLines = log.mock.calls.flat();
  log.mockRestore();

  const content = { editions: editions.filter(({ language }) => /bn|de|en|id|pt/.test(language)) };
  await replaceRows(await openContentDatabase(), createTranslationTables(content));
  await replaceRows(await openNotesDatabase(), createNotesTables(content));
}

async function getTranslation(language: Language, key: string) {
  const index = getAyahIndex(parseAyahKey(key));
  const [ayah] = await getAyahs(await openContentDatabase(), index, index, language);
  return ayah.translation;
}

function defineWholeTextTests(): void {
  test.each<[Language, string, RegExp]>([
    ['en', '55:13', /^So which .* deny\?$/],
    ['en', '17:61', /to the angels/],
    ['id', '2:255', /^Allah, .* Kursi-Nya meliputi/],
    ['bn', '51:34', /^[\p{Script=Bengali}\p{Pi}\p{Pf}\s।,'\u200c]+$/u],
    ['pt', '55:28', /mercês d[eo] vosso Senhor/],
  ])('%s %s is whole', async (language, key, expectedText) => {
    expect((await getTranslation(language, key)).text).toMatch(expectedText);
  });
}

describe('the packaged editions', () => {
  beforeAll(() => loadEditions(null));

  defineWholeTextTests();

  test('the build reports their defects', () => {
    expect(reportLines).toEqual([
      expect.stringContaining('Defect in the packaged bn translation: broken entity: 42 (2:230, '),
      'Defect in the packaged pt translation: empty ayah: 1 (55:28)',
    ]);
  });

  test.each([
    ['id', 'the number of an absent note'],
    ['bn', 'the code of a broken entity'],
  ])('no %s ayah keeps %s', (language) => {
    const { ayahs } = editions.find((edition) => edition.language === language);

    expect(ayahs.filter(({ text }) => /\d/.test(text))).toEqual([]);
  });
});

describeWithSharedData("QuranEnc's editions", () => {
  beforeAll(() => loadEditions(getSharedPath('.')));

  defineWholeTextTests();

  test('de 37:11 is whole', async () => {
    expect((await getTranslation('de', '37:11')).text).toMatch(/Lehm erschaffen\.$/);
  });

  test('they replace every packaged edition', () => {
    expect(editions.map((edition) => edition.isPackaged)).toEqual(Array(14).fill(false));
  });

  test('the build reports their one defect', () => {
    expect(reportLines).toEqual([
      'Defect in the supplied bn translation: a heading in place of the ayah: 1 (18:32)',
    ]);
  });

  test('the credit names the publisher, the source and the version', async () => {
    expect(formatEditionCredit(await getTranslation('en', '1:1'))).toBe(
      'Saheeh International, Noor International Center · QuranEnc.com\u00a0·\u00a0v1.1.2-csv.1',
    );
  });

  test("an ayah's notes have the numbers of its marks", async () => {
    const { id, parts } = await getTranslation('en', '1:1');

    const notes = await getNotes(await openNotesDatabase(), id);

    expect(parts.map((part) => part.noteNumber)).toEqual([2, 3, null]);
    expect(notes.map((note) => note.noteNumber)).toEqual([2, 3]);
  });

  test('no ayah is displayed with its own number, a raw note mark or HTML', () => {
    const texts = editions.flatMap(({ ayahs }) =>
      ayahs.map(({ text }, index) =>
        parseTranslation(text, getAyahAtIndex(index).ayah)
          .map((part) => part.text)
          .join(''),
      ),
    );

    expect(texts.filter((text) => /^\(?\p{Nd}|\[\P{L}?\p{Nd}|<\/?\w/u.test(text))).toEqual([]);
  });
});
