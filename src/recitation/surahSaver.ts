// Saves whole surahs for offline use, one at a time, by pinning pieces that cover them.
import { getRecordingEndMs, type Recording } from '../quran/timelineRecording';
import { getAudioFileKey } from '../services/audioStore';
import type { AudioLibrary } from './audioLibrary';
import { findPiece, getCoveredMs, type Piece, planRange } from './pieces';
import { BASMALA_SURAH } from './playOrder';
import type { TimelineQuery } from './reciterTimeline';

/** Leaving the app or changing network fails a request, which should not end the save. */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 2000;
const BASMALA_PIECE_MS = 20_000;

export type SaveOutcome = 'saved' | 'cancelled' | 'failed';

interface SaveTask {
  controller: AbortController;
  fraction: number;
}

export interface SurahSaver {
  /** From 0 to 1: how much of the surah is pinned. */
  getSavedFraction(recording: Recording): Promise<number>;
  /** Fetches only what is not on the device, so it also resumes. */
  saveSurah(recording: Recording): Promise<SaveOutcome>;
  /** Keeps the pieces that are already saved. */
  cancelSave(recording: Recording): void;
  cancelAllSaves(): void;
  removeSurah(recording: Recording): Promise<void>;
  /** From 0 to 1, or undefined unless the surah is being saved or is waiting for its turn. */
  getProgress(recording: Recording): number | undefined;
  isSaving: () => boolean;
  /** Returns a function that removes `listener`. */
  addProgressListener: (listener: () => void) => () => void;
}

function getPinnedPieces(pieces: Piece[]): Piece[] {
  return pieces.filter(({ isPinned }) => isPinned);
}

export function createSurahSaver(library: AudioLibrary, queryTimeline: TimelineQuery): SurahSaver {
  const tasks = new Map<string, SaveTask>();
  const listeners = new Set<() => void>();
  let lastSave: Promise<unknown> = Promise.resolve();

  const notifyListeners = () => listeners.forEach((listener) => listener());

  async function getSavedFraction(recording: Recording): Promise<number> {
    const pinnedPieces = getPinnedPieces(await library.listPieces(recording));
    return getCoveredMs(pinnedPieces) / getRecordingEndMs(recording);
  }

  /** Resolves to the end of a pinned piece that plays `positionMs`. */
  async function savePiece(
    recording: Recording,
    positionMs: number,
    task: SaveTask,
  ): Promise<number> {
    const pieces = await library.listPieces(recording);
    const savedFraction = await getSavedFraction(recording);
    const piece =
      findPiece(getPinnedPieces(pieces), positionMs) ??
      findPiece(pieces, positionMs) ??
      (await library.downloadPiece(recording, planRange(recording, pieces, positionMs, Infinity), {
        signal: task.controller.signal,
        onProgress(byteCount) {
          const fraction = Math.min(savedFraction + byteCount / recording.byteCount, 1);
          task.fraction = Math.max(task.fraction, fraction);
          notifyListeners();
        },
      }));
    if (!piece.isPinned) await library.pinPiece(piece);
    return piece.endMs;
  }

  /** Playback opens a surah with 1:1. It is not pinned, or Al-Fatihah would show as saved. */
  async function cacheBasmala(reciterId: string, signal: AbortSignal): Promise<void> {
    const recording = (await queryTimeline(reciterId, BASMALA_SURAH))?.recording;
    if (!recording) return;
    const pieces = await library.listPieces(recording);
    if (findPiece(pieces, 0)) return;
    const range = planRange(recording, pieces, 0, BASMALA_PIECE_MS * recording.bytesPerMs);
    await library.downloadPiece(recording, range, { signal, onProgress() {} });
  }

  async function runTask(recording: Recording, task: SaveTask): Promise<SaveOutcome> {
    const { signal } = task.controller;
    let positionMs = 0;
    let failureCount = 0;
    while (positionMs < getRecordingEndMs(recording) && !signal.aborted) {
      try {
        positionMs = await savePiece(recording, positionMs, task);
        failureCount = 0;
      } catch {
        if (signal.aborted) break;
        failureCount += 1;
        if (failureCount === MAX_ATTEMPT_COUNT) return 'failed';
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    if (signal.aborted) return 'cancelled';
    // Without the basmala, the surah still plays, after a short silence.
    await cacheBasmala(recording.reciterId, signal).catch(() => {});
    return 'saved';
  }

  function endTask(key: string): void {
    tasks.get(key)?.controller.abort();
    tasks.delete(key);
    notifyListeners();
  }

  return {
    getSavedFraction,
    async saveSurah(recording) {
      const key = getAudioFileKey(recording);
      const task = { controller: new AbortController(), fraction: 0 };
      endTask(key);
      tasks.set(key, task);
      notifyListeners();
      const save = lastSave.then(() => runTask(recording, task));
      lastSave = save;
      const outcome = await save;
      if (tasks.get(key) === task) endTask(key);
      return outcome;
    },
    cancelSave: (recording) => endTask(getAudioFileKey(recording)),
    cancelAllSaves: () => [...tasks.keys()].forEach(endTask),
    async removeSurah(recording) {
      await Promise.all((await library.listPieces(recording)).map(library.deletePiece));
    },
    getProgress: (recording) => tasks.get(getAudioFileKey(recording))?.fraction,
    isSaving: () => tasks.size > 0,
    addProgressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
