// Finishes a pick that opened the Paywall. Render it in a screen that remounts on returning from there.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getFreeChoice } from '../../store/blockedApps/appPick';
import {
  selectHasOmittedApps,
  selectPendingPick,
  setHasOmittedApps,
  setPendingPick,
} from '../../store/blockedApps/blockedAppsSlice';
import { applyPick } from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { usePurchase } from '../paywall/usePurchase';
import { ModalCard } from '../ui/ModalCard';
import { Text } from '../ui/Text';
import { KeepAppsDialog } from './KeepAppsDialog';

export function PendingPickDialog(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const purchase = usePurchase();
  const storedApps = useAppSelector(selectBlockedApps);
  const hasOmittedApps = useAppSelector(selectHasOmittedApps);
  const pick = useAppSelector(selectPendingPick);
  // A pick made after the mount has yet to reach the Paywall.
  const [pickOnMount] = useState(pick);

  if (hasOmittedApps) {
    return (
      <ModalCard title={t('setup.apps.title')} onClose={() => dispatch(setHasOmittedApps(false))}>
        <Text isCentered>{t('setup.apps.categoriesOnly')}</Text>
      </ModalCard>
    );
  }
  if (!pick || pick !== pickOnMount || purchase.isUnresolved) return null;

  const freeChoice = getFreeChoice(storedApps, pick);
  return (
    freeChoice && (
      <KeepAppsDialog
        {...freeChoice}
        onConfirm={(apps) => dispatch(applyPick({ ...pick, apps }))}
        onCancel={() => dispatch(setPendingPick(null))}
      />
    )
  );
}
