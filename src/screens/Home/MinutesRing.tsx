// The minutes read in the current prayer window, out of five.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { GOAL_SECONDS } from '../../lock/schedule/windows';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentGoal } from '../../store/lock/prayerSelectors';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';

const RING_SIZE = 108;
const RING_WIDTH = 9;
const GOAL_MINUTES = GOAL_SECONDS / 60;

export function MinutesRing(): ReactNode {
  const colors = useColors();
  const { t, formatNumber } = useTranslator();
  const percentRead = useAppSelector((state) =>
    Math.floor(((selectCurrentGoal(state)?.secondsRead ?? 0) * 100) / GOAL_SECONDS),
  );
  const minutesRead = Math.floor((percentRead * GOAL_MINUTES) / 100);

  return (
    <View
      accessible
      role="img"
      aria-label={t('rules.minuteProgress', { done: minutesRead, count: GOAL_MINUTES })}
      testID="minutes-ring"
    >
      <CircularProgress
        size={RING_SIZE}
        width={RING_WIDTH}
        fill={percentRead}
        rotation={0}
        lineCap="round"
        tintColor={colors.accent}
        backgroundColor={colors.well}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.fraction}>
          {`${formatNumber(minutesRead)}/${formatNumber(GOAL_MINUTES)}`}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {t('home.minutes')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  fraction: { fontSize: 27, lineHeight: 34 },
});
