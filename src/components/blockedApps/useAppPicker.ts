// Opens the system's app picker and reports a pick that was not applied.
import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  pickAndAddApps,
  pickAppsAgain,
  requestShieldPermission,
  selectMustPickAppsAgain,
} from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShieldStatus } from '../../store/lock/lockSlice';
import { showToast } from '../ui/ToastHost';

interface AppPicker {
  isPicking: boolean;
  /** Adds to the list, or replaces it when the system has invalidated its tokens. */
  pickApps: () => Promise<void>;
}

export function useAppPicker(onLimitReached: () => void): AppPicker {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const permission = useAppSelector((state) => selectShieldStatus(state)?.permission);
  const mustPickAgain = useAppSelector(selectMustPickAppsAgain);
  // True while the permission prompt or the picker is open.
  const [isPicking, setIsPicking] = useState(false);

  async function pickApps(): Promise<void> {
    setIsPicking(true);
    // The iOS picker lists no apps without the permission.
    const hasPermission =
      permission === 'granted' || (await dispatch(requestShieldPermission())) === 'granted';
    const outcome = hasPermission
      ? await dispatch(mustPickAgain ? pickAppsAgain() : pickAndAddApps())
      : 'denied';
    setIsPicking(false);

    if (outcome === 'denied') showToast(t('setup.permission.missing'));
    if (outcome === 'failed') showToast(t('setup.apps.pickFailed'));
    if (outcome === 'limitReached') onLimitReached();
  }

  return { isPicking, pickApps };
}
