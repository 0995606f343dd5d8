// The heading above a card or a list.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from './Text';

interface Props {
  children: string;
}

export function SectionTitle({ children }: Props): ReactNode {
  return (
    <Text role="heading" variant="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
