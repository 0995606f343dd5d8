// Block permission and the list of blocked apps. The limits are enforced here, not in the screens.
import {
  findKindsOverLimit,
  getTokenKind,
  replaceApps,
  restoreApp,
  voidTokens,
} from '../../lock/apps';
import { updateSummary } from '../../lock/records';
import type { LockData } from '../../lock/types';
import type { PermissionFailure, ShieldPermission, ShieldStatus } from '../../services/shield';
import type { AppThunk, RootState } from '../createAppStore';
import { selectIsPremium } from '../entitlement/entitlementSlice';
import { recordError, retryAfterError } from '../errors/errorsSlice';
import { selectLockData } from '../lock/lockSelectors';
import { receiveShieldStatus, selectBlockedApps, selectShieldStatus } from '../lock/lockSlice';
import { runTick } from '../lock/tick';
import { selectTranslator } from '../preferences/preferencesSlice';
import { selectShieldAppearance } from '../shield/shieldSelectors';
import {
  type AppPick,
  describeSystemLimit,
  findPremiumReason,
  getFreeSlotCount,
  includesApp,
  isCategory,
  mergePick,
  type PremiumReason,
} from './appPick';
import {
  selectPendingPick,
  setHasOmittedApps,
  setPendingPick,
  setPermissionFailure,
} from './blockedAppsSlice';

export type PickResult =
  /** `appIds` includes the picked apps that were already in the list. */
  | { outcome: 'added'; appIds: string[] }
  | { outcome: 'needsPremium'; reason: PremiumReason }
  | { outcome: 'overSystemLimit' | 'cancelled' | 'failed' };

export function selectIsAtAppLimit(state: RootState): boolean {
  return !selectIsPremium(state) && getFreeSlotCount(selectBlockedApps(state)) <= 0;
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

function isPermission(result: ShieldPermission | PermissionFailure): result is ShieldPermission {
  return result === 'granted' || result === 'denied' || result === 'undetermined';
}

/** Resolves to whether the permission was granted. */
export function requestShieldPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { shield }) => {
    const previousPermission = selectShieldStatus(getState())?.permission;
    const appearance = selectShieldAppearance(getState());
    dispatch(setPermissionFailure(null));
    const result = await shield.requestPermission(appearance).catch(() => null);
    if (!result) {
      dispatch(recordError('shield', 'shieldFailed'));
      return false;
    }
    if (!isPermission(result)) {
      dispatch(setPermissionFailure(result));
      return false;
    }

    // Tokens that exist before permission was ever requested were restored from a backup.
    if (shield.revocationInvalidatesTokens && previousPermission === 'undetermined') {
      dispatch(runTick({ editData: voidTokens }));
    }
    dispatch(recordShieldStatus({ permission: result, isServiceStopped: false }));
    dispatch(retryAfterError());
    return result === 'granted';
  };
}

export function openBackgroundGuide(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { shield }) => {
    await shield
      .openBackgroundGuide?.(selectShieldAppearance(getState()))
      .catch(() => dispatch(recordError('shield', 'shieldFailed')));
  };
}

/** A pick over a limit changes nothing in the list. One over the free limit becomes pending. */
export function applyPick(pick: AppPick): AppThunk<PickResult> {
  return (dispatch, getState, { clock, shield }) => {
    const storedApps = selectLockData(getState())?.apps;
    if (!storedApps) return { outcome: 'failed' };
    if (pick.apps.length === 0) return { outcome: 'cancelled' };

    const apps = mergePick(storedApps, pick, clock.getEpochMs());
    const reason = selectIsPremium(getState()) ? null : findPremiumReason(storedApps, apps);
    const kindsOverLimit = findKindsOverLimit(apps, shield.maxTokensPerKind);
    const isOverLimit = pick.apps.some(({ token }) => kindsOverLimit.includes(getTokenKind(token)));
    // A free user's categories come with their apps, which `completePendingPick` can omit.
    if (isOverLimit && reason !== 'wholeCategory') return { outcome: 'overSystemLimit' };

    dispatch(setPendingPick(reason ? pick : null));
    if (reason) return { outcome: 'needsPremium', reason };

    const editData = (data: LockData) =>
      replaceApps(
        pick.mode === 'add' ? data : updateSummary(data, { areTokensVoided: false }),
        apps,
      );
    dispatch(runTick({ editData }));
    const appIds = apps.filter((app) => includesApp(pick.apps, app)).map(({ id }) => id);
    return { outcome: 'added', appIds };
  };
}

/** Applies the pending pick of a user who now has Premium. */
export function completePendingPick(): AppThunk {
  return (dispatch, getState) => {
    const pick = selectPendingPick(getState());
    if (!pick) return;
    if (dispatch(applyPick(pick)).outcome === 'overSystemLimit') {
      dispatch(applyPick({ ...pick, apps: pick.apps.filter(isCategory) }));
      dispatch(setHasOmittedApps(true));
    }
  };
}

function pickApps(mode: AppPick['mode']): AppThunk<Promise<PickResult>> {
  return (dispatch, getState, { shield }) => {
    const { t } = selectTranslator(getState());
    const options = {
      // iOS reports a category once all of its apps are ticked, even if that is a single app.
      // Without the category's apps, a free user could never block that one.
      expandsCategories: !selectIsPremium(getState()),
      reloadLabel: t('setup.apps.reloadPicker'),
      limitMessage: describeSystemLimit(t, shield),
    };
    return shield.pickApps(selectShieldAppearance(getState()), options).then(
      (selection) => dispatch(applyPick({ apps: selection?.apps ?? [], mode })),
      () => ({ outcome: 'failed' }),
    );
  };
}

export function pickAndAddApps(): AppThunk<Promise<PickResult>> {
  return pickApps('add');
}

/** Replaces the whole list, which has voided tokens or more than the system can block. */
export function pickAppsAgain(): AppThunk<Promise<PickResult>> {
  return pickApps('replace');
}

/**
 * Takes effect at once, during a lock and after a lapse too. Returns a function that undoes the
 * removal and returns whether it could.
 */
export function removeApp(appId: string): AppThunk<() => boolean> {
  return (dispatch, getState) => {
    const previous = selectLockData(getState());
    if (!previous) return () => false;
    const remainingApps = previous.apps.filter(({ id }) => id !== appId);
    dispatch(runTick({ editData: (data) => replaceApps(data, remainingApps) }));

    return () => {
      dispatch(runTick({ editData: (data) => restoreApp(data, previous, appId) }));
      return selectBlockedApps(getState()).some(({ id }) => id === appId);
    };
  };
}
