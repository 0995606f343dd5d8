// When rules arm and disarm.
import { daysInWeek, millisecondsInDay, minutesInDay } from 'date-fns/constants';

import { createWallTimeConverter, getWeekday } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { upsertRecord } from '../records';
import { compareByStart, containsInstant, hasEnded, type TimeRange } from '../timeRange';
import type { LockContext, LockData, LockDay, Rule, RuleOccurrence } from '../types';
import { getActiveRules, NO_PROGRESS } from './rules';
import { findNextDeviceTimeMs } from './wallTime';

/** How far outside its day an occurrence can lie when the device is in another time zone. */
const ZONE_MARGIN_MS = 2 * millisecondsInDay;

export function createOccurrence(
  ruleId: string,
  date: CalendarDate | null,
  { startMs, endMs }: TimeRange,
): RuleOccurrence {
  const { readMs, ayahs } = NO_PROGRESS;
  const id = `${ruleId}:${date ?? 'once'}`;
  return { id, ruleId, date, startMs, endMs, readMs, ayahs, metAtMs: null };
}

/** When a `once` rule that is saved now arms. */
export function getOnceStartMs({ startMinute }: Rule, context: LockContext): number {
  return startMinute === null ? context.nowMs : findNextDeviceTimeMs(startMinute, context);
}

function isDueOn(rule: Rule, weekday: number): boolean {
  return rule.schedule === 'daily' || rule.days.includes(weekday);
}

function scheduleDay(
  day: LockDay,
  rules: Rule[],
  data: LockData,
  context: LockContext,
): RuleOccurrence[] {
  const weekday = getWeekday(day.date);
  const dueRules = rules.filter((rule) => isDueOn(rule, weekday));
  if (dueRules.length === 0) return [];

  const { fajr, maghrib, isha } = day.windows;
  const convertDeviceTime = createWallTimeConverter(day.date, context.getUtcOffsetMinutes);
  const remainingDays = data.days.slice(data.days.indexOf(day));

  function getArmedRange(rule: Rule): TimeRange | null {
    if (rule.isSystem) {
      const range = { startMs: fajr.startMs, endMs: maghrib.startMs };
      // Finishing onboarding on a Friday must not lock anything.
      return containsInstant(range, data.summary.activatedAtMs ?? context.nowMs) ? null : range;
    }
    if (rule.startMinute === null) return { startMs: fajr.startMs, endMs: isha.endMs };

    const startMs = convertDeviceTime(rule.startMinute);
    // The following date's Fajr, or a later one if the device is far west of the place.
    const lastDay = remainingDays.find(({ windows }) => windows.isha.endMs > startMs);
    const fajrMs = lastDay?.windows.isha.endMs;
    const nextStartMs = isDueOn(rule, (weekday + 1) % daysInWeek)
      ? convertDeviceTime(rule.startMinute + minutesInDay)
      : Infinity;
    return fajrMs === undefined ? null : { startMs, endMs: Math.min(fajrMs, nextStartMs) };
  }

  const occurrences: RuleOccurrence[] = [];
  for (const rule of dueRules) {
    const range = getArmedRange(rule);
    if (range && !hasEnded(range, context.nowMs)) {
      occurrences.push(createOccurrence(rule.id, day.date, range));
    }
  }
  return occurrences;
}

function isPastDay(day: LockDay, nowMs: number): boolean {
  return day.endMs + ZONE_MARGIN_MS <= nowMs;
}

/**
 * The occurrences of active repeating rules that have not ended, with no progress. Includes all
 * that start by `untilMs`, and some later ones.
 */
export function scheduleOccurrences(
  data: LockData,
  context: LockContext,
  untilMs: number,
): RuleOccurrence[] {
  const rules = getActiveRules(data.rules, context).filter((rule) => rule.schedule !== 'once');
  const occurrences: RuleOccurrence[] = [];
  for (const day of data.days) {
    const isPast = isPastDay(day, context.nowMs);
    const isTooLate = day.windows.fajr.startMs - ZONE_MARGIN_MS >= untilMs;
    if (!isPast && !isTooLate) occurrences.push(...scheduleDay(day, rules, data, context));
  }
  return occurrences;
}

/** The first occurrence of a repeating `rule` that has not ended and satisfies `predicate`. */
export function findScheduledOccurrence(
  data: LockData,
  rule: Rule,
  context: LockContext,
  predicate: (occurrence: RuleOccurrence) => boolean,
): RuleOccurrence | undefined {
  for (const day of data.days) {
    if (isPastDay(day, context.nowMs)) continue;
    const occurrence = scheduleDay(day, [rule], data, context).find(predicate);
    if (occurrence) return occurrence;
  }
  return undefined;
}

/** The earliest stored occurrence of the rule that has not ended. An unmet one takes precedence. */
export function findCurrentOccurrence(
  occurrences: RuleOccurrence[],
  ruleId: string,
  nowMs: number,
): RuleOccurrence | undefined {
  const candidates = occurrences
    .filter((occurrence) => occurrence.ruleId === ruleId && !hasEnded(occurrence, nowMs))
    .sort(compareByStart);
  return candidates.find(({ metAtMs }) => metAtMs === null) ?? candidates[0];
}

/** Applies new times, but never disarms an armed occurrence or rearms one that has ended. */
function rescheduleOccurrence(
  stored: RuleOccurrence,
  scheduled: RuleOccurrence,
  nowMs: number,
): RuleOccurrence {
  const startMs = stored.startMs <= nowMs ? stored.startMs : scheduled.startMs;
  const isUnchanged = startMs === stored.startMs && scheduled.endMs === stored.endMs;
  if (isUnchanged || hasEnded(stored, nowMs)) return stored;
  return { ...stored, startMs, endMs: scheduled.endMs };
}

/** Stores each occurrence that has started. Returns `data` itself if it is current. */
export function armRules(data: LockData, context: LockContext): LockData {
  const { nowMs } = context;
  const storedById = new Map(data.occurrences.map((occurrence) => [occurrence.id, occurrence]));
  let { occurrences } = data;
  // An edit, or a clock that was moved back, can leave a stored occurrence in the future.
  const untilMs = Math.max(nowMs, ...occurrences.map(({ startMs }) => startMs));

  for (const scheduled of scheduleOccurrences(data, context, untilMs)) {
    const stored = storedById.get(scheduled.id);
    if (!stored && scheduled.startMs > nowMs) continue;
    const occurrence = stored ? rescheduleOccurrence(stored, scheduled, nowMs) : scheduled;
    if (occurrence !== stored) occurrences = upsertRecord(occurrences, occurrence);
  }

  // After the clock is moved back, a `once` rule arms no later than it would if saved now.
  for (const stored of data.occurrences) {
    if (stored.date !== null || stored.startMs <= nowMs) continue;
    const rule = data.rules.find(({ id }) => id === stored.ruleId);
    const startMs = rule ? getOnceStartMs(rule, context) : stored.startMs;
    if (startMs < stored.startMs) occurrences = upsertRecord(occurrences, { ...stored, startMs });
  }
  return occurrences === data.occurrences ? data : { ...data, occurrences };
}
