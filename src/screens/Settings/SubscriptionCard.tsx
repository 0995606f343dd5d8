// The subscription's status, the entry to the Paywall, and restore.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ManageSubscriptionButton } from '../../components/paywall/ManageSubscriptionButton';
import { RestoreButton } from '../../components/paywall/RestoreButton';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';

export function SubscriptionCard(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const status = useAppSelector((state) => state.entitlement.status);

  return (
    <Card style={styles.card} testID="subscription-card">
      <ListRow
        icon="star-outline"
        title={t('paywall.title')}
        description={t(`settings.subscription.${status}`)}
        onPress={() => navigation.navigate('Paywall')}
        testID="open-Paywall"
      />
      <ManageSubscriptionButton />
      <RestoreButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
