// The lock's data, the instant it has been advanced to, and the status of the shield and reader.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Block } from '../../lock/plan/blocks';
import type { BlockedApp, LockData } from '../../lock/types';
import type { ShieldStatus } from '../../services/shield';

/** `expiring` still counts, but the idle timeout is near. */
export type ReadingStatus = 'stopped' | 'counting' | 'expiring' | 'idle';

interface LockState {
  /** Null until the database has been read. */
  data: LockData | null;
  /** The instant of the last tick. */
  nowMs: number;
  /** Increments on each change that must be saved and sent to the shield without delay. */
  revision: number;
  /** Whether the device's UTC offset has come to differ from the place's. */
  hasTimeZoneChanged: boolean;
  /** The first block that starts after `nowMs`. Finding it needs the device's time zone. */
  nextBlock: Block | null;
  /** Null until the shield has answered. */
  shieldStatus: ShieldStatus | null;
  /** True once the shield has accepted an update that blocks nothing at present. */
  isShieldClear: boolean;
  /** The reader opened last. No other reader's time counts. */
  readerId: string | null;
  /** The status of that reader. */
  readingStatus: ReadingStatus;
}

interface Tick extends Pick<LockState, 'data' | 'nowMs' | 'hasTimeZoneChanged' | 'nextBlock'> {
  isRevision: boolean;
}

const initialState: LockState = {
  data: null,
  nowMs: 0,
  revision: 0,
  hasTimeZoneChanged: false,
  nextBlock: null,
  shieldStatus: null,
  isShieldClear: false,
  readerId: null,
  readingStatus: 'stopped',
};

const NO_APPS: BlockedApp[] = [];

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    receiveLockData(state, action: PayloadAction<LockData>) {
      state.data = action.payload;
      state.revision += 1;
    },
    /** Archiving changes no lock, so it is not a revision. */
    applyArchive(state, action: PayloadAction<LockData>) {
      state.data = action.payload;
    },
    applyTick(state, { payload }: PayloadAction<Tick>) {
      // The plan omits the past, so it is stale once the clock has moved back.
      if (payload.isRevision || payload.nowMs < state.nowMs) state.revision += 1;
      state.data = payload.data;
      state.nowMs = payload.nowMs;
      state.hasTimeZoneChanged = payload.hasTimeZoneChanged;
      state.nextBlock = payload.nextBlock;
    },
    receiveShieldStatus(state, { payload }: PayloadAction<ShieldStatus>) {
      // Assigning field by field keeps the reference of an unchanged status.
      state.shieldStatus = Object.assign(state.shieldStatus ?? {}, payload);
    },
    setShieldClear(state, action: PayloadAction<boolean>) {
      state.isShieldClear = action.payload;
    },
    setReader(state, action: PayloadAction<Pick<LockState, 'readerId' | 'readingStatus'>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
    selectBlockedApps: (state) => state.data?.apps ?? NO_APPS,
    selectShieldStatus: (state) => state.shieldStatus,
    selectIsShieldClear: (state) => state.isShieldClear,
    selectReadingStatus: (state) => state.readingStatus,
  },
});

export const {
  receiveLockData,
  applyArchive,
  applyTick,
  receiveShieldStatus,
  setShieldClear,
  setReader,
} = lockSlice.actions;
export const {
  selectNowMs,
  selectBlockedApps,
  selectShieldStatus,
  selectIsShieldClear,
  selectReadingStatus,
} = lockSlice.selectors;
