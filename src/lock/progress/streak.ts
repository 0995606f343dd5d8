// Day outcomes and the streak, computed from the windows.
import type { CalendarDate } from '../../prayer/types';
import { getLockState, getPrayerLocks, listWindows } from '../schedule/windows';
import type { LockData, LockDay, Streak } from '../types';

/** `none` is a day with no enabled window, which neither counts nor breaks the streak. */
export type DayOutcome = 'done' | 'missed' | 'pending' | 'none';

export interface DayResult {
  date: CalendarDate;
  outcome: DayOutcome;
}

export const NO_STREAK: Streak = { current: 0, best: 0, lastDoneDate: null };

/** A day is missed once its date has passed and one of its windows can no longer be met. */
export function getDayResults(days: LockDay[], nowMs: number): DayResult[] {
  const missedLocks = getPrayerLocks(days).filter((lock) => getLockState(lock, nowMs) === 'missed');
  const datesWithMissedLock = new Set(missedLocks.map(({ window }) => window.date));

  function getOutcome(day: LockDay): DayOutcome {
    const windows = listWindows(day).filter((window) => window.isEnabled);
    if (windows.length === 0) return 'none';
    if (windows.every((window) => window.metAtMs !== null)) return 'done';
    return nowMs >= day.midnightMs && datesWithMissedLock.has(day.date) ? 'missed' : 'pending';
  }

  return days.map((day) => ({ date: day.date, outcome: getOutcome(day) }));
}

/** Continues `initialStreak` through `results`, up to the first pending day. */
export function extendStreak(initialStreak: Streak, results: DayResult[]): Streak {
  let streak = initialStreak;
  for (const { date, outcome } of results) {
    if (outcome === 'pending') break;
    if (outcome === 'missed') streak = { ...streak, current: 0 };
    if (outcome === 'done') {
      const current = streak.current + 1;
      streak = { current, best: Math.max(streak.best, current), lastDoneDate: date };
    }
  }
  return streak;
}

export function getStreak(data: LockData, nowMs: number): Streak {
  return extendStreak(data.summary.archivedStreak, getDayResults(data.days, nowMs));
}
