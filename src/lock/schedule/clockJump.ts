// Tracks a jump of the clock, which is a wrong setting or an absence: the two look the same.
import { millisecondsInDay } from 'date-fns/constants';

import type { ClockJump, LockSummary } from '../types';

/** Windows are generated on each date, so daily use never leaves a gap this long. */
const MIN_JUMP_MS = 2 * millisecondsInDay;
/** A clock that has run this long since a jump is trusted. */
const TRUST_DELAY_MS = 7 * millisecondsInDay;
/** A corrected clock is at most this far from where it was before the jump. */
const MAX_CORRECTION_ERROR_MS = 30 * millisecondsInDay;

/** The jump that is still unresolved when the windows are generated at `nowMs`. */
export function trackClockJump(summary: LockSummary, nowMs: number): ClockJump | null {
  const { clockJump, scheduledAtMs } = summary;
  if (scheduledAtMs === null) return null;

  if (clockJump && Math.abs(scheduledAtMs - clockJump.toMs) < TRUST_DELAY_MS) {
    const maxErrorMs = Math.min(Math.abs(nowMs - clockJump.toMs), MAX_CORRECTION_ERROR_MS);
    const isCorrected = Math.abs(nowMs - clockJump.fromMs) < maxErrorMs;
    return isCorrected ? null : clockJump;
  }
  const hasJumped = Math.abs(nowMs - scheduledAtMs) >= MIN_JUMP_MS;
  return hasJumped ? { fromMs: scheduledAtMs, toMs: nowMs } : null;
}
