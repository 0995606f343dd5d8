// Blocks: the unmet prayer locks and rule occurrences. The screens and the plan both derive from them.
import { listSuspensions } from '../pause/suspensions';
import { scheduleOccurrences } from '../rules/occurrences';
import { getActiveRules } from '../rules/rules';
import { getPrayerLocks } from '../schedule/windows';
import { compareByStart, hasEnded, subtractRanges, type TimeRange } from '../timeRange';
import type {
  LockContext,
  LockData,
  LockSettings,
  PrayerWindow,
  Rule,
  RuleOccurrence,
} from '../types';

/** Blocks `appIds` during its range. An app is open only while no block covers it. */
export type Block = TimeRange & { id: string; appIds: string[] } & (
    | { kind: 'prayer'; window: PrayerWindow }
    | { kind: 'rule'; rule: Rule; occurrence: RuleOccurrence }
  );

/**
 * The current and future blocks of the stored windows and occurrences: prayers first, then rules in
 * order of arming. A pause can split an occurrence into several blocks.
 */
export function listBlocks(data: LockData, settings: LockSettings, nowMs: number): Block[] {
  const allAppIds = data.apps.map(({ id }) => id);
  if (allAppIds.length === 0 || !settings.place) return [];
  const rulesById = new Map(getActiveRules(data.rules, settings).map((rule) => [rule.id, rule]));
  const suspensions = listSuspensions(data);
  const blocks: Block[] = [];

  for (const { window, startMs, endMs } of getPrayerLocks(data.days)) {
    if (window.metAtMs !== null) continue;
    blocks.push({ kind: 'prayer', id: window.id, startMs, endMs, appIds: allAppIds, window });
  }
  for (const occurrence of [...data.occurrences].sort(compareByStart)) {
    const rule = rulesById.get(occurrence.ruleId);
    if (!rule || occurrence.metAtMs !== null) continue;
    const appIds = rule.isSystem ? allAppIds : rule.appIds;
    for (const { startMs, endMs } of subtractRanges(occurrence, suspensions)) {
      blocks.push({ kind: 'rule', id: occurrence.id, startMs, endMs, appIds, rule, occurrence });
    }
  }
  return blocks.filter((block) => !hasEnded(block, nowMs));
}

/** Like `listBlocks`, with the rules that have yet to arm. Each block starts before `untilMs`. */
export function listComingBlocks(data: LockData, context: LockContext, untilMs: number): Block[] {
  const storedIds = new Set(data.occurrences.map(({ id }) => id));
  const unarmed = scheduleOccurrences(data, context, untilMs).filter(
    ({ id }) => !storedIds.has(id),
  );
  const occurrences = [...data.occurrences, ...unarmed];
  return listBlocks({ ...data, occurrences }, context, context.nowMs).filter(
    ({ startMs }) => startMs < untilMs,
  );
}
