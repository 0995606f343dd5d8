// The surahs' names, loaded from the bundled content after start-up.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localizeDigits } from '../../i18n/digits';
import { getSurahName, getSurahs, type Surah } from '../../quran/surahs';
import type { AppThunk } from '../createAppStore';
import type { Preferences } from '../preferences/preferencesSlice';

interface SurahNameState {
  /** Empty until loaded. */
  surahs: Surah[];
  preferences: Pick<Preferences, 'language'>;
}

export const surahsSlice = createSlice({
  name: 'surahs',
  initialState: [] as Surah[],
  reducers: {
    setSurahs: (_state, action: PayloadAction<Surah[]>) => action.payload,
  },
});

/** Never rejects: after a failure, names stay numbers until a later call succeeds. */
export function loadSurahs(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const surahs = await services
      .getContentDatabase()
      .then(getSurahs)
      .catch(() => null);
    if (surahs) dispatch(surahsSlice.actions.setSurahs(surahs));
  };
}

/** Returns the name in the script of the user's language, or the number until names are loaded. */
export function selectSurahName(state: SurahNameState, surahNumber: number): string {
  const { language } = state.preferences;
  const surah = state.surahs[surahNumber - 1];
  return surah ? getSurahName(surah, language) : localizeDigits(String(surahNumber), language);
}
