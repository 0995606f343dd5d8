// Queries a surah's audio file and where it can be cut, and defines that index's stored encoding.
import type { Database } from '../sqlite/database';

/** A position at which one piece of the file can end and another can start. */
export interface AudioCut {
  positionMs: number;
  /** Where a piece that plays from `positionMs` starts. It includes the decoder's lead-in. */
  startByte: number;
  /** Where a piece that plays up to `positionMs` ends. Exclusive. */
  endByte: number;
  /** The recording's level around the cut, in steps of 1.5 dB from an arbitrary origin. */
  loudness: number;
}

export interface AudioIndex {
  /** The byte offset, possibly fractional, whose audio is at position 0. */
  originByte: number;
  bytesPerMs: number;
  /** In order. The first is at position 0, and the last is at the end of the audio. */
  cuts: AudioCut[];
}

export interface Recording extends AudioIndex {
  reciterId: string;
  surah: number;
  /** The whole file's size. */
  byteCount: number;
}

type StoredCut = [positionMs: number, startByte: number, byteCount: number, loudness: number];
type StoredIndex = [originByte: number, bytesPerMs: number, cuts: StoredCut[]];

const RECORDING_SQL = `
  SELECT byte_count AS byteCount, audio_index AS audioIndex
  FROM timelines WHERE reciter_id = ? AND surah = ? AND byte_count IS NOT NULL`;

export function encodeAudioIndex({ originByte, bytesPerMs, cuts }: AudioIndex): string {
  const storedCuts = cuts.map(({ positionMs, startByte, endByte, loudness }): StoredCut => [
    positionMs,
    startByte,
    endByte - startByte,
    loudness,
  ]);
  return JSON.stringify([originByte, bytesPerMs, storedCuts] satisfies StoredIndex);
}

function decodeAudioIndex(audioIndex: string): AudioIndex {
  const [originByte, bytesPerMs, storedCuts]: StoredIndex = JSON.parse(audioIndex);
  const cuts = storedCuts.map(([positionMs, startByte, byteCount, loudness]) => ({
    positionMs,
    startByte,
    endByte: startByte + byteCount,
    loudness,
  }));
  return { originByte, bytesPerMs, cuts };
}

export function getRecordingEndMs({ cuts }: AudioIndex): number {
  return cuts.at(-1)?.positionMs ?? 0;
}

/** Returns null when the publisher supplied no file. */
export async function getRecording(
  database: Database,
  reciterId: string,
  surah: number,
): Promise<Recording | null> {
  const row = await database.getFirstAsync<{ byteCount: number; audioIndex: string }>(
    RECORDING_SQL,
    [reciterId, surah],
  );
  return row && { reciterId, surah, byteCount: row.byteCount, ...decodeAudioIndex(row.audioIndex) };
}
