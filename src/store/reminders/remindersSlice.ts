// Whether the user has turned reminders on, persisted in AsyncStorage.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { SliceFormat } from '../../storage/sliceFormat';

interface RemindersState {
  /** Turned off when the notification permission is found to be missing. */
  isEnabled: boolean;
}

export const REMINDERS_FORMAT: SliceFormat<RemindersState> = {
  fieldSchemas: { isEnabled: v.boolean() },
};

const initialState: RemindersState = { isEnabled: false };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setRemindersEnabled(state, action: PayloadAction<boolean>) {
      state.isEnabled = action.payload;
    },
  },
  selectors: { selectAreRemindersEnabled: (state) => state.isEnabled },
});

export const { setRemindersEnabled } = remindersSlice.actions;
export const { selectAreRemindersEnabled } = remindersSlice.selectors;
