// One month's days under their weekday initials.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekdays } from '../../components/time/useWeekdays';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DayResult } from '../../lock/progress/streak';
import type { CalendarDate } from '../../prayer/types';
import { SPACING } from '../../theme/metrics';
import { DayCell } from './DayCell';
import { type CalendarMonth, getMonthWeeks } from './monthLayout';

interface Props {
  month: CalendarMonth;
  today: CalendarDate;
  results: DayResult[];
}

export function MonthGrid({ month, today, results }: Props): ReactNode {
  const { firstWeekday, weekdays, formatWeekday } = useWeekdays();
  const { language } = useTranslator();
  // CLDR's narrow weekday names for Urdu are Latin letters.
  const weekdayWidth = language === 'ur' ? 'short' : 'narrow';

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={[styles.column, styles.weekday]}
          >
            {formatWeekday(weekday, weekdayWidth)}
          </Text>
        ))}
      </View>
      {getMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && (
                <DayCell
                  {...results.find((result) => result.date === date)}
                  date={date}
                  isToday={date === today}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { fontSize: 12, paddingVertical: SPACING.sm },
});
