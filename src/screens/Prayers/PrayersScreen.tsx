// Settings: the prayers that start a lock.
import type { ReactNode } from 'react';

import { PrayerChooser } from '../../components/prayers/PrayerChooser';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';

export function PrayersScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();

  return (
    <Screen title={t('setup.prayers.title')} onBack={goBack} testID="screen-Prayers">
      <PrayerChooser />
    </Screen>
  );
}
