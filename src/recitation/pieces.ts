// Pure decisions about pieces: what a stored one can play, and which bytes to fetch next.
import type { AudioCut, Recording } from '../quran/timelineRecording';
import type { AudioRange } from '../services/audioHost';
import type { StoredPiece } from '../services/audioStore';

/** The bounds of a piece that playback is waiting for. */
const SHORT_PIECE_MS = { min: 3000, max: 12_000 };
/** A longer piece has fewer joins, but loses more when its download fails. */
const MAX_PIECE_MS = 90_000;
/** A longer piece ends at its quietest cut after this share of its greatest length. */
const MIN_LENGTH_FRACTION = 2 / 3;

export interface Piece extends StoredPiece {
  /** The interval of the surah that the piece can play. */
  startMs: number;
  endMs: number;
  /** The position in the surah of the piece's own time 0. */
  offsetMs: number;
}

export function getByteCount({ startByte, endByte }: AudioRange): number {
  return endByte - startByte;
}

export function locatePiece(recording: Recording, piece: StoredPiece): Piece {
  const { cuts, originByte, bytesPerMs } = recording;
  return {
    ...piece,
    startMs: cuts.find(({ startByte }) => startByte >= piece.startByte)?.positionMs ?? Infinity,
    endMs: cuts.findLast(({ endByte }) => endByte <= piece.endByte)?.positionMs ?? 0,
    // With the file's own header, the player trims the encoder's delay.
    offsetMs: piece.startByte === 0 ? 0 : (piece.startByte - originByte) / bytesPerMs,
  };
}

/** Returns the piece that plays longest from `positionMs`. */
export function findPiece(pieces: Piece[], positionMs: number): Piece | undefined {
  return pieces
    .filter(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs)
    .sort((first, second) => second.endMs - first.endMs)[0];
}

function chooseEndCut(cuts: AudioCut[], minEndMs: number, maxEndMs: number): AudioCut | undefined {
  const laterCuts = cuts.filter(({ positionMs }) => positionMs >= minEndMs);
  const candidates = laterCuts.filter(({ positionMs }) => positionMs <= maxEndMs);
  const minLoudness = Math.min(...candidates.map(({ loudness }) => loudness));
  return candidates.findLast(({ loudness }) => loudness === minLoudness) ?? laterCuts[0];
}

/**
 * Returns the range to fetch for `positionMs`, which none of `pieces` can play. It exceeds
 * `maxByteCount` only to reach the length of a short piece, and stops where a stored piece starts.
 */
export function planRange(
  recording: Recording,
  pieces: Piece[],
  positionMs: number,
  maxByteCount: number,
): AudioRange {
  const { cuts, bytesPerMs } = recording;
  const lengthMs = Math.min(Math.max(maxByteCount / bytesPerMs, SHORT_PIECE_MS.max), MAX_PIECE_MS);
  const isShort = lengthMs === SHORT_PIECE_MS.max;
  const minEndMs = positionMs + (isShort ? SHORT_PIECE_MS.min : lengthMs * MIN_LENGTH_FRACTION);
  const maxEndMs = positionMs + lengthMs;

  const storedStartsMs = new Set(pieces.map(({ startMs }) => startMs));
  const startCut = cuts.findLast((cut) => cut.positionMs <= positionMs);
  const gapEndCut =
    cuts.find((cut) => cut.positionMs > positionMs && storedStartsMs.has(cut.positionMs)) ??
    cuts.at(-1);
  const isGapShort = gapEndCut && gapEndCut.positionMs <= maxEndMs;
  const endCut = isGapShort ? gapEndCut : chooseEndCut(cuts, minEndMs, maxEndMs);
  if (!startCut || !endCut) {
    throw new RangeError(`Surah ${recording.surah} has no audio at ${positionMs} ms.`);
  }
  return { file: recording, startByte: startCut.startByte, endByte: endCut.endByte };
}

/** Returns how much of the surah `pieces` can play. Overlaps count once. */
export function getCoveredMs(pieces: Piece[]): number {
  let coveredMs = 0;
  let reachedMs = 0;
  for (const piece of [...pieces].sort((first, second) => first.startMs - second.startMs)) {
    coveredMs += Math.max(piece.endMs - Math.max(piece.startMs, reachedMs), 0);
    reachedMs = Math.max(reachedMs, piece.endMs);
  }
  return coveredMs;
}
