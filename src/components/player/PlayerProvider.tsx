// Owns the stored audio and the player. The player is created when a reader first opens.
import type { Store } from '@reduxjs/toolkit';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { createAudioLibrary } from '../../recitation/audioLibrary';
import { createPlayer, type Player } from '../../recitation/player';
import { getReciterTimeline, type TimelineQuery } from '../../recitation/reciterTimeline';
import { createSurahSaver } from '../../recitation/surahSaver';
import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import type { RootState } from '../../store/createAppStore';
import { selectCurrentAyah } from '../../store/reading/readingPositionSlice';
import { invalidateAudioQueries } from '../audio/audioQueries';
import { type AudioStorage, AudioStorageContext } from '../audio/AudioStorageContext';
import { useKeepAwakeWhile } from '../ui/useKeepAwakeWhile';
import { PlayerContext } from './PlayerContext';

interface Props {
  children: ReactNode;
}

interface Recitation {
  storage: AudioStorage;
  getPlayer: () => Player;
  getExistingPlayer: () => Player | undefined;
}

function createRecitation(
  { audioHost, audioStore, audioPlayer, getContentDatabase }: Services,
  store: Store<RootState>,
  queryClient: QueryClient,
): Recitation {
  const library = createAudioLibrary({
    audioHost,
    audioStore,
    onChange: (surah) => invalidateAudioQueries(queryClient, surah),
  });
  const queryTimeline: TimelineQuery = (reciterId, surah) =>
    queryClient.fetchQuery({
      queryKey: ['timeline', reciterId, surah],
      queryFn: async () => getReciterTimeline(await getContentDatabase(), reciterId, surah),
    });
  let player: Player | undefined;

  function createConfiguredPlayer(): Player {
    const { preferences } = store.getState();
    return createPlayer({
      initialAyah: selectCurrentAyah(store.getState()),
      reciterId: preferences.reciterId,
      speed: preferences.speed,
      isSoundEnabled: preferences.isSoundEnabled,
      audioPlayer,
      library,
      queryTimeline,
    });
  }

  return {
    storage: { library, saver: createSurahSaver(library, queryTimeline) },
    getExistingPlayer: () => player,
    getPlayer: () => (player ??= createConfiguredPlayer()),
  };
}

function applyPreferences(player: Player | undefined, { preferences }: RootState): void {
  player?.setReciter(preferences.reciterId);
  player?.setSpeed(preferences.speed);
  player?.setSoundEnabled(preferences.isSoundEnabled);
}

export function PlayerProvider({ children }: Props): ReactNode {
  const services = useServices();
  const store = useStore<RootState>();
  const queryClient = useQueryClient();
  const [{ storage, getPlayer, getExistingPlayer }] = useState(() =>
    createRecitation(services, store, queryClient),
  );

  // A locked screen would suspend the download.
  useKeepAwakeWhile(
    useSyncExternalStore(storage.saver.addProgressListener, storage.saver.isSaving),
  );
  // A subscription, unlike a render, applies a preference before the next command can run.
  useEffect(
    () => store.subscribe(() => applyPreferences(getExistingPlayer(), store.getState())),
    [getExistingPlayer, store],
  );
  useEffect(() => {
    const removeListener = services.lifecycle.addChangeListener((isForeground) => {
      if (!isForeground) getExistingPlayer()?.stopPlayback();
    });
    return () => {
      removeListener();
      getExistingPlayer()?.stopPlayback();
      storage.saver.cancelAllSaves();
    };
  }, [getExistingPlayer, services.lifecycle, storage]);

  return (
    <AudioStorageContext value={storage}>
      <PlayerContext value={getPlayer}>{children}</PlayerContext>
    </AudioStorageContext>
  );
}
