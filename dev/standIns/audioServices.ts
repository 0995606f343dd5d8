// The dev entry's audio store and player: the phone's own, adapted where a browser differs.
import { Platform } from 'react-native';

import type { AudioPlayer } from '../../src/services/audioPlayer';
import type { AudioStore } from '../../src/services/audioStore';
import { createExpoAudioPlayer } from '../../src/services/expoAudioPlayer';
import { createFileAudioStore } from '../../src/services/fileAudioStore';
import { browserAudioStore } from './browserAudioStore';

export function createAudioServices(): { audioStore: AudioStore; audioPlayer: AudioPlayer } {
  // In a browser, expo-audio corrects the pitch only at `high`.
  return Platform.OS === 'web'
    ? { audioStore: browserAudioStore, audioPlayer: createExpoAudioPlayer('high') }
    : { audioStore: createFileAudioStore(async () => {}), audioPlayer: createExpoAudioPlayer() };
}
