// The base of every control: a minimum target size, and pressed and disabled feedback.
import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { isSecondTap, recordFirstTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style'> {
  /** For a press that changes the screen: no control receives the second tap of a double tap. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ ignoresDoubleTap, onPress, style, ...props }: Props): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (ignoresDoubleTap) recordFirstTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
