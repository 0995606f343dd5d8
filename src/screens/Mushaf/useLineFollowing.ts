// Keeps the player's line in view on a page that scrolls.
import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlayerState } from '../../components/player/PlayerContext';
import type { Page } from '../../quran/pages';
import type { PlayerState } from '../../recitation/playerState';

/** Returns the line of the highlighted word, else of the ayah's first word, or -1 on another page. */
function findPlayerLineIndex(
  page: Page,
  { surah, ayah, highlightedAyah, highlightedWord, isBasmala }: PlayerState,
): number {
  const word =
    typeof highlightedWord === 'number' && highlightedAyah === ayah && !isBasmala
      ? highlightedWord
      : 1;
  return page.lines.findIndex(
    (line) =>
      line.type === 'text' &&
      line.spans.some(
        (span) =>
          span.surah === surah &&
          span.ayah === ayah &&
          span.tokens.some((token) => token.word === word),
      ),
  );
}

/** Returns the ref for the page's scroll view. */
export function useLineFollowing(
  page: Page,
  lineHeight: number,
  viewportHeight: number,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const lineIndex = usePlayerState((state) => findPlayerLineIndex(page, state));

  useEffect(() => {
    if (lineIndex < 0) return;
    const centeredOffset = (lineIndex + 0.5) * lineHeight - viewportHeight / 2;
    scrollRef.current?.scrollTo({ y: Math.max(0, centeredOffset), animated: !isMotionReduced });
  }, [isMotionReduced, lineHeight, lineIndex, viewportHeight]);

  return scrollRef;
}
