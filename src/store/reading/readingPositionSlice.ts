// Where each reader resumes, persisted in AsyncStorage.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type AyahReference, isValidAyah } from '../../quran/ayah';
import type { SliceFormat } from '../../storage/sliceFormat';

interface ReadingPosition {
  /** The feed's last card. */
  reelsAyah: AyahReference;
  /** The Mushaf's last page, from 1 to 604. */
  mushafPage: number;
}

export const READING_POSITION_FORMAT: SliceFormat<ReadingPosition> = {
  fieldSchemas: {
    reelsAyah: v.pipe(
      v.object({ surah: v.number(), ayah: v.number() }),
      v.check(({ surah, ayah }) => isValidAyah(surah, ayah)),
    ),
    mushafPage: v.number(),
  },
};

const initialState: ReadingPosition = { reelsAyah: { surah: 1, ayah: 1 }, mushafPage: 1 };

export const readingPositionSlice = createSlice({
  name: 'readingPosition',
  initialState,
  reducers: {
    saveReelsAyah(state, action: PayloadAction<AyahReference>) {
      state.reelsAyah = action.payload;
    },
    saveMushafPage(state, action: PayloadAction<number>) {
      state.mushafPage = action.payload;
    },
  },
  selectors: { selectCurrentAyah: (state): AyahReference => state.reelsAyah },
});

export const { saveReelsAyah, saveMushafPage } = readingPositionSlice.actions;
export const { selectCurrentAyah } = readingPositionSlice.selectors;
