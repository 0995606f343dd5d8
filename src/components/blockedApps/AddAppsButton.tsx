// Adds blocked apps. At the free limit it carries the lock badge.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  selectIsAtAppLimit,
  selectMustPickAppsAgain,
} from '../../store/blockedApps/blockedAppThunks';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { Button } from '../ui/Button';
import { useAppPicker } from './useAppPicker';

interface Props {
  variant?: 'primary' | 'secondary';
  onLimitReached: () => void;
}

export function AddAppsButton({ variant, onLimitReached }: Props): ReactNode {
  const { t } = useTranslator();
  const { isPicking, pickApps } = useAppPicker(onLimitReached);
  const isNewList = useAppSelector(
    (state) => selectBlockedApps(state).length === 0 || selectMustPickAppsAgain(state),
  );
  const needsPremium = useAppSelector(selectIsAtAppLimit) && !isNewList;

  return (
    <Button
      variant={variant}
      icon="add"
      label={t(isNewList ? 'setup.apps.choose' : 'setup.apps.add')}
      hasPremiumBadge={needsPremium}
      isBusy={isPicking}
      onPress={needsPremium ? onLimitReached : pickApps}
      testID="add-apps"
    />
  );
}
