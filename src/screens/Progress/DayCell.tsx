// One date of the calendar, with its outcome and, for a partly read day, how much was read.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DayResult } from '../../lock/progress/streak';
import type { CalendarDate } from '../../prayer/types';
import { DayMarker } from './DayMarker';

/** The result is absent while the month is loading. */
interface Props extends Partial<DayResult> {
  date: CalendarDate;
  isToday: boolean;
}

export function DayCell({
  date,
  outcome = 'none',
  doneCount = 0,
  goalCount = 0,
  isToday,
}: Props): ReactNode {
  const { t, formatDate, formatNumber } = useTranslator();
  const isPartlyRead = (outcome === 'missed' || outcome === 'pending') && doneCount > 0;
  const tally = { done: doneCount, total: goalCount };
  const textColor = isToday ? 'accent' : 'text';

  function getLabel(): string {
    const dateText = formatDate(date, { month: 'long', day: 'numeric' });
    if (isPartlyRead) {
      return t('progress.dayLabel', { date: dateText, outcome: t('azkar.tally', tally) });
    }
    if (outcome === 'none' || outcome === 'pending') return dateText;
    return t('progress.dayLabel', { date: dateText, outcome: t(`progress.outcomes.${outcome}`) });
  }

  return (
    <View accessible role="img" aria-label={getLabel()} testID={`day-${date}`}>
      <View style={styles.marker}>
        <DayMarker outcome={outcome} size={34}>
          <Text
            variant={isToday ? 'label' : 'caption'}
            color={outcome === 'done' ? 'onAccent' : textColor}
            maxFontSizeMultiplier={1.2}
            style={isToday && styles.today}
          >
            {formatNumber(new Date(date).getUTCDate())}
          </Text>
        </DayMarker>
      </View>
      {isPartlyRead && (
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.1}
          style={styles.tally}
        >
          {t('progress.dayTally', tally)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { height: 40, alignItems: 'center', justifyContent: 'center' },
  today: { textDecorationLine: 'underline' },
  tally: { fontSize: 11, marginTop: -5 },
});
