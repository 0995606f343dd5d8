// Immutable updates of lock data. Storage detects a changed record by its new reference.
import { NO_STREAK } from './progress/streak';
import type { LockData, LockSummary } from './types';

export const INITIAL_SUMMARY: LockSummary = {
  settingsKey: null,
  scheduledAtMs: null,
  clockJump: null,
  activatedAtMs: null,
  restoredAtMs: null,
  pauseEndedAtMs: null,
  kahfReadTimesMs: {},
  archivedBeforeDate: '0000-01-01',
  archivedStreak: NO_STREAK,
  metRuleCount: 0,
  areTokensVoided: false,
  offsetTimeZone: null,
  acceptedOffsetMinutes: 0,
};

/** Replaces the element that has the id of `record`, or appends `record`. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function updateSummary(data: LockData, fields: Partial<LockSummary>): LockData {
  return { ...data, summary: { ...data.summary, ...fields } };
}
