// Counts one day's repetitions of an item, with a haptic on each tap, and corrects a miscount.
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/ToastHost';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { CalendarDate } from '../../prayer/types';
import { incrementTally, resetTally, selectTallies } from '../../store/azkar/azkarSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

interface Props {
  date: CalendarDate;
  itemId: string;
  repeatCount: number;
  onCount: () => void;
}

export function TapCounter({ date, itemId, repeatCount, onCount }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t } = useTranslator();
  const isLargeText = useIsLargeText();
  const count = useAppSelector((state) => selectTallies(state, date)[itemId] ?? 0);
  const isDone = count >= repeatCount;
  const textColor = isDone ? 'onAccent' : 'text';

  function countTap(): void {
    onCount();
    if (isDone) return;
    dispatch(incrementTally({ date, itemId, repeatCount }));
    if (count + 1 === repeatCount)
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  function addToCount(amount: number): void {
    dispatch(incrementTally({ date, itemId, repeatCount, amount }));
  }

  function clearCount(): void {
    dispatch(resetTally({ date, itemId }));
    showToast(t('azkar.countCleared'), {
      label: t('setup.apps.undo'),
      onPress: () => addToCount(count),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={countTap}
        testID="tap-counter"
        style={[
          styles.counter,
          isLargeText && styles.fullWidth,
          { backgroundColor: isDone ? colors.accent : colors.well },
        ]}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'finger-print'}
          size={26}
          color={isDone ? 'onAccent' : 'accent'}
        />
        <View style={styles.texts}>
          <Text variant="label" color={textColor} aria-live="polite">
            {t('azkar.tally', { done: count, total: repeatCount })}
          </Text>
          <Text variant="caption" color={textColor}>
            {t(isDone ? 'azkar.done' : 'azkar.tapToCount')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="remove-circle-outline"
        label={t('azkar.decrement')}
        isDisabled={count === 0}
        onPress={() => addToCount(-1)}
      />
      <IconButton
        icon="refresh"
        label={t('azkar.reset')}
        isDisabled={count === 0}
        onPress={clearCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  counter: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fullWidth: { minWidth: '100%' },
  texts: { flex: 1 },
});
