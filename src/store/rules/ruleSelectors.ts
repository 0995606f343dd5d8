// Each rule with its state and progress.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { describeRule, type Description } from '../../lock/plan/blockDescription';
import {
  findFirstUnreadAyah,
  FRIDAY_RULE,
  getGoalProgress,
  getGoalTarget,
  NO_PROGRESS,
} from '../../lock/rules/rules';
import { containsInstant } from '../../lock/timeRange';
import type { Rule, RuleOccurrence } from '../../lock/types';
import type { AyahReference } from '../../quran/ayah';
import { selectActiveRules, selectLockData, selectLockTranslator } from '../lock/lockSelectors';
import { selectNowMs } from '../lock/lockSlice';
import { createStableSelector } from '../stableSelector';

export interface RuleView extends Description {
  rule: Rule;
  /** `scheduled` is a rule that waits for its next start. */
  state: 'armed' | 'met' | 'paused' | 'scheduled';
  /** In minutes for a `minutes` goal, otherwise in ayahs, as is `target`. */
  progress: number;
  target: number;
  firstUnreadAyah: AyahReference | null;
}

/** A tick translates only the rules whose progress it changed. */
const describeRuleMemoized = weakMapMemoize(describeRule);

function getRuleState(isActive: boolean, occurrence?: RuleOccurrence): RuleView['state'] {
  if (!isActive) return 'paused';
  if (!occurrence) return 'scheduled';
  return occurrence.metAtMs === null ? 'armed' : 'met';
}

/** The Friday rule, then the custom rules in order of creation. */
export const selectRuleViews = createStableSelector(
  [selectLockData, selectActiveRules, selectNowMs, selectLockTranslator],
  (data, activeRules, nowMs, translator): RuleView[] => {
    const current = data?.occurrences.filter((occurrence) => containsInstant(occurrence, nowMs));
    return [FRIDAY_RULE, ...(data?.rules ?? [])].map((rule) => {
      // After a change of place, two occurrences of one rule can overlap.
      const occurrences = current?.filter(({ ruleId }) => ruleId === rule.id) ?? [];
      const occurrence = occurrences.find(({ metAtMs }) => metAtMs === null) ?? occurrences[0];
      const progress = occurrence ?? NO_PROGRESS;
      return {
        rule,
        ...describeRuleMemoized(rule, progress, translator),
        state: getRuleState(activeRules.includes(rule), occurrence),
        progress: getGoalProgress(rule.goal, progress),
        target: getGoalTarget(rule.goal),
        firstUnreadAyah: findFirstUnreadAyah(rule.goal, progress),
      };
    });
  },
);
