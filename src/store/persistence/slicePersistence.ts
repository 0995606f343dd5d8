// Persists slices in AsyncStorage through redux-persist, and reports and retries its errors.
import type { Reducer } from '@reduxjs/toolkit';
import {
  getStoredState,
  KEY_PREFIX,
  type PersistState,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import { createGuardedStorage, SLICE_FORMAT_VERSION } from '../../storage/guardedStorage';
import type { AppStore } from '../createAppStore';
import { recordError, selectRetryCount } from '../errors/errorsSlice';
import { type StoreScope, watchState } from '../storeScope';
import { isStoredFieldValid } from './storedFields';

export type PersistSlice = <State>(slice: {
  name: string;
  reducer: Reducer<State>;
}) => Reducer<State & { _persist: PersistState }>;

interface SlicePersistence {
  persistSlice: PersistSlice;
  startPersistence: () => void;
}

export function createSlicePersistence(
  scope: StoreScope,
  getStore: () => AppStore,
): SlicePersistence {
  const storage = createGuardedStorage(scope.services.preferenceStorage, {
    isFieldValid: isStoredFieldValid,
    isWritable: scope.isActive,
    onErrorChange: (error) => getStore().dispatch(recordError('slices', error)),
    onReset: () => getStore().dispatch(recordError('notice', 'settingsReset')),
  });

  const persistSlice: PersistSlice = ({ name, reducer }) => {
    // With any other timeout, redux-persist overwrites slow storage with the defaults.
    const config = { key: name, version: SLICE_FORMAT_VERSION, storage, timeout: 0 };
    return persistReducer(config, reducer);
  };

  async function rehydrateSlice(storageKey: string): Promise<void> {
    const key = storageKey.slice(KEY_PREFIX.length);
    const payload = await getStoredState({ key, storage });
    getStore().dispatch({ type: REHYDRATE, key, payload });
  }

  function retryStorage(): void {
    void storage.retryFailures(rehydrateSlice);
  }

  function startPersistence(): void {
    const persistor = persistStore(getStore());
    watchState(getStore(), scope, [selectRetryCount], retryStorage);
    scope.services.lifecycle.addChangeListener(() => {
      // redux-persist writes from an interval timer, which does not run in the background.
      void persistor.flush();
      retryStorage();
    });
  }

  return { persistSlice, startPersistence };
}
