// The services that the dev entry injects into the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { SystemTimeInput } from '../../src/components/time/SystemTimeInput';
import { createContentOpener } from '../../src/quran/contentOpener';
import type { Services } from '../../src/services/services';
import type { Database } from '../../src/sqlite/database';
import { DEV_CONTENT_ASSET } from '../content/asset';
import { AppLabel } from '../standIns/AppLabel';
import { BrowserTimeInput } from '../standIns/BrowserTimeInput';
import type { StandIns } from '../standIns/standIns';

export function createDevServices(
  { disk, ...standIns }: StandIns,
  getUserConnection: () => Promise<Database>,
): Services {
  const openContentDatabase = createContentOpener(DEV_CONTENT_ASSET);

  return {
    ...standIns,
    preferenceStorage: AsyncStorage,
    openUserDatabase: async () => ({
      ...disk.wrapDatabase(await getUserConnection()),
      // The phone owns the connection.
      closeAsync: async () => {},
    }),
    // SQLite's web worker initialises twice if its first two opens are concurrent.
    getContentDatabase: () => getUserConnection().then(openContentDatabase),
    AppLabel,
    TimeInput: Platform.OS === 'web' ? BrowserTimeInput : SystemTimeInput,
  };
}
