// Finds surahs by a typed number or name, in any supported script and in common spellings.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeDigits } from '../../i18n/digits';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { createSearchKey } from '../../places/searchKey';
import { getSurahName, type Surah } from '../../quran/surahs';

/** By surah number: names that other Mushafs print, and spelled-out letter names. */
const ALTERNATIVE_NAMES: Record<number, string[]> = {
  3: ['Al Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  20: ['طاها'],
  36: ['ياسين', 'يسين'],
  40: ["Al-Mu'min", 'المؤمن'],
  67: ['Tabarak', 'تبارك'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ["'Amma", 'عم'],
  94: ['Al-Inshirah', 'الانشراح'],
  99: ['Az-Zilzal', 'الزلزال'],
  111: ['Al-Lahab', 'اللهب'],
  112: ['At-Tawhid', 'التوحيد'],
};

/** Matches the search key of the word "surah" in the supported languages. */
const SURAH_WORD = /^(s(u|ou|oo)r(ah?|at[ae]?|e|esi)|سور[هت]|сура|सरह?|সর)$/;
/** Matches the article before a name: "Al-", "Ash ", "ال" and so on. */
const ARTICLE = /^([ae][ldnrstz]h?[\s-]+|ال)(?=\S)/i;

/** Applied in order, these reduce the Latin spellings of a name to the same consonants. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/([aeiou])h$/, '$1'],
  [/s?ch|sh|sy|th|ts/g, 's'],
  [/dh|dz/g, 'z'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/q/g, 'k'],
  [/c|dj/g, 'j'],
  [/v/g, 'w'],
  [/\B[wy]|[aeiou]/g, ''],
  [/(.)\1+/g, '$1'],
];

interface NameKey {
  /** The name without case, marks, spaces or punctuation. */
  letters: string;
  consonants: string;
}

/** From the best match to the worst. */
const MATCHERS: ((name: NameKey, query: NameKey) => boolean)[] = [
  (name, query) => name.letters === query.letters,
  (name, query) => name.letters.startsWith(query.letters),
  (name, query) => name.letters.includes(query.letters),
];
/** Used when no name has the query's own letters. */
const SPELLING_MATCHERS: typeof MATCHERS = [
  (name, query) => query.consonants !== '' && name.consonants === query.consonants,
  (name, query) => query.consonants !== '' && name.consonants.startsWith(query.consonants),
];

/** Returns the keys of `name` with its article and without it. */
function createNameKeys(name: string): NameKey[] {
  return [...new Set([name, name.replace(ARTICLE, '')])].map((text) => {
    const letters = createSearchKey(text);
    const consonants = SPELLING_REPLACEMENTS.reduce(
      (key, [pattern, replacement]) => key.replace(pattern, replacement),
      letters,
    );
    return { letters, consonants };
  });
}

const getSurahKeys = weakMapMemoize((surah: Surah): NameKey[] => {
  const names = new Set(LANGUAGE_CODES.map((language) => getSurahName(surah, language)));
  return [...names, ...(ALTERNATIVE_NAMES[surah.number] ?? [])].flatMap(createNameKeys);
});

function findMatches(surahs: Surah[], queryKeys: NameKey[], matchers: typeof MATCHERS): Surah[] {
  const matches = matchers.flatMap((isMatch) =>
    surahs.filter((surah) =>
      getSurahKeys(surah).some((name) => queryKeys.some((query) => isMatch(name, query))),
    ),
  );
  return [...new Set(matches)];
}

/** Returns the best match first, and all of `surahs` for a `query` with no letter or digit. */
export function filterSurahs(surahs: Surah[], query: string): Surah[] {
  const digits = /\d+/.exec(normalizeDigits(query))?.[0];
  if (digits) {
    return surahs.filter(({ number }) => String(number).startsWith(digits.replace(/^0+/, '')));
  }

  const words = query.split(/\s+/).filter((word) => !SURAH_WORD.test(createSearchKey(word)));
  const name = words.join(' ').trim();
  if (createSearchKey(name) === '') return surahs;

  const queryKeys = createNameKeys(name);
  const matches = findMatches(surahs, queryKeys, MATCHERS);
  return matches.length > 0 ? matches : findMatches(surahs, queryKeys, SPELLING_MATCHERS);
}
