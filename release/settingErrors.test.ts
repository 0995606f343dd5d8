import { findSettingErrors } from './settingErrors';

const VALID_SETTINGS = {
  EXPO_PUBLIC_AUDIO_HOST: 'https://audio.example.com/media',
  EXPO_PUBLIC_PREMIUM_PRODUCT_IDS: 'premium.yearly, premium_monthly',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/legal#terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  APPLE_TEAM_ID: 'AB12CD34EF',
};

test('accepts valid settings', () => {
  expect(findSettingErrors(VALID_SETTINGS)).toEqual([]);
});

test('names every missing setting in one run', () => {
  expect(findSettingErrors({})).toEqual(
    Object.keys(VALID_SETTINGS).map((name) => `${name} is not set.`),
  );
});

test.each([
  ['EXPO_PUBLIC_AUDIO_HOST', '', 'is not set'],
  ['EXPO_PUBLIC_AUDIO_HOST', 'http://audio.example.com', 'must start with https://'],
  ['EXPO_PUBLIC_AUDIO_HOST', 'https://audio.example.com\r', 'has leading or trailing whitespace'],
  ['EXPO_PUBLIC_AUDIO_HOST', 'https://audio.example.com/?key=1', 'must have no query or fragment'],
  ['EXPO_PUBLIC_TERMS_URL', 'https://', 'is not a valid URL'],
  ['EXPO_PUBLIC_PRIVACY_URL', 'example.com/privacy', 'must start with https://'],
  ['EXPO_PUBLIC_PREMIUM_PRODUCT_IDS', ',', 'must be a comma-separated list'],
  ['EXPO_PUBLIC_PREMIUM_PRODUCT_IDS', 'yearly monthly', 'must be a comma-separated list'],
  ['APPLE_TEAM_ID', 'Example Ltd', 'must be 10 uppercase letters or digits'],
])('rejects %s=%j', (name, value, expectedMessage) => {
  expect(findSettingErrors({ ...VALID_SETTINGS, [name]: value })).toEqual([
    expect.stringContaining(`${name} ${expectedMessage}`),
  ]);
});
