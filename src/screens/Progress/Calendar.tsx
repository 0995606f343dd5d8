// The calendar card: month navigation, the grid of days and its legend.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/lock/prayerSelectors';
import { selectActivationDate } from '../../store/progress/progress';
import { SPACING } from '../../theme/metrics';
import { DayMarker } from './DayMarker';
import { MonthError } from './MonthError';
import { MonthGrid } from './MonthGrid';
import { addCalendarMonths, getMonthOfDate } from './monthLayout';
import { useMonthOutcomes } from './useMonthOutcomes';

export function Calendar(): ReactNode {
  const { t, formatDate } = useTranslator();
  const today = useAppSelector(selectToday);
  const firstDate = useAppSelector(selectActivationDate) ?? today;
  // The month on display.
  const [month, setMonth] = useState(getMonthOfDate(today));
  const { data: results = [], error, refetch } = useMonthOutcomes(month);

  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('progress.previousMonth')}
          isDisabled={month <= getMonthOfDate(firstDate)}
          onPress={() => setMonth(addCalendarMonths(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="heading" isCentered style={styles.title}>
          {formatDate(`${month}-01`, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('progress.nextMonth')}
          isDisabled={month >= getMonthOfDate(today)}
          onPress={() => setMonth(addCalendarMonths(month, 1))}
        />
      </View>
      {error ? (
        <MonthError error={error} onRetry={refetch} />
      ) : (
        <MonthGrid month={month} today={today} results={results} />
      )}
      <View aria-hidden style={styles.legend}>
        {(['done', 'missed', 'paused'] as const).map((outcome) => (
          <View key={outcome} style={styles.row}>
            <DayMarker outcome={outcome} size={18} />
            <Text variant="caption" color="textMuted">
              {t(`progress.outcomes.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
  },
});
