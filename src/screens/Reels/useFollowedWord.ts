// Tells a word of a card whether it is highlighted, and keeps it in view while it is.
import { type RefObject, useContext, useEffect } from 'react';
import type { View } from 'react-native';

import { useIsWordHighlighted, usePlayer } from '../../components/player/PlayerContext';
import type { AyahReference } from '../../quran/ayah';
import { RevealWordContext } from './CardPane';

/** `word` counts from 1 within the ayah. Returns whether it is highlighted. */
export function useFollowedWord(
  reference: AyahReference,
  word: number,
  viewRef: RefObject<Pick<View, 'measureLayout'> | null>,
): boolean {
  const player = usePlayer();
  const revealWord = useContext(RevealWordContext);
  const isHighlighted = useIsWordHighlighted(reference, word);

  useEffect(() => {
    const { highlightedWord, status } = player.getState();
    const isOnlyHighlightedWord = isHighlighted && highlightedWord === word;
    // Outside playback, only a command of the user's moves the highlight.
    const isForced = status !== 'playing';
    if (isOnlyHighlightedWord && viewRef.current) revealWord?.(viewRef.current, isForced);
  }, [isHighlighted, player, revealWord, viewRef, word]);

  return isHighlighted;
}
