// The azkar tallies of recent days, persisted in AsyncStorage.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { CalendarDate } from '../../prayer/types';
import type { SliceFormat } from '../../storage/sliceFormat';

export const MAX_STORED_DAY_COUNT = 7;

/** Tap counts by azkar item id. An absent item has a count of 0. */
export type AzkarTallies = Record<string, number>;

interface AzkarState {
  /** Keyed in order of first use, with at most `MAX_STORED_DAY_COUNT` dates. */
  talliesByDate: Record<CalendarDate, AzkarTallies>;
}

interface TallyKey {
  date: CalendarDate;
  itemId: string;
}

export const AZKAR_FORMAT: SliceFormat<AzkarState> = {
  fieldSchemas: { talliesByDate: v.record(v.string(), v.record(v.string(), v.number())) },
};

const initialState: AzkarState = { talliesByDate: {} };
const NO_TALLIES: AzkarTallies = {};

export const azkarSlice = createSlice({
  name: 'azkar',
  initialState,
  reducers: {
    /** Adds `amount`, which defaults to 1, and keeps the count from 0 to `repeatCount`. */
    incrementTally(
      state,
      action: PayloadAction<TallyKey & { repeatCount: number; amount?: number }>,
    ) {
      const { date, itemId, repeatCount, amount = 1 } = action.payload;
      const tallies = state.talliesByDate[date];
      const count = Math.max(0, Math.min((tallies?.[itemId] ?? 0) + amount, repeatCount));
      state.talliesByDate[date] = { ...tallies, [itemId]: count };

      const expiredDates = Object.keys(state.talliesByDate).slice(0, -MAX_STORED_DAY_COUNT);
      for (const expiredDate of expiredDates) delete state.talliesByDate[expiredDate];
    },
    resetTally(state, action: PayloadAction<TallyKey>) {
      delete state.talliesByDate[action.payload.date]?.[action.payload.itemId];
    },
  },
  selectors: {
    selectTallies: (state, date: CalendarDate) => state.talliesByDate[date] ?? NO_TALLIES,
  },
});

export const { incrementTally, resetTally } = azkarSlice.actions;
export const { selectTallies } = azkarSlice.selectors;
