// Derives the open page from the player's ayah. Opens a linked or saved page, and saves each turn.
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect } from 'react';
import { useStore } from 'react-redux';

import { usePlayer, usePlayerState } from '../../components/player/PlayerContext';
import { showToast } from '../../components/ui/ToastHost';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type RouteParams, useAppNavigation } from '../../navigation/routes';
import { getAyahIndex } from '../../quran/ayah';
import { type DivisionStarts, findDivisionNumber, getFirstAyah } from '../../quran/divisions';
import { isValidPage, PAGE_COUNT } from '../../quran/pages';
import { isPlaybackActive } from '../../recitation/playerState';
import type { RootState } from '../../store/createAppStore';
import { saveMushafPage } from '../../store/reading/readingPositionSlice';

/** Call it in a component that is mounted only while the Mushaf is focused. */
export function useCurrentPage(pageStarts: DivisionStarts): number {
  const { t } = useTranslator();
  const navigation = useAppNavigation();
  const player = usePlayer();
  const store = useStore<RootState>();
  const linkedPage = useRoute<RouteProp<RouteParams, 'Mushaf'>>().params?.page;
  const getPlayerPage = useCallback(
    () => findDivisionNumber(pageStarts, getAyahIndex(player.getState())),
    [pageStarts, player],
  );
  const pageNumber = usePlayerState(getPlayerPage);

  // Playback that continues from the feed takes precedence over the saved page.
  useLayoutEffect(() => {
    const savedPage = store.getState().readingPosition.mushafPage;
    if (!isPlaybackActive(player.getState()) && getPlayerPage() !== savedPage) {
      player.seekToAyah(getFirstAyah(pageStarts, savedPage));
    }
  }, [getPlayerPage, pageStarts, player, store]);

  useEffect(() => {
    if (linkedPage === undefined) return;
    if (isValidPage(linkedPage)) player.seekToAyah(getFirstAyah(pageStarts, linkedPage));
    else showToast(t('mushaf.pageOutOfRange', { first: 1, last: PAGE_COUNT }));
    // A parameter that stayed set would reopen the linked page on the next visit.
    navigation.setParams({ page: undefined });
  }, [linkedPage, navigation, pageStarts, player, t]);

  useEffect(() => {
    if (pageNumber === getPlayerPage()) store.dispatch(saveMushafPage(pageNumber));
  }, [getPlayerPage, pageNumber, store]);

  return pageNumber;
}
