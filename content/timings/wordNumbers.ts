// Repairs the word numbers in one ayah's segments.
import { countLetters } from '../quran/words';
import type { RepairReporter, Segment } from './segment';

/** A recitation ends on the ayah's last word, so later segments are part of that word. */
function mergeTrailingStrays(
  segments: Segment[],
  wordCount: number,
  reportRepair: RepairReporter,
): Segment[] {
  const lastWordIndex = segments.findLastIndex((segment) => segment.word === wordCount);
  const lastWord = segments[lastWordIndex];
  if (!lastWord || lastWordIndex === segments.length - 1) return segments;

  reportRepair('trailingStray');
  const endMs = Math.max(...segments.slice(lastWordIndex).map((segment) => segment.endMs));
  return [...segments.slice(0, lastWordIndex), { ...lastWord, endMs }];
}

/** A recitation begins on word 1, so one segment directly before it is part of that word. */
function mergeLeadingStray(segments: Segment[], reportRepair: RepairReporter): Segment[] {
  const [first, second, ...rest] = segments;
  if (!first || first.word === 1 || second?.word !== 1) return segments;

  reportRepair('leadingStray');
  return [{ ...second, startMs: first.startMs }, ...rest];
}

/** Renumbers segments in which `joinedWord` counts as two words. */
function mergeJoinedPair(segments: Segment[], joinedWord: number): Segment[] {
  return segments.flatMap((segment, index) => {
    const isSecondHalf =
      segment.word === joinedWord + 1 && segments[index - 1]?.word === joinedWord;
    if (isSecondHalf) return [];
    return segment.word > joinedWord ? { ...segment, word: segment.word - 1 } : segment;
  });
}

/** Returns segments that name only existing words and hold no stray at either end. */
export function repairWordNumbers(
  sourceSegments: Segment[],
  { wordCount, joinedWord }: { wordCount: number; joinedWord: number | undefined },
  reportRepair: RepairReporter,
): Segment[] {
  let segments = sourceSegments;
  if (joinedWord && segments.some((segment) => segment.word === wordCount + 1)) {
    reportRepair('joinedPair');
    segments = mergeJoinedPair(segments, joinedWord);
  }

  const knownSegments = segments.filter(({ word }) => word >= 1 && word <= wordCount);
  if (knownSegments.length < segments.length) reportRepair('unknownWord');

  return mergeLeadingStray(
    mergeTrailingStrays(knownSegments, wordCount, reportRepair),
    reportRepair,
  );
}

/** Divides `segment` among the words from `firstWord` to `lastWord`, by letter count. */
function divideSegment(
  segment: Segment,
  words: string[],
  firstWord: number,
  lastWord: number,
): Segment[] {
  const letterCounts = words.slice(firstWord - 1, lastWord).map(countLetters);
  const totalLetterCount = letterCounts.reduce((sum, count) => sum + count, 0);
  const letterDurationMs = (segment.endMs - segment.startMs) / totalLetterCount;

  let endMs = segment.startMs;
  return letterCounts.map((letterCount, index) => {
    const startMs = endMs;
    endMs += letterCount * letterDurationMs;
    return { word: firstWord + index, startMs: Math.round(startMs), endMs: Math.round(endMs) };
  });
}

/** A skipped word shares the next word's segment, or the last segment if no word follows. */
export function insertSkippedWords(
  segments: Segment[],
  words: string[],
  reportRepair: RepairReporter,
): Segment[] {
  return segments.flatMap((segment, index) => {
    const firstWord = Math.min(segment.word, (segments[index - 1]?.word ?? 0) + 1);
    const lastWord = index === segments.length - 1 ? words.length : segment.word;
    if (firstWord === lastWord) return segment;

    reportRepair('skippedWord');
    return divideSegment(segment, words, firstWord, lastWord);
  });
}
