// The streak, the badges and the calendar of done and missed days.
import { BADGE_CODES } from '../../lock/progress/badges';
import { getMonthResults } from '../../lock/progress/month';
import { type DayResult, getStreak, NO_STREAK } from '../../lock/progress/streak';
import type { BadgeCode, Streak } from '../../lock/types';
import { loadDays } from '../../storage/loadLockData';
import type { AppThunk, RootState } from '../createAppStore';
import { selectLockData } from '../lock/lockSelectors';
import { selectNowMs } from '../lock/lockSlice';
import { selectToday } from '../lock/prayerSelectors';
import { createStableSelector } from '../stableSelector';

export interface BadgeView {
  code: BadgeCode;
  earnedAtMs: number | null;
}

export const selectStreak = createStableSelector(
  [selectLockData, selectNowMs],
  (data, nowMs): Streak => (data ? getStreak(data, nowMs) : NO_STREAK),
);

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
    const storedDays = await loadDays(await openUserDatabase(), `${month}-01`, `${month}-31`);
    const state = getState();
    const data = selectLockData(state);
    if (!data) throw new Error(`Cannot load month ${month}: the lock data is unavailable.`);
    const time = { nowMs: selectNowMs(state), today: selectToday(state) };
    return getMonthResults(month, storedDays, data, time);
  };
}
