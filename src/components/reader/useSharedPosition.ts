// Keeps the player and the stored reading position equal, and ends the visit on leaving.
import { useLayoutEffect } from 'react';
import { useStore } from 'react-redux';

import type { ReadingMode } from '../../lock/types';
import { useAppNavigation } from '../../navigation/routes';
import { getAyahIndex } from '../../quran/ayah';
import { getFirstAyah } from '../../quran/divisions';
import type { RootState } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addAppListener, matchChange } from '../../store/listeners';
import {
  isSameAyah,
  movePosition,
  resolveFormat1Page,
  selectCurrentAyah,
} from '../../store/reading/readingPositionSlice';
import { endVisit } from '../../store/reading/readingPositionThunks';
import { usePlayer } from '../player/PlayerContext';
import { useDivisionsQuery } from '../quran/quranQueries';

const OTHER_READER_ROUTE = { reels: 'Mushaf', mushaf: 'Reels' } as const;

function useEndVisitOnLeaving(mode: ReadingMode): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const store = useStore<RootState>();
  const player = usePlayer();

  // The app can have been killed during the previous visit.
  useLayoutEffect(() => {
    const isFirstSinceLaunch = store.getState().lock.readerId === null;
    if (isFirstSinceLaunch) dispatch(endVisit());
  }, [dispatch, store]);

  // A link can replace this screen. A passive cleanup would run after the new screen's jump.
  useLayoutEffect(
    () => () => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name === OTHER_READER_ROUTE[mode]) return;
      player.stopPlayback();
      dispatch(endVisit());
    },
    [dispatch, mode, navigation, player],
  );
}

function useFormat1Page(): void {
  const dispatch = useAppDispatch();
  const page = useAppSelector((state) => state.readingPosition.format1Page);
  const pageStarts = useDivisionsQuery().data?.pages;

  useLayoutEffect(() => {
    if (page !== null && pageStarts) dispatch(resolveFormat1Page(getFirstAyah(pageStarts, page)));
  }, [dispatch, page, pageStarts]);
}

/** `onJump` is called when the stored position moves the player. */
export function useSharedPosition(mode: ReadingMode, onJump: () => void): void {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const player = usePlayer();
  useEndVisitOnLeaving(mode);
  useFormat1Page();

  useLayoutEffect(() => {
    const getStoredAyah = () => selectCurrentAyah(store.getState());

    function updatePlayer(): void {
      if (isSameAyah(player.getState(), getStoredAyah())) return;
      player.seekToAyah(getStoredAyah());
      onJump();
    }

    function updateStore(): void {
      const { surah, ayah } = player.getState();
      if (!isSameAyah({ surah, ayah }, getStoredAyah())) dispatch(movePosition({ surah, ayah }));
    }

    updatePlayer();
    const predicate = matchChange((state) => getAyahIndex(selectCurrentAyah(state)));
    const removeStoreListener = dispatch(addAppListener({ predicate, effect: updatePlayer }));
    const removePlayerListener = player.addStateListener(updateStore);
    return () => {
      removeStoreListener();
      removePlayerListener();
    };
  }, [dispatch, onJump, player, store]);
}
