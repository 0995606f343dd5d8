// The one recitation player, shared by the feed and the Mushaf.
import type { AyahReference } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import { createAudioOutput } from './audioOutput';
import type { Clip } from './clipQueue';
import type { TrackSources } from './clipTrack';
import { createHeardRecorder } from './heardAyahs';
import { createPieceLoader } from './pieceLoader';
import type { Piece } from './pieces';
import { type Playback, type PlaybackEnd, startPlayback } from './playback';
import {
  createPlayerStore,
  isPlaybackActive,
  type PlaybackStatus,
  type PlayerStore,
} from './playerState';
import { getCursorTarget, getStartCursor, needsBasmala, type RepeatMode } from './playOrder';
import type { TimelineQuery } from './reciterTimeline';
import {
  findRecitedWord,
  getTargetAtPosition,
  getTargetPositionMs,
  getWordTarget,
  type SeekTarget,
} from './timelineLookup';

/** A second failure within this much audio is not recovered from. */
const REPEATED_FAILURE_MS = 30_000;

export interface PlayerOptions extends TrackSources {
  initialAyah: AyahReference;
  /** Null selects the default reciter. */
  reciterId: string | null;
  speed: number;
  isSoundEnabled: boolean;
  queryTimeline: TimelineQuery;
}

export interface Player extends Pick<PlayerStore, 'getState' | 'addStateListener'> {
  /** Resumes, retries unavailable audio, or begins again from Al-Fatihah after An-Nas. */
  startPlayback: () => void;
  /** A download in progress continues, and other apps stay silent. */
  pausePlayback: () => void;
  /** Pauses, aborts the download and lets other apps play. The player remains usable. */
  stopPlayback: () => void;
  playFrom: (reference: AyahReference, word?: number) => void;
  /** Keeps playing or stays paused, as every seek and setter does. */
  seekToAyah: (reference: AyahReference) => void;
  /** `timeline` is the surah that `positionMs` refers to, by default the current one. */
  seekToPosition: (positionMs: number, timeline?: SurahTimeline | null) => void;
  setReciter: (reciterId: string | null) => void;
  setSpeed: (speed: number) => void;
  /** Without sound, the highlight moves at the reciter's pace and nothing is fetched. */
  setSoundEnabled: (isSoundEnabled: boolean) => void;
  setRepeatMode: (repeatMode: RepeatMode) => void;
  /** The total length of audio played. It advances only while audio does: never on a seek. */
  getPlayedMs: () => number;
  /** Reports each ayah of which 80% was heard. Returns a function that removes `listener`. */
  addHeardListener: (listener: (reference: AyahReference) => void) => () => void;
}

export function createPlayer(options: PlayerOptions): Player {
  const { audioPlayer, library } = options;
  const { getState, updateState, addStateListener } = createPlayerStore(options.initialAyah);
  const heardListeners = new Set<(reference: AyahReference) => void>();
  const recordInterval = createHeardRecorder((reference) =>
    heardListeners.forEach((listener) => listener(reference)),
  );
  const output = createAudioOutput(options.speed);
  const pieceLoader = createPieceLoader(library);
  let { reciterId, isSoundEnabled } = options;
  /** Where playback resumes, and how many times that ayah has begun. */
  let target: SeekTarget = options.initialAyah;
  let playCount = 1;
  /** The ayah that the current request began at. */
  let requestedAyah = target.ayah;
  /** False during silent reading, when no word is highlighted. */
  let isHighlightEnabled = false;
  /** The value of `getPlayedMs` when a piece last failed to play. */
  let failedAtPlayedMs = -Infinity;
  /** Each command aborts the previous request, so the last command wins. */
  let requestController = new AbortController();
  let playback: Playback | undefined;

  const loadTimeline = (surah: number) => options.queryTimeline(reciterId, surah).catch(() => null);

  function publishTarget(status: PlaybackStatus, timeline: SurahTimeline | null): void {
    const positionMs = timeline ? getTargetPositionMs(timeline, target) : 0;
    const location = { status, timeline, positionMs, surah: target.surah, ayah: target.ayah };
    if (!timeline || !isHighlightEnabled) {
      updateState({ ...location, highlightedWord: null, isBasmala: false });
    } else if (status !== 'playing' && needsBasmala(timeline, target)) {
      updateState({ ...location, highlightedWord: 1, isBasmala: true });
    } else {
      const { ayah, word, isBasmala } = findRecitedWord(timeline, positionMs, requestedAyah);
      updateState({ ...location, highlightedAyah: ayah, highlightedWord: word, isBasmala });
    }
  }

  function handleProgress({ cursor, endMs, piece }: Clip, fromMs: number, toMs: number): void {
    const { timeline, openedSurah } = cursor;
    // A clip's end belongs to whatever follows in the file, which may not be what plays next.
    const positionMs = Math.min(toMs, endMs - 1);
    target = getCursorTarget({ ...cursor, positionMs });
    playCount = cursor.playCount;
    if (playCount > 1 || target.ayah < requestedAyah) requestedAyah = target.ayah;
    if (piece && !openedSurah) recordInterval(timeline, fromMs, toMs);
    // The command that aborted this request publishes its own target.
    if (requestController.signal.aborted) return;
    if (!openedSurah) return publishTarget('playing', timeline);

    const isUnavailable = isSoundEnabled && !piece;
    const highlightedWord = isUnavailable ? 'all' : findRecitedWord(timeline, positionMs).word;
    const location = { ...target, timeline: openedSurah, positionMs: 0 };
    updateState({ ...location, status: 'playing', highlightedWord, isBasmala: true });
  }

  /** A piece can be purged, deleted or corrupt, so it is loaded again once. */
  async function recoverFromFailure(piece: Piece | null): Promise<void> {
    const controller = requestController;
    controller.abort();
    updateState({ status: 'loading' });
    // A pinned piece is never deleted unasked. The deletion also refreshes the library's listing.
    if (piece) await library.deletePiece({ ...piece, isPinned: false }).catch(() => {});
    if (controller !== requestController) return;
    const isRepeated = output.getPlayedMs() - failedAtPlayedMs < REPEATED_FAILURE_MS;
    failedAtPlayedMs = output.getPlayedMs();
    startRequest(isRepeated ? 'unavailable' : 'loading');
  }

  function handleEnd(end: PlaybackEnd): void {
    if (end.reason === 'failed') void recoverFromFailure(end.piece);
    else if (end.reason === 'unavailable') startRequest('unavailable', end.target);
    else startRequest(end.reason === 'finished' ? 'finished' : 'paused');
  }

  async function runRequest(status: PlaybackStatus, signal: AbortSignal): Promise<void> {
    const timeline = await (getState().timeline ?? loadTimeline(target.surah));
    if (signal.aborted) return;
    publishTarget(status, timeline);
    if (status !== 'loading' || signal.aborted) return;
    if (!timeline) return startRequest('unavailable');
    const cursor = { ...(await getStartCursor(timeline, target, loadTimeline)), playCount };
    if (signal.aborted) return;
    playback = startPlayback(cursor, {
      audioPlayer,
      library,
      output,
      pieceLoader,
      loadTimeline,
      isSoundEnabled,
      repeatMode: getState().repeatMode,
      signal,
      onProgress: handleProgress,
      onWaiting: () => updateState({ status: 'loading' }),
      onEnd: handleEnd,
    });
  }

  /** Moves to `nextTarget`, if given, and plays from there when `status` is `loading`. */
  function startRequest(status: PlaybackStatus, nextTarget?: SeekTarget): void {
    requestController.abort();
    requestController = new AbortController();
    const { signal } = requestController;
    target = nextTarget ?? target;
    if (nextTarget) playCount = 1;
    requestedAyah = target.ayah;
    if (status !== 'paused') isHighlightEnabled = status === 'loading';

    const { timeline } = getState();
    publishTarget(status, timeline?.surah === target.surah ? timeline : null);
    void runRequest(status, signal);
  }

  function seekToTarget(nextTarget: SeekTarget): void {
    const state = getState();
    const isStillUnavailable = state.status === 'unavailable' && state.surah === nextTarget.surah;
    isHighlightEnabled = nextTarget.positionMs !== undefined;
    if (isPlaybackActive(state)) startRequest('loading', nextTarget);
    else startRequest(isStillUnavailable ? 'unavailable' : 'paused', nextTarget);
  }

  function pausePlayback(): void {
    if (isPlaybackActive(getState())) startRequest('paused');
  }

  function releaseResources(): void {
    pieceLoader.abortDownload();
    audioPlayer.releaseFocus();
  }

  startRequest('paused');
  return {
    getState,
    addStateListener,
    startPlayback: () =>
      startRequest('loading', getState().status === 'finished' ? { surah: 1, ayah: 1 } : undefined),
    pausePlayback,
    stopPlayback() {
      pausePlayback();
      releaseResources();
    },
    playFrom: ({ surah, ayah }, word) => startRequest('loading', { surah, ayah, word }),
    seekToAyah: ({ surah, ayah }) => seekToTarget({ surah, ayah }),
    seekToPosition(positionMs, timeline = getState().timeline) {
      if (timeline) seekToTarget(getTargetAtPosition(timeline, positionMs));
    },
    setReciter(nextReciterId) {
      if (nextReciterId === reciterId) return;
      const state = getState();
      requestController.abort();
      reciterId = nextReciterId;
      updateState({ timeline: null });
      const status = isPlaybackActive(state) ? 'loading' : 'paused';
      startRequest(status, getWordTarget(state.timeline, target));
    },
    setSpeed: output.setSpeed,
    setSoundEnabled(isEnabled) {
      if (isEnabled === isSoundEnabled) return;
      isSoundEnabled = isEnabled;
      if (isPlaybackActive(getState())) startRequest('loading');
      else if (getState().status === 'unavailable') startRequest('paused');
      if (!isEnabled) releaseResources();
    },
    setRepeatMode(repeatMode) {
      playCount = 1;
      updateState({ repeatMode });
      if (getState().status === 'playing') playback?.setRepeatMode(repeatMode);
      else if (getState().status === 'loading') startRequest('loading');
    },
    getPlayedMs: output.getPlayedMs,
    addHeardListener(listener) {
      heardListeners.add(listener);
      return () => heardListeners.delete(listener);
    },
  };
}
