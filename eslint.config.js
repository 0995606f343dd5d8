// Lint rules, including the import direction that docs/architecture.md describes.
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const VIEW_LAYERS = ['screens', 'navigation', 'components'];
const DOMAIN_LAYERS = [
  'prayer',
  'lock',
  'quran',
  'recitation',
  'sqlite',
  'storage',
  'services',
  'places',
  'azkar',
  'theme',
  'i18n',
];
/** Checked against the source of the Hermes version that React Native ships. */
const HERMES_UNSUPPORTED_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|toBase64|fromBase64|toArray)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Identifier[name=/^(FinalizationRegistry|SharedArrayBuffer|Atomics)$/]',
  // Iterator helpers, such as `map.values().filter(...)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const forbidImports = (importers, imported) => ({
  target: toSourcePaths(importers),
  from: toSourcePaths(imported),
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: './src', from: './content' },
            forbidImports(['components', 'navigation'], ['screens']),
            forbidImports(['store'], VIEW_LAYERS),
            forbidImports(DOMAIN_LAYERS, [...VIEW_LAYERS, 'store']),
            forbidImports(['quran', 'places', 'sqlite'], ['storage', 'services', 'lock']),
            forbidImports(['prayer', 'lock'], ['storage', 'services', 'recitation']),
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
          message: 'Use the Start or End style property, which mirrors in right-to-left layouts.',
        },
        ...HERMES_UNSUPPORTED_SELECTORS.map((selector) => ({
          selector,
          message: 'Hermes, the JavaScript engine on phones, lacks this built-in.',
        })),
      ],
    },
  },
  {
    files: ['src/prayer/**', 'src/lock/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|redux)', message: 'prayer/ and lock/ are pure.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
]);
