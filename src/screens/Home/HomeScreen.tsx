// The prayers that start a lock.
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';

export function HomeScreen(): ReactNode {
  const { t } = useTranslator();
  const enabledPrayers = useAppSelector((state) => state.preferences.enabledPrayers);

  return (
    <Screen title={t('common.appName')} testID="screen-Home">
      <Card>
        {enabledPrayers.map((prayer) => (
          <ListRow key={prayer} title={t(`common.prayers.${prayer}`)} />
        ))}
      </Card>
    </Screen>
  );
}
