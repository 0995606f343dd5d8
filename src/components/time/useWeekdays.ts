// The days of the week, named in the user's language and ordered as on the device.
import { daysInWeek } from 'date-fns/constants';
import { useCalendars, Weekday } from 'expo-localization';

import { useTranslator } from '../../i18n/TranslatorContext';
import { addCalendarDays } from '../../prayer/calendar';

const REFERENCE_SUNDAY = '2023-01-01';

interface Weekdays {
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
  /** All seven, starting with `firstWeekday`. */
  weekdays: number[];
  formatWeekday: (weekday: number, width: Intl.DateTimeFormatOptions['weekday']) => string;
}

export function useWeekdays(): Weekdays {
  const { formatDate } = useTranslator();
  const [calendar] = useCalendars();
  const firstWeekday = (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;

  return {
    firstWeekday,
    weekdays: Array.from(
      { length: daysInWeek },
      (_day, index) => (firstWeekday + index) % daysInWeek,
    ),
    formatWeekday: (weekday, width) =>
      formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), { weekday: width }),
  };
}
