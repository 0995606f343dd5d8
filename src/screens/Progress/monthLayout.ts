// Arranges a month's days in the rows of a calendar.
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { addCalendarDays, getWeekday, toLocalNoon } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';

/** Formatted `YYYY-MM`. */
export type CalendarMonth = string;

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonthOfDate(formatISO(addMonths(toLocalNoon(`${month}-01`), monthCount)));
}

/** Returns rows of seven cells that start on `firstWeekday`. A cell outside `month` is null. */
export function getMonthWeeks(
  month: CalendarMonth,
  firstWeekday: number,
): (CalendarDate | null)[][] {
  const firstDate = `${month}-01`;
  const dayCount = getDaysInMonth(toLocalNoon(firstDate));
  const leadingCellCount = (getWeekday(firstDate) - firstWeekday + daysInWeek) % daysInWeek;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / daysInWeek);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_cell, columnIndex) => {
      const dayIndex = weekIndex * daysInWeek + columnIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(firstDate, dayIndex) : null;
    }),
  );
}
