// Builds a reciter's 114 timelines and describes the repairs that they needed.
import {
  formatAyahKey,
  getAyahCount,
  getAyahIndex,
  hasOpeningBasmala,
  SURAH_COUNT,
} from '../../src/quran/ayah';
import { getDurationMs, type SurahTimeline } from '../../src/quran/timeline';
import { getItem } from '../packageData';
import { type Repair, repairSurahTimings } from './repairSurah';
import { REPAIR_DESCRIPTIONS, type SourceTiming } from './segment';

/** A shorter interval before ayah 1 is silence. A fast basmala lasts about 2.5 s. */
const MIN_BASMALA_DURATION_MS = 2000;
const MIN_LAST_AYAH_MS = 100;
const MAX_EXAMPLE_COUNT = 5;

function describeAyahs(keys: string[]): string {
  return `${keys.length} (${keys.slice(0, MAX_EXAMPLE_COUNT).join(', ')})`;
}

/** A surah's last ayah has no successor from which its end could be repaired. */
function checkLastAyahs(timelines: SurahTimeline[]): void {
  const keys = timelines
    .filter(({ ayahs, durationMs }) => durationMs - (ayahs.at(-1)?.startMs ?? 0) < MIN_LAST_AYAH_MS)
    .map(({ surah, ayahs }) => formatAyahKey({ surah, ayah: ayahs.length }));
  if (keys.length === 0) return;
  throw new Error(
    `surahs whose last ayah does not end after it starts: ${describeAyahs(keys)}. ` +
      'Set its timestamp_to to the length of the audio file.',
  );
}

/** `sourceTimings` and `ayahWords` are by ayah index. Every `recording` is null. */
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
      recording: null,
      hasBasmala: hasOpeningBasmala(surah) && getItem(ayahs, 0).startMs >= MIN_BASMALA_DURATION_MS,
      ayahs,
    });
    allRepairs.push(...repairs);
  }
  checkLastAyahs(timelines);
  return { timelines, repairs: allRepairs };
}

/** Returns one line for each kind of repair, with its ayah count and first ayahs. */
export function describeRepairs(repairs: Repair[]): string[] {
  return Object.entries(REPAIR_DESCRIPTIONS).flatMap(([kind, description]) => {
    const keys = new Set(repairs.filter((repair) => repair.kind === kind).map(({ key }) => key));
    return keys.size > 0 ? `${description}: ${describeAyahs([...keys])}` : [];
  });
}
