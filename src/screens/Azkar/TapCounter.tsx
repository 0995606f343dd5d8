// Counts today's repetitions of one item, with a haptic on each tap.
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { selectAzkarDate } from '../../store/azkar/azkarSelectors';
import { incrementTally, resetTally, selectTallies } from '../../store/azkar/azkarSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

interface Props {
  itemId: string;
  repeatCount: number;
}

export function TapCounter({ itemId, repeatCount }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t } = useTranslator();
  const date = useAppSelector(selectAzkarDate);
  const count = useAppSelector((state) => selectTallies(state, date)[itemId] ?? 0);
  const isDone = count >= repeatCount;
  const textColor = isDone ? 'onAccent' : 'text';

  function countTap(): void {
    if (isDone) return;
    dispatch(incrementTally({ date, itemId, repeatCount }));
    if (count + 1 === repeatCount)
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    else void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  // Reset is disabled until the item is done, so a stray tap cannot discard a long count.
  return (
    <View style={styles.row}>
      <Touchable
        onPress={countTap}
        testID="tap-counter"
        style={[styles.counter, { backgroundColor: isDone ? colors.accent : colors.well }]}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'finger-print'}
          color={isDone ? 'onAccent' : 'accent'}
        />
        <Text color={textColor} style={styles.hint}>
          {t(isDone ? 'azkar.done' : 'azkar.tapToCount')}
        </Text>
        <Text variant="label" color={textColor} aria-live="polite">
          {t('azkar.tally', { done: count, total: repeatCount })}
        </Text>
      </Touchable>
      <IconButton
        icon="refresh"
        label={t('azkar.reset')}
        isDisabled={!isDone}
        onPress={() => dispatch(resetTally({ date, itemId }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  counter: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
  },
  hint: { flex: 1 },
});
