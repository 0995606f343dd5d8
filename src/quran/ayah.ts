// Ayah references, their "2:255" keys and their indices in the whole Quran (Hafs numbering).

const AYAH_COUNTS = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112,
  78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37,
  35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52,
  44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8,
  8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

export const SURAH_COUNT = 114;
export const TOTAL_AYAH_COUNT = 6236;

/** The index of each surah's first ayah. */
const FIRST_INDICES = AYAH_COUNTS.map((_count, surahIndex) =>
  AYAH_COUNTS.slice(0, surahIndex).reduce((sum, count) => sum + count, 0),
);

/** Both numbers count from 1. */
export interface AyahReference {
  readonly surah: number;
  readonly ayah: number;
}

/** Formatted `surah:ayah`, such as `2:255`. */
export type AyahKey = string;

export function isValidSurah(surah: number): boolean {
  return Number.isInteger(surah) && surah >= 1 && surah <= SURAH_COUNT;
}

/** Throws a RangeError for an invalid `surah`. */
export function getAyahCount(surah: number): number {
  const ayahCount = AYAH_COUNTS[surah - 1];
  if (ayahCount === undefined) {
    throw new RangeError(`surah must be an integer from 1 to ${SURAH_COUNT}, got ${surah}.`);
  }
  return ayahCount;
}

export function isValidAyah(surah: number, ayah: number): boolean {
  return isValidSurah(surah) && Number.isInteger(ayah) && ayah >= 1 && ayah <= getAyahCount(surah);
}

export function formatAyahKey({ surah, ayah }: AyahReference): AyahKey {
  return `${surah}:${ayah}`;
}

/** Returns null unless `key` names an existing ayah. */
export function parseAyahKey(key: string): AyahReference | null {
  const match = /^(\d+):(\d+)$/.exec(key);
  const surah = Number(match?.[1]);
  const ayah = Number(match?.[2]);
  return isValidAyah(surah, ayah) ? { surah, ayah } : null;
}

/** Returns 0 for 1:1 and 6235 for 114:6. Throws a RangeError for an ayah that does not exist. */
export function getAyahIndex({ surah, ayah }: AyahReference): number {
  const firstIndex = FIRST_INDICES[surah - 1];
  if (firstIndex === undefined || !isValidAyah(surah, ayah)) {
    throw new RangeError(`Ayah ${surah}:${ayah} does not exist.`);
  }
  return firstIndex + ayah - 1;
}

/** The inverse of `getAyahIndex`. Throws a RangeError for an `index` out of range. */
export function getAyahAtIndex(index: number): AyahReference {
  const surahIndex = FIRST_INDICES.findLastIndex((firstIndex) => firstIndex <= index);
  const firstIndex = FIRST_INDICES[surahIndex];
  if (firstIndex === undefined || !Number.isInteger(index) || index >= TOTAL_AYAH_COUNT) {
    throw new RangeError(
      `index must be an integer from 0 to ${TOTAL_AYAH_COUNT - 1}, got ${index}.`,
    );
  }
  return { surah: surahIndex + 1, ayah: index - firstIndex + 1 };
}

/** Crosses surah boundaries. Returns null after 114:6. */
export function getNextAyah(reference: AyahReference): AyahReference | null {
  const index = getAyahIndex(reference) + 1;
  return index < TOTAL_AYAH_COUNT ? getAyahAtIndex(index) : null;
}

/** Crosses surah boundaries. Returns null before 1:1. */
export function getPreviousAyah(reference: AyahReference): AyahReference | null {
  const index = getAyahIndex(reference) - 1;
  return index >= 0 ? getAyahAtIndex(index) : null;
}

/** False for Al-Fatihah, whose basmala is its first ayah, and for At-Tawbah, which has none. */
export function hasOpeningBasmala(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}
