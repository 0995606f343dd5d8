// One loaded audio file. This is the only module that imports expo-audio.
import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

/** iOS can report that playback stopped just before it reports the end of the file. */
const END_TOLERANCE_SECONDS = 0.1;

/** `interrupted` means that the system paused playback, for a call or unplugged headphones. */
export type StopReason = 'ended' | 'interrupted' | 'failed';

export interface AudioTrack {
  getPositionMs(): number;
  seekToPosition(positionMs: number): Promise<void>;
  setSpeed(speed: number): void;
  /** Calls `onStop` at most once, and never after `pauseAudio`. */
  playAudio(onStop: (reason: StopReason) => void): void;
  pauseAudio(): void;
  releaseAudio(): void;
}

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  if (player.isLoaded) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (!isLoaded && !error) return;
      subscription.remove();
      if (error) reject(new Error(`The audio file failed to load: ${error}`));
      else resolve();
    });
  });
}

function releasePlayer(player: AudioPlayer): void {
  // `remove` only unregisters the player from the module. `release` frees the native decoder.
  player.remove();
  player.release();
}

function createTrack(player: AudioPlayer): AudioTrack {
  /** Null while the track is meant to be paused. */
  let stopListener: ((reason: StopReason) => void) | null = null;

  function pauseAudio(): void {
    stopListener = null;
    player.pause();
  }

  function getStopReason(status: AudioStatus): StopReason | null {
    if (status.error) return 'failed';
    if (status.playing) return null;
    // A status event can predate the last command, so the player's properties confirm it.
    if (player.duration - player.currentTime < END_TOLERANCE_SECONDS) return 'ended';
    // Android is `paused` while it buffers, and can become ready between these two reads.
    if (player.isBuffering || !player.paused) return null;
    return status.didJustFinish ? 'ended' : 'interrupted';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const onStop = stopListener;
    if (!onStop) {
      // expo-audio resumes by itself after a call and on returning to the foreground.
      if (status.playing) player.pause();
      return;
    }
    const reason = getStopReason(status);
    if (!reason) return;
    pauseAudio();
    onStop(reason);
  });

  return {
    getPositionMs: () => player.currentTime * 1000,
    // Without zero tolerances, iOS may land anywhere in the file.
    seekToPosition: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    playAudio(onStop) {
      stopListener = onStop;
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a call.
        stopListener = null;
        onStop('interrupted');
      }
    },
    pauseAudio,
    releaseAudio() {
      subscription.remove();
      releasePlayer(player);
    },
  };
}

/** Resolves once the file at `uri` is ready to play. */
export async function openAudioTrack(uri: string): Promise<AudioTrack> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
  });
  // An inactive session would let another app's audio resume between two surahs.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  try {
    await waitUntilLoaded(player);
  } catch (error) {
    releasePlayer(player);
    throw error;
  }
  return createTrack(player);
}
