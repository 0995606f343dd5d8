// Persists slices in AsyncStorage through redux-persist, and reports and retries its errors.
import type { Reducer } from '@reduxjs/toolkit';
import {
  getStoredState,
  KEY_PREFIX,
  type PersistedState,
  type PersistState,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import { createGuardedStorage } from '../../storage/guardedStorage';
import {
  parseStoredSlice,
  SLICE_FORMAT_VERSION,
  type SliceFormat,
} from '../../storage/sliceFormat';
import type { AppStore } from '../createAppStore';
import { recordError, selectRetryCount } from '../errors/errorsSlice';
import { addAppListener, matchChange } from '../listeners';
import type { StoreScope } from '../storeScope';

export type PersistSlice = <State>(
  slice: { name: string; reducer: Reducer<State> },
  format: SliceFormat<State>,
) => Reducer<State & { _persist: PersistState }>;

interface SlicePersistence {
  persistSlice: PersistSlice;
  startPersistence: () => void;
}

export function createSlicePersistence(
  scope: StoreScope,
  getStore: () => AppStore,
): SlicePersistence {
  const storage = createGuardedStorage(scope.services.preferenceStorage, {
    isWritable: scope.isActive,
    onErrorChange: (error) => getStore().dispatch(recordError('slices', error)),
    onReset: () => getStore().dispatch(recordError('notice', 'settingsReset')),
  });
  /** By storage key, the function that reads a slice again after a failed read. */
  const rehydrators = new Map<string, () => Promise<void>>();

  const persistSlice: PersistSlice = ({ name: key, reducer }, format) => {
    const storageKey = KEY_PREFIX + key;

    async function migrateSlice(storedState: PersistedState): Promise<PersistedState> {
      if (!storedState) return undefined;
      const { state, hasInvalidFields } = await parseStoredSlice(storedState, format);
      if (hasInvalidFields) await storage.backUpCorruptItem(storageKey);
      return state;
    }

    rehydrators.set(storageKey, async () => {
      const storedState = (await getStoredState({ key, storage })) as PersistedState;
      getStore().dispatch({ type: REHYDRATE, key, payload: await migrateSlice(storedState) });
    });
    return persistReducer(
      // With any other timeout, redux-persist overwrites slow storage with the defaults.
      { key, storage, version: SLICE_FORMAT_VERSION, migrate: migrateSlice, timeout: 0 },
      reducer,
    );
  };

  function retryStorage(): void {
    void storage.retryFailures(async (storageKey) => rehydrators.get(storageKey)?.());
  }

  function startPersistence(): void {
    const persistor = persistStore(getStore());
    getStore().dispatch(
      addAppListener({ predicate: matchChange(selectRetryCount), effect: retryStorage }),
    );
    scope.services.lifecycle.addChangeListener(() => {
      // redux-persist writes from an interval timer, which does not run in the background.
      void persistor.flush();
      retryStorage();
    });
  }

  return { persistSlice, startPersistence };
}
