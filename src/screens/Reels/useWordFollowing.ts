// Scrolls a tall card to keep its highlighted word in view, except while the user is scrolling it.
import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Time to read the translation before the card returns to the highlighted word. */
const SUSPENSION_MS = 4000;
/** How much of the spare height stays above a word that is scrolled into view. */
const SPACE_ABOVE_FRACTION = 0.25;

interface WordFollowing {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The scroll view's only child. */
  contentRef: RefObject<View | null>;
  revealWord: (wordView: View) => void;
  recordScroll: (offset: number) => void;
  /** Suspends for the whole of a drag, and for `SUSPENSION_MS` after any other call. */
  suspendFollowing: (gesture: { isDragging: boolean }) => void;
}

export function useWordFollowing(cardHeight: number): WordFollowing {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const resumeAtMsRef = useRef(0);

  const revealWord = useCallback(
    (wordView: View) => {
      if (!contentRef.current || performance.now() < resumeAtMsRef.current) return;
      wordView.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = offsetRef.current;
        if (top >= offset && top + height <= offset + cardHeight) return;
        const y = Math.max(top - (cardHeight - height) * SPACE_ABOVE_FRACTION, 0);
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [cardHeight, isMotionReduced],
  );

  return {
    scrollViewRef,
    contentRef,
    revealWord,
    recordScroll(offset) {
      offsetRef.current = offset;
    },
    suspendFollowing({ isDragging }) {
      resumeAtMsRef.current = isDragging ? Infinity : performance.now() + SUSPENSION_MS;
    },
  };
}
