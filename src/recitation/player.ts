// The one recitation player, shared by the feed and the Mushaf.
import { type AyahReference, SURAH_COUNT } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import type { AudioHost } from '../services/audioHost';
import { createAudioOutput, type PlaybackOutcome } from './audioOutput';
import { BASMALA_SURAH } from './basmala';
import { createHeardRecorder } from './heardAyahs';
import {
  createPlayerStore,
  isPlaybackActive,
  type PlaybackStatus,
  type PlayerStore,
} from './playerState';
import { createSurahCache } from './surahCache';
import { needsBasmala, playSurah } from './surahPlayback';
import {
  findAyah,
  findRecitedWord,
  getTargetAtPosition,
  getTargetPositionMs,
  type SeekTarget,
} from './timelineLookup';

export interface PlayerOptions {
  initialAyah: AyahReference;
  /** Null selects the default reciter. */
  reciterId: string | null;
  speed: number;
  audioHost: AudioHost | undefined;
  queryTimeline: (reciterId: string | null, surah: number) => Promise<SurahTimeline | null>;
}

export interface Player extends Pick<PlayerStore, 'getState' | 'addStateListener'> {
  /** Resumes, retries unavailable audio, or begins again from Al-Fatihah after An-Nas. */
  startPlayback: () => void;
  /** A download in progress continues. */
  pausePlayback: () => void;
  /** Pauses, aborts all downloads and releases the loaded audio. The player remains usable. */
  stopPlayback: () => void;
  playFrom: (reference: AyahReference, word?: number) => void;
  /** Keeps playing or stays paused, as `seekToPosition` and `setReciter` do. */
  seekToAyah: (reference: AyahReference) => void;
  seekToPosition: (positionMs: number) => void;
  setReciter: (reciterId: string | null) => void;
  setSpeed: (speed: number) => void;
  /** The total length of audio played. It advances only while audio does: never on a seek. */
  getPlayedMs: () => number;
  /** Reports each ayah of which 80% was played. Returns a function that removes `listener`. */
  addHeardListener: (listener: (reference: AyahReference) => void) => () => void;
}

export function createPlayer(options: PlayerOptions): Player {
  const { getState, updateState, addStateListener } = createPlayerStore(options.initialAyah);
  const heardListeners = new Set<(reference: AyahReference) => void>();
  const recordInterval = createHeardRecorder((reference) =>
    heardListeners.forEach((listener) => listener(reference)),
  );
  const output = createAudioOutput(options.speed);
  let reciterId = options.reciterId;
  /** Where playback resumes. */
  let target: SeekTarget = options.initialAyah;
  /** The ayah that the current request began at. */
  let requestedAyah = target.ayah;
  /** False during silent reading, when no word is highlighted. */
  let isHighlightEnabled = false;
  /** Each command aborts the previous request, so the last command wins. */
  let requestController = new AbortController();
  const cache = createSurahCache({
    audioHost: options.audioHost,
    queryTimeline: (surah) => options.queryTimeline(reciterId, surah),
    onDownloadProgress: publishDownloadProgress,
  });

  function publishDownloadProgress(): void {
    const downloadFraction = cache.getDownloadFraction(target.surah);
    if (downloadFraction === undefined || !isPlaybackActive(getState())) return;
    updateState({ status: 'downloading', downloadFraction });
  }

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

  function playTarget(timeline: SurahTimeline, signal: AbortSignal): Promise<PlaybackOutcome> {
    publishDownloadProgress();
    return playSurah({
      cache,
      output,
      timeline,
      target,
      signal,
      onBasmalaWord: (highlightedWord) =>
        updateState({ status: 'playing', highlightedWord, isBasmala: true }),
      onProgress(fromMs, toMs) {
        target = { surah: timeline.surah, ayah: findAyah(timeline, toMs), positionMs: toMs };
        recordInterval(timeline, fromMs, toMs);
        publishTarget('playing', timeline);
      },
    });
  }

  function handleOutcome(outcome: PlaybackOutcome): void {
    if (outcome === 'interrupted') startRequest('paused');
    else if (outcome === 'failed') startRequest('unavailable');
    else if (target.surah === SURAH_COUNT) startRequest('finished');
    else startRequest('loading', { surah: target.surah + 1, ayah: 1 });
  }

  async function runRequest(status: PlaybackStatus, signal: AbortSignal): Promise<void> {
    const timeline = await cache.loadTimeline(target.surah);
    if (signal.aborted) return;
    publishTarget(status, timeline);
    if (status !== 'loading') return;
    const outcome = timeline ? await playTarget(timeline, signal) : 'failed';
    if (!signal.aborted) handleOutcome(outcome);
  }

  /** Moves to `nextTarget`, if given, and plays from there when `status` is `loading`. */
  function startRequest(status: PlaybackStatus, nextTarget?: SeekTarget): void {
    requestController.abort();
    requestController = new AbortController();
    const { signal } = requestController;
    target = nextTarget ?? target;
    requestedAyah = target.ayah;
    if (status !== 'paused') isHighlightEnabled = status === 'loading';
    // A track that failed is released, so that a retry opens the file again.
    cache.evictSurahs(
      status === 'unavailable' ? [] : [BASMALA_SURAH, target.surah, target.surah + 1],
    );

    const { timeline } = getState();
    publishTarget(status, timeline?.surah === target.surah ? timeline : null);
    void runRequest(status, signal);
  }

  function seekToTarget(nextTarget: SeekTarget): void {
    const state = getState();
    const isStillUnavailable = state.status === 'unavailable' && state.surah === nextTarget.surah;
    if (isPlaybackActive(state)) startRequest('loading', nextTarget);
    else startRequest(isStillUnavailable ? 'unavailable' : 'paused', nextTarget);
  }

  function pausePlayback(): void {
    if (isPlaybackActive(getState())) startRequest('paused');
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
      cache.evictSurahs();
    },
    playFrom: ({ surah, ayah }, word) => startRequest('loading', { surah, ayah, word }),
    seekToAyah: ({ surah, ayah }) => seekToTarget({ surah, ayah }),
    seekToPosition(positionMs) {
      const { timeline } = getState();
      if (!timeline) return;
      isHighlightEnabled = true;
      seekToTarget(getTargetAtPosition(timeline, positionMs));
    },
    setReciter(nextReciterId) {
      if (nextReciterId === reciterId) return;
      const state = getState();
      requestController.abort();
      cache.evictSurahs();
      reciterId = nextReciterId;
      updateState({ timeline: null });
      const status = isPlaybackActive(state) ? 'loading' : 'paused';
      startRequest(status, { surah: state.surah, ayah: state.ayah });
    },
    setSpeed: output.setSpeed,
    getPlayedMs: output.getPlayedMs,
    addHeardListener(listener) {
      heardListeners.add(listener);
      return () => heardListeners.delete(listener);
    },
  };
}
