// The types that the timing repairs share.

/** The `word` of a segment that spans an ayah without word timings. */
export const WHOLE_AYAH = 0;

export interface Segment {
  /** Counts from 1 within the ayah. */
  word: number;
  startMs: number;
  endMs: number;
}

/** An ayah's timings as the publisher supplied them. */
export interface SourceTiming {
  startMs: number;
  endMs: number;
  segments: Segment[];
  /** True when a null or absent time was taken from its neighbours. */
  hasMissingTime?: boolean;
}

export const REPAIR_DESCRIPTIONS = {
  missingTime: 'missing time taken from its neighbours',
  trailingStray: 'segment after the last word merged into it',
  leadingStray: 'segment before the first word merged into it',
  joinedPair: 'two segments mapped to one joined word',
  unknownWord: 'segment of a nonexistent word removed',
  skippedWord: 'skipped word given a share of a segment',
  wordTime: 'word start recomputed from its neighbours',
  ayahRange: 'ayah range fitted to its words',
  untimedAyah: 'no usable word timings, whole ayah highlighted',
} as const;

export type RepairKind = keyof typeof REPAIR_DESCRIPTIONS;

export type RepairReporter = (kind: RepairKind) => void;
