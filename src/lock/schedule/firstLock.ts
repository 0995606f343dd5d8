// The time between the end of onboarding and the first lock, and starting a lock early.
import type { Prayer } from '../../prayer/types';
import { type BoundedRange, containsInstant } from '../timeRange';
import type { LockContext, LockData, LockDay, PrayerWindow } from '../types';
import {
  findCurrentWindow,
  findPresentDay,
  getPrayerLocks,
  listWindows,
  replaceWindow,
} from './windows';

/** From `activatedAtMs` to the next enabled prayer. Nothing locks by itself in this range. */
export function getGracePeriod(days: LockDay[], activatedAtMs: number): BoundedRange {
  const firstWindow = days
    .flatMap(listWindows)
    .find(({ isEnabled, startMs }) => isEnabled && startMs > activatedAtMs);
  return { startMs: activatedAtMs, endMs: firstWindow?.startMs ?? activatedAtMs };
}

/**
 * The window that the user can lock by choice: the prayer under way, if it was skipped and either
 * the first lock is still to come or a settings change skipped it.
 */
export function findStartableWindow(
  { days, summary }: LockData,
  enabledPrayers: Prayer[],
  nowMs: number,
): PrayerWindow | null {
  const day = findPresentDay(days, nowMs);
  const window = day && listWindows(day).findLast((candidate) => containsInstant(candidate, nowMs));
  if (!window || window.isEnabled || window.isPaused) return null;

  const isLockRunning = findCurrentWindow(getPrayerLocks(days), nowMs)?.metAtMs === null;
  const gracePeriod = getGracePeriod(days, summary.restoredAtMs ?? summary.activatedAtMs ?? nowMs);
  const isEligible = containsInstant(gracePeriod, nowMs) || enabledPrayers.includes(window.prayer);
  return isEligible && !isLockRunning ? window : null;
}

/** The lock is voluntary, so leaving it unmet breaks no streak. */
export function enableStartableWindow(data: LockData, context: LockContext): LockData {
  const window = findStartableWindow(data, context.enabledPrayers, context.nowMs);
  return window ? replaceWindow(data, { ...window, isEnabled: true, isExcused: true }) : data;
}
