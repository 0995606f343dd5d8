// Gives components the audio that is on the device.
import { createContext, useContext } from 'react';

import type { AudioLibrary } from '../../recitation/audioLibrary';
import type { SurahSaver } from '../../recitation/surahSaver';

export interface AudioStorage {
  library: AudioLibrary;
  saver: SurahSaver;
}

export const AudioStorageContext = createContext<AudioStorage | null>(null);

export function useAudioStorage(): AudioStorage {
  const storage = useContext(AudioStorageContext);
  if (!storage) throw new Error('useAudioStorage was called outside PlayerProvider.');
  return storage;
}
