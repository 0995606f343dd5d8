// When reminders are due: at the start of each unmet block, and shortly before its end.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { LockContext, LockData, LockDay } from '../types';
import { describeBlock, type LockTranslator } from './blockDescription';
import { type Block, listComingBlocks } from './blocks';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const LEAD_TIME_MS = 20 * millisecondsInMinute;
const MAX_DELAY_AFTER_ISHA_MS = 2 * millisecondsInHour;

export interface Reminder {
  /** Unique within a schedule. */
  dueAtMs: number;
  title: string;
  body: string;
}

interface Trigger {
  dueAtMs: number;
  kind: 'started' | 'ending';
  block: Block;
}

function listTriggers(block: Block, days: LockDay[]): Trigger[] {
  const { startMs, endMs } = block;
  const startTrigger: Trigger = { dueAtMs: startMs, kind: 'started', block };
  if (endMs === null) return [startTrigger];

  // A block that lasts until Fajr must not send its reminder in the night.
  const ishaMs = days.find((day) => day.endMs >= endMs)?.windows.isha.startMs ?? Infinity;
  const dueAtMs = Math.min(endMs - LEAD_TIME_MS, ishaMs + MAX_DELAY_AFTER_ISHA_MS);
  return dueAtMs > startMs ? [startTrigger, { dueAtMs, kind: 'ending', block }] : [startTrigger];
}

/** The next reminders after `context.nowMs`, in order. */
export function listReminders(
  data: LockData,
  context: LockContext,
  translator: LockTranslator,
): Reminder[] {
  const untilMs = data.days.at(-1)?.endMs ?? context.nowMs;
  const triggers = listComingBlocks(data, context, untilMs)
    .flatMap((block) => listTriggers(block, data.days))
    .filter(({ dueAtMs }) => dueAtMs > context.nowMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs);

  // The sort is stable, so of two simultaneous triggers a prayer's is kept, not a rule's.
  return triggers
    .filter(({ dueAtMs }, index) => dueAtMs !== triggers[index - 1]?.dueAtMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ dueAtMs, kind, block }) => ({
      dueAtMs,
      title: describeBlock(block, translator).title,
      body: translator.t(`reminders.${kind}`),
    }));
}
