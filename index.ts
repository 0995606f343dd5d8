// The production entry: injects the device's own services into the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { CONTENT_ASSET } from './content/asset';
import { excludeFromBackup } from './modules/backup';
import { AppLabel, nativeShield } from './modules/shield';
import { App } from './src/App';
import { SystemTimeInput } from './src/components/time/SystemTimeInput';
import { createContentOpener, createNotesOpener } from './src/quran/contentOpener';
import { createSystemClock } from './src/services/clock';
import { createDeviceLocator } from './src/services/deviceLocator';
import { createExpoAudioPlayer } from './src/services/expoAudioPlayer';
import { createFileAudioStore } from './src/services/fileAudioStore';
import { createHttpAudioHost } from './src/services/httpAudioHost';
import { systemLifecycle } from './src/services/lifecycle';
import { localNotifier } from './src/services/localNotifier';
import type { Services } from './src/services/services';
import { createStoreBilling } from './src/services/storeBilling';
import { createUserDatabaseFile } from './src/services/userDatabaseFile';

const audioHostUrl = process.env.EXPO_PUBLIC_AUDIO_HOST;
const clock = createSystemClock(systemLifecycle);

const services: Services = {
  clock,
  lifecycle: systemLifecycle,
  shield: nativeShield,
  locator: createDeviceLocator(clock),
  notifier: localNotifier,
  billing: createStoreBilling(process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_IDS),
  audioHost: audioHostUrl ? createHttpAudioHost(audioHostUrl) : undefined,
  audioStore: createFileAudioStore(excludeFromBackup),
  audioPlayer: createExpoAudioPlayer(),
  preferenceStorage: AsyncStorage,
  ...createUserDatabaseFile(),
  getContentDatabase: createContentOpener(CONTENT_ASSET, excludeFromBackup),
  getNotesDatabase: createNotesOpener(CONTENT_ASSET, excludeFromBackup),
  AppLabel,
  TimeInput: SystemTimeInput,
};

// App hides the splash screen once its first screen is ready.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
