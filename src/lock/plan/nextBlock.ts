// Finds the next prayer or rule that will block an app.
import { listSuspensions } from '../pause/suspensions';
import { getLockState, getPrayerLocks } from '../schedule/windows';
import { compareByStart, containsInstant } from '../timeRange';
import type { LockContext, LockData } from '../types';
import { type Block, listComingBlocks } from './blocks';

/** Of a prayer and a rule that start together, returns the prayer. Null if there is no app. */
export function findNextBlock(data: LockData, context: LockContext): Block | null {
  const { nowMs } = context;
  const prayerLock = getPrayerLocks(data.days).find(
    (lock) => getLockState(lock, nowMs) === 'upcoming',
  );
  if (!prayerLock) return null;

  // Only the time from the end of a running pause to that prayer is searched for rules.
  const fromMs = listSuspensions(data).find((range) => containsInstant(range, nowMs))?.endMs;
  const blocks = listComingBlocks(data, { ...context, nowMs: fromMs ?? nowMs }, prayerLock.endMs);
  return blocks.filter(({ startMs }) => startMs > nowMs).sort(compareByStart)[0] ?? null;
}
