// Opens the feed at a linked ayah or where it stopped, and saves its position as it moves.
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'react-redux';

import { usePlayer } from '../../components/player/PlayerContext';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';
import { type AyahReference, getAyahIndex, isValidAyah } from '../../quran/ayah';
import { isPlaybackActive } from '../../recitation/playerState';
import type { RootState } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { saveReelsAyah } from '../../store/reading/readingPositionSlice';

function isSameAyah(first: AyahReference, second: AyahReference): boolean {
  return getAyahIndex(first) === getAyahIndex(second);
}

/** The next ayah of the first rule that names a surah. Null during a prayer lock. */
function selectHeldAyah(state: RootState): AyahReference | null {
  const block = selectBlocks(state).find(
    ({ kind, firstUnreadAyah }) => kind === 'prayer' || firstUnreadAyah !== null,
  );
  return block?.firstUnreadAyah ?? null;
}

/** Call it in a component that is mounted only while the feed is focused. */
export function useFeedPosition(): void {
  const { t } = useTranslator();
  const navigation = useAppNavigation();
  const player = usePlayer();
  const store = useStore<RootState>();
  const { params } = useRoute<RouteProp<RouteParams, 'Reels'>>();
  const isFromShield = params?.source === 'shield';
  // The block screen links to the reading that releases the blocked apps.
  const heldAyah = useAppSelector((state) => (isFromShield ? selectHeldAyah(state) : null));
  const { surah, ayah = 1 } = heldAyah ?? params ?? {};

  // A recitation that is carried over from the Mushaf takes the feed with it.
  useLayoutEffect(() => {
    const playerState = player.getState();
    const { reelsAyah } = store.getState().readingPosition;
    if (!isPlaybackActive(playerState) && !isSameAyah(playerState, reelsAyah)) {
      player.seekToAyah(reelsAyah);
    }
  }, [player, store]);

  useLayoutEffect(() => {
    if (surah !== undefined && isValidAyah(surah, ayah)) player.seekToAyah({ surah, ayah });
  }, [ayah, player, surah]);

  // Parameters that stayed set would reopen the linked ayah on the next visit.
  useEffect(() => {
    if (surah === undefined && !isFromShield) return;
    if (surah !== undefined && !isValidAyah(surah, ayah)) showToast(t('reader.ayahNotFound'));
    navigation.setParams({ surah: undefined, ayah: undefined, source: undefined });
  }, [ayah, isFromShield, navigation, surah, t]);

  useEffect(() => {
    function savePosition(): void {
      const playerState = player.getState();
      if (isSameAyah(playerState, store.getState().readingPosition.reelsAyah)) return;
      store.dispatch(saveReelsAyah({ surah: playerState.surah, ayah: playerState.ayah }));
    }
    savePosition();
    return player.addStateListener(savePosition);
  }, [player, store]);
}
