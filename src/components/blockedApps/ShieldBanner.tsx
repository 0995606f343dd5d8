// The red banner for locks that cannot block: the permission is missing, or the tokens are invalid.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import {
  requestShieldPermission,
  selectMustPickAppsAgain,
} from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShieldStatus } from '../../store/lock/lockSlice';
import { Banner } from '../ui/Banner';
import { useAppPicker } from './useAppPicker';

export function ShieldBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const shieldStatus = useAppSelector(selectShieldStatus);
  const mustPickAgain = useAppSelector(selectMustPickAppsAgain);
  const { pickApps } = useAppPicker(() => navigation.navigate('Paywall'));

  if (shieldStatus && shieldStatus.permission !== 'granted') {
    return (
      <Banner
        severity="error"
        message={t('setup.permission.missing')}
        action={{
          label: t('setup.permission.title'),
          onPress: () => dispatch(requestShieldPermission()),
        }}
        testID="banner-permission"
      />
    );
  }
  if (!mustPickAgain) return null;
  return (
    <Banner
      severity="error"
      message={t('setup.apps.pickAgain')}
      action={{ label: t('setup.apps.choose'), onPress: pickApps }}
      testID="banner-pickAgain"
    />
  );
}
