// The limits of a custom rule, shared by the Rule Editor and the store.
import { daysInWeek, minutesInDay } from 'date-fns/constants';

import { getAyahCount, isValidSurah } from '../../quran/ayah';
import type { RuleDraft } from '../types';

export const MAX_RULE_MINUTES = 60;

export type RuleField = 'surah' | 'ayahCount' | 'minutes' | 'appIds' | 'days' | 'startMinute';

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Empty for a valid draft. */
export function findInvalidRuleFields(draft: RuleDraft): RuleField[] {
  const { goal, appIds, schedule, days, startMinute } = draft;
  const fields: RuleField[] = [];

  if (goal.type === 'minutes') {
    if (!isIntegerInRange(goal.minutes, 1, MAX_RULE_MINUTES)) fields.push('minutes');
  } else if (!isValidSurah(goal.surah)) {
    fields.push('surah');
  } else if (goal.type === 'ayahs') {
    if (!isIntegerInRange(goal.ayahCount, 1, getAyahCount(goal.surah))) fields.push('ayahCount');
  }

  if (appIds.length === 0) fields.push('appIds');

  const areDaysValid =
    days.length > 0 && days.every((day) => isIntegerInRange(day, 0, daysInWeek - 1));
  if (schedule === 'weekdays' && !areDaysValid) fields.push('days');

  if (!isIntegerInRange(startMinute ?? 0, 0, minutesInDay - 1)) fields.push('startMinute');
  return fields;
}
