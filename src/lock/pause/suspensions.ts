// The ranges in which no rule blocks an app or gains progress.
import { getGracePeriod } from '../schedule/firstLock';
import { listWindows } from '../schedule/windows';
import { type BoundedRange, containsInstant, mergeRanges } from '../timeRange';
import type { LockData } from '../types';

/** Each pause, and the time from restoring a backup to the first lock. Sorted, with no overlap. */
export function listSuspensions({ days, summary: { restoredAtMs } }: LockData): BoundedRange[] {
  const pausedWindows = days
    .filter(({ windows }) => windows.fajr.isPaused)
    .flatMap(listWindows)
    .filter(({ isPaused }) => isPaused);
  const gracePeriods = restoredAtMs === null ? [] : [getGracePeriod(days, restoredAtMs)];
  return mergeRanges([...pausedWindows, ...gracePeriods]);
}

export function isSuspendedAt(data: LockData, instantMs: number): boolean {
  return listSuspensions(data).some((range) => containsInstant(range, instantMs));
}
