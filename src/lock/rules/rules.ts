// Which rules are in force, and how far an occurrence is from its goal.
import { millisecondsInMinute } from 'date-fns/constants';

import { type AyahReference, getAyahCount } from '../../quran/ayah';
import type { LockSettings, Rule, RuleGoal, RuleOccurrence } from '../types';

export const AL_KAHF = 18;
const FRIDAY = 5;

/** Unlike a custom rule, it disarms at Maghrib. */
export const FRIDAY_RULE: Rule = {
  id: 'friday',
  isSystem: true,
  goal: { type: 'surah', surah: AL_KAHF },
  appIds: [],
  schedule: 'weekdays',
  days: [FRIDAY],
  startMinute: null,
};

export type RuleProgress = Pick<RuleOccurrence, 'readMs' | 'ayahs'>;

export const NO_PROGRESS: RuleProgress = { readMs: 0, ayahs: [] };

export function hasProgress({ readMs, ayahs }: RuleProgress): boolean {
  return readMs > 0 || ayahs.length > 0;
}

/** The rules that are not paused. A paused rule blocks nothing and gains no progress. */
export function getActiveRules(customRules: Rule[], settings: LockSettings): Rule[] {
  if (!settings.place) return [];
  return [
    ...(settings.isFridayRuleEnabled ? [FRIDAY_RULE] : []),
    ...(settings.isPremium ? customRules.filter((rule) => rule.appIds.length > 0) : []),
  ];
}

/** In minutes for a `minutes` goal, otherwise in ayahs. */
export function getGoalTarget(goal: RuleGoal): number {
  if (goal.type === 'minutes') return goal.minutes;
  return goal.type === 'ayahs' ? goal.ayahCount : getAyahCount(goal.surah);
}

/** A whole number from 0 to `getGoalTarget(goal)`. */
export function getGoalProgress(goal: RuleGoal, { readMs, ayahs }: RuleProgress): number {
  const count = goal.type === 'minutes' ? Math.floor(readMs / millisecondsInMinute) : ayahs.length;
  return Math.min(count, getGoalTarget(goal));
}

export function getGoalRemainder(goal: RuleGoal, progress: RuleProgress): number {
  return getGoalTarget(goal) - getGoalProgress(goal, progress);
}

/** Null for a `minutes` goal and for a finished surah. */
export function findFirstUnreadAyah(goal: RuleGoal, { ayahs }: RuleProgress): AyahReference | null {
  if (goal.type === 'minutes') return null;
  const readAyahs = new Set(ayahs);
  let ayah = 1;
  while (readAyahs.has(ayah)) ayah += 1;
  return ayah <= getAyahCount(goal.surah) ? { surah: goal.surah, ayah } : null;
}
