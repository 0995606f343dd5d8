import { getMessages } from '../../test/support/catalogMessages';
import { openContentDatabase } from '../../test/support/contentDatabase';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '../i18n/languages';
import { getSurahName, getSurahs, type Surah } from './surahs';

const LETTER_PATTERNS = {
  arabic: /\p{Script=Arabic}/u,
  bengali: /\p{Script=Bengali}/u,
  cyrillic: /\p{Script=Cyrillic}/u,
  devanagari: /\p{Script=Devanagari}/u,
  latin: /\p{Script=Latin}/u,
};

let surahs: Surah[];

beforeAll(async () => {
  surahs = await getSurahs(await openContentDatabase());
});

test.each<[Language, number, string]>([
  ['ar', 14, 'إبراهيم'],
  ['ar', 76, 'الإنسان'],
  ['ar', 82, 'الانفطار'],
  ['ar', 84, 'الانشقاق'],
  ['en', 21, 'Al-Anbiya'],
  ['bn', 18, 'আল-কাহফ'],
  ['bn', 114, 'আন-নাস'],
  ['hi', 4, 'अन-निसा'],
  ['hi', 114, 'अन-नास'],
  ['ru', 18, 'Аль-Кахф'],
  ['ru', 114, 'Ан-Нас'],
  ['tr', 18, 'Kehf'],
])('in %s, surah %i is named %s', (language, number, expectedName) => {
  expect(getSurahName(surahs[number - 1], language)).toBe(expectedName);
});

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  test('the 114 names are distinct', () => {
    expect(new Set(surahs.map((surah) => getSurahName(surah, language))).size).toBe(114);
  });

  test("every name is in the language's script", () => {
    const letters = surahs.flatMap((surah) => getSurahName(surah, language).match(/\p{L}/gu));
    const letterPattern = LETTER_PATTERNS[LANGUAGES[language].script];

    expect(letters.filter((letter) => !letterPattern.test(letter))).toEqual([]);
  });

  test('an interface string spells a surah as the list of surahs does', () => {
    const texts = new Map(getMessages(language).map(({ key, text }) => [key, text]));

    // A name without the article, such as Muhammad, also names people.
    const misspellings = getMessages('en').flatMap(({ key, text }) =>
      surahs
        .filter(({ nameTransliterated: name }) => /^A\w+-/.test(name) && text.includes(name))
        .filter((surah) => !texts.get(key).includes(getSurahName(surah, language)))
        .map((surah) => `${key}: ${getSurahName(surah, language)}`),
    );

    expect(misspellings).toEqual([]);
  });
});
