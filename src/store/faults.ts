// Storage and shield faults, and the messages that explain them.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TelemetryFlag } from '../services/telemetry';
import type { ReadFault, WriteFault } from '../storage/storageFaults';
import type { AppThunk, RootState } from './createAppStore';
import { selectTranslator } from './preferences';

/** Each field is null while its source works. */
interface FaultsState {
  /** Reading or writing SQLite. */
  database: ReadFault | WriteFault | null;
  /** Reading or writing AsyncStorage. */
  slices: ReadFault | WriteFault | null;
  /** The last shield update rejected or timed out. */
  shield: 'shieldFailed' | null;
  /** A fault that has already been repaired, shown until the user dismisses it. */
  notice: 'settingsReset' | 'serviceRestarted' | null;
}

export type FaultKind = NonNullable<FaultsState[keyof FaultsState]>;

export interface Fault {
  kind: FaultKind;
  message: string;
  /** The label of the button that dispatches `retryAfterFault`. */
  actionLabel: string;
}

const TELEMETRY_FLAGS: Partial<Record<FaultKind, TelemetryFlag>> = {
  writeFailed: 'writeFailed',
  diskFull: 'diskFull',
  dataUnreadable: 'databaseUnreadable',
  dataTooNew: 'databaseTooNew',
  shieldFailed: 'shieldFailed',
};

const initialState = {
  bySource: { database: null, slices: null, shield: null, notice: null } as FaultsState,
  /** The storage and shield listeners retry when this increments. */
  retryCount: 0,
};

export const faultsSlice = createSlice({
  name: 'faults',
  initialState,
  reducers: {
    setFaults(state, action: PayloadAction<Partial<FaultsState>>) {
      Object.assign(state.bySource, action.payload);
    },
    /** Dismisses the notice and repeats every failed read, write and shield update. */
    retryAfterFault(state) {
      state.bySource.notice = null;
      state.retryCount += 1;
    },
  },
});

export const { retryAfterFault } = faultsSlice.actions;

/** Sets or clears the fault of `source`. A fault that repeats reaches telemetry once. */
export function reportFault<Source extends keyof FaultsState>(
  source: Source,
  kind: FaultsState[Source],
): AppThunk {
  return (dispatch, getState, { telemetry }) => {
    if (getState().faults.bySource[source] === kind) return;
    dispatch(faultsSlice.actions.setFaults({ [source]: kind }));
    const flag = kind && TELEMETRY_FLAGS[kind];
    if (flag) telemetry?.recordFlag(flag);
  };
}

function isReadFault(kind: FaultKind | null): boolean {
  return kind === 'dataUnreadable' || kind === 'dataTooNew';
}

export function selectHasReadFault({ faults }: RootState): boolean {
  return isReadFault(faults.bySource.database) || isReadFault(faults.bySource.slices);
}

export function selectRetryCount(state: RootState): number {
  return state.faults.retryCount;
}

export const selectFaults = createSelector(
  [(state: RootState) => state.faults.bySource, selectTranslator],
  (bySource, { t }): Fault[] => {
    const { database, slices, shield, notice } = bySource;
    const kinds = new Set([database, slices, shield, notice].filter((kind) => kind !== null));
    return [...kinds].map((kind) => ({
      kind,
      message: t(`lock.faults.${kind}`),
      actionLabel: t(kind === notice ? 'common.close' : 'common.retry'),
    }));
  },
);
