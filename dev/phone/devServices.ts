// The services that the dev entry injects into the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { SystemTimeInput } from '../../src/components/time/SystemTimeInput';
import { createContentOpener, createNotesOpener } from '../../src/quran/contentOpener';
import type { Notifier } from '../../src/services/notifier';
import type { Services } from '../../src/services/services';
import { DEV_CONTENT_ASSET } from '../content/asset';
import { AppLabel } from '../standIns/AppLabel';
import { createAudioServices } from '../standIns/audioServices';
import { BrowserTimeInput } from '../standIns/BrowserTimeInput';
import type { StandIns } from '../standIns/standIns';
import type { SimulatedDatabaseFile } from './userDatabaseFile';

export function createDevServices(
  { disk, ...standIns }: StandIns,
  notifier: Notifier,
  databaseFile: SimulatedDatabaseFile,
): Services {
  const openContentDatabase = createContentOpener(DEV_CONTENT_ASSET);

  return {
    ...standIns,
    ...createAudioServices(),
    notifier,
    preferenceStorage: AsyncStorage,
    openUserDatabase: async () => ({
      ...disk.wrapDatabase(await databaseFile.getConnection()),
      // The phone owns the connection.
      closeAsync: async () => {},
    }),
    async replaceUserDatabase(fillDatabase) {
      await databaseFile.replaceFile(fillDatabase);
      disk.state.updateFields({ mode: 'working' });
    },
    // SQLite's web worker initialises twice if its first two opens are concurrent.
    getContentDatabase: () => databaseFile.getConnection().then(openContentDatabase),
    getNotesDatabase: createNotesOpener(DEV_CONTENT_ASSET),
    AppLabel,
    TimeInput: Platform.OS === 'web' ? BrowserTimeInput : SystemTimeInput,
  };
}
