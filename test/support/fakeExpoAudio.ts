// Replaces expo-audio under Jest's fake timers. A player's position follows `Date.now()`.
import fs from 'node:fs';

import type { AudioMode, AudioStatus } from 'expo-audio';

type StatusListener = (status: Partial<AudioStatus>) => void;

const LOAD_MS = 20;
const SEEK_MS = 10;
/** The tick audio's rate. A player's duration follows from its file's size. */
const BYTES_PER_SECOND = 1000;

function createAudioSystem() {
  return {
    players: [] as FakeAudioPlayer[],
    mode: {} as Partial<AudioMode>,
    /** Each argument of `setIsAudioActiveAsync`. Other apps can play after a false one. */
    activeStates: [] as boolean[],
    decoder: 'working' as 'working' | 'failing' | 'hanging',
    /** The time from `play` to sound. */
    startLatencyMs: 40,
    /** iOS refuses to play during a call. */
    isCallActive: false,
  };
}

export const audioSystem = createAudioSystem();

export function resetAudioSystem(): void {
  Object.assign(audioSystem, createAudioSystem());
}

export function getAudiblePlayers(): FakeAudioPlayer[] {
  return audioSystem.players.filter(({ isAudible }) => isAudible);
}

export class FakeAudioPlayer {
  isLoaded = false;
  isBuffering = false;
  isReleased = false;
  paused = true;
  playbackRate = 1;
  pitchCorrectionQuality: string | undefined;
  readonly duration: number;
  readonly uri: string;
  private readonly listeners = new Set<StatusListener>();
  private anchor = { seconds: 0, epochMs: 0 };
  private endTimerId: ReturnType<typeof setTimeout> | undefined;

  constructor(uri: string) {
    this.uri = uri;
    this.duration = (fs.statSync(uri, { throwIfNoEntry: false })?.size ?? 0) / BYTES_PER_SECOND;
    if (audioSystem.decoder === 'hanging') return;
    setTimeout(() => {
      this.isLoaded = this.duration > 0 && audioSystem.decoder === 'working';
      this.emitStatus({ error: this.isLoaded ? null : 'The file cannot be decoded.' });
    }, LOAD_MS);
  }

  get currentTime(): number {
    const elapsedMs =
      this.paused || this.isBuffering ? 0 : Math.max(Date.now() - this.anchor.epochMs, 0);
    return Math.min(this.anchor.seconds + (elapsedMs * this.playbackRate) / 1000, this.duration);
  }

  get isAudible(): boolean {
    return !this.paused && Date.now() >= this.anchor.epochMs;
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
    // Android ignores `play` while audio is inactive.
    if (!audioSystem.activeStates.at(-1)) return;
    this.applyChange(() => {
      this.paused = false;
      this.anchor.epochMs += audioSystem.startLatencyMs;
    });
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
    this.anchor = { seconds: this.currentTime, epochMs: Math.max(Date.now(), this.anchor.epochMs) };
    changeFields();
    clearTimeout(this.endTimerId);
    this.emitStatus();
    if (this.paused || this.isBuffering) return;

    const remainingMs = ((this.duration - this.anchor.seconds) * 1000) / this.playbackRate;
    this.endTimerId = setTimeout(
      () => {
        this.pause();
        this.emitStatus({ didJustFinish: true });
      },
      this.anchor.epochMs - Date.now() + remainingMs,
    );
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
  async setIsAudioActiveAsync(isActive: boolean): Promise<void> {
    audioSystem.activeStates.push(isActive);
  },
};
