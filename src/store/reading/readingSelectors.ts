// The goals that reading serves at the current instant.
import { secondsInMinute } from 'date-fns/constants';

import { getGoalProgress, getGoalTarget } from '../../lock/rules/rules';
import { GOAL_SECONDS } from '../../lock/schedule/windows';
import type { AyahReference } from '../../quran/ayah';
import type { RootState } from '../createAppStore';
import { type BlockView, selectBlocks } from '../lock/blockSelectors';
import { selectActiveRules, selectLockData } from '../lock/lockSelectors';
import { selectCurrentGoal } from '../lock/prayerSelectors';
import { createStableSelector } from '../stableSelector';
import { selectCurrentAyah } from './readingPositionSlice';

interface SurahBlock extends BlockView {
  firstUnreadAyah: AyahReference;
}

interface GoalProgress {
  /** From 0 to 1. */
  fraction: number;
  /** Null for a goal in ayahs. */
  secondsLeft: number | null;
}

/**
 * One block for each surah that a rule requires. Of several on one surah, it is the one that is
 * furthest along, because reading from there serves them all.
 */
export const selectSurahBlocks = createStableSelector([selectBlocks], (blocks): SurahBlock[] => {
  const blocksBySurah = new Map<number, SurahBlock>();
  for (const { firstUnreadAyah, ...block } of blocks) {
    if (!firstUnreadAyah) continue;
    const furthestAyah = blocksBySurah.get(firstUnreadAyah.surah)?.firstUnreadAyah.ayah ?? 0;
    if (firstUnreadAyah.ayah > furthestAyah) {
      blocksBySurah.set(firstUnreadAyah.surah, { ...block, firstUnreadAyah });
    }
  }
  return [...blocksBySurah.values()];
});

/** The rule that the readers report on: the open surah's, else another surah's, else any. */
export function selectShownRuleBlock(state: RootState): BlockView | null {
  const surahBlocks = selectSurahBlocks(state);
  const { surah } = selectCurrentAyah(state);
  return (
    surahBlocks.find(({ firstUnreadAyah }) => firstUnreadAyah.surah === surah) ??
    surahBlocks[0] ??
    selectBlocks(state).find(({ kind }) => kind === 'rule') ??
    null
  );
}

function getTimeProgress(secondsRead: number, goalSeconds: number): GoalProgress {
  return { fraction: secondsRead / goalSeconds, secondsLeft: goalSeconds - secondsRead };
}

/** The progress of the unmet prayer, else of `selectShownRuleBlock`. Null when all goals are met. */
export function selectGoalProgress(state: RootState): GoalProgress | null {
  const prayerGoal = selectCurrentGoal(state);
  if (prayerGoal && !prayerGoal.isMet) return getTimeProgress(prayerGoal.secondsRead, GOAL_SECONDS);

  const blockId = selectShownRuleBlock(state)?.id;
  const occurrence = selectLockData(state)?.occurrences.find(({ id }) => id === blockId);
  const goal = selectActiveRules(state).find(({ id }) => id === occurrence?.ruleId)?.goal;
  if (!occurrence || !goal) return null;
  return goal.type === 'minutes'
    ? getTimeProgress(Math.floor(occurrence.readMs / 1000), goal.minutes * secondsInMinute)
    : { fraction: getGoalProgress(goal, occurrence) / getGoalTarget(goal), secondsLeft: null };
}
