// Settings: the apps that a lock blocks.
import type { ReactNode } from 'react';

import { AddAppsButton } from '../../components/blockedApps/AddAppsButton';
import { BlockedAppList } from '../../components/blockedApps/BlockedAppList';
import { PendingPickDialog } from '../../components/blockedApps/PendingPickDialog';
import { ShieldBanner } from '../../components/blockedApps/ShieldBanner';
import { ErrorBanners } from '../../components/errors/ErrorBanners';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation, useGoBack } from '../../navigation/routes';

export function BlockedAppsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { t } = useTranslator();

  return (
    <Screen
      title={t('setup.apps.title')}
      onBack={goBack}
      footer={
        <AddAppsButton onLimitReached={(reason) => navigation.navigate('Paywall', { reason })} />
      }
      testID="screen-BlockedApps"
    >
      <ErrorBanners />
      <ShieldBanner />
      <BlockedAppList />
      <PendingPickDialog />
    </Screen>
  );
}
