// The interface to the host that serves one audio file for each reciter and surah.

export interface AudioFile {
  reciterId: string;
  surah: number;
  /** The complete file's size, recorded by the content build. */
  byteCount: number;
}

export interface AudioRange {
  file: AudioFile;
  startByte: number;
  /** Exclusive. */
  endByte: number;
}

export interface FetchOptions {
  signal: AbortSignal;
  /** Receives the number of bytes that have arrived so far. */
  onProgress: (byteCount: number) => void;
}

export interface AudioHost {
  /** Rejects unless the host sends exactly `range`, from a file of the expected size. */
  fetchRange(range: AudioRange, options: FetchOptions): Promise<Uint8Array<ArrayBuffer>>;
}

/** The file's path relative to the audio host's base URL. */
export function getAudioPath({ reciterId, surah }: Omit<AudioFile, 'byteCount'>): string {
  return `recitations/${encodeURIComponent(reciterId)}/${String(surah).padStart(3, '0')}.mp3`;
}
