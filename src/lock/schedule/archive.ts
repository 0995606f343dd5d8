// The boundary between the recent days held in memory and the archived days left in the database.
import { millisecondsInDay } from 'date-fns/constants';

import { getCalendarDate } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import type { LockData } from '../types';

/** Yesterday, in any time zone, is at most this far before the current UTC date. */
const REQUIRED_HISTORY_MS = 2 * millisecondsInDay;
/** More than is required, so that a small correction of the clock needs no second load. */
const LOADED_HISTORY_MS = 4 * millisecondsInDay;

/** The first date to hold in memory when loading at `nowMs`. */
export function getArchiveBoundary(nowMs: number): CalendarDate {
  return getCalendarDate(nowMs - LOADED_HISTORY_MS, 'UTC');
}

/** True when the clock has been moved back to days that `data` does not hold. */
export function needsArchivedDays(data: LockData, nowMs: number): boolean {
  return nowMs - REQUIRED_HISTORY_MS < Date.parse(data.summary.archivedBeforeDate);
}

/** Takes from `loaded` only what `data` has archived, because `data` can hold unsaved changes. */
export function prependArchive(data: LockData, loaded: LockData): LockData {
  const isArchived = ({ date }: { date: CalendarDate | null }) =>
    date !== null && date < data.summary.archivedBeforeDate;
  const { archivedBeforeDate, archivedStreak } = loaded.summary;
  return {
    ...data,
    days: [...loaded.days.filter(isArchived), ...data.days],
    occurrences: [...loaded.occurrences.filter(isArchived), ...data.occurrences],
    summary: { ...data.summary, archivedBeforeDate, archivedStreak },
  };
}
