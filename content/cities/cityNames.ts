// Selects the names under which a city is found, and weights them.
import { encodeSpellings } from '../../src/places/cityEncoding';
import { createSearchKey } from '../../src/places/searchKey';
import { createBoundedCache } from '../../src/prayer/boundedCache';
import type { SourceCity } from './geoNames';

export interface CityName {
  searchKey: string;
  /** The names to display when this key matches. Null selects the city's own name. */
  spellings: string | null;
  weight: number;
}

/** Stands in for a population that is unknown, as Karawang's is. */
const DEFAULT_POPULATION = 5000;
/** A city's own name outranks an alternate name of a city up to this many times larger. */
const PRIMARY_NAME_FACTOR = 25;
const PEOPLE_PER_WEIGHT = 1000;
/** The populations from which a city keeps alternate names beyond those in its local script. */
const MIN_POPULATION_FOR_APP_SCRIPTS = 15_000;
const MIN_POPULATION_FOR_ALL_SCRIPTS = 500_000;

/** GeoNames lists airport codes (all upper case) and machine romanisations (all lower case). */
const GENERATED_NAME = /^([A-Z]+|[a-z][^A-Z]*)$/;
/** Names from Wikipedia's titles end in their state, after an Arabic comma. */
const DISAMBIGUATION_SUFFIX = /\s*،.*/;
const APP_SCRIPTS = /[\p{sc=Latin}\p{sc=Arabic}\p{sc=Cyrillic}\p{sc=Devanagari}\p{sc=Bengali}]/u;
/** First words that people type in either form. */
const ABBREVIATED_PREFIXES = [
  { pattern: /^(?:St\.? |Saint[ -])/, forms: ['St ', 'Saint '] },
  { pattern: /^Fort /, forms: ['Ft '] },
  { pattern: /^Mount /, forms: ['Mt '] },
];

/**
 * The letters that a country's people type, by CLDR's script code, where they are not just that
 * script. Latin is included where towns have no settled romanisation.
 */
const SCRIPT_GROUPS: Record<string, RegExp> = {
  Arab: /[\p{sc=Arabic}\p{sc=Latin}]/u,
  Beng: /[\p{sc=Bengali}\p{sc=Latin}]/u,
  // The range is the Unicode blocks from Devanagari to Malayalam.
  Deva: /[\u0900-\u0d7f\p{sc=Arabic}\p{sc=Latin}]/u,
  Sinh: /[\p{sc=Sinhala}\p{sc=Tamil}]/u,
  Hans: /\p{sc=Han}/u,
  Hant: /\p{sc=Han}/u,
  Jpan: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
  Kore: /\p{sc=Hangul}/u,
};

const getCachedScripts = createBoundedCache<RegExp | null>();

/** Null for a country that writes in Latin letters, as every city's own name already is. */
function getLocalScripts(countryCode: string): RegExp | null {
  return getCachedScripts(countryCode, () => {
    const { script = 'Latn' } = new Intl.Locale(`und-${countryCode}`).maximize();
    if (script === 'Latn') return null;
    return SCRIPT_GROUPS[script] ?? new RegExp(`\\p{sc=${script}}`, 'u');
  });
}

/** False for the transcriptions that few people type, such as the Thai name of a French town. */
function isScriptKept(name: string, { countryCode, population }: SourceCity): boolean {
  if (population >= MIN_POPULATION_FOR_ALL_SCRIPTS) return true;
  if (population >= MIN_POPULATION_FOR_APP_SCRIPTS && APP_SCRIPTS.test(name)) return true;
  return getLocalScripts(countryCode)?.test(name) ?? false;
}

function listAlternateNames(city: SourceCity): string[] {
  return city.alternateNames
    .split(',')
    .filter((name) => isScriptKept(name, city) && !GENERATED_NAME.test(name))
    .map((name) => name.replace(DISAMBIGUATION_SUFFIX, ''));
}

export function createCityNames(city: SourceCity): CityName[] {
  const prefixVariants = ABBREVIATED_PREFIXES.flatMap(({ pattern, forms }) =>
    forms.map((form) => city.name.replace(pattern, form)),
  );
  const primaryNames = [city.name, ...city.primaryNames, ...prefixVariants];
  const spellingsByKey = new Map<string, string[]>();
  for (const name of new Set([...primaryNames, ...listAlternateNames(city)])) {
    const searchKey = createSearchKey(name);
    if (searchKey) spellingsByKey.set(searchKey, [...(spellingsByKey.get(searchKey) ?? []), name]);
  }

  const population = city.population || DEFAULT_POPULATION;
  return Array.from(spellingsByKey, ([searchKey, spellings]) => {
    const isPrimary = spellings.some((spelling) => primaryNames.includes(spelling));
    return {
      searchKey,
      spellings: spellings.includes(city.name) ? null : encodeSpellings(spellings, searchKey),
      weight: Math.ceil((population * (isPrimary ? PRIMARY_NAME_FACTOR : 1)) / PEOPLE_PER_WEIGHT),
    };
  });
}
