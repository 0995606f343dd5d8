// Settings: the prayers that start a lock.
import type { ReactNode } from 'react';

import { useGoBack } from '../../components/navigation';
import { Screen } from '../../components/Screen';
import { PrayerChooser } from '../../components/setup/PrayerChooser';
import { useTranslator } from '../../i18n/TranslatorContext';

export function PrayersScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();

  return (
    <Screen title={t('setup.prayers.title')} onBack={goBack} testID="screen-Prayers">
      <PrayerChooser />
    </Screen>
  );
}
