// Settings: the apps that a lock blocks.
import type { ReactNode } from 'react';

import { FaultBanners } from '../../components/FaultBanners';
import { useAppNavigation, useGoBack } from '../../components/navigation';
import { Screen } from '../../components/Screen';
import { AddAppsButton } from '../../components/setup/AddAppsButton';
import { BlockedAppList } from '../../components/setup/BlockedAppList';
import { ShieldBanner } from '../../components/setup/ShieldBanner';
import { useTranslator } from '../../i18n/TranslatorContext';

export function BlockedAppsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { t } = useTranslator();

  return (
    <Screen
      title={t('setup.apps.title')}
      onBack={goBack}
      footer={<AddAppsButton onLimitReached={() => navigation.navigate('Paywall')} />}
      testID="screen-BlockedApps"
    >
      <FaultBanners />
      <ShieldBanner />
      <BlockedAppList />
    </Screen>
  );
}
