// The subscription's status, the entry to the Paywall, and restore.
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../components/navigation';
import { RestoreButton } from '../../components/paywall/RestoreButton';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';

export function SubscriptionCard(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const status = useAppSelector((state) => state.entitlement.status);

  return (
    <Card>
      <ListRow
        icon="star-outline"
        title={t('paywall.title')}
        description={t(`settings.subscription.${status}`)}
        onPress={() => navigation.navigate('Paywall')}
        testID="open-Paywall"
      />
      <RestoreButton />
    </Card>
  );
}
