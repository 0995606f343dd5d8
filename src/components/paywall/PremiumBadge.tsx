// The lock badge on a control that opens the Paywall.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { Icon } from '../ui/Icon';

export function PremiumBadge(): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();

  return (
    <View
      role="img"
      aria-label={t('common.premium')}
      style={[styles.badge, { backgroundColor: colors.onAccent }]}
    >
      <Icon name="lock-closed" size={13} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
