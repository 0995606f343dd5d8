// Looks up what a lock plan blocks at an instant. Swift and Kotlin implement the same lookup.
import { LOCK_PLAN_VERSION, type LockPlan, type PlanInterval, type PlanReason } from './planFormat';

/** The interval that contains `nowMs`. An expired or unknown-version plan has none. */
function findInterval(plan: LockPlan, nowMs: number): PlanInterval | undefined {
  if (plan.version !== LOCK_PLAN_VERSION || nowMs >= plan.expiresAtMs) return undefined;
  return plan.intervals.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
}

export function getActiveReasons(plan: LockPlan, nowMs: number): PlanReason[] {
  const interval = findInterval(plan, nowMs);
  const reasonIndexes = (interval && plan.reasonLists[interval.reasonListIndex]) ?? [];
  return reasonIndexes.flatMap((reasonIndex) => plan.reasons[reasonIndex] ?? []);
}

export function getReasonTokens(plan: LockPlan, reason: PlanReason): string[] {
  const tokenIndexes = plan.tokenSets[reason.tokenSetIndex] ?? [];
  return tokenIndexes.flatMap((tokenIndex) => plan.tokens[tokenIndex] ?? []);
}

/** The tokens blocked at `nowMs`, in the order of `plan.tokens`. */
export function getBlockedTokens(plan: LockPlan | null, nowMs: number): string[] {
  if (!plan) return [];
  const reasons = getActiveReasons(plan, nowMs);
  const blockedTokens = new Set(reasons.flatMap((reason) => getReasonTokens(plan, reason)));
  return plan.tokens.filter((token) => blockedTokens.has(token));
}
