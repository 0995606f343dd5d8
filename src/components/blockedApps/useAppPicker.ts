// Opens the system's app picker and reports a pick that was not applied.
import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import {
  type AppPick,
  describeSystemLimit,
  type PremiumReason,
} from '../../store/blockedApps/appPick';
import {
  pickAndAddApps,
  pickAppsAgain,
  type PickResult,
  requestShieldPermission,
} from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShieldStatus } from '../../store/lock/lockSlice';
import { showToast } from '../ui/ToastHost';

export interface PickHandlers {
  /** Opens the Paywall. */
  onLimitReached: (reason: PremiumReason) => void;
  /** Receives the id of every picked app, including those that were already in the list. */
  onAdded?: (appIds: string[]) => void;
}

interface AppPicker {
  isPicking: boolean;
  pickApps: () => Promise<void>;
}

export function useAppPicker(mode: AppPick['mode'], handlers: PickHandlers): AppPicker {
  const dispatch = useAppDispatch();
  const { shield } = useServices();
  const { t } = useTranslator();
  const permission = useAppSelector((state) => selectShieldStatus(state)?.permission);
  // True while the permission prompt or the picker is open.
  const [isPicking, setIsPicking] = useState(false);

  function reportResult(result: PickResult): void {
    if (result.outcome === 'added') handlers.onAdded?.(result.appIds);
    if (result.outcome === 'needsPremium') handlers.onLimitReached(result.reason);
    if (result.outcome === 'failed') showToast(t('setup.apps.pickFailed'));
    if (result.outcome === 'overSystemLimit') {
      showToast(describeSystemLimit(t, shield), {
        label: t('setup.apps.choose'),
        onPress: pickApps,
      });
    }
  }

  async function pickApps(): Promise<void> {
    setIsPicking(true);
    // The iOS picker lists no apps without the permission.
    if (permission === 'granted' || (await dispatch(requestShieldPermission()))) {
      reportResult(await dispatch(mode === 'add' ? pickAndAddApps() : pickAppsAgain()));
    } else {
      showToast(t('setup.permission.missing'));
    }
    setIsPicking(false);
  }

  return { isPicking, pickApps };
}
