// Builds a reciter's 114 timelines and describes the repairs that they needed.
import { getAyahCount, getAyahIndex, hasOpeningBasmala, SURAH_COUNT } from '../../src/quran/ayah';
import { getDurationMs, type SurahTimeline } from '../../src/quran/timeline';
import { getItem } from '../packageData';
import { type Repair, repairSurahTimings } from './repairSurah';
import { REPAIR_DESCRIPTIONS, type SourceTiming } from './segment';

/** A shorter interval before ayah 1 is silence. A fast basmala lasts about 2.5 s. */
const MIN_BASMALA_DURATION_MS = 2000;
const MAX_EXAMPLE_COUNT = 5;

/** `sourceTimings` and `ayahWords` are by ayah index. Every `byteCount` is null. */
export function createTimelines(
  reciterId: string,
  sourceTimings: SourceTiming[],
  ayahWords: string[][],
): { timelines: SurahTimeline[]; repairs: Repair[] } {
  const timelines: SurahTimeline[] = [];
  const allRepairs: Repair[] = [];

  for (let surah = 1; surah <= SURAH_COUNT; surah++) {
    const startIndex = getAyahIndex({ surah, ayah: 1 });
    const endIndex = startIndex + getAyahCount(surah);
    const { ayahs, repairs } = repairSurahTimings(
      surah,
      sourceTimings.slice(startIndex, endIndex),
      ayahWords.slice(startIndex, endIndex),
    );
    timelines.push({
      reciterId,
      surah,
      durationMs: getDurationMs(ayahs),
      byteCount: null,
      hasBasmala: hasOpeningBasmala(surah) && getItem(ayahs, 0).startMs >= MIN_BASMALA_DURATION_MS,
      ayahs,
    });
    allRepairs.push(...repairs);
  }
  return { timelines, repairs: allRepairs };
}

/** Returns one line for each kind of repair, with its ayah count and first ayahs. */
export function describeRepairs(repairs: Repair[]): string[] {
  return Object.entries(REPAIR_DESCRIPTIONS).flatMap(([kind, description]) => {
    const keys = new Set(repairs.filter((repair) => repair.kind === kind).map(({ key }) => key));
    const examples = [...keys].slice(0, MAX_EXAMPLE_COUNT).join(', ');
    return keys.size > 0 ? `${description}: ${keys.size} (${examples})` : [];
  });
}
