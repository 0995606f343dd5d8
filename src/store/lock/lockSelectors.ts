// The inputs that the tick, the plan and the screens' selectors share.
import { createSelector } from '@reduxjs/toolkit';

import type { LockTranslator } from '../../lock/plan/blockDescription';
import { getActiveRules } from '../../lock/rules/rules';
import { needsArchivedDays } from '../../lock/schedule/archive';
import { getPrayerLocks } from '../../lock/schedule/windows';
import type { LockData, LockSettings } from '../../lock/types';
import type { RootState } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { selectHasReadError } from '../errors/errorsSlice';
import { selectPlace, selectTranslator } from '../preferences/preferencesSlice';
import { selectSurahName } from '../surahs/surahsSlice';

export function selectIsRehydrated(state: RootState): boolean {
  return Object.values(state).every((slice) => !('_persist' in slice) || slice._persist.rehydrated);
}

export function selectNeedsArchivedDays({ lock }: RootState): boolean {
  return lock.data !== null && needsArchivedDays(lock.data, lock.nowMs);
}

/** The lock data, if it can be advanced to `nowMs`. */
export function selectLockDataAt(state: RootState, nowMs: number): LockData | null {
  const { data } = state.lock;
  const isLoaded = data !== null && selectIsRehydrated(state) && !selectHasReadError(state);
  return isLoaded && !needsArchivedDays(data, nowMs) ? data : null;
}

/** Null while stored data is loading or unreadable. Nothing is locked or changed then. */
export function selectLockData(state: RootState): LockData | null {
  return selectLockDataAt(state, state.lock.nowMs);
}

export function selectHasLockData(state: RootState): boolean {
  return selectLockData(state) !== null;
}

export const selectLockSettings = createSelector(
  [
    (state: RootState) => (state.preferences.onboardedAtMs === null ? null : selectPlace(state)),
    (state: RootState) => state.preferences.enabledPrayers,
    (state: RootState) => state.preferences.isFridayRuleEnabled,
    selectIsPremium,
  ],
  (place, enabledPrayers, isFridayRuleEnabled, isPremium): LockSettings => ({
    place,
    enabledPrayers,
    isFridayRuleEnabled,
    isPremium,
  }),
);

/** Empty while locking is disabled. */
export const selectPrayerLocks = createSelector(
  [(state: RootState) => selectLockData(state)?.days, selectLockSettings],
  (days, { place }) => (days && place ? getPrayerLocks(days) : []),
);

export const selectActiveRules = createSelector(
  [(state: RootState) => selectLockData(state)?.rules, selectLockSettings],
  (rules, settings) => (rules ? getActiveRules(rules, settings) : []),
);

export const selectLockTranslator = createSelector(
  [selectTranslator, (state: RootState) => state.surahs],
  ({ t, language }, surahs): LockTranslator => ({
    t,
    getSurahName: (surah) => selectSurahName({ surahs, preferences: { language } }, surah),
  }),
);
