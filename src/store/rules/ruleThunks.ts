// Saves, restarts and deletes custom rules. Premium is enforced here, not in the screens.
import { nanoid } from '@reduxjs/toolkit';

import {
  discardsProgress,
  removeRule,
  restartOnceRule,
  upsertRule,
} from '../../lock/rules/ruleEdits';
import { findInvalidRuleFields } from '../../lock/rules/ruleLimits';
import type { RuleDraft } from '../../lock/types';
import type { AppThunk } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { selectLockData } from '../lock/lockSelectors';
import { selectBlockedApps, selectNowMs } from '../lock/lockSlice';
import { runTick } from '../lock/tick';

/** `alreadyMet` is a saved `once` rule that stays met until `restartRule`. */
export type SaveRuleOutcome = 'saved' | 'alreadyMet' | 'needsPremium' | 'invalid' | 'failed';

/** Creates a rule, or replaces the one that has `ruleId`. */
export function saveRule(draft: RuleDraft, ruleId?: string): AppThunk<SaveRuleOutcome> {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectLockData(state)) return 'failed';
    if (!selectIsPremium(state)) return 'needsPremium';

    const blockedAppIds = selectBlockedApps(state).map(({ id }) => id);
    const rule = { ...draft, appIds: blockedAppIds.filter((id) => draft.appIds.includes(id)) };
    if (findInvalidRuleFields(rule).length > 0) return 'invalid';

    const id = ruleId ?? nanoid();
    dispatch(runTick({ editData: (data, context) => upsertRule(data, id, rule, context) }));
    const isMetOnceRule = selectLockData(getState())?.occurrences.some(
      (occurrence) =>
        occurrence.ruleId === id && occurrence.date === null && occurrence.metAtMs !== null,
    );
    return isMetOnceRule ? 'alreadyMet' : 'saved';
  };
}

/** Whether `saveRule` with the same arguments would discard the rule's progress. */
export function willDiscardProgress(draft: RuleDraft, ruleId: string): AppThunk<boolean> {
  return (_dispatch, getState) => {
    const data = selectLockData(getState());
    return data !== null && discardsProgress(data, ruleId, draft, selectNowMs(getState()));
  };
}

export function restartRule(ruleId: string): AppThunk {
  return runTick({ editData: (data, context) => restartOnceRule(data, ruleId, context) });
}

/** Needs no subscription, so a lapsed user can delete a paused rule. */
export function deleteRule(ruleId: string): AppThunk {
  return runTick({ editData: (data) => removeRule(data, ruleId) });
}
