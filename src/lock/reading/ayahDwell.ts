// Decides when an ayah has been on screen long enough to count as read.
import type { AyahKey } from '../../quran/ayah';

const MS_PER_WORD = 300;
const MIN_DWELL_MS = 2000;

export interface VisibleAyah {
  key: AyahKey;
  wordCount: number;
}

export interface AyahDwell {
  /** The ayahs on screen, in reading order. */
  ayahs: VisibleAyah[];
  /** Index into `ayahs` of the one that receives time. */
  index: number;
  /** The reading time that it has received. */
  elapsedMs: number;
}

export const NO_DWELL: AyahDwell = { ayahs: [], index: 0, elapsedMs: 0 };

/** Restarts from the first ayah, unless `ayahs` are the ones already on screen. */
export function showAyahs(dwell: AyahDwell, ayahs: VisibleAyah[]): AyahDwell {
  const isUnchanged =
    ayahs.length === dwell.ayahs.length &&
    ayahs.every(({ key }, index) => key === dwell.ayahs[index]?.key);
  return isUnchanged ? dwell : { ...NO_DWELL, ayahs };
}

/**
 * Spends `readMs` on the ayahs in order and returns the keys of those it completes. After the last
 * ayah it wraps around, so that a rule that arms later can count the same screen.
 */
export function addDwellTime(
  dwell: AyahDwell,
  readMs: number,
): { dwell: AyahDwell; readKeys: AyahKey[] } {
  const { ayahs } = dwell;
  const readKeys: AyahKey[] = [];
  let { index } = dwell;
  let elapsedMs = dwell.elapsedMs + readMs;

  for (let ayah = ayahs[index]; ayah; ayah = ayahs[index]) {
    const requiredMs = Math.max(MIN_DWELL_MS, ayah.wordCount * MS_PER_WORD);
    if (elapsedMs < requiredMs) break;
    readKeys.push(ayah.key);
    elapsedMs -= requiredMs;
    index = (index + 1) % ayahs.length;
  }
  return { dwell: { ayahs, index, elapsedMs }, readKeys };
}
