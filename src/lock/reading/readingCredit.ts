// Credits one sample of reading to the prayer window, every armed rule and the reading session.
import type { AyahKey } from '../../quran/ayah';
import { isSuspendedAt } from '../pause/suspensions';
import { creditKahfReading } from '../progress/kahfReading';
import { updateSummary, upsertRecord } from '../records';
import { getActiveRules, getGoalRemainder, type RuleProgress } from '../rules/rules';
import {
  findCurrentWindow,
  getPrayerLocks,
  GOAL_MS,
  type PrayerLock,
  replaceWindow,
} from '../schedule/windows';
import { containsInstant, getOverlapMs, type TimeRange } from '../timeRange';
import type { LockContext, LockData, ReadingMode, RuleGoal, RuleOccurrence } from '../types';
import { addReadAyahs } from './readAyahs';

/** The reading done since the previous sample. It ends at the current instant. */
export interface ReadingSample {
  /** Identifies one visit to the feed or the Mushaf. */
  readerId: string;
  mode: ReadingMode;
  /** Monotonic time, so a change of the wall clock adds nothing. */
  readMs: number;
  ayahKeys: AyahKey[];
}

function getSampleRange({ readMs }: ReadingSample, nowMs: number): TimeRange {
  return { startMs: nowMs - readMs, endMs: nowMs };
}

/** A sample that straddles the start of a prayer is split between the two windows. */
function creditWindows(
  data: LockData,
  locks: PrayerLock[],
  sample: ReadingSample,
  nowMs: number,
): LockData {
  const range = getSampleRange(sample, nowMs);
  let result = data;
  for (const lock of locks) {
    const overlapMs = getOverlapMs(lock, range);
    if (overlapMs === 0 || lock.window.metAtMs !== null) continue;
    const readMs = Math.min(lock.window.readMs + overlapMs, GOAL_MS);
    const metAtMs = readMs === GOAL_MS ? nowMs : null;
    result = replaceWindow(result, { ...lock.window, readMs, metAtMs });
  }
  return result;
}

/** Returns null if the sample adds nothing. */
function addProgress(
  goal: RuleGoal,
  occurrence: RuleOccurrence,
  sample: ReadingSample,
  nowMs: number,
): RuleProgress | null {
  const { readMs, ayahs } = occurrence;
  if (goal.type === 'minutes') {
    const overlapMs = getOverlapMs(occurrence, getSampleRange(sample, nowMs));
    return overlapMs > 0 ? { readMs: readMs + overlapMs, ayahs } : null;
  }

  if (!containsInstant(occurrence, nowMs)) return null;
  const readAyahs = addReadAyahs(ayahs, goal.surah, sample.ayahKeys);
  return readAyahs === ayahs ? null : { readMs, ayahs: readAyahs };
}

function creditRules(data: LockData, sample: ReadingSample, context: LockContext): LockData {
  if (isSuspendedAt(data, context.nowMs)) return data;
  const rulesById = new Map(getActiveRules(data.rules, context).map((rule) => [rule.id, rule]));
  let { occurrences } = data;
  let { metRuleCount } = data.summary;

  for (const occurrence of data.occurrences) {
    const rule = rulesById.get(occurrence.ruleId);
    if (!rule || occurrence.metAtMs !== null) continue;
    const progress = addProgress(rule.goal, occurrence, sample, context.nowMs);
    if (!progress) continue;

    const metAtMs = getGoalRemainder(rule.goal, progress) === 0 ? context.nowMs : null;
    occurrences = upsertRecord(occurrences, { ...occurrence, ...progress, metAtMs });
    if (metAtMs !== null && !rule.isSystem) metRuleCount += 1;
  }
  return updateSummary({ ...data, occurrences }, { metRuleCount });
}

/** A visit to the reader is stored as one session per window. */
function creditSession(
  data: LockData,
  locks: PrayerLock[],
  sample: ReadingSample,
  nowMs: number,
): LockData {
  const windowId = findCurrentWindow(locks, nowMs)?.id ?? null;
  const id = `${sample.readerId}:${windowId ?? 'none'}`;
  const previous = data.sessions.find((session) => session.id === id);
  const sessions = upsertRecord(data.sessions, {
    id,
    windowId,
    mode: sample.mode,
    startedAtMs: previous?.startedAtMs ?? nowMs - sample.readMs,
    readMs: (previous?.readMs ?? 0) + sample.readMs,
    ayahsRead: [...new Set([...(previous?.ayahsRead ?? []), ...sample.ayahKeys])],
  });
  return { ...data, sessions };
}

export function creditReading(
  data: LockData,
  sample: ReadingSample,
  context: LockContext,
): LockData {
  const locks = context.place ? getPrayerLocks(data.days) : [];
  const withWindows = creditWindows(data, locks, sample, context.nowMs);
  const withRules = creditRules(withWindows, sample, context);
  const withKahf = creditKahfReading(withRules, sample.ayahKeys, context.nowMs);
  return creditSession(withKahf, locks, sample, context.nowMs);
}
