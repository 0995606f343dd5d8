// Day outcomes and the streak, computed from the windows.
import type { CalendarDate } from '../../prayer/types';
import { getLockState, getPrayerLocks, listWindows, type WindowState } from '../schedule/windows';
import type { LockData, LockDay, LockSummary, Streak } from '../types';

/** `paused`, and `none` for a day with no lock, neither count nor break the streak. */
export type DayOutcome = 'done' | 'missed' | 'pending' | 'paused' | 'none';

export interface DayResult {
  date: CalendarDate;
  outcome: DayOutcome;
  /** How many of the day's `goalCount` prayers were met. */
  doneCount: number;
  goalCount: number;
}

export const NO_STREAK: Streak = { current: 0, best: 0, lastDoneDate: null };

/** `states` has one entry for each window of `day` that is not skipped. */
function getOutcome(day: LockDay, states: WindowState[], nowMs: number): DayOutcome {
  if (day.windows.fajr.isPaused) {
    // A paused window can't be met, so one that is both was met before the pause began.
    const windows = listWindows(day).filter(({ isEnabled }) => isEnabled);
    const wasDone = windows.every(({ isPaused, metAtMs }) => isPaused && metAtMs !== null);
    return windows.length > 0 && wasDone ? 'done' : 'paused';
  }
  if (states.length === 0) return 'none';
  if (states.every((state) => state === 'done')) return 'done';
  return nowMs >= day.midnightMs && states.includes('missed') ? 'missed' : 'pending';
}

/** A day is missed once its date has passed and one of its windows can no longer be met. */
export function getDayResults(days: LockDay[], summary: LockSummary, nowMs: number): DayResult[] {
  const { settingsKey, scheduledAtMs, activatedAtMs } = summary;
  // No day is missed while locking is off.
  const judgedAtMs = settingsKey === null ? Math.min(nowMs, scheduledAtMs ?? nowMs) : nowMs;
  const statesByWindow = new Map(
    getPrayerLocks(days).map((lock) => [lock.window, getLockState(lock, judgedAtMs)]),
  );

  return days.map((day) => {
    const states = listWindows(day)
      .map((window) => statesByWindow.get(window) ?? 'skipped')
      .filter((state) => state !== 'skipped');
    const doneCount = states.filter((state) => state === 'done').length;
    // Such a day was generated under a clock that was set back and has since been corrected.
    const isBeforeActivation =
      activatedAtMs !== null && day.endMs <= activatedAtMs && activatedAtMs <= nowMs;
    const outcome =
      isBeforeActivation && doneCount === 0 ? 'none' : getOutcome(day, states, judgedAtMs);
    return { date: day.date, outcome, doneCount, goalCount: states.length };
  });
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

export function getStreak({ days, summary }: LockData, nowMs: number): Streak {
  return extendStreak(summary.archivedStreak, getDayResults(days, summary, nowMs));
}
