// Looks up the text of the block screen, as the Swift and Kotlin shields do.
import type { LockPlan, PlanReason } from '../../src/lock/plan/planFormat';
import { getActiveReasons, getReasonTokens } from '../../src/lock/plan/planLookup';

/** The reason that the block screen shows for `token` at `nowMs`, or null if it is not blocked. */
export function getBlockReason(
  plan: LockPlan | null,
  token: string,
  nowMs: number,
): PlanReason | null {
  if (!plan) return null;
  const reasons = getActiveReasons(plan, nowMs);
  return reasons.find((reason) => getReasonTokens(plan, reason).includes(token)) ?? null;
}
