import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TRANSLATION_LANGUAGES } from '../content/translations/edition';
import { SURAH_COUNT } from '../src/quran/ayah';
import { openSqlJsDatabase } from '../test/support/sqlJsDatabase';
import { findContentErrors } from './contentErrors';

interface ContentOptions {
  languages?: string[];
  packagedLanguages?: string[];
  missingSurahsByReciter?: Record<string, number[]>;
}

async function createContentBytes({
  languages = TRANSLATION_LANGUAGES,
  packagedLanguages = [],
  missingSurahsByReciter = { alafasy: [] },
}: ContentOptions): Promise<Uint8Array> {
  const database = await openSqlJsDatabase();
  for (const subject of ['translations', 'recitations']) {
    const schemaPath = path.join(__dirname, '../content', subject, 'schema.sql');
    await database.execAsync(readFileSync(schemaPath, 'utf8'));
  }
  for (const language of languages) {
    await database.runAsync("INSERT INTO editions VALUES (?, 'Translator', NULL, NULL, '', ?, 0)", [
      language,
      Number(packagedLanguages.includes(language)),
    ]);
  }
  for (const [reciterId, missingSurahs] of Object.entries(missingSurahsByReciter)) {
    await database.runAsync("INSERT INTO reciters VALUES (NULL, ?, 'Name', 'اسم')", [reciterId]);
    for (let surah = 1; surah <= SURAH_COUNT; surah++) {
      const row = [reciterId, surah, missingSurahs.includes(surah) ? null : 1000];
      await database.runAsync(
        "INSERT INTO timelines (reciter_id, surah, byte_count, has_basmala, timings) VALUES (?, ?, ?, 0, '')",
        row,
      );
    }
  }
  return database.exportBytes();
}

test('accepts a complete reciter and 14 translations', async () => {
  expect(await findContentErrors(await createContentBytes({}))).toEqual([]);
});

test('requires a reciter', async () => {
  const bytes = await createContentBytes({ missingSurahsByReciter: {} });
  expect(await findContentErrors(bytes)).toEqual([expect.stringContaining('No reciter')]);
});

test('names an incomplete reciter even when another is complete', async () => {
  const bytes = await createContentBytes({
    missingSurahsByReciter: { alafasy: [], husary: [2, 114] },
  });
  expect(await findContentErrors(bytes)).toEqual([
    'Reciter "husary" lacks 2 of 114 audio files, starting with MEDIA_DIR/recitations/husary/002.mp3.',
  ]);
});

test('names a missing translation', async () => {
  const languages = TRANSLATION_LANGUAGES.filter((language) => language !== 'it');
  expect(await findContentErrors(await createContentBytes({ languages }))).toEqual([
    expect.stringContaining('Add MEDIA_DIR/translations/it.csv.'),
  ]);
});

test('refuses a packaged translation', async () => {
  expect(await findContentErrors(await createContentBytes({ packagedLanguages: ['en'] }))).toEqual([
    'Translation "en" is not supplied, and a release takes no packaged edition. Add MEDIA_DIR/translations/en.csv.',
  ]);
});
