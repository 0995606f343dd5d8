// When each prayer window locks, and its state at an instant.
import type { Prayer } from '../../prayer/types';
import { compareByStart, containsInstant } from '../timeRange';
import type { LockData, LockDay, PrayerWindow } from '../types';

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

/** The stored day that runs from the last Fajr to the next. */
export function findPresentDay(days: LockDay[], nowMs: number): LockDay | undefined {
  return days.find(({ windows }) => nowMs < windows.isha.endMs);
}

function createPrayerLocks(days: LockDay[]): PrayerLock[] {
  const locks: PrayerLock[] = [];
  for (const day of days) {
    for (const window of listWindows(day)) {
      const isLifted = window.isPaused && window.metAtMs === null;
      if (window.isEnabled && !isLifted) {
        locks.push({ window, startMs: window.startMs, endMs: day.endMs });
      }
    }
  }
  locks.sort(compareByStart);

  // After travel east, a past day keeps times that are later than the present day's first prayers.
  // So a lock replaces only the locks of its own date and of earlier dates.
  let openLocks: PrayerLock[] = [];
  for (const lock of locks) {
    for (const open of openLocks) {
      if (open.window.date <= lock.window.date) open.endMs = Math.min(open.endMs, lock.startMs);
    }
    openLocks = [...openLocks.filter(({ endMs }) => endMs > lock.startMs), lock];
  }
  return locks;
}

/** One tick asks for the locks of the same immutable `days` several times. */
const locksByDays = new WeakMap<LockDay[], PrayerLock[]>();

/**
 * One lock per enabled window that no pause has lifted, sorted by start. Each ends at the next lock
 * or the next Fajr, whichever is first.
 */
export function getPrayerLocks(days: LockDay[]): PrayerLock[] {
  const locks = locksByDays.get(days) ?? createPrayerLocks(days);
  locksByDays.set(days, locks);
  return locks;
}

/** The window, met or not, of the latest lock that contains `nowMs`. */
export function findCurrentWindow(locks: PrayerLock[], nowMs: number): PrayerWindow | null {
  return locks.findLast((lock) => containsInstant(lock, nowMs))?.window ?? null;
}

export function getLockState(lock: PrayerLock, nowMs: number): WindowState {
  if (lock.window.metAtMs !== null) return 'done';
  if (nowMs >= lock.endMs) return lock.window.isExcused ? 'skipped' : 'missed';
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
