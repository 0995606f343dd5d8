import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as pluralCategories from 'make-plural/pluralCategories';

import {
  type CatalogMessage,
  getMessages,
  PLACEHOLDER_PATTERN,
} from '../../test/support/catalogMessages';
import { localizeDigits, normalizeDigits } from './digits';
import { type Language, LANGUAGE_CODES, LANGUAGES } from './languages';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_CATEGORIES: Record<Language, { cardinal: string[] }> = pluralCategories;
const ENGLISH_MESSAGES = getMessages('en');

/** Key prefixes of proper names and units, which a Latin-script language may spell as in English. */
const PROPER_NAME_PREFIXES = [
  'azkar.collections.',
  'azkar.source',
  'common.prayers.',
  'common.premium',
  'common.tabs.mushaf',
  'paywall.title',
  'settings.adjustment.minutes',
  'settings.audio.size',
  'setup.method.hanafi',
  'setup.methods.',
];

/** Other texts whose correct translation is identical to the English. */
const COGNATES: Partial<Record<Language, string[]>> = {
  de: ['Version %{version}', 'Indigo', 'Standard', 'App %{number}'],
  fr: [
    'Version %{version}',
    'Indigo',
    'Minutes',
    'minutes',
    'Page',
    '%{surah}, page %{page}',
    'Badges',
    'Pause',
    'Intention',
  ],
  id: ['Surah', 'Juz', 'Juz %{juz}'],
  it: ['Juz', 'Juz %{juz}'],
  ms: ['Surah'],
  pt: ['Azkar', 'Juz', 'Juz %{juz}'],
};

/** False for a message of only placeholders and punctuation, such as "%{city} · %{date}". */
function hasWords({ text }: CatalogMessage): boolean {
  return /\p{Letter}/u.test(text.replace(PLACEHOLDER_PATTERN, ''));
}

function canMatchEnglish({ key, text }: CatalogMessage, language: Language): boolean {
  const { script } = LANGUAGES[language];
  if (key === 'common.appName') return script !== 'arabic';
  if (PROPER_NAME_PREFIXES.some((prefix) => key.startsWith(prefix))) return script === 'latin';
  return COGNATES[language]?.includes(text) ?? false;
}

function getKeys(messages: CatalogMessage[]): string[] {
  return [...new Set(messages.map(({ key }) => key))].sort();
}

function getPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort();
}

function getEnglishTexts(key: string): string[] {
  return ENGLISH_MESSAGES.filter((message) => message.key === key).map(({ text }) => text);
}

function readAppSource(): string {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join(sourceDirectory, fileName))
    .concat(path.join(PROJECT_DIRECTORY, 'app.config.ts'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

test('every English key is used by the source, literally or through a template', () => {
  const source = readAppSource();
  // The template `home.states.${state}` becomes /^home.states.\w+$/.
  const templatePatterns = (source.match(/(?<=`)\w+\.[\w.]*\$\{[^}]+\}[\w.]*(?=`)/g) ?? []).map(
    (template) => new RegExp(`^${template.replace(/\$\{.+\}/, '\\w+')}$`),
  );

  const unusedKeys = getKeys(ENGLISH_MESSAGES).filter(
    (key) => !source.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('the %s catalog', (language) => {
  const messages = getMessages(language);

  test('has exactly the English keys', () => {
    // The supplications are Arabic, so the Arabic interface shows no meanings.
    const expectedKeys = getKeys(ENGLISH_MESSAGES).filter(
      (key) => language !== 'ar' || !key.startsWith('azkar.meanings.'),
    );
    expect(getKeys(messages)).toEqual(expectedKeys);
  });

  test('leaves no text in English', () => {
    const untranslatedMessages = messages
      .filter(hasWords)
      .filter(({ key, text }) => getEnglishTexts(key).includes(text))
      .filter((message) => !canMatchEnglish(message, language));
    expect(untranslatedMessages).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES)('each %s message', (language) => {
  const messages = getMessages(language);

  test('has the placeholders of its English source', () => {
    for (const { key, text, pluralCategory = '' } of messages) {
      // Arabic writes 0, 1 and 2 as a word or a dual noun, with no numeral.
      const isCountImplied = language === 'ar' && ['zero', 'one', 'two'].includes(pluralCategory);
      const placeholders = getPlaceholders(isCountImplied ? `${text} %{count}` : text);
      const expectedPlaceholders = getPlaceholders(getEnglishTexts(key).join());
      expect({ key, placeholders }).toEqual({ key, placeholders: expectedPlaceholders });
    }
  });

  test('has every plural form of the language', () => {
    const pluralKeys = getKeys(ENGLISH_MESSAGES.filter(({ pluralCategory }) => pluralCategory));
    const expectedForms = pluralKeys.flatMap((key) =>
      PLURAL_CATEGORIES[language].cardinal.map((category) => `${key}.${category}`),
    );

    const forms = messages
      .filter(({ pluralCategory }) => pluralCategory)
      .map(({ key, pluralCategory }) => `${key}.${pluralCategory}`);
    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  test("writes numbers in the language's digits", () => {
    expect(
      messages.filter(({ text }) => text !== localizeDigits(normalizeDigits(text), language)),
    ).toEqual([]);
  });

  test('is neither empty nor padded with spaces', () => {
    expect(messages.filter(({ text }) => text === '' || text !== text.trim())).toEqual([]);
  });
});
