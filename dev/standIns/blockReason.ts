// Looks up the text of the block screen, as the Swift and Kotlin shields do.
import type { LockPlan, PlanReason } from '../../src/lock/plan/planFormat';
import { getActiveReasons, getReasonTokens } from '../../src/lock/plan/planLookup';

/** The first reason that blocks `token`, with a line of detail for each other one. Null if none does. */
export function getBlockReason(
  plan: LockPlan | null,
  token: string,
  nowMs: number,
): PlanReason | null {
  if (!plan) return null;
  const [firstReason, ...otherReasons] = getActiveReasons(plan, nowMs).filter((reason) =>
    getReasonTokens(plan, reason).includes(token),
  );
  if (!firstReason) return null;
  const otherLines = otherReasons.map(({ title, detail }) => `${title} · ${detail}`);
  return { ...firstReason, detail: [firstReason.detail, ...otherLines].join('\n') };
}
