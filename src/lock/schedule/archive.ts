// The boundary between the recent days held in memory and the archived days left in the database.
import { millisecondsInDay } from 'date-fns/constants';

import { getCalendarDate } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { extendStreak, getDayResults } from '../progress/streak';
import type { LockData } from '../types';

/** Yesterday, in any time zone, is at most this far before the current UTC date. */
const REQUIRED_HISTORY_MS = 2 * millisecondsInDay;
/** More than is required, so that a small correction of the clock needs no second load. */
const LOADED_HISTORY_MS = 4 * millisecondsInDay;

/** The first date to keep in memory at `nowMs`. */
export function getArchiveBoundary(nowMs: number): CalendarDate {
  return getCalendarDate(nowMs - LOADED_HISTORY_MS, 'UTC');
}

/** True when the clock has been moved back to days that `data` has archived. */
export function needsArchivedDays(data: LockData, nowMs: number): boolean {
  return nowMs - REQUIRED_HISTORY_MS < Date.parse(data.summary.archivedBeforeDate);
}

/**
 * Removes the old days, occurrences and sessions from `data`, which must have been saved, and folds
 * those days into the archived streak. Returns `data` itself if there is nothing to archive.
 */
export function archiveHistory(data: LockData, nowMs: number): LockData {
  const { summary } = data;
  if (summary.scheduledAtMs === null) return data;
  // The days since `scheduledAtMs` can still be skipped, and those before a jump are in the plan.
  const earliestMs = Math.min(nowMs, summary.scheduledAtMs, summary.clockJump?.fromMs ?? Infinity);
  const boundary = getArchiveBoundary(earliestMs);
  if (boundary <= summary.archivedBeforeDate) return data;

  const oldDays = data.days.filter(({ date }) => date < boundary);
  const results = getDayResults(oldDays, summary, nowMs);
  return {
    ...data,
    days: data.days.slice(oldDays.length),
    occurrences: data.occurrences.filter(({ date }) => date === null || date >= boundary),
    sessions: data.sessions.filter(({ startedAtMs }) => startedAtMs >= Date.parse(boundary)),
    summary: {
      ...summary,
      archivedBeforeDate: boundary,
      archivedStreak: extendStreak(summary.archivedStreak, results),
    },
  };
}

/** Takes from `loaded` only what `data` has archived, because `data` can contain unsaved changes. */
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
