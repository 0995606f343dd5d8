// Finds and repairs segments whose times are out of order in a surah.
import { getItem } from '../packageData';
import type { Segment } from './segment';

/** A shorter interval between two segments is a pause, not a word. */
const MIN_GAP_MS = 100;

interface ChainNode {
  segment: Segment;
  previous: ChainNode | undefined;
}

/**
 * Returns the longest subsequence with strictly increasing starts. Unlike a comparison of
 * neighbours, it is not misled by one time that is far too large.
 */
export function findOrderedSegments(segments: Segment[]): Set<Segment> {
  // Entry n ends the subsequence of length n + 1 that has the earliest last start.
  const chainEnds: ChainNode[] = [];
  for (const segment of segments.filter(({ startMs, endMs }) => startMs >= 0 && startMs <= endMs)) {
    const index = chainEnds.findLastIndex((node) => node.segment.startMs < segment.startMs) + 1;
    // Of two segments with the same start, the first is kept.
    if (chainEnds[index]?.segment.startMs === segment.startMs) continue;
    chainEnds[index] = { segment, previous: chainEnds[index - 1] };
  }

  const orderedSegments = new Set<Segment>();
  for (let node = chainEnds.at(-1); node; node = node.previous) orderedSegments.add(node.segment);
  return orderedSegments;
}

/**
 * Moves each out-of-order segment between its neighbours, in place: to the previous segment's end
 * if that leaves a gap, else to an equal share of the interval. Returns the moved segments.
 */
export function moveUnorderedSegments(segments: Segment[]): Set<Segment> {
  const orderedSegments = findOrderedSegments(segments);
  const movedSegments = new Set<Segment>();

  segments.forEach((segment, index) => {
    if (orderedSegments.has(segment)) return;
    const previous = segments[index - 1] ?? { startMs: 0, endMs: 0 };
    const unorderedCount = segments.slice(index).findIndex((next) => orderedSegments.has(next));

    if (unorderedCount < 0) {
      segment.startMs = previous.endMs;
      segment.endMs = Math.max(segment.endMs, segment.startMs);
    } else {
      const nextStartMs = getItem(segments, index + unorderedCount).startMs;
      const hasGap = previous.endMs + MIN_GAP_MS * unorderedCount <= nextStartMs;
      const shareMs = (nextStartMs - previous.startMs) / (unorderedCount + 1);
      segment.startMs = hasGap ? previous.endMs : Math.round(previous.startMs + shareMs);
      segment.endMs = nextStartMs;
    }
    movedSegments.add(segment);
  });
  return movedSegments;
}

/** In place, makes every start strictly increase and ends every segment by the next one's start. */
export function removeOverlaps(segments: Segment[]): void {
  segments.forEach((segment, index) => {
    const previous = segments[index - 1];
    if (previous) {
      segment.startMs = Math.max(segment.startMs, previous.startMs + 1);
      previous.endMs = Math.min(previous.endMs, segment.startMs);
    }
    segment.endMs = Math.max(segment.endMs, segment.startMs + 1);
  });
}
