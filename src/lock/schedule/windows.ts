// When each prayer window locks, and its state at an instant.
import type { Prayer } from '../../prayer/types';
import { compareByStart, containsInstant } from '../timeRange';
import type { LockContext, LockData, LockDay, PrayerWindow } from '../types';

export const GOAL_SECONDS = 300;
export const GOAL_MS = GOAL_SECONDS * 1000;

export type WindowState = 'upcoming' | 'locked' | 'done' | 'skipped' | 'missed';

/** The range in which an enabled window blocks apps, unless it is met, and can be met. */
export interface PrayerLock {
  window: PrayerWindow;
  startMs: number;
  endMs: number;
}

export function formatWindowId(date: string, prayer: Prayer): string {
  return `${date}:${prayer}`;
}

export function listWindows({ windows }: LockDay): PrayerWindow[] {
  return [windows.fajr, windows.dhuhr, windows.asr, windows.maghrib, windows.isha];
}

/**
 * One lock per enabled window, sorted and non-overlapping. Each ends at the next enabled window or
 * the next Fajr, whichever is first.
 */
export function getPrayerLocks(days: LockDay[]): PrayerLock[] {
  const locks: PrayerLock[] = [];
  for (const day of days) {
    for (const window of listWindows(day)) {
      if (window.isEnabled) locks.push({ window, startMs: window.startMs, endMs: day.endMs });
    }
  }
  // After a change of place, started windows keep their old times, so date order is not enough.
  locks.sort(compareByStart);
  locks.forEach((lock, index) => {
    lock.endMs = Math.min(lock.endMs, locks[index + 1]?.startMs ?? Infinity);
  });
  return locks;
}

/** The window, met or not, whose lock contains `nowMs`. */
export function findCurrentWindow(locks: PrayerLock[], nowMs: number): PrayerWindow | null {
  return locks.find((lock) => containsInstant(lock, nowMs))?.window ?? null;
}

export function getLockState(lock: PrayerLock, nowMs: number): WindowState {
  if (lock.window.metAtMs !== null) return 'done';
  if (nowMs >= lock.endMs) return 'missed';
  return nowMs >= lock.startMs ? 'locked' : 'upcoming';
}

export function replaceWindow(data: LockData, window: PrayerWindow): LockData {
  const days = data.days.map((day) =>
    day.date === window.date
      ? { ...day, windows: { ...day.windows, [window.prayer]: window } }
      : day,
  );
  return { ...data, days };
}

/**
 * The window that "Start now" would lock: the prayer under way, if it was skipped because it began
 * before onboarding or before a settings change.
 */
export function findStartableWindow(
  data: LockData,
  enabledPrayers: Prayer[],
  nowMs: number,
): PrayerWindow | null {
  const startedWindows = data.days.flatMap(listWindows).filter(({ startMs }) => startMs <= nowMs);
  const window = startedWindows.sort(compareByStart).at(-1);
  if (!window || window.isEnabled || !containsInstant(window, nowMs)) return null;

  const isLockRunning = findCurrentWindow(getPrayerLocks(data.days), nowMs)?.metAtMs === null;
  const isOnboardingWindow = containsInstant(window, data.summary.activatedAtMs ?? nowMs);
  const isEligible = isOnboardingWindow || enabledPrayers.includes(window.prayer);
  return isEligible && !isLockRunning ? window : null;
}

export function enableStartableWindow(data: LockData, context: LockContext): LockData {
  const window = findStartableWindow(data, context.enabledPrayers, context.nowMs);
  return window ? replaceWindow(data, { ...window, isEnabled: true }) : data;
}
