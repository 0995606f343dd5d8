// Blocks: the unmet prayer locks and rule occurrences. The screens and the plan both derive from them.
import type { PrayerLock } from '../schedule/windows';
import { compareByStart, hasEnded, type TimeRange } from '../timeRange';
import type { BlockedApp, PrayerWindow, Rule, RuleOccurrence } from '../types';

/** Blocks `appIds` during its range. An app is open only while no block covers it. */
export type Block = TimeRange & { id: string; appIds: string[] } & (
    | { kind: 'prayer'; window: PrayerWindow }
    | { kind: 'rule'; rule: Rule; occurrence: RuleOccurrence }
  );

interface BlockSources {
  apps: BlockedApp[];
  locks: PrayerLock[];
  activeRules: Rule[];
  occurrences: RuleOccurrence[];
}

/** The current and future blocks that cover an app: prayers first, then rules in order of arming. */
export function listBlocks(sources: BlockSources, nowMs: number): Block[] {
  const allAppIds = sources.apps.map(({ id }) => id);
  if (allAppIds.length === 0) return [];
  const rulesById = new Map(sources.activeRules.map((rule) => [rule.id, rule]));
  const blocks: Block[] = [];

  for (const { window, startMs, endMs } of sources.locks) {
    if (window.metAtMs !== null) continue;
    blocks.push({ kind: 'prayer', id: window.id, startMs, endMs, appIds: allAppIds, window });
  }
  for (const occurrence of [...sources.occurrences].sort(compareByStart)) {
    const { id, ruleId, startMs, endMs, metAtMs } = occurrence;
    const rule = rulesById.get(ruleId);
    if (!rule || metAtMs !== null) continue;
    const appIds = rule.isSystem ? allAppIds : rule.appIds;
    blocks.push({ kind: 'rule', id, startMs, endMs, appIds, rule, occurrence });
  }
  return blocks.filter((block) => !hasEnded(block, nowMs));
}
