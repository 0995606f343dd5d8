// When a rule that is not armed will next block its apps.
import { listSuspensions } from '../pause/suspensions';
import { subtractRanges } from '../timeRange';
import type { LockContext, LockData, Rule, RuleOccurrence } from '../types';
import { findScheduledOccurrence } from './occurrences';

/** The next arming of `rule`, or the end of a pause that delays it. Null for a met `once` rule. */
export function findNextStartMs(data: LockData, rule: Rule, context: LockContext): number | null {
  const suspensions = listSuspensions(data);

  function findStartMs(scheduled: RuleOccurrence): number | null {
    const occurrence = data.occurrences.find(({ id }) => id === scheduled.id) ?? scheduled;
    const ranges = occurrence.metAtMs === null ? subtractRanges(occurrence, suspensions) : [];
    return ranges.find(({ startMs }) => startMs > context.nowMs)?.startMs ?? null;
  }

  const next =
    rule.schedule === 'once'
      ? data.occurrences.find(({ ruleId, date }) => ruleId === rule.id && date === null)
      : findScheduledOccurrence(
          data,
          rule,
          context,
          (scheduled) => findStartMs(scheduled) !== null,
        );
  return next ? findStartMs(next) : null;
}
