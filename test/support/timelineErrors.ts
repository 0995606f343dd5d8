// Checks a timeline against the guarantees that `AyahTiming` documents.
import type { AyahTiming } from '../../src/quran/timeline';

/** Returns a description of each violated guarantee. `wordCounts` has one entry for each ayah. */
export function findTimelineErrors(ayahs: AyahTiming[], wordCounts: number[]): string[] {
  return ayahs.flatMap(({ startMs, endMs, words }, ayahIndex) => {
    const times = [...words.map((word) => word.startMs), endMs];
    const numbers = words.map((word) => word.word);
    const wordCount = wordCounts[ayahIndex];
    const checks = {
      'range is not empty': startMs < endMs,
      'range follows the previous one': ayahIndex === 0 || ayahs[ayahIndex - 1].endMs === startMs,
      'words start within the range': times[0] >= startMs,
      'times increase': times.slice(1).every((time, index) => time > times[index]),
      'words exist': numbers.every((word) => word >= 1 && word <= wordCount),
      'no word is skipped': numbers.every((word, index) => word <= (numbers[index - 1] ?? 0) + 1),
      'last word is reached': numbers.length === 0 || numbers.at(-1) === wordCount,
    };
    return Object.entries(checks)
      .filter(([, hasPassed]) => !hasPassed)
      .map(([name]) => `ayah ${ayahIndex + 1} fails "${name}"`);
  });
}
