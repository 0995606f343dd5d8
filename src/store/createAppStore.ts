// Assembles the one Redux store.
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { azkarSlice } from './azkar/azkarSlice';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { startEntitlementSync } from './entitlement/entitlementThunks';
import { errorsSlice, selectHasReadError } from './errors/errorsSlice';
import { selectIsRehydrated } from './lock/lockSelectors';
import { lockSlice } from './lock/lockSlice';
import { startTickListener } from './lock/tickListener';
import { startDatabaseListener } from './persistence/databaseListener';
import { createSlicePersistence, type PersistSlice } from './persistence/slicePersistence';
import { preferencesSlice } from './preferences/preferencesSlice';
import { readingPositionSlice } from './reading/readingPositionSlice';
import { startShieldListener } from './shield/shieldListener';
import { createStoreScope, type StoreScope, watchState } from './storeScope';
import { loadSurahs, surahsSlice } from './surahs/surahsSlice';

function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    preferences: persistSlice(preferencesSlice),
    entitlement: persistSlice(entitlementSlice),
    azkar: persistSlice(azkarSlice),
    readingPosition: persistSlice(readingPositionSlice),
    surahs: surahsSlice.reducer,
    lock: lockSlice.reducer,
    errors: errorsSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface StoreHandle {
  store: AppStore;
  /** Loads stored data and starts the listeners. Returns a function that stops them. */
  startStore: () => () => void;
}

/** True once the first screen can be drawn. */
export function selectIsLoaded(state: RootState): boolean {
  return selectIsRehydrated(state) && (state.lock.data !== null || selectHasReadError(state));
}

/** Starts the work that must not delay the first screen or precede rehydration. */
function startDeferredSync(store: AppStore, scope: StoreScope): void {
  function loadMissingSurahs(): void {
    if (store.getState().surahs.length === 0) void store.dispatch(loadSurahs());
  }

  scope.addCleanup(store.dispatch(startEntitlementSync()));
  scope.services.lifecycle.addChangeListener(loadMissingSurahs);
  loadMissingSurahs();
}

export function createAppStore(services: Services): StoreHandle {
  const scope = createStoreScope(services);
  const { persistSlice, startPersistence } = createSlicePersistence(scope, () => store);
  const store: AppStore = configureStore({
    reducer: createRootReducer(persistSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: scope.services },
        // redux-persist's actions carry functions, and Immer already freezes the state.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  function startStore(): () => void {
    const stopStore = scope.activateScope();
    startPersistence();
    startTickListener(store, scope);
    const syncDatabase = startDatabaseListener(store, scope);
    startShieldListener(store, scope, syncDatabase);

    // The content database opens second: in a browser, two first opens must not overlap.
    void syncDatabase().then(() => {
      if (selectIsRehydrated(store.getState())) startDeferredSync(store, scope);
      else watchState(store, scope, [selectIsRehydrated], () => startDeferredSync(store, scope));
    });
    return stopStore;
  }

  return { store, startStore };
}
