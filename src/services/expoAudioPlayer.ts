// Plays files with expo-audio. This is the only module that imports it.
import {
  type AudioStatus,
  createAudioPlayer,
  type AudioPlayer as NativePlayer,
  type PitchCorrectionQuality,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

import type { AudioPlayer, AudioTrack, StopReason } from './audioPlayer';

/** iOS can report that playback stopped just before it reports the end of the file. */
const END_TOLERANCE_SECONDS = 0.1;

/** Resolves to the first non-null result of `selectResult`. */
function waitForStatus<Result>(
  player: NativePlayer,
  selectResult: (status: AudioStatus) => Result | null,
  releaseSignal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve) => {
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      const result = selectResult(status);
      if (result === null) return;
      subscription.remove();
      resolve(result);
    });
    releaseSignal.addEventListener('abort', () => subscription.remove());
  });
}

async function waitUntilLoaded(player: NativePlayer, releaseSignal: AbortSignal): Promise<void> {
  if (player.isLoaded) return;
  const { error } = await waitForStatus(
    player,
    (status) => (status.isLoaded || status.error ? status : null),
    releaseSignal,
  );
  if (error) throw new Error(`The audio file failed to load: ${error}`);
}

function getStopReason(player: NativePlayer, status: AudioStatus): StopReason | null {
  if (status.error) return 'failed';
  if (status.playing) return null;
  // A status event can predate the last command, so the player's properties confirm it.
  if (player.duration - player.currentTime < END_TOLERANCE_SECONDS) return 'ended';
  // Android is `paused` while it buffers, and can become ready between these two reads.
  if (player.isBuffering || !player.paused) return null;
  return status.didJustFinish ? 'ended' : 'interrupted';
}

async function playUntilStopped(
  player: NativePlayer,
  releaseSignal: AbortSignal,
): Promise<StopReason> {
  try {
    player.play();
  } catch {
    // iOS refuses to activate the audio session during a call.
    return 'interrupted';
  }
  return waitForStatus(player, (status) => getStopReason(player, status), releaseSignal);
}

/** On iOS, `medium` is the time-domain pitch algorithm, made for voice. `high` is made for music. */
export function createExpoAudioPlayer(
  pitchQuality: PitchCorrectionQuality = 'medium',
): AudioPlayer {
  let hasFocus = false;

  async function setFocus(nextHasFocus: boolean): Promise<void> {
    if (nextHasFocus === hasFocus) return;
    hasFocus = nextHasFocus;
    // iOS rejects a session change during a call, which `playUntilStopped` then reports.
    await Promise.allSettled([
      hasFocus &&
        setAudioModeAsync({
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
          shouldPlayInBackground: false,
        }),
      setIsAudioActiveAsync(hasFocus),
    ]);
  }

  function createTrack(uri: string): AudioTrack {
    // Android honours this option through patches/expo-audio.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    const releaseController = new AbortController();
    let playback: Promise<StopReason> | undefined;

    return {
      async prepareAudio(positionMs) {
        await Promise.all([setFocus(true), waitUntilLoaded(player, releaseController.signal)]);
        // Without zero tolerances, iOS may land anywhere in the file.
        await player.seekTo(positionMs / 1000, 0, 0);
      },
      getPositionMs: () => player.currentTime * 1000,
      setSpeed: (speed) => player.setPlaybackRate(speed, pitchQuality),
      playAudio: () => (playback ??= playUntilStopped(player, releaseController.signal)),
      releaseAudio() {
        releaseController.abort();
        player.pause();
        // `remove` only unregisters the player from the module. `release` frees the native decoder.
        player.remove();
        player.release();
      },
    };
  }

  return { createTrack, releaseFocus: () => void setFocus(false) };
}
