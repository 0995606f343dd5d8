import { createHash } from 'node:crypto';

import { openContentDatabase } from '../../test/support/contentDatabase';
import { describeWithSharedData, readSharedJson } from '../../test/support/sharedData';
import { LANGUAGE_CODES } from '../i18n/languages';
import { TOTAL_AYAH_COUNT } from './ayah';
import { type Ayah, getAyahs } from './ayahText';
import { getCredits } from './credits';

/** Covers every letter, mark and word boundary. Change it only while the reference tests pass. */
const TEXT_SHA256 = 'afbdeb59db9976df1663cbcf06d7fe27809800fc5f70aa63166739516f2b07d4';

const PACKAGED_LANGUAGES = LANGUAGE_CODES.filter((code) => code !== 'ar' && code !== 'it');

let ayahs: Ayah[];

beforeAll(async () => {
  ayahs = await getAyahs(await openContentDatabase(), 0, TOTAL_AYAH_COUNT - 1, 'ar');
});

/** Removes spaces, tatweels and ayah numbers. */
function getLettersAndMarks(text: string): string {
  return text.replace(/[\s\u0640\u0660-\u0669]/g, '').normalize('NFD');
}

test('the Arabic text matches its pinned checksum', async () => {
  const words = ayahs.map((ayah) => ayah.words.map((word) => word.arabic));

  expect(createHash('sha256').update(JSON.stringify(words)).digest('hex')).toBe(TEXT_SHA256);
});

test('all 77,429 words have Arabic text, a transliteration and a meaning', async () => {
  const words = ayahs.flatMap((ayah) => ayah.words);

  expect(words.filter((word) => Object.values(word).every(Boolean)).length).toBe(77_429);
});

test('each word has its own English meaning', async () => {
  const [{ words }] = await getAyahs(await openContentDatabase(), 0, 0, 'ur');

  expect(words.map((word) => word.meaning)).toEqual([
    'In (the) name',
    '(of) Allah',
    'the Most Gracious',
    'the Most Merciful',
  ]);
});

describeWithSharedData('the text against the King Fahd Complex reference', () => {
  test('every letter and mark is equal', async () => {
    const expectedTexts = readSharedJson<string[]>('quran/text-kfgqpc-v18.json');

    const differingAyahs = ayahs.filter(({ words, index }) => {
      const text = words.map((word) => word.arabic).join('');
      return getLettersAndMarks(text) !== getLettersAndMarks(expectedTexts[index]);
    });

    expect(differingAyahs.map((ayah) => ayah.key)).toEqual([]);
  });

  test('every ayah has the reference word count', async () => {
    const wordCounts = ayahs.map((ayah) => ayah.words.length);

    expect(wordCounts).toEqual(readSharedJson('quran/words-per-ayah.json'));
  });
});

describe('translations', () => {
  test.each(PACKAGED_LANGUAGES)('%s translates all 6,236 ayahs', async (language) => {
    const database = await openContentDatabase();

    const { ayahCount } = await database.getFirstAsync<{ ayahCount: number }>(
      `SELECT COUNT(*) AS ayahCount FROM editions JOIN translations
       ON id BETWEEN first_translation_id AND first_translation_id + 6235
       WHERE language = ? AND length(text) > 1`,
      [language],
    );

    expect(ayahCount).toBe(TOTAL_AYAH_COUNT);
  });

  test('a translation belongs to its own ayah and names its translator', async () => {
    const [lastAyah] = await getAyahs(await openContentDatabase(), 6235, 6235, 'de');

    expect(lastAyah.translation).toMatchObject({
      text: expect.stringContaining('Ginn'),
      language: 'de',
      translator: 'Frank Bubenheim, Nadeem Elyas',
      isFallback: false,
    });
  });

  test('Arabic has no translation', async () => {
    const [ayah] = await getAyahs(await openContentDatabase(), 0, 0, 'ar');

    expect(ayah.translation).toBeNull();
  });

  test('a language without an edition gets English, flagged as a fallback', async () => {
    const database = await openContentDatabase();
    await database.execAsync("BEGIN; DELETE FROM editions WHERE language = 'it'");

    const [ayah] = await getAyahs(database, 0, 0, 'it');
    await database.execAsync('ROLLBACK');

    expect(ayah.translation).toMatchObject({ language: 'en', isFallback: true });
  });

  test('the credits list every packaged translation', async () => {
    const { translations } = await getCredits(await openContentDatabase());

    expect(translations.map((credit) => credit.language)).toEqual(
      expect.arrayContaining(PACKAGED_LANGUAGES),
    );
  });
});
