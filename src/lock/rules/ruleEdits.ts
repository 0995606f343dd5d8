// Adds, edits and removes custom rules.
import { upsertRecord } from '../records';
import type { LockContext, LockData, Rule, RuleDraft } from '../types';
import { createOccurrence, getOnceStartMs } from './occurrences';
import { getGoalTarget } from './rules';

/** Equal for two rules that differ only in their apps. */
function createChallengeKey({ goal, schedule, days, startMinute }: Rule): string {
  const surah = goal.type === 'minutes' ? null : goal.surah;
  return [goal.type, surah, getGoalTarget(goal), schedule, days, startMinute].join('|');
}

/** Stores a valid `draft`. A changed goal or schedule arms the rule anew, with no progress. */
export function upsertRule(
  data: LockData,
  id: string,
  draft: RuleDraft,
  context: LockContext,
): LockData {
  const { goal, appIds, schedule, startMinute } = draft;
  const days = schedule === 'weekdays' ? [...new Set(draft.days)].sort() : [];
  const rule: Rule = {
    id,
    isSystem: false,
    goal: { ...goal },
    appIds,
    schedule,
    days,
    startMinute,
  };
  const rules = upsertRecord(data.rules, rule);

  const previousRule = data.rules.find((candidate) => candidate.id === id);
  if (previousRule && createChallengeKey(previousRule) === createChallengeKey(rule)) {
    return { ...data, rules };
  }

  const occurrences = data.occurrences.filter(({ ruleId }) => ruleId !== id);
  if (schedule === 'once') {
    const startMs = getOnceStartMs(rule, context);
    occurrences.push(createOccurrence(id, null, { startMs, endMs: null }));
  }
  return { ...data, rules, occurrences };
}

export function removeRule(data: LockData, id: string): LockData {
  return {
    ...data,
    rules: data.rules.filter((rule) => rule.id !== id),
    occurrences: data.occurrences.filter(({ ruleId }) => ruleId !== id),
  };
}
