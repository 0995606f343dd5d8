// A wrapping row of chips for a single or multiple choice.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { SPACING } from '../../theme/metrics';

interface Props<Value> {
  /** The group's accessible name. */
  label: string;
  chipRole: 'radio' | 'checkbox';
  values: readonly Value[];
  selectedValues: Value[];
  formatValue: (value: Value) => string;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  chipRole,
  values,
  selectedValues,
  formatValue,
  onPress,
}: Props<Value>): ReactNode {
  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.group}
    >
      {values.map((value) => (
        <Chip
          key={value}
          role={chipRole}
          label={formatValue(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
