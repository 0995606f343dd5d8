// Fills a list or a screen that is waiting for data.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';

export function LoadingState(): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.border}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
