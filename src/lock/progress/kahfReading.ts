// Tracks a whole reading of Al-Kahf within one day, on any weekday, for its badge.
import { getCalendarDate } from '../../prayer/calendar';
import { type AyahKey, getAyahCount } from '../../quran/ayah';
import { addReadAyahs } from '../reading/readAyahs';
import { updateSummary } from '../records';
import { FRIDAY_RULE } from '../rules/rules';
import { findPresentDay } from '../schedule/windows';
import type { LockData } from '../types';

const AL_KAHF = 18;

export function creditKahfReading(data: LockData, ayahKeys: AyahKey[], nowMs: number): LockData {
  const { kahfReading } = data.summary;
  const date = findPresentDay(data.days, nowMs)?.date ?? getCalendarDate(nowMs, 'UTC');
  const previousAyahs = kahfReading?.date === date ? kahfReading.ayahs : [];
  const ayahs = addReadAyahs(previousAyahs, AL_KAHF, ayahKeys);
  return ayahs === previousAyahs ? data : updateSummary(data, { kahfReading: { date, ayahs } });
}

export function hasReadAlKahf({ occurrences, summary }: LockData): boolean {
  return (
    summary.kahfReading?.ayahs.length === getAyahCount(AL_KAHF) ||
    occurrences.some(({ ruleId, metAtMs }) => ruleId === FRIDAY_RULE.id && metAtMs !== null)
  );
}
