// Adds blocked apps. At the free limit it carries the lock badge.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import {
  selectIsAtAppLimit,
  selectMustPickAppsAgain,
} from '../../store/blockedApps/blockedAppThunks';
import { selectIsLoaded } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { Button } from '../ui/Button';
import { type PickHandlers, useAppPicker } from './useAppPicker';

interface Props extends PickHandlers {
  variant?: 'primary' | 'secondary';
}

export function AddAppsButton({ variant, ...handlers }: Props): ReactNode {
  const { t } = useTranslator();
  const isNewList = useAppSelector(
    (state) => selectBlockedApps(state).length === 0 || selectMustPickAppsAgain(state),
  );
  const { isPicking, pickApps } = useAppPicker(isNewList ? 'replace' : 'add', handlers);
  const needsPremium = useAppSelector(selectIsAtAppLimit) && !isNewList;
  // Onboarding can reach this button before the stored list has loaded.
  const isLoaded = useAppSelector(selectIsLoaded);

  return (
    <Button
      variant={variant}
      icon="add"
      label={t(isNewList ? 'setup.apps.choose' : 'setup.apps.add')}
      hasPremiumBadge={needsPremium}
      isBusy={isPicking || !isLoaded}
      onPress={needsPremium ? () => handlers.onLimitReached('appLimit') : pickApps}
      testID="add-apps"
    />
  );
}
