// A decorative progress bar. Its caller states the same progress as text.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';

interface Props {
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ fraction }: Props): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.well }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
