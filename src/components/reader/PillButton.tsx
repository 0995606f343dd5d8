// A small pill inside a full-size touch target.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The readers' own controls scale less than the Quran, which needs the room. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  testID: string;
}

export function PillButton({ label, onPress, testID }: PillButtonProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable onPress={() => onPress()} testID={testID} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.well }]}>
        <Text variant="caption" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  pill: {
    minHeight: 30,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
  },
});
