// The changes of the reading position that depend on the armed rules.
import type { AyahReference } from '../../quran/ayah';
import type { AppThunk, RootState } from '../createAppStore';
import { type RuleView, selectRuleViews } from '../rules/ruleSelectors';
import { applyJump, clearReturnOffer, endInterruption, isSameAyah } from './readingPositionSlice';

function listArmedRules(state: RootState): RuleView[] {
  return selectRuleViews(state).filter((view) => view.state === 'armed');
}

/** Opens `target` from a picker, a link or a rule, and keeps the position that it leaves. */
export function jumpToAyah(target: AyahReference): AppThunk {
  return (dispatch, getState) => {
    const view = listArmedRules(getState()).find(
      ({ firstUnreadAyah }) => firstUnreadAyah && isSameAyah(firstUnreadAyah, target),
    );
    dispatch(applyJump({ target, ruleId: view?.rule.id ?? null }));
  };
}

/** Returns to the position that a rule's reading interrupted, once that rule is no longer armed. */
export function endVisit(): AppThunk {
  return (dispatch, getState) => {
    const ruleId = getState().readingPosition.interruption?.ruleId;
    const isArmed = listArmedRules(getState()).some(({ rule }) => rule.id === ruleId);
    if (!isArmed) dispatch(endInterruption());
    dispatch(clearReturnOffer());
  };
}
