// The user's settings, persisted in AsyncStorage.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage } from '../../i18n/deviceLanguage';
import { type Language, LANGUAGES } from '../../i18n/languages';
import { createTranslator } from '../../i18n/translator';
import { DEFAULT_METHOD } from '../../prayer/methods';
import {
  type Calculation,
  type Location,
  type Place,
  type Prayer,
  PRAYERS,
} from '../../prayer/types';
import { createColors, type SeedColorName } from '../../theme/colors';

/** The Quran font size in the feed, before the system's font scale. */
export const TEXT_SIZE = { min: 24, max: 48, step: 4, default: 32 } as const;

export interface Preferences {
  /** The interface and translation language. */
  language: Language;
  /** The colour that the theme derives from. */
  seedColor: SeedColorName;
  /** Null selects the first bundled reciter. */
  reciterId: string | null;
  /** Playback rate, from 0.5 to 2. */
  speed: number;
  /** When false, the player makes no sound and no request. */
  isSoundEnabled: boolean;
  /** Null until the user chooses. Read it through `selectShowTransliteration`. */
  showTransliteration: boolean | null;
  /** False draws the transliteration as one left-to-right line. */
  isTransliterationUnderWords: boolean;
  /** Null until the user chooses. Read it through `selectShowWordMeanings`. */
  showWordMeanings: boolean | null;
  /** Whether the feed has shown its one-time hint. */
  hasSeenFeedHint: boolean;
  /** Within `TEXT_SIZE`. */
  textSize: number;
  /** Null disables locking. */
  location: Location | null;
  /** How prayer times are calculated at `location`. */
  calculation: Calculation;
  /** True from choosing `location` until its country's suggested calculation is taken or declined. */
  isSuggestionPending: boolean;
  /** The prayers that start a lock, in daily order. Never empty. */
  enabledPrayers: Prayer[];
  /** Whether the Al-Kahf rule arms on Fridays. */
  isFridayRuleEnabled: boolean;
  /** Shown on the block screen. */
  intention: { text: string; updatedAtMs: number } | null;
  /** Null until onboarding is finished. */
  onboardedAtMs: number | null;
}

export function createDefaultPreferences(): Preferences {
  return {
    language: getDeviceLanguage(),
    seedColor: 'teal',
    reciterId: null,
    speed: 1,
    isSoundEnabled: true,
    showTransliteration: null,
    isTransliterationUnderWords: false,
    showWordMeanings: null,
    hasSeenFeedHint: false,
    textSize: TEXT_SIZE.default,
    location: null,
    calculation: { method: DEFAULT_METHOD, asrSchool: 'standard' },
    isSuggestionPending: false,
    enabledPrayers: [...PRAYERS],
    isFridayRuleEnabled: true,
    intention: null,
    onboardedAtMs: null,
  };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createDefaultPreferences,
  reducers: {
    updatePreferences(state, action: PayloadAction<Partial<Omit<Preferences, 'enabledPrayers'>>>) {
      Object.assign(state, action.payload);
    },
    /** Ignores a request to disable the only enabled prayer. */
    setPrayerEnabled(state, action: PayloadAction<{ prayer: Prayer; isEnabled: boolean }>) {
      const enabledPrayers = PRAYERS.filter((prayer) =>
        prayer === action.payload.prayer
          ? action.payload.isEnabled
          : state.enabledPrayers.includes(prayer),
      );
      if (enabledPrayers.length > 0) state.enabledPrayers = enabledPrayers;
    },
  },
  selectors: {
    /** Off by default in the languages that are written in Arabic script. */
    selectShowTransliteration: (state): boolean =>
      state.showTransliteration ?? LANGUAGES[state.language].script !== 'arabic',
    /** The meanings exist only in English, so only there are they on by default. */
    selectShowWordMeanings: (state): boolean => state.showWordMeanings ?? state.language === 'en',
    selectTranslator: createSelector([(state: Preferences) => state.language], createTranslator),
    selectColors: createSelector([(state: Preferences) => state.seedColor], createColors),
    selectPlace: createSelector(
      [(state: Preferences) => state.location, (state: Preferences) => state.calculation],
      (location, calculation): Place | null => location && { ...location, ...calculation },
    ),
  },
});

export const { updatePreferences, setPrayerEnabled } = preferencesSlice.actions;
export const {
  selectShowTransliteration,
  selectShowWordMeanings,
  selectTranslator,
  selectColors,
  selectPlace,
} = preferencesSlice.selectors;
