// A full-screen message from the simulated phone, with its buttons.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui/Text';
import { SPACING } from '../../src/theme/metrics';

interface Props {
  title: string;
  message: string;
  illustration?: ReactNode;
  testID: string;
  children?: ReactNode;
}

export function SystemMessage({
  title,
  message,
  illustration,
  testID,
  children,
}: Props): ReactNode {
  return (
    <View testID={testID} style={styles.screen}>
      <View style={styles.illustration}>{illustration}</View>
      <Text role="heading" variant="label" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  illustration: { alignItems: 'center' },
  title: { fontSize: 20 },
  message: { marginBottom: SPACING.md },
});
