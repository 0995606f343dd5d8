// Today's prayers and the current reading goal.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  findCurrentWindow,
  findStartableWindow,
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
import { selectLockData, selectLockSettings, selectPrayerLocks } from './lockSelectors';
import { selectNowMs, selectShieldStatus } from './lockSlice';

export interface PrayerTime {
  prayer: Prayer;
  startMs: number;
  isEstimated: boolean;
}

export interface TodayPrayer extends PrayerTime {
  /** `ineffective` is a lock that the shield cannot enforce. */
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
export const selectToday = createStableSelector(
  [selectNowMs, selectPlace],
  (nowMs, place): CalendarDate => getCalendarDate(nowMs, place?.timeZone ?? 'UTC'),
);

/**
 * Yesterday, today and tomorrow. Shown times always come from the current settings, although a
 * window that has started keeps the time at which it locked.
 */
const selectNearbyDays = createSelector(
  [selectToday, selectPlace],
  (today, place) => {
    if (!place) return [];
    const dates = [addCalendarDays(today, -1), today, addCalendarDays(today, 1)];
    return dates.map((date) => ({ date, ...getPrayerDay(date, place) }));
  },
  { memoize: lruMemoize },
);

/** True when a lock blocks nothing: no permission, a stopped service or voided tokens. */
export function selectIsShieldIneffective(state: RootState): boolean {
  if (selectMustPickAppsAgain(state)) return true;
  const status = selectShieldStatus(state);
  return status !== null && (status.permission !== 'granted' || status.isServiceStopped);
}

export const selectTodayPrayers = createStableSelector(
  [selectNearbyDays, selectToday, selectPrayerLocks, selectNowMs, selectIsShieldIneffective],
  (days, today, locks, nowMs, isShieldIneffective): TodayPrayer[] => {
    const times = days.filter(({ date }) => date === today).flatMap(listPrayerTimes);
    return times.map((time) => {
      const windowId = formatWindowId(today, time.prayer);
      const lock = locks.find(({ window }) => window.id === windowId);
      const state = lock ? getLockState(lock, nowMs) : 'skipped';
      return { ...time, state: state === 'locked' && isShieldIneffective ? 'ineffective' : state };
    });
  },
);

/** The next of the five prayers, whether or not it locks. */
export const selectNextPrayer = createStableSelector(
  [selectNearbyDays, selectNowMs],
  (days, nowMs) => days.flatMap(listPrayerTimes).find(({ startMs }) => startMs > nowMs) ?? null,
);

export const selectNextLock = createStableSelector(
  [selectPrayerLocks, selectNowMs],
  (locks, nowMs) => {
    const lock = locks.find((candidate) => getLockState(candidate, nowMs) === 'upcoming');
    return lock ? { prayer: lock.window.prayer, startMs: lock.startMs } : null;
  },
);

/** The day that runs from the last Fajr to the next. */
export const selectCurrentPrayerDay = createStableSelector(
  [selectNearbyDays, selectNowMs],
  (days, nowMs) => days.findLast(({ times }) => times.fajr <= nowMs) ?? null,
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

/** The prayer for which Home offers "Start now". */
export const selectStartablePrayer = createStableSelector(
  [selectLockData, selectLockSettings, selectNowMs],
  (data, { place, enabledPrayers }, nowMs): Prayer | null =>
    (data && place && findStartableWindow(data, enabledPrayers, nowMs)?.prayer) ?? null,
);

export function selectHasTimeZoneChanged(state: RootState): boolean {
  return state.lock.hasTimeZoneChanged;
}
