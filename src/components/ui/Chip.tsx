// A small selectable pill. The chips of a row share its spare width.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
}

export function Chip({ label, role, isSelected, onPress, testID }: Props): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.well }]}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: '100%', borderRadius: RADII.pill, paddingHorizontal: SPACING.md },
});
