// Today's prayers and the current reading goal.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { describeBlock } from '../../lock/plan/blockDescription';
import { findStartableWindow } from '../../lock/schedule/firstLock';
import {
  findCurrentWindow,
  formatWindowId,
  getLockState,
  GOAL_SECONDS,
  type WindowState,
} from '../../lock/schedule/windows';
import { addCalendarDays, getCalendarDate } from '../../prayer/calendar';
import { getPrayerDay } from '../../prayer/prayerTimes';
import { type CalendarDate, type Prayer, type PrayerDay, PRAYERS } from '../../prayer/types';
import { selectMustPickAppsAgain } from '../blockedApps/blockedAppThunks';
import type { RootState } from '../createAppStore';
import { selectPlace } from '../preferences/preferencesSlice';
import { createStableSelector } from '../stableSelector';
import {
  selectLockData,
  selectLockSettings,
  selectLockTranslator,
  selectPrayerLocks,
} from './lockSelectors';
import { selectBlockedApps, selectNowMs, selectShieldStatus } from './lockSlice';

export interface PrayerTime {
  prayer: Prayer;
  startMs: number;
  isEstimated: boolean;
}

export interface TodayPrayer extends PrayerTime {
  /** `ineffective` is a lock that blocks nothing: the shield can't enforce it, or there is no app. */
  state: WindowState | 'ineffective';
}

export interface ReadingGoal {
  /** The id of the prayer window. */
  id: string;
  prayer: Prayer;
  secondsRead: number;
  secondsLeft: number;
  isMet: boolean;
}

function listPrayerTimes({ times, isEstimated }: PrayerDay): PrayerTime[] {
  return PRAYERS.map((prayer) => ({
    prayer,
    startMs: times[prayer],
    isEstimated: isEstimated[prayer],
  }));
}

/** The calendar date at the place, or in UTC if there is no place. */
const selectCalendarDate = createStableSelector(
  [selectNowMs, selectPlace],
  (nowMs, place): CalendarDate => getCalendarDate(nowMs, place?.timeZone ?? 'UTC'),
);

/** The times of the calendar date and of the days around it, by the current settings. */
const selectNearbyDays = createSelector(
  [selectCalendarDate, selectPlace],
  (calendarDate, place) => {
    if (!place) return [];
    const dates = [-2, -1, 0, 1].map((dayCount) => addCalendarDays(calendarDate, dayCount));
    return dates.map((date) => ({ date, ...getPrayerDay(date, place) }));
  },
  { memoize: lruMemoize },
);

/** The day that runs from the last Fajr to the next. */
export const selectCurrentPrayerDay = createStableSelector(
  [selectNearbyDays, selectNowMs],
  (days, nowMs) => days.findLast(({ times }) => times.fajr <= nowMs) ?? null,
);

/** The date that the screens show: that of the running lock, or else of the last Fajr. */
export const selectToday = createStableSelector(
  [selectPrayerLocks, selectCurrentPrayerDay, selectCalendarDate, selectNowMs],
  (locks, prayerDay, calendarDate, nowMs): CalendarDate => {
    const window = findCurrentWindow(locks, nowMs);
    return window?.metAtMs === null ? window.date : (prayerDay?.date ?? calendarDate);
  },
);

/** True when a lock blocks nothing: no permission, a stopped service or voided tokens. */
export function selectIsShieldIneffective(state: RootState): boolean {
  if (selectMustPickAppsAgain(state)) return true;
  const status = selectShieldStatus(state);
  return status !== null && (status.permission !== 'granted' || status.isServiceStopped);
}

export function selectCanBlockApps(state: RootState): boolean {
  return selectBlockedApps(state).length > 0 && !selectIsShieldIneffective(state);
}

export const selectTodayPrayers = createStableSelector(
  [selectNearbyDays, selectToday, selectPrayerLocks, selectNowMs, selectCanBlockApps],
  (days, today, locks, nowMs, canBlockApps): TodayPrayer[] => {
    const times = days.filter(({ date }) => date === today).flatMap(listPrayerTimes);
    return times.map((time) => {
      const windowId = formatWindowId(today, time.prayer);
      const lock = locks.find(({ window }) => window.id === windowId);
      const state = lock ? getLockState(lock, nowMs) : 'skipped';
      return { ...time, state: state === 'locked' && !canBlockApps ? 'ineffective' : state };
    });
  },
);

/** The next of the five prayers, whether or not it locks. */
export const selectNextPrayer = createStableSelector(
  [selectNearbyDays, selectNowMs],
  (days, nowMs) => days.flatMap(listPrayerTimes).find(({ startMs }) => startMs > nowMs) ?? null,
);

/** The next prayer or rule that will block an app. `prayer` is null for a rule. */
export const selectNextLock = createStableSelector(
  [(state: RootState) => selectLockData(state) && state.lock.nextBlock, selectLockTranslator],
  (block, translator) =>
    block && {
      title: describeBlock(block, translator).title,
      startMs: block.startMs,
      prayer: block.kind === 'prayer' ? block.window.prayer : null,
    },
);

/** The goal of the latest lock, met or not. Null between Fajr and the day's first lock. */
export const selectCurrentGoal = createStableSelector(
  [selectPrayerLocks, selectNowMs],
  (locks, nowMs): ReadingGoal | null => {
    const window = findCurrentWindow(locks, nowMs);
    if (!window) return null;
    const { id, prayer, readMs, metAtMs } = window;
    const secondsRead = Math.floor(readMs / 1000);
    const secondsLeft = GOAL_SECONDS - secondsRead;
    return { id, prayer, secondsRead, secondsLeft, isMet: metAtMs !== null };
  },
);

export function selectIsPrayerUnmet(state: RootState): boolean {
  return selectCurrentGoal(state)?.isMet === false;
}

/** The prayer whose five minutes Home's main button starts. */
export const selectStartablePrayer = createStableSelector(
  [selectLockData, selectLockSettings, selectNowMs],
  (data, { place, enabledPrayers }, nowMs): Prayer | null =>
    (data && place && findStartableWindow(data, enabledPrayers, nowMs)?.prayer) ?? null,
);

export function selectHasTimeZoneChanged(state: RootState): boolean {
  return state.lock.hasTimeZoneChanged;
}
