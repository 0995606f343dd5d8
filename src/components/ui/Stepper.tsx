// Minus and plus buttons around a number.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { RADII } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** What the number is, for the buttons' accessible names. */
  name: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, min, max, step = 1, onChange }: Props): ReactNode {
  const colors = useColors();
  const { t, formatNumber } = useTranslator();

  return (
    <View style={[styles.stepper, { backgroundColor: colors.well }]}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { name })}
        isDisabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="label" aria-live="polite" isCentered style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { name })}
        isDisabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
  value: { minWidth: 30, writingDirection: 'ltr' },
});
