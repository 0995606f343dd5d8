// A titled, wrapping row of controls.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui/Text';
import { SPACING } from '../../src/theme/metrics';

interface Props {
  title: string;
  children: ReactNode;
}

export function ControlGroup({ title, children }: Props): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
