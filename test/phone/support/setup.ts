// Replaces each native module that the production entry reaches.
import 'react-native-gesture-handler/jestSetup';

import { PRODUCT_ID } from '../../support/iapFixtures';
import { iapNativeModule } from '../../support/iapNativeModule';
import './audioModules';

process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_IDS = PRODUCT_ID;

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeView: (name) => name,
    requireNativeModule: (name) =>
      name === 'Shield'
        ? jest.requireActual('./shieldModule').shieldModule
        : expo.requireNativeModule(name),
  };
});
jest.mock('expo-sqlite', () => jest.requireActual('./sqliteModule'));
jest.mock('expo-localization', () => jest.requireActual('./localizationModule'));
jest.mock('expo-location', () => jest.requireActual('./locationModule'));
jest.mock('expo-notifications', () => jest.requireActual('./notificationsModule'));
jest.mock('expo-keep-awake', () => jest.requireActual('./keepAwakeModule'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The import of this asset copies the dev content, which includes the test reciters.
jest.mock('../../../content/asset', () => ({ CONTENT_ASSET: { assetId: 1, version: 'test' } }));

globalThis.expo.modules.ExpoIap = iapNativeModule;
