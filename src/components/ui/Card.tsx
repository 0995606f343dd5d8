// A rounded group of content on the sheet.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.xs },
});
