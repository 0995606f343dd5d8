// Assembles the one Redux store.
import {
  type Action,
  clearAllListeners,
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type Store,
  type UnknownAction,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { AZKAR_FORMAT, azkarSlice } from './azkar/azkarSlice';
import { startBlockedAppsListener } from './blockedApps/blockedAppsListener';
import { blockedAppsSlice } from './blockedApps/blockedAppsSlice';
import { ENTITLEMENT_FORMAT, entitlementSlice } from './entitlement/entitlementSlice';
import { startEntitlementSync } from './entitlement/entitlementThunks';
import { errorsSlice, selectHasReadError } from './errors/errorsSlice';
import { addAppListener, matchChange } from './listeners';
import { selectIsRehydrated } from './lock/lockSelectors';
import { lockSlice } from './lock/lockSlice';
import { startTickListener } from './lock/tickListener';
import { ONBOARDING_FORMAT, onboardingSlice } from './onboarding/onboardingSlice';
import { startDatabaseListener } from './persistence/databaseListener';
import { createSlicePersistence, type PersistSlice } from './persistence/slicePersistence';
import { PREFERENCES_FORMAT } from './preferences/preferencesFormat';
import { preferencesSlice } from './preferences/preferencesSlice';
import { READING_POSITION_FORMAT } from './reading/readingPositionFormat';
import { readingPositionSlice } from './reading/readingPositionSlice';
import { startReminderListener } from './reminders/reminderListener';
import { REMINDERS_FORMAT, remindersSlice } from './reminders/remindersSlice';
import { startShieldListener } from './shield/shieldListener';
import { createStoreScope, type StoreScope } from './storeScope';
import { loadSurahs, surahsSlice } from './surahs/surahsSlice';

function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    preferences: persistSlice(preferencesSlice, PREFERENCES_FORMAT),
    entitlement: persistSlice(entitlementSlice, ENTITLEMENT_FORMAT),
    azkar: persistSlice(azkarSlice, AZKAR_FORMAT),
    readingPosition: persistSlice(readingPositionSlice, READING_POSITION_FORMAT),
    onboarding: persistSlice(onboardingSlice, ONBOARDING_FORMAT),
    reminders: persistSlice(remindersSlice, REMINDERS_FORMAT),
    surahs: surahsSlice.reducer,
    lock: lockSlice.reducer,
    blockedApps: blockedAppsSlice.reducer,
    errors: errorsSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
type ListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;
export type AppDispatch = ListenerDispatch & ThunkDispatch<RootState, Services, UnknownAction>;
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

/** Starts the work that must not precede rehydration. */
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
      }).prepend(createListenerMiddleware().middleware),
  });

  function startStore(): () => void {
    const deactivateScope = scope.activateScope();
    startPersistence();
    startTickListener(store, scope);
    const syncDatabase = startDatabaseListener(store, scope);
    startShieldListener(store, scope, syncDatabase);
    startBlockedAppsListener(store, scope);
    startReminderListener(store, scope);
    store.dispatch(
      addAppListener({
        predicate: matchChange(selectIsRehydrated),
        effect: () => startDeferredSync(store, scope),
      }),
    );
    return () => {
      store.dispatch(clearAllListeners());
      deactivateScope();
    };
  }

  return { store, startStore };
}
