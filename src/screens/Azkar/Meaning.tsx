// A translation under a label that says where it comes from.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/metrics';

interface Props {
  label: string;
  text: string;
}

export function Meaning({ label, text }: Props): ReactNode {
  return (
    <View style={styles.meaning}>
      <Text variant="caption" color="accent">
        {label}
      </Text>
      <Text color="textMuted">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
