// Unit and integration tests. Browser tests (*.spec.ts) run under Playwright.
const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'adhan',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  // Global lookups are slow in Jest's sandbox, and prayer times call Math heavily.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 120_000,
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
};
