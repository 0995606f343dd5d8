// Starts, extends and ends a pause: a run of days whose windows are marked as paused.
import { millisecondsInDay } from 'date-fns/constants';

import { addCalendarDays } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { updateSummary } from '../records';
import { updateWindows } from '../schedule/lockDay';
import { generateDays, MAX_PAUSE_DAY_COUNT, SCHEDULED_DAY_COUNT } from '../schedule/schedule';
import { findPresentDay } from '../schedule/windows';
import type { BoundedRange } from '../timeRange';
import type { LockContext, LockData, LockDay } from '../types';

/** A pause that is started this soon after another begins at the next Fajr. */
const COOLDOWN_MS = 2 * millisecondsInDay;

export interface Pause extends BoundedRange {
  firstDate: CalendarDate;
  /** Locks resume at the Fajr of this date, which is `endMs`. */
  resumeDate: CalendarDate;
  /** The paused days that have not ended. */
  remainingDayCount: number;
  /** `lastPrayer` is a later day with no paused prayer ahead, when ending changes nothing. */
  phase: 'scheduled' | 'firstDay' | 'laterDay' | 'lastPrayer';
}

/** What `addPausedDays` would do. */
export interface PauseOffer {
  kind: 'immediate' | 'delayed' | 'extension';
  /** The first date that it would add. */
  firstDate: CalendarDate;
  maxDayCount: number;
}

/** False for the day on which a pause was ended before Isha. */
function isWhollyPaused({ windows }: LockDay): boolean {
  return windows.isha.isPaused;
}

function getPhase(firstDay: LockDay, lastDay: LockDay, nowMs: number): Pause['phase'] {
  if (nowMs < firstDay.windows.fajr.startMs) return 'scheduled';
  if (nowMs < firstDay.endMs) return 'firstDay';
  return nowMs < lastDay.windows.isha.startMs ? 'laterDay' : 'lastPrayer';
}

/** The running pause, or else the next one. A long pause starts at the first day of `days`. */
export function findPause(days: LockDay[], nowMs: number): Pause | null {
  const index = days.findIndex((day) => isWhollyPaused(day) && nowMs < day.endMs);
  if (index === -1) return null;
  const previousIndex = days.findLastIndex((day, other) => other < index && !isWhollyPaused(day));
  const nextIndex = days.findIndex((day, other) => other > index && !isWhollyPaused(day));
  const pausedDays = days.slice(previousIndex + 1, nextIndex === -1 ? days.length : nextIndex);
  const [firstDay, lastDay] = [pausedDays[0], pausedDays.at(-1)];
  if (!firstDay || !lastDay) return null;

  return {
    startMs: firstDay.windows.fajr.startMs,
    endMs: lastDay.endMs,
    firstDate: firstDay.date,
    resumeDate: addCalendarDays(lastDay.date, 1),
    remainingDayCount: pausedDays.filter(({ windows }) => nowMs < windows.isha.endMs).length,
    phase: getPhase(firstDay, lastDay, nowMs),
  };
}

function isInCooldown({ days, summary }: LockData, nowMs: number): boolean {
  const lastPausedDay = days.findLast((day) => isWhollyPaused(day) && day.endMs <= nowMs);
  // The distance is absolute, so that an instant stored under a wrong clock does not count.
  return [summary.pauseEndedAtMs, lastPausedDay?.endMs].some(
    (endedAtMs) => Math.abs(nowMs - (endedAtMs ?? Infinity)) < COOLDOWN_MS,
  );
}

/** Null if no day is scheduled at `nowMs`. */
export function getPauseOffer(data: LockData, nowMs: number): PauseOffer | null {
  const presentDay = findPresentDay(data.days, nowMs);
  if (!presentDay) return null;

  const pause = findPause(data.days, nowMs);
  if (pause) {
    const maxDayCount = MAX_PAUSE_DAY_COUNT - pause.remainingDayCount;
    return { kind: 'extension', firstDate: pause.resumeDate, maxDayCount };
  }
  const maxDayCount = MAX_PAUSE_DAY_COUNT;
  return isInCooldown(data, nowMs)
    ? { kind: 'delayed', firstDate: addCalendarDays(presentDay.date, 1), maxDayCount }
    : { kind: 'immediate', firstDate: presentDay.date, maxDayCount };
}

/**
 * Starts a pause of `dayCount` days, or adds them to the existing one. Returns `data` itself unless
 * `dayCount` is a whole number from 1 to the offer's `maxDayCount`.
 */
export function addPausedDays(data: LockData, context: LockContext, dayCount: number): LockData {
  const { place, nowMs } = context;
  const offer = getPauseOffer(data, nowMs);
  if (!place || !offer) return data;
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > offer.maxDayCount) return data;

  const resumeDate = addCalendarDays(offer.firstDate, dayCount);
  const lastDate = addCalendarDays(resumeDate, SCHEDULED_DAY_COUNT);
  const days = generateDays(data, { ...context, place }, lastDate).map((day) => {
    // After travel east, the running lock can belong to a date before `firstDate`.
    const hasBegun = offer.kind === 'immediate' ? nowMs < day.endMs : day.date >= offer.firstDate;
    return hasBegun && day.date < resumeDate ? updateWindows(day, () => ({ isPaused: true })) : day;
  });
  return { ...data, days };
}

/** Up to its first day the pause is undone. On a later day, locks resume at the next prayer. */
export function removePause(data: LockData, { nowMs }: LockContext): LockData {
  const pause = findPause(data.days, nowMs);
  if (!pause) return data;

  const isUndone = pause.phase === 'scheduled' || pause.phase === 'firstDay';
  const days = data.days.map((day) =>
    isWhollyPaused(day) && nowMs < day.endMs && day.date < pause.resumeDate
      ? updateWindows(day, ({ startMs }) => ({ isPaused: !isUndone && startMs <= nowMs }))
      : day,
  );
  const pauseEndedAtMs = pause.phase === 'scheduled' ? data.summary.pauseEndedAtMs : nowMs;
  return updateSummary({ ...data, days }, { pauseEndedAtMs });
}
