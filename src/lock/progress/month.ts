// The outcome of every date of a month, for the calendar.
import { addCalendarDays } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import type { LockData, LockDay } from '../types';
import { type DayOutcome, type DayResult, getDayResults } from './streak';

const MAX_DAYS_IN_MONTH = 31;

/** `month` is formatted `YYYY-MM`, and `storedDays` are its days as the database holds them. */
export function getMonthResults(
  month: string,
  storedDays: LockDay[],
  { days, summary }: LockData,
  { nowMs, today }: { nowMs: number; today: CalendarDate },
): DayResult[] {
  const archivedDays = storedDays.filter(({ date }) => date < summary.archivedBeforeDate);
  const results = getDayResults([...archivedDays, ...days], nowMs);
  const outcomesByDate = new Map(results.map(({ date, outcome }) => [date, outcome]));

  /** A past date has no windows if it precedes onboarding or the app stayed closed for 30 days. */
  function getUnscheduledOutcome(date: CalendarDate): DayOutcome {
    const isAfterOnboarding = Date.parse(date) > (summary.activatedAtMs ?? Infinity);
    return isAfterOnboarding && date < today ? 'missed' : 'none';
  }

  return Array.from({ length: MAX_DAYS_IN_MONTH }, (_, index) =>
    addCalendarDays(`${month}-01`, index),
  )
    .filter((date) => date.startsWith(month))
    .map((date) => ({ date, outcome: outcomesByDate.get(date) ?? getUnscheduledOutcome(date) }));
}
