// Turns one surah's supplied timings into a timeline that only moves forward.
import { type AyahKey, formatAyahKey } from '../../src/quran/ayah';
import type { AyahTiming } from '../../src/quran/timeline';
import { getItem } from '../packageData';
import { JOINED_WORDS } from '../quran/words';
import {
  type RepairKind,
  type RepairReporter,
  type Segment,
  type SourceTiming,
  WHOLE_AYAH,
} from './segment';
import { findOrderedSegments, moveUnorderedSegments, removeOverlaps } from './segmentTimes';
import { insertSkippedWords, repairWordNumbers } from './wordNumbers';

export interface Repair {
  kind: RepairKind;
  key: AyahKey;
}

/** Each repair step updates `segments`. */
interface AyahDraft {
  source: SourceTiming;
  words: string[];
  segments: Segment[];
  reportRepair: RepairReporter;
}

function getAllSegments(drafts: AyahDraft[]): Segment[] {
  return drafts.flatMap((draft) => draft.segments);
}

function hasWordTimings(draft: AyahDraft): boolean {
  return draft.segments.some((segment) => segment.word !== WHOLE_AYAH);
}

/** Moves a first word that reaches back into the previous ayah to its own ayah's start. */
function trimFirstWords(drafts: AyahDraft[]): void {
  drafts.forEach(({ source, segments: [first], reportRepair }, index) => {
    const boundaryMs = Math.min(source.startMs, drafts[index - 1]?.source.endMs ?? 0);
    if (first && first.startMs < boundaryMs && first.endMs > source.startMs) {
      first.startMs = source.startMs;
      reportRepair('wordTime');
    }
  });
}

/** Discards the word timings of each ayah in which under half of the segments are in order. */
function discardUnusableTimings(drafts: AyahDraft[]): void {
  const orderedSegments = findOrderedSegments(getAllSegments(drafts));
  for (const draft of drafts) {
    const orderedCount = draft.segments.filter((segment) => orderedSegments.has(segment)).length;
    if (orderedCount > 0 && orderedCount >= draft.segments.length / 2) continue;
    draft.segments = [
      { word: WHOLE_AYAH, startMs: draft.source.startMs, endMs: draft.source.endMs },
    ];
    draft.reportRepair('untimedAyah');
  }
}

function repairSegmentTimes(drafts: AyahDraft[]): void {
  const movedSegments = moveUnorderedSegments(getAllSegments(drafts));
  for (const { segments, reportRepair } of drafts) {
    if (segments.some((segment) => movedSegments.has(segment))) reportRepair('wordTime');
  }
  removeOverlaps(getAllSegments(drafts));
}

function repairSkippedWords(drafts: AyahDraft[]): void {
  for (const draft of drafts.filter(hasWordTimings)) {
    draft.segments = insertSkippedWords(draft.segments, draft.words, draft.reportRepair);
  }
  removeOverlaps(getAllSegments(drafts));
}

/** An ayah starts between the end of the previous ayah's last word and its own first word. */
function fitAyahRange(draft: AyahDraft, previousDraft: AyahDraft | undefined): AyahTiming {
  const { source, segments } = draft;
  const lastSegment = getItem(segments, segments.length - 1);
  const earliestStartMs = previousDraft?.segments.at(-1)?.endMs ?? 0;
  const startMs = Math.min(Math.max(source.startMs, earliestStartMs), getItem(segments, 0).startMs);
  if (startMs !== source.startMs || lastSegment.startMs >= source.endMs)
    draft.reportRepair('ayahRange');

  const words = segments.map((segment) => ({ word: segment.word, startMs: segment.startMs }));
  return {
    startMs,
    endMs: Math.max(source.endMs, lastSegment.endMs),
    words: hasWordTimings(draft) ? words : [],
  };
}

/** `sourceTimings` and `surahWords` hold one entry for each ayah of `surah`. */
export function repairSurahTimings(
  surah: number,
  sourceTimings: SourceTiming[],
  surahWords: string[][],
): { ayahs: AyahTiming[]; repairs: Repair[] } {
  const repairs: Repair[] = [];
  const drafts = sourceTimings.map((source, index): AyahDraft => {
    const key = formatAyahKey({ surah, ayah: index + 1 });
    const words = getItem(surahWords, index);
    const reportRepair: RepairReporter = (kind) => repairs.push({ kind, key });
    if (source.hasMissingTime) reportRepair('missingTime');
    const segments = repairWordNumbers(
      source.segments.map((segment) => ({ ...segment })),
      { wordCount: words.length, joinedWord: JOINED_WORDS[key] },
      reportRepair,
    );
    return { source, words, segments, reportRepair };
  });

  trimFirstWords(drafts);
  discardUnusableTimings(drafts);
  repairSegmentTimes(drafts);
  repairSkippedWords(drafts);

  const ranges = drafts.map((draft, index) => fitAyahRange(draft, drafts[index - 1]));
  const ayahs = ranges.map((ayah, index) => ({
    ...ayah,
    endMs: ranges[index + 1]?.startMs ?? ayah.endMs,
  }));
  return { ayahs, repairs };
}
