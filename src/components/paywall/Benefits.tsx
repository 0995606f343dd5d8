// What premium adds, within the limits of this phone's app blocker.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { useIsLargeText } from '../ui/useIsLargeText';

export function Benefits(): ReactNode {
  const { t } = useTranslator();
  const isLargeText = useIsLargeText();
  const max = useServices().shield.maxTokensPerKind;
  const appsMessage =
    max === null ? t('paywall.appsBenefit') : t('paywall.limitedAppsBenefit', { max });
  const benefits: { icon: IconName; message: string }[] = [
    { icon: 'apps-outline', message: appsMessage },
    { icon: 'book-outline', message: t('paywall.rulesBenefit') },
  ];

  return (
    <View style={[styles.benefits, !isLargeText && styles.row]}>
      {benefits.map(({ icon, message }) => (
        <View key={icon} style={[styles.benefit, !isLargeText && styles.column]}>
          <Star size={76} color="accent">
            <Icon name={icon} size={30} color="accent" />
          </Star>
          <Text variant="label" isCentered>
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.lg, paddingTop: SPACING.md },
  row: { flexDirection: 'row' },
  benefit: { alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1 },
});
