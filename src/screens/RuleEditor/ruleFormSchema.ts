// The Rule Editor's form values, and their conversion to and from a rule.
import * as v from 'valibot';

import { parseWholeNumber } from '../../i18n/digits';
import { findInvalidRuleFields } from '../../lock/rules/ruleLimits';
import type { RuleDraft } from '../../lock/types';

export const GOAL_TYPES = ['surah', 'ayahs', 'minutes'] as const;
export const SCHEDULES = ['once', 'daily', 'weekdays'] as const;

/** Hidden fields keep their values, so switching the goal or the schedule loses no input. */
const FIELDS_SCHEMA = v.object({
  goalType: v.picklist(GOAL_TYPES),
  surah: v.nullable(v.number()),
  ayahCount: v.string(),
  minutes: v.string(),
  appIds: v.array(v.string()),
  schedule: v.picklist(SCHEDULES),
  days: v.array(v.number()),
  startMinute: v.nullable(v.number()),
});

export type RuleFormValues = v.InferOutput<typeof FIELDS_SCHEMA>;

function createGoal(values: RuleFormValues): RuleDraft['goal'] {
  const surah = values.surah ?? NaN;
  switch (values.goalType) {
    case 'surah':
      return { type: 'surah', surah };
    case 'ayahs':
      return { type: 'ayahs', surah, ayahCount: parseWholeNumber(values.ayahCount) ?? NaN };
    case 'minutes':
      return { type: 'minutes', minutes: parseWholeNumber(values.minutes) ?? NaN };
  }
}

function createRuleDraft(values: RuleFormValues): RuleDraft {
  const { appIds, schedule, startMinute } = values;
  const days = schedule === 'weekdays' ? values.days : [];
  return { goal: createGoal(values), appIds, schedule, days, startMinute };
}

/** Applies the limits in lock/ruleLimits.ts, and reports each violation at its field. */
export const RULE_FORM_SCHEMA = v.pipe(
  FIELDS_SCHEMA,
  v.rawTransform(({ dataset: { value: input }, addIssue }) => {
    const draft = createRuleDraft(input);
    for (const key of findInvalidRuleFields(draft)) {
      addIssue({ path: [{ type: 'object', origin: 'value', input, key, value: input[key] }] });
    }
    return draft;
  }),
);

/** Returns the values that edit `rule`, or those of an empty form. */
export function createFormValues(rule: RuleDraft | undefined): RuleFormValues {
  const goal = rule?.goal;
  return {
    goalType: goal?.type ?? 'surah',
    surah: goal && goal.type !== 'minutes' ? goal.surah : null,
    ayahCount: goal?.type === 'ayahs' ? String(goal.ayahCount) : '',
    minutes: goal?.type === 'minutes' ? String(goal.minutes) : '',
    appIds: rule?.appIds ?? [],
    schedule: rule?.schedule ?? 'once',
    days: rule?.days ?? [],
    startMinute: rule?.startMinute ?? null,
  };
}

/** Adds `value` to `values`, or removes it if it is present. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
