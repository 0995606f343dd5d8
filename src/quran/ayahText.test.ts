import { createHash } from 'node:crypto';

import { openContentDatabase } from '../../test/support/contentDatabase';
import { describeWithSharedData, readSharedJson } from '../../test/support/sharedData';
import { type Language, LANGUAGE_CODES } from '../i18n/languages';
import { TOTAL_AYAH_COUNT } from './ayah';
import { getAyahs } from './ayahText';
import { getCredits } from './credits';

/** Covers every letter, mark and word boundary. Change it only while the reference tests pass. */
const TEXT_SHA256 = '567928ab05645c859d9168d1b5203128a0454c0f95cae758b25a7523102ed4f6';

const PACKAGED_LANGUAGES = LANGUAGE_CODES.filter((code) => code !== 'ar' && code !== 'it');

async function getAllAyahs(language: Language = 'ar') {
  return getAyahs(await openContentDatabase(), 0, TOTAL_AYAH_COUNT - 1, language);
}

/** Removes spaces, tatweels and ayah numbers. */
function getLettersAndMarks(text: string): string {
  return text.replace(/[\s\u0640\u0660-\u0669]/g, '').normalize('NFD');
}

test('the Arabic text matches its pinned checksum', async () => {
  const words = (await getAllAyahs()).map((ayah) => ayah.words.map((word) => word.arabic));

  expect(createHash('sha256').update(JSON.stringify(words)).digest('hex')).toBe(TEXT_SHA256);
});

test('all 77,429 words have Arabic text, a transliteration and a meaning', async () => {
  const words = (await getAllAyahs()).flatMap((ayah) => ayah.words);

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
  test('letters and marks differ only in the two ayahs that encode a sign differently', async () => {
    const expectedTexts = readSharedJson<string[]>('quran/text-kfgqpc-v18.json');

    const differingAyahs = (await getAllAyahs()).filter(({ words, index }) => {
      const text = words.map((word) => word.arabic).join('');
      return getLettersAndMarks(text) !== getLettersAndMarks(expectedTexts[index]);
    });

    expect(differingAyahs.map((ayah) => ayah.key)).toEqual(['2:72', '11:41']);
  });

  test('every ayah has the reference word count', async () => {
    const wordCounts = (await getAllAyahs()).map((ayah) => ayah.words.length);

    expect(wordCounts).toEqual(readSharedJson('quran/words-per-ayah.json'));
  });
});

describe('translations', () => {
  test.each(PACKAGED_LANGUAGES)('%s translates all 6,236 ayahs', async (language) => {
    const translatedAyahs = (await getAllAyahs(language)).filter(
      ({ translation }) => translation.language === language && translation.text !== '',
    );

    expect(translatedAyahs.length).toBe(TOTAL_AYAH_COUNT);
  });

  test('a translation belongs to its own ayah and names its translator', async () => {
    const [lastAyah] = await getAyahs(await openContentDatabase(), 6235, 6235, 'de');

    expect(lastAyah.translation).toEqual({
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
