// Reads audio from the stand-in audio server.
import { type AudioFile, getAudioPath } from '../../src/services/audioHost';
import type { AudioSource } from './audioHost';
import { createObservableState, type ObservableState } from './observableState';

/** The response header that marks generated test audio. */
export const GENERATED_AUDIO_HEADER = 'X-Generated-Audio';

interface TransferState {
  /** Null until a file has been transferred. */
  lastTransfer: { file: AudioFile; isGenerated: boolean } | null;
}

export interface HttpAudioSource extends AudioSource {
  state: ObservableState<TransferState>;
}

export function createHttpAudioSource(origin: string): HttpAudioSource {
  const state = createObservableState<TransferState>({ lastTransfer: null });
  const getUri = (file: AudioFile) => `${origin}/${getAudioPath(file)}`;

  return {
    state,
    getUri,
    async fetchByteCount(file, signal) {
      const response = await fetch(getUri(file), { signal });
      if (!response.ok) throw new Error(`${response.url} returned HTTP status ${response.status}.`);
      const isGenerated = response.headers.has(GENERATED_AUDIO_HEADER);
      state.updateFields({ lastTransfer: { file, isGenerated } });
      return (await response.arrayBuffer()).byteLength;
    },
  };
}
