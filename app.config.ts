// The Expo config, from which `expo prebuild` generates ios/ and android/.
import 'tsx/cjs'; // Lets this file import other TypeScript files.

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGE_CODES, type Language } from './src/i18n/languages';
import { createTranslator } from './src/i18n/translator';
import { createColors } from './src/theme/colors';

/** The iOS bundle identifier and Android package. The extensions and App Group derive from it. */
const APP_IDENTIFIER = 'app.mawqut';
const APP_GROUP_IDENTIFIER = `group.${APP_IDENTIFIER}`;

const colors = createColors('teal');

function getLocationPrompt(language: Language): string {
  return createTranslator(language).t('shield.locationPermission');
}

/** Expo writes these values into InfoPlist.strings unescaped. */
function getInfoPlistStrings(language: Language): Record<string, string> {
  return {
    NSLocationWhenInUseUsageDescription: getLocationPrompt(language).replaceAll('"', '\\"'),
  };
}

const config: ExpoConfig = {
  name: 'Mawqut',
  slug: 'mawqut',
  scheme: 'mawqut',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.sheet,
  primaryColor: colors.header,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGE_CODES.map((language) => [language, { ios: getInfoPlistStrings(language) }]),
  ),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // EAS sets the app's build number itself, but the extensions take theirs from this field.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    deploymentTarget: '16.4',
    config: { usesNonExemptEncryption: false },
    // The three extensions in targets/ copy these entitlements.
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [APP_GROUP_IDENTIFIER],
    },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: colors.sheet,
    },
    // Auto Backup would upload the reading history and the location.
    allowBackup: false,
    // Without it, expo-notifications sets inexact alarms, which can be an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    './plugins/withoutUnusedCapabilities.ts',
    '@bacons/apple-targets',
    ['./plugins/withShieldExtensions.ts', { appGroupIdentifier: APP_GROUP_IDENTIFIER }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        // The block screen's overlay window type requires API level 26.
        android: { minSdkVersion: 26 },
        // A build from Xcode 27 crashes at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    'expo-iap',
    // The app sets the `direction` style from its own language setting.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: getLocationPrompt('en'),
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, so App Store Connect requires this key.
        motionUsagePermission: 'Mawqut does not use motion data and never asks for it.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './modules/shield/android/src/main/res/drawable-xxxhdpi/shield_notification.png',
        color: colors.header,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 160, backgroundColor: colors.header },
    ],
  ],
};

export default config;
