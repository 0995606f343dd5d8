// Activates locking: after onboarding, after a restored backup and after a recovered database.
import { updateSummary } from '../records';
import type { LockData, LockDay } from '../types';
import { updateWindows } from './lockDay';
import { getPrayerLocks } from './windows';

/**
 * Stored windows are older than the activation. Whether the user read after the data was last in
 * use is unknown, so every unmet lock that had not ended by then is skipped.
 */
export function activateLocking(data: LockData, nowMs: number): LockData {
  const { activatedAtMs, scheduledAtMs } = data.summary;
  const locks = getPrayerLocks(data.days);
  const firstActivationMs = activatedAtMs ?? locks[0]?.startMs;
  if (firstActivationMs === undefined) return updateSummary(data, { activatedAtMs: nowMs });

  // An instant after `nowMs` was stored under another setting of the clock.
  const useTimesMs = [scheduledAtMs ?? 0, ...locks.map(({ window }) => window.metAtMs ?? 0)];
  const lastUseMs = Math.max(0, ...useTimesMs.filter((timeMs) => timeMs <= nowMs));
  const endedLocks = locks.filter(({ endMs }) => endMs <= lastUseMs);
  const endedWindows = new Set(endedLocks.map(({ window }) => window));

  function skipUnknownWindows(day: LockDay): LockDay {
    return updateWindows(day, (window) => {
      // In the present day, an ended lock would resume once the one that replaced it is skipped.
      const isFinal = endedWindows.has(window) && day.endMs <= nowMs;
      const isKept = isFinal || window.metAtMs !== null || window.isPaused;
      return isKept ? {} : { isEnabled: false, hasLocked: false };
    });
  }

  const days = data.days.map((day) => (day.endMs <= lastUseMs ? day : skipUnknownWindows(day)));
  return updateSummary(
    { ...data, days },
    { activatedAtMs: firstActivationMs, restoredAtMs: nowMs },
  );
}
