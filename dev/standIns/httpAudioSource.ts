// Reads audio from the stand-in audio server.
import type { AudioHost } from '../../src/services/audioHost';
import { createHttpAudioHost } from '../../src/services/httpAudioHost';
import { createObservableState, type ObservableState } from './observableState';

/** The response header that marks generated test audio. */
export const GENERATED_AUDIO_HEADER = 'X-Generated-Audio';

interface TransferState {
  /** Null until a file has been transferred. */
  lastTransfer: { path: string; isGenerated: boolean } | null;
}

export interface HttpAudioSource extends AudioHost {
  state: ObservableState<TransferState>;
}

export function createHttpAudioSource(origin: string): HttpAudioSource {
  const state = createObservableState<TransferState>({ lastTransfer: null });
  const audioHost = createHttpAudioHost(origin, async (url, init) => {
    // The browser's own cache would hide what the app has not stored.
    const response = await fetch(url, { ...init, cache: 'no-store' });
    const isGenerated = response.headers.has(GENERATED_AUDIO_HEADER);
    state.updateFields({ lastTransfer: { path: url.replace(`${origin}/`, ''), isGenerated } });
    return response;
  });
  return { ...audioHost, state };
}
