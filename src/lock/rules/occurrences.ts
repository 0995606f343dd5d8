// When rules arm and disarm.
import { millisecondsInDay } from 'date-fns/constants';

import { createWallTimeConverter, getWeekday } from '../../prayer/calendar';
import type { CalendarDate } from '../../prayer/types';
import { upsertRecord } from '../records';
import { containsInstant, hasEnded, type TimeRange } from '../timeRange';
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

function scheduleDay(
  day: LockDay,
  rules: Rule[],
  data: LockData,
  context: LockContext,
): RuleOccurrence[] {
  const weekday = getWeekday(day.date);
  const dueRules = rules.filter((rule) => rule.schedule === 'daily' || rule.days.includes(weekday));
  if (dueRules.length === 0) return [];

  const { fajr, maghrib } = day.windows;
  const convertDeviceTime = createWallTimeConverter(day.date, context.getUtcOffsetMinutes);
  const fajrTimesMs = [fajr.startMs, ...data.days.map(({ endMs }) => endMs)]
    .filter((fajrMs) => Math.abs(fajrMs - day.midnightMs) < 2 * ZONE_MARGIN_MS)
    .sort((first, second) => first - second);

  function getArmedRange(rule: Rule): TimeRange | null {
    if (rule.isSystem) {
      const range = { startMs: fajr.startMs, endMs: maghrib.startMs };
      // Finishing onboarding on a Friday must not lock anything.
      return containsInstant(range, data.summary.activatedAtMs ?? context.nowMs) ? null : range;
    }
    const startMs = rule.startMinute === null ? fajr.startMs : convertDeviceTime(rule.startMinute);
    const endMs = fajrTimesMs.find((fajrMs) => fajrMs > startMs);
    return endMs === undefined ? null : { startMs, endMs };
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
    const isPast = day.endMs + ZONE_MARGIN_MS <= context.nowMs;
    const isTooLate = day.windows.fajr.startMs - ZONE_MARGIN_MS >= untilMs;
    if (!isPast && !isTooLate) occurrences.push(...scheduleDay(day, rules, data, context));
  }
  return occurrences;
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

  for (const scheduled of scheduleOccurrences(data, context, nowMs)) {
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
