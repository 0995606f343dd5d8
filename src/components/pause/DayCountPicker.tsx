// Chooses a number of days, with shortcuts for the usual ones.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

const USUAL_DAY_COUNTS = [1, 3, 7, 40];

interface Props {
  label: string;
  dayCount: number;
  maxDayCount: number;
  onChange: (dayCount: number) => void;
}

export function DayCountPicker({ label, dayCount, maxDayCount, onChange }: Props): ReactNode {
  const { formatNumber } = useTranslator();

  return (
    <View style={styles.picker}>
      <ListRow
        title={label}
        trailing={
          <Stepper name={label} value={dayCount} min={1} max={maxDayCount} onChange={onChange} />
        }
      />
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {USUAL_DAY_COUNTS.filter((count) => count <= maxDayCount).map((count) => (
          <Chip
            key={count}
            role="radio"
            label={formatNumber(count)}
            isSelected={count === dayCount}
            onPress={() => onChange(count)}
            testID={`pause-days-${count}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm, marginVertical: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
