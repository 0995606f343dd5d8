// One month's days under their weekday initials.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekdays } from '../../components/time/useWeekdays';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DayOutcome } from '../../lock/progress/streak';
import { toLocalNoon } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { DayMarker } from './DayMarker';
import { type CalendarMonth, getMonthWeeks } from './monthLayout';
import type { OutcomesByDate } from './useMonthOutcomes';

interface DayCellProps {
  date: CalendarDate;
  outcome: DayOutcome;
  isToday: boolean;
}

function DayCell({ date, outcome, isToday }: DayCellProps): ReactNode {
  const { t, formatDate, formatNumber } = useTranslator();
  const dateLabel = formatDate(date, { month: 'long', day: 'numeric' });
  const label =
    outcome === 'done' || outcome === 'missed'
      ? t('progress.dayLabel', { date: dateLabel, outcome: t(`progress.outcomes.${outcome}`) })
      : dateLabel;
  const textColor = isToday ? 'accent' : 'text';

  return (
    <View accessible role="img" aria-label={label} testID={`day-${date}`} style={styles.cell}>
      <DayMarker outcome={outcome} size={34}>
        <Text
          variant={isToday ? 'label' : 'caption'}
          color={outcome === 'done' ? 'onAccent' : textColor}
          maxFontSizeMultiplier={1.2}
          style={isToday && styles.today}
        >
          {formatNumber(toLocalNoon(date).getDate())}
        </Text>
      </DayMarker>
    </View>
  );
}

interface Props {
  month: CalendarMonth;
  today: CalendarDate;
  outcomesByDate: OutcomesByDate;
}

export function MonthGrid({ month, today, outcomesByDate }: Props): ReactNode {
  const { firstWeekday, weekdays, formatWeekday } = useWeekdays();
  const { language } = useTranslator();
  // CLDR's narrow weekday names for Urdu are Latin letters.
  const weekdayWidth = language === 'ur' ? 'short' : 'narrow';

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.weekday}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(weekday, weekdayWidth)}
            </Text>
          </View>
        ))}
      </View>
      {getMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                outcome={outcomesByDate[date] ?? 'none'}
                isToday={date === today}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: 40, alignItems: 'center', justifyContent: 'center' },
  weekday: { fontSize: 12 },
  today: { textDecorationLine: 'underline' },
});
