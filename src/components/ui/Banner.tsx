// A notice that stays until its cause is resolved, with the action that resolves it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface Props {
  severity: 'error' | 'info';
  message: string;
  action?: BannerAction;
  secondaryAction?: BannerAction;
  testID?: string;
}

export function Banner({ severity, message, action, secondaryAction, testID }: Props): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isError = severity === 'error';

  return (
    <View
      role="alert"
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: isError ? colors.danger : colors.well }]}
    >
      <View style={styles.messageRow}>
        {!isLargeText && (
          <Icon name={isError ? 'alert-circle-outline' : 'information-circle-outline'} size={24} />
        )}
        <Text style={styles.message}>{message}</Text>
      </View>
      {action && (
        <Button {...action} variant="plain" style={[styles.action, { borderColor: colors.text }]} />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
  action: { borderWidth: 1 },
});
