// The result of every date of a month, for the calendar.
import { addCalendarDays } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import type { DayResult } from './streak';

const MAX_DAYS_IN_MONTH = 31;

/**
 * `month` is formatted `YYYY-MM`. `results` are sorted, and start at or before the last stored day
 * that precedes `month`.
 */
export function fillMonth(month: string, results: DayResult[]): DayResult[] {
  function getResult(date: CalendarDate): DayResult {
    const latest = results.findLast((result) => result.date <= date);
    if (latest?.date === date) return latest;
    // A date has no windows when the app stayed closed past the last of a run of missed days.
    const outcome = latest?.outcome === 'missed' ? 'missed' : 'none';
    return { date, outcome, doneCount: 0, goalCount: 0 };
  }

  return Array.from({ length: MAX_DAYS_IN_MONTH }, (_, index) =>
    addCalendarDays(`${month}-01`, index),
  )
    .filter((date) => date.startsWith(month))
    .map(getResult);
}
