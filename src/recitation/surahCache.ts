// Loads timelines and audio tracks by surah, and shares a load between concurrent requests.
import type { SurahTimeline } from '../quran/timeline';
import type { AudioHost, DownloadOptions } from '../services/audioHost';
import { type AudioTrack, openAudioTrack } from './audioTrack';
import { downloadAudio } from './downloadAudio';

type ProgressListener = DownloadOptions['onProgress'];

export interface Recording {
  timeline: SurahTimeline;
  track: AudioTrack;
}

interface RecordingEntry {
  recording: Promise<Recording | null>;
  controller: AbortController;
}

export interface SurahCache {
  /** Resolves to null when the timings cannot be read. A failure is not cached. */
  loadTimeline(surah: number): Promise<SurahTimeline | null>;
  /** Resolves to null when the audio cannot be downloaded or opened. A failure is not cached. */
  loadRecording(surah: number): Promise<Recording | null>;
  /** Undefined unless the surah is being downloaded. */
  getDownloadFraction(surah: number): number | undefined;
  /** Aborts the downloads and releases the tracks of all surahs except `retainedSurahs`. */
  evictSurahs(retainedSurahs?: number[]): void;
}

interface SurahCacheOptions {
  audioHost: AudioHost | undefined;
  queryTimeline: (surah: number) => Promise<SurahTimeline | null>;
  onDownloadProgress: () => void;
}

export function createSurahCache({
  audioHost,
  queryTimeline,
  onDownloadProgress,
}: SurahCacheOptions): SurahCache {
  const timelines = new Map<number, Promise<SurahTimeline | null>>();
  const recordings = new Map<number, RecordingEntry>();
  const downloadFractions = new Map<number, number>();

  async function loadTimeline(surah: number): Promise<SurahTimeline | null> {
    const query = timelines.get(surah) ?? queryTimeline(surah).catch(() => null);
    timelines.set(surah, query);
    const timeline = await query;
    if (!timeline) timelines.delete(surah);
    return timeline;
  }

  async function openRecording(surah: number, signal: AbortSignal): Promise<Recording | null> {
    const timeline = await loadTimeline(surah);
    if (!audioHost || !timeline?.byteCount) return null;

    const file = { reciterId: timeline.reciterId, surah, byteCount: timeline.byteCount };
    const onProgress: ProgressListener = (fraction) => {
      if (signal.aborted) return;
      downloadFractions.set(surah, fraction);
      onDownloadProgress();
    };
    const uri =
      (await audioHost.getSavedUri(file)) ??
      (await downloadAudio(audioHost, file, { signal, onProgress }));
    return { timeline, track: await openAudioTrack(uri) };
  }

  function createEntry(surah: number): RecordingEntry {
    const controller = new AbortController();
    const recording = openRecording(surah, controller.signal)
      .catch(() => null)
      .then((result) => {
        // After an eviction, the maps may already hold a newer load of this surah.
        if (controller.signal.aborted) return result;
        downloadFractions.delete(surah);
        if (!result) recordings.delete(surah);
        return result;
      });
    return { recording, controller };
  }

  function evictSurah(surah: number): void {
    const entry = recordings.get(surah);
    entry?.controller.abort();
    void entry?.recording.then((recording) => recording?.track.releaseAudio());
    recordings.delete(surah);
    timelines.delete(surah);
    downloadFractions.delete(surah);
  }

  return {
    loadTimeline,
    loadRecording(surah) {
      const entry = recordings.get(surah) ?? createEntry(surah);
      recordings.set(surah, entry);
      return entry.recording;
    },
    getDownloadFraction: (surah) => downloadFractions.get(surah),
    evictSurahs(retainedSurahs = []) {
      [...timelines.keys(), ...recordings.keys()]
        .filter((surah) => !retainedSurahs.includes(surah))
        .forEach(evictSurah);
    },
  };
}
