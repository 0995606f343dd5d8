// Assembles the one Redux store.
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';

import type { Services } from '../services/services';
import { preferencesSlice } from './preferences';

function createRootReducer(storage: Storage) {
  return combineReducers({
    // With any other timeout, redux-persist overwrites slow storage with the defaults.
    preferences: persistReducer(
      { key: 'preferences', storage, timeout: 0 },
      preferencesSlice.reducer,
    ),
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

export function createAppStore(services: Services): StoreHandle {
  const store = configureStore({
    reducer: createRootReducer(services.preferenceStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, serializableCheck: false }),
  });

  function startStore(): () => void {
    const persistor = persistStore(store);
    return () => persistor.pause();
  }

  return { store, startStore };
}

/** True once the first screen can be drawn. */
export function selectIsLoaded(state: RootState): boolean {
  return state.preferences._persist?.rehydrated === true;
}
