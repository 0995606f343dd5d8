// Saves and deletes custom rules. Premium is enforced here, not in the screens.
import { nanoid } from '@reduxjs/toolkit';

import { removeRule, upsertRule } from '../../lock/rules/ruleEdits';
import { findInvalidRuleFields } from '../../lock/rules/ruleLimits';
import type { RuleDraft } from '../../lock/types';
import type { AppThunk } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { selectLockData } from '../lock/lockSelectors';
import { selectBlockedApps } from '../lock/lockSlice';
import { runTick } from '../lock/tick';

export type SaveRuleOutcome = 'saved' | 'needsPremium' | 'invalid' | 'failed';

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
    return 'saved';
  };
}

/** Needs no subscription, so a lapsed user can delete a paused rule. */
export function deleteRule(ruleId: string): AppThunk {
  return runTick({ editData: (data) => removeRule(data, ruleId) });
}
