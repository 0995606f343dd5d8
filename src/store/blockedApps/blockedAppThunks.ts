// Block permission and the list of blocked apps. The free limit is enforced here, not in the screens.
import { nanoid } from '@reduxjs/toolkit';

import { FREE_APP_LIMIT, replaceApps, voidTokens } from '../../lock/apps';
import { updateSummary } from '../../lock/records';
import type { BlockedApp, LockData } from '../../lock/types';
import type { AppSelection, ShieldPermission, ShieldStatus } from '../../services/shield';
import type { AppThunk, RootState } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { recordError, retryAfterError } from '../errors/errorsSlice';
import { selectLockData } from '../lock/lockSelectors';
import { receiveShieldStatus, selectBlockedApps, selectShieldStatus } from '../lock/lockSlice';
import { runTick } from '../lock/tick';
import { selectShieldAppearance } from '../shield/shieldSelectors';

export type PickOutcome = 'added' | 'cancelled' | 'limitReached' | 'failed';

type PickMode = 'add' | 'replace';

export function selectIsAtAppLimit(state: RootState): boolean {
  return !selectIsPremium(state) && selectBlockedApps(state).length >= FREE_APP_LIMIT;
}

export function selectMustPickAppsAgain(state: RootState): boolean {
  return selectLockData(state)?.summary.areTokensVoided ?? false;
}

export function recordShieldStatus(status: ShieldStatus): AppThunk {
  return (dispatch, _getState, { shield }) => {
    dispatch(receiveShieldStatus(status));
    if (shield.revocationInvalidatesTokens && status.permission === 'denied') {
      dispatch(runTick({ editData: voidTokens }));
    }
  };
}

export function requestShieldPermission(): AppThunk<Promise<ShieldPermission>> {
  return async (dispatch, getState, { shield }) => {
    const previousPermission = selectShieldStatus(getState())?.permission;
    const appearance = selectShieldAppearance(getState());
    const permission = await shield.requestPermission(appearance).catch(() => null);
    if (!permission) {
      dispatch(recordError('shield', 'shieldFailed'));
      return previousPermission ?? 'undetermined';
    }

    // Tokens that exist before permission was ever requested were restored from a backup.
    if (shield.revocationInvalidatesTokens && previousPermission === 'undetermined') {
      dispatch(runTick({ editData: voidTokens }));
    }
    dispatch(recordShieldStatus({ permission, isServiceStopped: false }));
    dispatch(retryAfterError());
    return permission;
  };
}

export function openBackgroundGuide(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { shield }) => {
    await shield
      .openBackgroundGuide?.(selectShieldAppearance(getState()))
      .catch(() => dispatch(recordError('shield', 'shieldFailed')));
  };
}

/** A selection that would pass the free limit changes nothing. */
function applySelection(selection: AppSelection, mode: PickMode): AppThunk<PickOutcome> {
  return (dispatch, getState, { clock }) => {
    const storedApps = selectLockData(getState())?.apps;
    if (!storedApps) return 'failed';

    const labelsByToken = new Map(selection.apps.map(({ token, label }) => [token, label]));
    const keptApps = storedApps.filter(({ token }) => mode === 'add' || labelsByToken.has(token));
    const addedAtMs = clock.getEpochMs();
    const newApps = [...labelsByToken]
      .filter(([token]) => !keptApps.some((app) => app.token === token))
      .map(([token, label]): BlockedApp => ({ id: nanoid(), token, label, addedAtMs }));
    const apps = [...keptApps, ...newApps];

    const exceedsFreeLimit =
      selection.hasWholeCategory || (newApps.length > 0 && apps.length > FREE_APP_LIMIT);
    if (exceedsFreeLimit && !selectIsPremium(getState())) return 'limitReached';
    if (labelsByToken.size === 0) return 'cancelled';

    const editData = (data: LockData) =>
      replaceApps(mode === 'add' ? data : updateSummary(data, { areTokensVoided: false }), apps);
    dispatch(runTick({ editData }));
    return 'added';
  };
}

function pickApps(mode: PickMode): AppThunk<Promise<PickOutcome>> {
  return (dispatch, getState, { shield }) =>
    shield.pickApps(selectShieldAppearance(getState())).then(
      (selection) => (selection ? dispatch(applySelection(selection, mode)) : 'cancelled'),
      () => 'failed',
    );
}

export function pickAndAddApps(): AppThunk<Promise<PickOutcome>> {
  return pickApps('add');
}

/** Replaces the whole list, after its tokens were voided. */
export function pickAppsAgain(): AppThunk<Promise<PickOutcome>> {
  return pickApps('replace');
}

/** Takes effect at once, during a lock and after a lapse too. */
export function removeApp(appId: string): AppThunk {
  return runTick({
    editData(data) {
      const remainingApps = data.apps.filter(({ id }) => id !== appId);
      return replaceApps(data, remainingApps);
    },
  });
}
