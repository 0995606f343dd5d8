// Brief confirmations above the tab bar.
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { Text } from './Text';

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const config: ToastConfig = {
    message: ({ text1, isVisible }) =>
      isVisible && (
        <View testID="toast" style={[styles.toast, { backgroundColor: colors.paper }]}>
          <Text color="ink" isCentered>
            {text1}
          </Text>
        </View>
      ),
  };

  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={TAB_BAR_HEIGHT + insets.bottom + SPACING.md}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
