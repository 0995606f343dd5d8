// Brief confirmations above the tab bar.
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { Button } from './Button';
import { Text } from './Text';

const VISIBILITY_MS = { message: 4000, action: 8000 };

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastCardProps {
  message: string;
  action?: ToastAction;
}

export function showToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? VISIBILITY_MS.action : VISIBILITY_MS.message;
  Toast.show({ type: 'message', props: { message, action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, action }: ToastCardProps): ReactNode {
  const colors = useColors();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View testID="toast" style={[styles.toast, { backgroundColor: colors.paper }]}>
      <Text color="ink" isCentered style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={runAction}
          testID="toast-action"
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={TAB_BAR_HEIGHT + insets.bottom + SPACING.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  message: { flexShrink: 1 },
});
