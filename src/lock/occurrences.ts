// When repeating rules arm and disarm.
import { millisecondsInDay } from 'date-fns/constants';

import { getWeekday } from '../prayer/calendar';
import type { CalendarDate } from '../prayer/types';
import { createDeviceTimeConverter } from './deviceTime';
import { upsertRecord } from './records';
import { getActiveRules, NO_PROGRESS } from './rules';
import { containsInstant, hasEnded, type TimeRange } from './timeRange';
import type { LockContext, LockData, LockDay, Rule, RuleOccurrence } from './types';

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
  const convertDeviceTime = createDeviceTimeConverter(day.date, context);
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

  return dueRules
    .map((rule) => {
      const range = getArmedRange(rule);
      return range && createOccurrence(rule.id, day.date, range);
    })
    .filter((occurrence) => occurrence !== null);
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
  return data.days
    .filter((day) => day.endMs > context.nowMs - ZONE_MARGIN_MS)
    .filter((day) => day.windows.fajr.startMs < untilMs + ZONE_MARGIN_MS)
    .flatMap((day) => scheduleDay(day, rules, data, context))
    .filter((occurrence) => !hasEnded(occurrence, context.nowMs));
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
  return occurrences === data.occurrences ? data : { ...data, occurrences };
}
