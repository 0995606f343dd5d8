// Tracks a whole reading of Al-Kahf within 24 hours, on any weekday, for its badge.
import { millisecondsInDay } from 'date-fns/constants';

import { type AyahKey, getAyahCount } from '../../quran/ayah';
import { addReadAyahs } from '../reading/readAyahs';
import { updateSummary } from '../records';
import { AL_KAHF, FRIDAY_RULE } from '../rules/rules';
import type { LockData } from '../types';

export function creditKahfReading(data: LockData, ayahKeys: AyahKey[], nowMs: number): LockData {
  const ayahs = addReadAyahs([], AL_KAHF, ayahKeys);
  if (ayahs.length === 0) return data;

  const recentEntries = Object.entries(data.summary.kahfReadTimesMs).filter(
    ([, readAtMs]) => Math.abs(nowMs - readAtMs) < millisecondsInDay,
  );
  const newEntries = ayahs.map((ayah) => [ayah, nowMs] as const);
  const kahfReadTimesMs = Object.fromEntries([...recentEntries, ...newEntries]);
  return updateSummary(data, { kahfReadTimesMs });
}

/** The Friday rule's progress can be older than `kahfReadTimesMs`, which format 1 does not have. */
export function hasReadAlKahf({ occurrences, summary }: LockData): boolean {
  return (
    Object.keys(summary.kahfReadTimesMs).length === getAyahCount(AL_KAHF) ||
    occurrences.some(({ ruleId, metAtMs }) => ruleId === FRIDAY_RULE.id && metAtMs !== null)
  );
}
