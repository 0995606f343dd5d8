// Minus and plus buttons around a number. A long press repeats its step.
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { RADII } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** What the number is, for the buttons' accessible names. */
  name: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Defaults to the number in the language's digits. */
  formatValue?: (value: number) => string;
  minValueWidth?: number;
  /** Receives each value of a long press, before `onChange` receives the last. */
  onPreview?: (value: number) => void;
  onChange: (value: number) => void;
}

const REPEAT_INTERVAL_MS = 100;

export function Stepper({
  name,
  value,
  min,
  max,
  step = 1,
  formatValue,
  minValueWidth = 30,
  onPreview,
  onChange,
}: Props): ReactNode {
  const colors = useColors();
  const { t, formatNumber } = useTranslator();
  // The long press in progress: the value that it has reached, and its signed step.
  const [repeat, setRepeat] = useState<{ value: number; delta: number } | null>(null);

  useEffect(() => {
    if (!repeat) return undefined;
    const nextValue = repeat.value + repeat.delta;
    if (nextValue < min || nextValue > max) return undefined;

    const timerId = setTimeout(() => {
      setRepeat({ ...repeat, value: nextValue });
      onPreview?.(nextValue);
    }, REPEAT_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [repeat, min, max, onPreview]);

  function startRepeat(delta: number): void {
    setRepeat({ value: value + delta, delta });
    onPreview?.(value + delta);
  }

  function finishRepeat(): void {
    if (!repeat) return;
    setRepeat(null);
    onChange(repeat.value);
  }

  function renderButton(icon: IconName, label: string, delta: number): ReactNode {
    return (
      <Touchable
        aria-label={label}
        disabled={value + delta < min || value + delta > max}
        onPress={() => onChange(value + delta)}
        onLongPress={() => startRepeat(delta)}
        onPressOut={finishRepeat}
        style={styles.button}
      >
        <Icon name={icon} size={24} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.well }]}>
      {renderButton('remove', t('common.decrease', { name }), -step)}
      <Text variant="label" aria-live="polite" isCentered style={{ minWidth: minValueWidth }}>
        {(formatValue ?? formatNumber)(repeat?.value ?? value)}
      </Text>
      {renderButton('add', t('common.increase', { name }), step)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
  },
  button: { alignItems: 'center' },
});
