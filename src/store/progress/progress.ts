// The streak, the badges and the calendar of done and missed days.
import { BADGE_CODES } from '../../lock/progress/badges';
import { fillMonth } from '../../lock/progress/month';
import { type DayResult, getDayResults, getStreak, NO_STREAK } from '../../lock/progress/streak';
import type { BadgeCode, Streak } from '../../lock/types';
import { getCalendarDate } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { loadMonthDays } from '../../storage/loadLockData';
import type { AppThunk, RootState } from '../createAppStore';
import { selectLockData } from '../lock/lockSelectors';
import { selectNowMs } from '../lock/lockSlice';
import { selectTodayPrayers } from '../lock/prayerSelectors';
import { selectPlace } from '../preferences/preferencesSlice';
import { createStableSelector } from '../stableSelector';

export interface BadgeView {
  code: BadgeCode;
  earnedAtMs: number | null;
}

export const selectStreak = createStableSelector(
  [selectLockData, selectNowMs],
  (data, nowMs): Streak => (data ? getStreak(data, nowMs) : NO_STREAK),
);

/** The results of the days that are not archived. */
export const selectRecentDayResults = createStableSelector(
  [selectLockData, selectNowMs],
  (data, nowMs): DayResult[] => (data ? getDayResults(data.days, data.summary, nowMs) : []),
);

/** The date on which locking was first activated, or null before that. */
export function selectActivationDate(state: RootState): CalendarDate | null {
  const activatedAtMs = selectLockData(state)?.summary.activatedAtMs ?? null;
  const timeZone = selectPlace(state)?.timeZone ?? 'UTC';
  return activatedAtMs === null ? null : getCalendarDate(activatedAtMs, timeZone);
}

/** How many of today's `goalCount` prayers are met. */
export const selectTodayProgress = createStableSelector([selectTodayPrayers], (prayers) => ({
  doneCount: prayers.filter(({ state }) => state === 'done').length,
  goalCount: prayers.filter(({ state }) => state !== 'skipped').length,
}));

export const selectBadges = createStableSelector(
  [(state: RootState) => selectLockData(state)?.badges],
  (earnedBadges): BadgeView[] =>
    BADGE_CODES.map((code) => ({
      code,
      earnedAtMs: earnedBadges?.find(({ id }) => id === code)?.earnedAtMs ?? null,
    })),
);

/** Resolves to one result per date of `month`, formatted `YYYY-MM`. Rejects on a read error. */
export function loadMonth(month: string): AppThunk<Promise<DayResult[]>> {
  return async (_dispatch, getState, { openUserDatabase }) => {
    const storedDays = await loadMonthDays(await openUserDatabase(), month);
    const state = getState();
    const data = selectLockData(state);
    if (!data) throw new Error(`Cannot load month ${month}: the lock data is unavailable.`);
    const archivedDays = storedDays.filter(({ date }) => date < data.summary.archivedBeforeDate);
    const days = [...archivedDays, ...data.days];
    return fillMonth(month, getDayResults(days, data.summary, selectNowMs(state)));
  };
}
