// The error message beside a form field.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="errorText"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
