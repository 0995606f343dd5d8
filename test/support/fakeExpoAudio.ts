// Replaces expo-audio under Jest's fake timers. A player's position follows `Date.now()`.
import type { AudioMode, AudioStatus } from 'expo-audio';

type StatusListener = (status: Partial<AudioStatus>) => void;

const LOAD_MS = 20;
const SEEK_MS = 10;

export const audioSystem = {
  players: [] as FakeAudioPlayer[],
  mode: {} as Partial<AudioMode>,
  durationSeconds: 0,
  corruptUris: [] as string[],
  /** iOS refuses to play during a call. */
  isCallActive: false,
};

export class FakeAudioPlayer {
  isLoaded = false;
  isBuffering = false;
  isReleased = false;
  paused = true;
  playbackRate = 1;
  pitchCorrectionQuality: string | undefined;
  readonly duration = audioSystem.durationSeconds;
  readonly uri: string;
  private readonly listeners = new Set<StatusListener>();
  private anchor = { seconds: 0, epochMs: 0 };
  private endTimerId: ReturnType<typeof setTimeout> | undefined;

  constructor(uri: string) {
    this.uri = uri;
    setTimeout(() => {
      this.isLoaded = !audioSystem.corruptUris.includes(uri);
      this.emitStatus({ error: this.isLoaded ? null : 'The file cannot be decoded.' });
    }, LOAD_MS);
  }

  get currentTime(): number {
    const elapsedMs = this.paused || this.isBuffering ? 0 : Date.now() - this.anchor.epochMs;
    return Math.min(this.anchor.seconds + (elapsedMs * this.playbackRate) / 1000, this.duration);
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(fields: Partial<AudioStatus> = {}): void {
    const status = { isLoaded: this.isLoaded, playing: !this.paused, ...fields };
    // Native events reach JavaScript asynchronously.
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  play(): void {
    if (audioSystem.isCallActive) throw new Error('The audio session cannot be activated.');
    this.applyChange(() => (this.paused = false));
  }

  pause(): void {
    if (!this.paused) this.applyChange(() => (this.paused = true));
  }

  startBuffering(): void {
    this.applyChange(() => (this.isBuffering = true));
  }

  setPlaybackRate(rate: number, pitchCorrectionQuality?: string): void {
    this.pitchCorrectionQuality = pitchCorrectionQuality;
    this.applyChange(() => (this.playbackRate = rate));
  }

  /** Lands one millisecond early, as Android's truncation can. */
  async seekTo(seconds: number): Promise<void> {
    this.applyChange(() => (this.anchor.seconds = Math.max(seconds - 0.001, 0)));
    await new Promise((resolve) => setTimeout(resolve, SEEK_MS));
  }

  remove(): void {
    this.listeners.clear();
  }

  release(): void {
    this.applyChange(() => (this.paused = true));
    this.isReleased = true;
  }

  private applyChange(changeFields: () => void): void {
    if (this.isReleased) throw new Error(`The player of ${this.uri} was used after its release.`);
    this.anchor = { seconds: this.currentTime, epochMs: Date.now() };
    changeFields();
    clearTimeout(this.endTimerId);
    this.emitStatus();
    if (this.paused || this.isBuffering) return;

    const remainingMs = ((this.duration - this.anchor.seconds) * 1000) / this.playbackRate;
    this.endTimerId = setTimeout(() => {
      this.pause();
      this.emitStatus({ didJustFinish: true });
    }, remainingMs);
  }
}

export const fakeExpoAudio = {
  createAudioPlayer({ uri }: { uri: string }): FakeAudioPlayer {
    const player = new FakeAudioPlayer(uri);
    audioSystem.players.push(player);
    return player;
  },
  async setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
    audioSystem.mode = mode;
  },
};
