// Adds, edits, restarts and removes custom rules.
import { addCalendarDays } from '../../prayer/calendar';
import { updateSummary, upsertRecord } from '../records';
import type { TimeRange } from '../timeRange';
import type { LockContext, LockData, Rule, RuleDraft, RuleGoal, RuleOccurrence } from '../types';
import {
  createOccurrence,
  findCurrentOccurrence,
  findScheduledOccurrence,
  getOnceStartMs,
} from './occurrences';
import { getGoalRemainder, hasProgress } from './rules';
import { getDeviceDate } from './wallTime';

/** An occurrence that is stored with this range has always ended, so its date never arms. */
const SKIPPED_RANGE: TimeRange = { startMs: 0, endMs: 0 };

/** A rule and its current occurrence, before an edit. */
interface PreviousVersion {
  rule: Rule;
  occurrence: RuleOccurrence;
}

function findPreviousVersion(data: LockData, id: string, nowMs: number): PreviousVersion | null {
  const rule = data.rules.find((candidate) => candidate.id === id);
  const occurrence = findCurrentOccurrence(data.occurrences, id, nowMs);
  return rule && occurrence ? { rule, occurrence } : null;
}

/** True for goals that differ at most in their number of ayahs or minutes. */
function isSameReading(first: RuleGoal, second: RuleGoal): boolean {
  const getSurah = (goal: RuleGoal) => (goal.type === 'minutes' ? null : goal.surah);
  return first.type === second.type && getSurah(first) === getSurah(second);
}

/** Whether saving `draft` as the rule with `id` discards reading that counts toward that rule. */
export function discardsProgress(
  data: LockData,
  id: string,
  draft: RuleDraft,
  nowMs: number,
): boolean {
  const previous = findPreviousVersion(data, id, nowMs);
  if (!previous || isSameReading(previous.rule.goal, draft.goal)) return false;
  const { date, metAtMs } = previous.occurrence;
  const staysMet = metAtMs !== null && date !== null && draft.schedule !== 'once';
  return hasProgress(previous.occurrence) && !staysMet;
}

function createOnceOccurrence(rule: Rule, context: LockContext): RuleOccurrence {
  return createOccurrence(rule.id, null, { startMs: getOnceStartMs(rule, context), endMs: null });
}

function copyProgress(source: RuleOccurrence, target: RuleOccurrence): RuleOccurrence {
  return { ...target, readMs: source.readMs, ayahs: source.ayahs, metAtMs: source.metAtMs };
}

function rescheduleOnceRule(
  rule: Rule,
  previous: PreviousVersion | null,
  context: LockContext,
): RuleOccurrence {
  const scheduled = createOnceOccurrence(rule, context);
  if (!previous) return scheduled;

  const occurrence = isSameReading(previous.rule.goal, rule.goal)
    ? copyProgress(previous.occurrence, scheduled)
    : scheduled;
  const { startMs, metAtMs } = previous.occurrence;
  const staysArmed =
    metAtMs === null && startMs <= context.nowMs && previous.rule.startMinute === rule.startMinute;
  const hasStarted = staysArmed || occurrence.metAtMs !== null;
  return hasStarted ? { ...occurrence, startMs: Math.min(startMs, context.nowMs) } : occurrence;
}

/** The occurrence that takes over from the previous one. Undefined if none needs to be stored. */
function rescheduleRepeatingRule(
  data: LockData,
  rule: Rule,
  previous: PreviousVersion | null,
  context: LockContext,
): RuleOccurrence | undefined {
  if (!previous) return undefined;
  const { id: previousId, date: previousDate, metAtMs } = previous.occurrence;
  // `data` holds only the met and skipped dates of the rule. An armed date is not skipped.
  const isOpen = ({ id }: RuleOccurrence) =>
    (id === previousId && metAtMs === null) || !data.occurrences.some((stored) => stored.id === id);
  const scheduled = findScheduledOccurrence(data, rule, context, isOpen);
  if (!scheduled) return undefined;

  // A met `once` rule that becomes a repeating one is met for the date on which it was read.
  const isTransferable =
    metAtMs === null ||
    (previousDate === null && scheduled.date === getDeviceDate(metAtMs, context));
  const occurrence =
    isTransferable && isSameReading(previous.rule.goal, rule.goal)
      ? copyProgress(previous.occurrence, scheduled)
      : scheduled;
  return occurrence.startMs <= context.nowMs || hasProgress(occurrence) ? occurrence : undefined;
}

/** Keeps only the met dates of `rule`, and skips yesterday, whose range can reach into today. */
function clearOccurrences(
  occurrences: RuleOccurrence[],
  rule: Rule,
  context: LockContext,
): RuleOccurrence[] {
  const remaining = occurrences.filter(
    ({ ruleId, date, metAtMs }) => ruleId !== rule.id || (date !== null && metAtMs !== null),
  );
  const yesterday = addCalendarDays(getDeviceDate(context.nowMs, context), -1);
  const skipped = createOccurrence(rule.id, yesterday, SKIPPED_RANGE);
  const canArmYesterday =
    rule.schedule !== 'once' && !remaining.some(({ id }) => id === skipped.id);
  return canArmYesterday ? [...remaining, skipped] : remaining;
}

function storeOccurrence(data: LockData, occurrence: RuleOccurrence): LockData {
  return { ...data, occurrences: upsertRecord(data.occurrences, occurrence) };
}

/**
 * Stores a valid `draft`. The rule's progress moves to its current or next occurrence under the new
 * schedule, unless the surah or the type of goal has changed.
 */
export function upsertRule(
  data: LockData,
  id: string,
  draft: RuleDraft,
  context: LockContext,
): LockData {
  const { goal, appIds, schedule, startMinute } = draft;
  const days = schedule === 'weekdays' ? [...new Set(draft.days)].sort() : [];
  const rule: Rule = {
    id,
    isSystem: false,
    goal: { ...goal },
    appIds,
    schedule,
    days,
    startMinute,
  };
  const previous = findPreviousVersion(data, id, context.nowMs);
  const cleared: LockData = {
    ...data,
    rules: upsertRecord(data.rules, rule),
    occurrences: clearOccurrences(data.occurrences, rule, context),
  };

  const occurrence =
    schedule === 'once'
      ? rescheduleOnceRule(rule, previous, context)
      : rescheduleRepeatingRule(cleared, rule, previous, context);
  if (!occurrence) return cleared;

  const isMetByLowerTarget =
    occurrence.metAtMs === null && getGoalRemainder(goal, occurrence) === 0;
  if (!isMetByLowerTarget) return storeOccurrence(cleared, occurrence);
  return updateSummary(storeOccurrence(cleared, { ...occurrence, metAtMs: context.nowMs }), {
    metRuleCount: data.summary.metRuleCount + 1,
  });
}

/** Schedules the `once` rule with `id` again, with no progress. */
export function restartOnceRule(data: LockData, id: string, context: LockContext): LockData {
  const rule = data.rules.find((candidate) => candidate.id === id);
  return rule?.schedule === 'once'
    ? storeOccurrence(data, createOnceOccurrence(rule, context))
    : data;
}

export function removeRule(data: LockData, id: string): LockData {
  return {
    ...data,
    rules: data.rules.filter((rule) => rule.id !== id),
    occurrences: data.occurrences.filter(({ ruleId }) => ruleId !== id),
  };
}
