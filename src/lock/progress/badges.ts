// The six badges. Once earned, a badge is stored and never removed.
import { FRIDAY_RULE } from '../rules/rules';
import type { BadgeCode, LockData, Streak } from '../types';
import { getStreak } from './streak';

const BADGE_CONDITIONS: Record<BadgeCode, (streak: Streak, data: LockData) => boolean> = {
  streak3: ({ best }) => best >= 3,
  streak7: ({ best }) => best >= 7,
  streak30: ({ best }) => best >= 30,
  streak100: ({ best }) => best >= 100,
  firstKahf: (_streak, { occurrences }) =>
    occurrences.some(({ ruleId, metAtMs }) => ruleId === FRIDAY_RULE.id && metAtMs !== null),
  tenRules: (_streak, { summary }) => summary.metRuleCount >= 10,
};

export const BADGE_CODES = Object.keys(BADGE_CONDITIONS) as BadgeCode[];

/** Returns `data` itself if no new badge is earned. */
export function awardBadges(data: LockData, nowMs: number): LockData {
  const streak = getStreak(data, nowMs);
  const newBadges = BADGE_CODES.filter((code) => !data.badges.some(({ id }) => id === code))
    .filter((code) => BADGE_CONDITIONS[code](streak, data))
    .map((code) => ({ id: code, earnedAtMs: nowMs }));
  return newBadges.length === 0 ? data : { ...data, badges: [...data.badges, ...newBadges] };
}
