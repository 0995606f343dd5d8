// A pill button. A screen has at most one of the primary variant.
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { PremiumBadge } from '../paywall/PremiumBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: IconName;
  hasPremiumBadge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hasPremiumBadge,
  isBusy,
  isDisabled,
  style,
  testID,
}: Props): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const backgroundColor = { primary: colors.accent, secondary: colors.well, plain: undefined }[
    variant
  ];
  const labelColor = variant === 'primary' ? 'onAccent' : 'text';

  return (
    <Touchable
      ignoresDoubleTap
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      testID={testID}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={labelColor} />}
      <Text variant="label" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
      {hasPremiumBadge && <PremiumBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
