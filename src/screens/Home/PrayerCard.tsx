// One of today's prayers, with its time and the state of its lock.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrayerStar } from '../../components/prayers/PrayerStar';
import { PrayerTime } from '../../components/prayers/PrayerTime';
import { Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { TodayPrayer } from '../../store/lock/prayerSelectors';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

export function PrayerCard({ prayer, startMs, isEstimated, state }: TodayPrayer): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const isLargeText = useIsLargeText();
  const isLocked = state === 'locked';
  const stateColor = isLocked || state === 'done' ? 'accent' : 'textMuted';

  return (
    <View
      accessible
      testID={`prayer-${prayer}`}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: isLocked ? colors.accent : colors.card },
      ]}
    >
      <PrayerStar prayer={prayer} state={state} />
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
        <Text variant="label">{t(`common.prayers.${prayer}`)}</Text>
        <Text variant="caption" color={stateColor}>
          {t(`home.states.${state}`)}
        </Text>
      </View>
      <PrayerTime startMs={startMs} isEstimated={isEstimated} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
  // The time wraps to a line of its own.
  largeTexts: { minWidth: '75%' },
});
