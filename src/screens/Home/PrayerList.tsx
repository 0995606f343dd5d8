// Today's five prayers, under the time until the next one.
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '../../components/time/useTimeFormatter';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import {
  type PrayerTime,
  selectNextPrayer,
  selectTodayPrayers,
} from '../../store/lock/prayerSelectors';
import { SPACING } from '../../theme/metrics';
import { PrayerCard } from './PrayerCard';

function NextPrayer({ prayer, startMs }: PrayerTime): ReactNode {
  const { t } = useTranslator();
  const formatTime = useTimeFormatter();
  const minutesLeft = useAppSelector((state) =>
    Math.ceil((startMs - selectNowMs(state)) / millisecondsInMinute),
  );
  const duration = { hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60 };

  return (
    <View style={styles.nextPrayer} testID="next-prayer">
      <Text role="heading" variant="heading">
        {t('home.nextPrayer', { prayer: t(`common.prayers.${prayer}`), time: formatTime(startMs) })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t(duration.hours > 0 ? 'home.inHours' : 'home.inMinutes', duration)}
      </Text>
    </View>
  );
}

export function PrayerList(): ReactNode {
  const todayPrayers = useAppSelector(selectTodayPrayers);
  const nextPrayer = useAppSelector(selectNextPrayer);

  return (
    <View style={styles.list}>
      {nextPrayer && <NextPrayer {...nextPrayer} />}
      {todayPrayers.map((todayPrayer) => (
        <PrayerCard key={todayPrayer.prayer} {...todayPrayer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  nextPrayer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
