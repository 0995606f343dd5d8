// The interface to the device's audio output.

/** `interrupted` means that the system paused playback, for a call or unplugged headphones. */
export type StopReason = 'ended' | 'interrupted' | 'failed';

/** Plays one file once. It has no pause, because the system would resume a paused file by itself. */
export interface AudioTrack {
  /** Resolves once the file is ready to play from `positionMs`. Rejects if it cannot be decoded. */
  prepareAudio(positionMs: number): Promise<void>;
  getPositionMs(): number;
  setSpeed(speed: number): void;
  /** Resolves if playback stops before `releaseAudio`. A second call returns the same promise. */
  playAudio(): Promise<StopReason>;
  releaseAudio(): void;
}

export interface AudioPlayer {
  /** Preparing a track silences other apps, which stay silent until `releaseFocus`. */
  createTrack(uri: string): AudioTrack;
  releaseFocus(): void;
}
