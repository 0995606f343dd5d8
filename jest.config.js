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
  '@ghoran',
];

const SHARED_OPTIONS = {
  // Global lookups are slow in Jest's sandbox, and prayer times call Math heavily.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
};

/** Renders the production entry with React Native's renderer and fake native modules. */
function createPhoneProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The platform presets name no Babel preset, because they expect a Babel config file.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    testMatch: ['**/test/phone/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts', '**/*.test.tsx', '!**/test/phone/**'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
