// An audio host with network errors. It records which files are saved and plays them from `source`.
import type { AudioFile, AudioHost, DownloadOptions } from '../../src/services/audioHost';
import type { Clock } from '../../src/services/clock';
import { waitForDelay } from './clock';
import { createObservableState, type ObservableState } from './observableState';

interface AudioHostState {
  /** A `slow` download reports progress for 10 seconds. A `stalled` one never reports any. */
  mode: 'working' | 'slow' | 'stalled' | 'failing' | 'offline';
  /** The size of each saved file, by URI. */
  savedByteCounts: Record<string, number>;
}

/** Where the audio really is. */
export interface AudioSource {
  getUri(file: AudioFile): string;
  /** Transfers the file and resolves to its actual size. */
  fetchByteCount(file: AudioFile, signal: AbortSignal): Promise<number>;
}

export interface SimulatedAudioHost extends AudioHost {
  state: ObservableState<AudioHostState>;
}

export const INITIAL_AUDIO_HOST_STATE: AudioHostState = { mode: 'working', savedByteCounts: {} };

const SLOW_STEP_COUNT = 10;
const SLOW_STEP_MS = 1000;

export function createSimulatedAudioHost(clock: Clock, source: AudioSource): SimulatedAudioHost {
  const state = createObservableState(INITIAL_AUDIO_HOST_STATE);

  async function simulateNetwork({ signal, onProgress }: DownloadOptions): Promise<void> {
    const { mode } = state.getSnapshot();
    if (mode === 'offline') throw new Error('The simulated network is offline.');
    if (mode === 'failing') throw new Error('The simulated audio host returned HTTP status 500.');

    const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
    if (mode === 'stalled' && !signal.aborted) await abortEvent;
    if (mode === 'slow') {
      for (let step = 0; step < SLOW_STEP_COUNT && !signal.aborted; step += 1) {
        onProgress(step / SLOW_STEP_COUNT);
        await Promise.race([waitForDelay(clock, SLOW_STEP_MS), abortEvent]);
      }
    }
    if (signal.aborted) throw new Error('The download was aborted.');
  }

  return {
    state,
    async getSavedUri(file) {
      const uri = source.getUri(file);
      return state.getSnapshot().savedByteCounts[uri] === file.byteCount ? uri : null;
    },
    async downloadFile(file, options) {
      await simulateNetwork(options);
      const uri = source.getUri(file);
      const byteCount = await source.fetchByteCount(file, options.signal);
      if (byteCount !== file.byteCount) {
        throw new Error(`${uri} has ${byteCount} bytes, expected ${file.byteCount}.`);
      }
      options.onProgress(1);
      const { savedByteCounts } = state.getSnapshot();
      state.updateFields({ savedByteCounts: { ...savedByteCounts, [uri]: byteCount } });
      return uri;
    },
    getSavedByteCount: async () =>
      Object.values(state.getSnapshot().savedByteCounts).reduce((sum, count) => sum + count, 0),
    deleteSavedFiles: async () => state.updateFields({ savedByteCounts: {} }),
  };
}
