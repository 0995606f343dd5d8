// Storage and shield errors, and the messages that explain them.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TelemetryFlag } from '../../services/telemetry';
import type { ReadErrorKind, WriteErrorKind } from '../../storage/storageErrors';
import type { AppThunk, RootState } from '../createAppStore';
import { selectTranslator } from '../preferences/preferencesSlice';

/** Each field is null while its source works. */
interface ErrorsState {
  /** Reading or writing SQLite. */
  database: ReadErrorKind | WriteErrorKind | null;
  /** Reading or writing AsyncStorage. */
  slices: ReadErrorKind | WriteErrorKind | null;
  /** The last shield update rejected or timed out. */
  shield: 'shieldFailed' | null;
  /** An error that has already been repaired, shown until the user dismisses it. */
  notice: 'settingsReset' | 'serviceRestarted' | 'dataRecovered' | null;
}

export type ErrorKind = NonNullable<ErrorsState[keyof ErrorsState]>;

export interface ErrorView {
  kind: ErrorKind;
  message: string;
}

const TELEMETRY_FLAGS: Partial<Record<ErrorKind, TelemetryFlag>> = {
  writeFailed: 'writeFailed',
  diskFull: 'diskFull',
  dataUnreadable: 'databaseUnreadable',
  dataDamaged: 'databaseUnreadable',
  dataTooNew: 'databaseTooNew',
  shieldFailed: 'shieldFailed',
};

const initialState = {
  bySource: { database: null, slices: null, shield: null, notice: null } as ErrorsState,
  /** The storage and shield listeners retry when this increments. */
  retryCount: 0,
};

export const errorsSlice = createSlice({
  name: 'errors',
  initialState,
  reducers: {
    setErrors(state, action: PayloadAction<Partial<ErrorsState>>) {
      Object.assign(state.bySource, action.payload);
    },
    /** Dismisses the notice and repeats every failed read, write and shield update. */
    retryAfterError(state) {
      state.bySource.notice = null;
      state.retryCount += 1;
    },
    /** The user database has been replaced. */
    finishRecovery(state) {
      state.bySource.notice = 'dataRecovered';
      state.retryCount += 1;
    },
  },
});

export const { retryAfterError, finishRecovery } = errorsSlice.actions;

/** Sets or clears the error of `source`. An error that repeats reaches telemetry once. */
export function recordError<Source extends keyof ErrorsState>(
  source: Source,
  kind: ErrorsState[Source],
): AppThunk {
  return (dispatch, getState, { telemetry }) => {
    if (getState().errors.bySource[source] === kind) return;
    dispatch(errorsSlice.actions.setErrors({ [source]: kind }));
    const flag = kind && TELEMETRY_FLAGS[kind];
    if (flag) telemetry?.recordFlag(flag);
  };
}

function isReadError(kind: ErrorKind | null): boolean {
  return kind === 'dataUnreadable' || kind === 'dataTooNew';
}

export function selectHasReadError({ errors }: RootState): boolean {
  return isReadError(errors.bySource.database) || isReadError(errors.bySource.slices);
}

export function selectRetryCount(state: RootState): number {
  return state.errors.retryCount;
}

export const selectErrors = createSelector(
  [(state: RootState) => state.errors.bySource, selectTranslator],
  (bySource, { t }): ErrorView[] => {
    const { database, slices, shield, notice } = bySource;
    const kinds = new Set([database, slices, shield, notice].filter((kind) => kind !== null));
    return [...kinds].map((kind) => ({
      kind,
      message: t(`lock.errors.${kind}`),
    }));
  },
);
