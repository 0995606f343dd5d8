// The red banner for locks that cannot block: no permission, or invalid or too many tokens.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { findKindsOverLimit } from '../../lock/apps';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import {
  requestShieldPermission,
  selectMustPickAppsAgain,
} from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlockedApps, selectShieldStatus } from '../../store/lock/lockSlice';
import { Banner } from '../ui/Banner';
import { useAppPicker } from './useAppPicker';
import { usePermissionMessage } from './usePermissionMessage';

export function ShieldBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const limit = useServices().shield.maxTokensPerKind;
  const { t } = useTranslator();
  const shieldStatus = useAppSelector(selectShieldStatus);
  const mustPickAgain = useAppSelector(selectMustPickAppsAgain);
  const apps = useAppSelector(selectBlockedApps);
  const permissionMessage = usePermissionMessage();
  const { pickApps } = useAppPicker('replace', {
    onLimitReached(reason) {
      // Back from the Paywall must lead to the screen that offers to reduce the pick.
      navigation.navigate('BlockedApps');
      navigation.navigate('Paywall', { reason });
    },
  });
  const pickAction = { label: t('setup.apps.choose'), onPress: pickApps };

  if (shieldStatus && shieldStatus.permission !== 'granted') {
    return (
      <Banner
        severity="error"
        message={permissionMessage}
        action={{
          label: t('setup.permission.title'),
          onPress: () => dispatch(requestShieldPermission()),
        }}
        testID="banner-permission"
      />
    );
  }
  if (mustPickAgain) {
    return (
      <Banner
        severity="error"
        message={t('setup.apps.pickAgain')}
        action={pickAction}
        testID="banner-pickAgain"
      />
    );
  }
  if (limit === null || findKindsOverLimit(apps, limit).length === 0) return null;
  return (
    <Banner
      severity="error"
      message={t('setup.apps.overLimit', { limit })}
      action={pickAction}
      testID="banner-tooManyApps"
    />
  );
}
