// The Settings tab.
import type { ReactNode } from 'react';

import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { ColorSwatches } from './ColorSwatches';
import { LanguageRow } from './LanguageRow';
import { LockSettings } from './LockSettings';
import { ReadingSettings } from './ReadingSettings';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();

  return (
    <Screen title={t('common.tabs.settings')} testID="screen-Settings">
      <SectionTitle>{t('settings.locks')}</SectionTitle>
      <LockSettings />
      <SectionTitle>{t('settings.reading')}</SectionTitle>
      <ReadingSettings />
      <SectionTitle>{t('settings.appearance')}</SectionTitle>
      <Card>
        <LanguageRow />
        <ColorSwatches />
      </Card>
      <SectionTitle>{t('settings.subscription.title')}</SectionTitle>
      <SubscriptionCard />
      <Card>
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
          testID="open-About"
        />
      </Card>
    </Screen>
  );
}
