// A button that shows only an icon.
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  isDisabled?: boolean;
  /** See `Touchable`. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  ignoresDoubleTap,
  style,
  testID,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      ignoresDoubleTap={ignoresDoubleTap}
      testID={testID}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
