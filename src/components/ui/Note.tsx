// A line of explanation above or below a card.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from './Text';

interface Props {
  children: string;
}

export function Note({ children }: Props): ReactNode {
  return (
    <Text variant="caption" color="textMuted" isCentered style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md },
});
