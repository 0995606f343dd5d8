// Adds a network's speed and its errors to an audio host.
import type { AudioHost } from '../../src/services/audioHost';
import { type Clock, startSystemTimer } from '../../src/services/clock';
import { createObservableState, type ObservableState } from './observableState';

interface AudioHostState {
  /** A `slow` host answers after 10 seconds. A `stalled` one sends nothing until the mode changes. */
  mode: 'working' | 'slow' | 'stalled' | 'failing' | 'offline';
  /** Shared by concurrent requests. A limited network also has a latency of 100 ms. */
  kilobitsPerSecond: number | 'unlimited';
}

export interface SimulatedAudioHost extends AudioHost {
  state: ObservableState<AudioHostState>;
}

export const INITIAL_AUDIO_HOST_STATE: AudioHostState = {
  mode: 'working',
  kilobitsPerSecond: 'unlimited',
};

const SLOW_RESPONSE_MS = 10_000;
const LATENCY_MS = 100;
const TRANSFER_STEP_MS = 50;

function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
  startTimer = startSystemTimer,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startTimer(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort(): void {
      cancelTimer();
      reject(new Error('The request was aborted.'));
    }
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
  });
}

/** Only the `slow` mode follows `clock`. The transfer runs in real time, as audio does. */
export function createSimulatedAudioHost(
  clock: Pick<Clock, 'startTimer'>,
  source: AudioHost,
): SimulatedAudioHost {
  const state = createObservableState(INITIAL_AUDIO_HOST_STATE);
  let transferCount = 0;

  async function waitForConnection(signal: AbortSignal): Promise<void> {
    while (state.getSnapshot().mode === 'stalled')
      await waitUnlessAborted(TRANSFER_STEP_MS, signal);
    const { mode } = state.getSnapshot();
    if (mode === 'offline') throw new Error('The simulated network is offline.');
    if (mode === 'failing') throw new Error('The simulated audio host returned HTTP status 500.');
  }

  return {
    state,
    async fetchRange(range, { signal, onProgress }) {
      await waitForConnection(signal);
      const { mode, kilobitsPerSecond } = state.getSnapshot();
      if (mode === 'slow') await waitUnlessAborted(SLOW_RESPONSE_MS, signal, clock.startTimer);
      if (kilobitsPerSecond === 'unlimited')
        return source.fetchRange(range, { signal, onProgress });

      const bytes = await source.fetchRange(range, { signal, onProgress() {} });
      await waitUnlessAborted(LATENCY_MS, signal);
      transferCount += 1;
      try {
        for (let byteCount = 0; byteCount < bytes.length;) {
          await waitUnlessAborted(TRANSFER_STEP_MS, signal);
          await waitForConnection(signal);
          byteCount += Math.ceil(((kilobitsPerSecond / 8) * TRANSFER_STEP_MS) / transferCount);
          onProgress(Math.min(byteCount, bytes.length));
        }
        return bytes;
      } finally {
        transferCount -= 1;
      }
    },
  };
}
