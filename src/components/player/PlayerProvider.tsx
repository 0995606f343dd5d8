// Owns the player. It is created when a reader first opens, so start-up loads no audio code.
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { createPlayer, type Player } from '../../recitation/player';
import { getReciterTimeline } from '../../recitation/reciterTimeline';
import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import type { RootState } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentAyah } from '../../store/reading/readingPositionSlice';
import { PlayerContext } from './PlayerContext';

interface Props {
  children: ReactNode;
}

interface LazyPlayer {
  getPlayer: () => Player;
  getExistingPlayer: () => Player | undefined;
}

function createLazyPlayer(services: Services, getAppState: () => RootState): LazyPlayer {
  let player: Player | undefined;

  return {
    getExistingPlayer: () => player,
    getPlayer() {
      player ??= createPlayer({
        initialAyah: selectCurrentAyah(getAppState()),
        reciterId: getAppState().preferences.reciterId,
        speed: getAppState().preferences.speed,
        audioHost: services.audioHost,
        queryTimeline: async (reciterId, surah) =>
          getReciterTimeline(await services.getContentDatabase(), reciterId, surah),
      });
      return player;
    },
  };
}

export function PlayerProvider({ children }: Props): ReactNode {
  const services = useServices();
  const store = useStore<RootState>();
  const reciterId = useAppSelector((state) => state.preferences.reciterId);
  const speed = useAppSelector((state) => state.preferences.speed);
  const [{ getPlayer, getExistingPlayer }] = useState(() =>
    createLazyPlayer(services, store.getState),
  );

  useEffect(() => getExistingPlayer()?.setReciter(reciterId), [getExistingPlayer, reciterId]);
  useEffect(() => getExistingPlayer()?.setSpeed(speed), [getExistingPlayer, speed]);
  useEffect(() => {
    const removeListener = services.lifecycle.addChangeListener((isForeground) => {
      if (!isForeground) getExistingPlayer()?.pausePlayback();
    });
    return () => {
      removeListener();
      getExistingPlayer()?.stopPlayback();
    };
  }, [getExistingPlayer, services.lifecycle]);

  return <PlayerContext value={getPlayer}>{children}</PlayerContext>;
}
