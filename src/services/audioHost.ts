// The interface to recitation files: downloading them and keeping them on the device.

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

export interface DownloadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface AudioHost {
  /** The playable URI of a completely saved file, or null. */
  getSavedUri(file: AudioFile): Promise<string | null>;
  /** Resolves to the saved file's URI. A rejected download leaves no file behind. */
  downloadFile(file: AudioFile, options: DownloadOptions): Promise<string>;
  getSavedByteCount(): Promise<number>;
  deleteSavedFiles(): Promise<void>;
}

/** The file's path relative to the audio host's base URL. */
export function getAudioPath({ reciterId, surah }: Omit<AudioFile, 'byteCount'>): string {
  return `recitations/${encodeURIComponent(reciterId)}/${String(surah).padStart(3, '0')}.mp3`;
}
