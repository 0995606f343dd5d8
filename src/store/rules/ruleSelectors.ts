// Each rule with its state and progress.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { isSuspendedAt } from '../../lock/pause/suspensions';
import { describeRule, type Description } from '../../lock/plan/blockDescription';
import { findNextStartMs } from '../../lock/rules/nextStart';
import { findCurrentOccurrence } from '../../lock/rules/occurrences';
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
import type { Clock } from '../../services/clock';
import type { RootState } from '../createAppStore';
import { selectActiveRules, selectLockData, selectLockTranslator } from '../lock/lockSelectors';
import { selectNowMs } from '../lock/lockSlice';
import { getLockContext } from '../lock/tick';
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

function getRuleState(
  isActive: boolean,
  isSuspended: boolean,
  occurrence?: RuleOccurrence,
): RuleView['state'] {
  if (!isActive) return 'paused';
  if (occurrence && occurrence.metAtMs !== null) return 'met';
  if (isSuspended) return 'paused';
  return occurrence ? 'armed' : 'scheduled';
}

/** The Friday rule, then the custom rules in order of creation. */
export const selectRuleViews = createStableSelector(
  [selectLockData, selectActiveRules, selectNowMs, selectLockTranslator],
  (data, activeRules, nowMs, translator): RuleView[] => {
    const current = data?.occurrences.filter((occurrence) => containsInstant(occurrence, nowMs));
    const isSuspended = data !== null && isSuspendedAt(data, nowMs);
    return [FRIDAY_RULE, ...(data?.rules ?? [])].map((rule) => {
      // After a change of place, two occurrences of one rule can overlap.
      const occurrences = current?.filter(({ ruleId }) => ruleId === rule.id) ?? [];
      const occurrence = occurrences.find(({ metAtMs }) => metAtMs === null) ?? occurrences[0];
      // An edit can move progress to an occurrence that has not started.
      const progress =
        occurrence ?? findCurrentOccurrence(data?.occurrences ?? [], rule.id, nowMs) ?? NO_PROGRESS;
      return {
        rule,
        ...describeRuleMemoized(rule, progress, translator),
        state: getRuleState(activeRules.includes(rule), isSuspended, occurrence),
        progress: getGoalProgress(rule.goal, progress),
        target: getGoalTarget(rule.goal),
        firstUnreadAyah: findFirstUnreadAyah(rule.goal, progress),
      };
    });
  },
);

/** Null if `rule` will not start without an action of the user. */
export function selectNextStartMs(state: RootState, rule: Rule, clock: Clock): number | null {
  const data = selectLockData(state);
  const isActive = selectActiveRules(state).some(({ id }) => id === rule.id);
  return data && isActive ? findNextStartMs(data, rule, getLockContext(state, clock)) : null;
}
