// Activates locking: after onboarding, after a restored backup and after a recovered database.
import { updateSummary } from '../records';
import type { LockData } from '../types';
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
  const settledLocks = locks.filter(({ endMs }) => endMs <= lastUseMs);
  const settledWindows = new Set(settledLocks.map(({ window }) => window));
  const days = data.days.map((day) =>
    day.endMs <= lastUseMs
      ? day
      : updateWindows(day, (window) =>
          window.metAtMs !== null || window.isPaused || settledWindows.has(window)
            ? {}
            : { isEnabled: false, hasLocked: false },
        ),
  );
  return updateSummary(
    { ...data, days },
    { activatedAtMs: firstActivationMs, restoredAtMs: nowMs },
  );
}
