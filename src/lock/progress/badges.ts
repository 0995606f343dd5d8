// The six badges. Once earned, a badge is stored and never removed.
import { listWindows } from '../schedule/windows';
import type { BadgeCode, LockData, LockDay, Streak } from '../types';
import { hasReadAlKahf } from './kahfReading';
import { getStreak } from './streak';

const BADGE_CONDITIONS: Record<BadgeCode, (streak: Streak, data: LockData) => boolean> = {
  streak3: ({ best }) => best >= 3,
  streak7: ({ best }) => best >= 7,
  streak30: ({ best }) => best >= 30,
  streak100: ({ best }) => best >= 100,
  firstKahf: (_streak, data) => hasReadAlKahf(data),
  tenRules: (_streak, { summary }) => summary.metRuleCount >= 10,
};

export const BADGE_CODES = Object.keys(BADGE_CONDITIONS) as BadgeCode[];

/** Until a day ends, enabling one of its unmet prayers makes it pending again. */
function isDayFinal(day: LockDay, nowMs: number): boolean {
  return day.endMs <= nowMs || listWindows(day).every(({ metAtMs }) => metAtMs !== null);
}

/** Returns `data` itself if no new badge is earned. */
export function awardBadges(data: LockData, nowMs: number): LockData {
  const firstOpenIndex = data.days.findIndex((day) => !isDayFinal(day, nowMs));
  const finalDays = firstOpenIndex === -1 ? data.days : data.days.slice(0, firstOpenIndex);
  const streak = getStreak({ ...data, days: finalDays }, nowMs);
  const newBadges = BADGE_CODES.filter((code) => !data.badges.some(({ id }) => id === code))
    .filter((code) => BADGE_CONDITIONS[code](streak, data))
    .map((code) => ({ id: code, earnedAtMs: nowMs }));
  return newBadges.length === 0 ? data : { ...data, badges: [...data.badges, ...newBadges] };
}
