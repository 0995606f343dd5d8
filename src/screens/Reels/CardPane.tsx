// A part of a card that scrolls by itself when the card is too short for it.
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/ui/Icon';
import { SPACING } from '../../theme/metrics';
import { floorToLines } from './cardLayout';
import { createWordFollower } from './wordFollower';

/** Less hidden content than this is only the spacing of a line. */
const OVERFLOW_TOLERANCE = 3;

interface CardState {
  isOnScreen: boolean;
  /** Also called with true on each scroll event of a drag. */
  onDragChange?: (isDragging: boolean) => void;
}

/** A context, so that a change of card redraws the panes and none of their words. */
export const CardContext = createContext<CardState>({ isOnScreen: false });

/** Scrolls a word into view. Without `isForced`, it respects where the user has scrolled to. */
type RevealWord = (wordView: Pick<View, 'measureLayout'>, isForced: boolean) => void;

export const RevealWordContext = createContext<RevealWord | null>(null);

interface Props {
  /** A pane that overflows shows a whole number of such lines. */
  lineHeight: number;
  /** How the pane shares the card's height. */
  style: Pick<ViewStyle, 'flexShrink' | 'maxHeight'>;
  testID: string;
  children: ReactNode;
}

export function CardPane({ lineHeight, style, testID, children }: Props): ReactNode {
  const { isOnScreen, onDragChange } = useContext(CardContext);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isDraggingRef = useRef(false);
  const [follower] = useState(createWordFollower);
  // The measured heights of the pane and of its content.
  const [paneHeight, setPaneHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Whether the pane is scrolled to its end.
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isOverflowing = contentHeight > paneHeight + OVERFLOW_TOLERANCE;
  const linesHeight = floorToLines(paneHeight + OVERFLOW_TOLERANCE, lineHeight);
  const viewportHeight = Math.min(linesHeight, paneHeight);
  const marginBottom = isOverflowing ? paneHeight - viewportHeight : 0;

  const revealWord = useCallback<RevealWord>(
    (wordView, isForced) => {
      if (!contentRef.current || isDraggingRef.current) return;
      wordView.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = follower.followWord({ top, height }, viewportHeight, isForced);
        if (y !== null) scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [follower, isMotionReduced, viewportHeight],
  );

  // A change renders every word again, so it must not delay a swipe.
  const deferredRevealWord = useDeferredValue(isOverflowing ? revealWord : null);

  useEffect(() => {
    if (isOnScreen || !isOverflowing) return;
    isDraggingRef.current = false;
    follower.resetOffset();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [follower, isOnScreen, isOverflowing]);

  function setDragging(isDragging: boolean): void {
    isDraggingRef.current = isDragging;
    onDragChange?.(isDragging);
  }

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    follower.recordScroll(offset);
    setIsAtEnd(offset + viewportHeight + OVERFLOW_TOLERANCE >= contentHeight);
    if (isDraggingRef.current) onDragChange?.(true);
  };

  return (
    <View onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)} style={style}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={isOnScreen ? 0 : -1}
        nestedScrollEnabled={isOverflowing}
        // Without a bounce, iOS gives a swipe that begins at the pane's end to the feed.
        bounces={false}
        overScrollMode="never"
        scrollsToTop={false}
        indicatorStyle="white"
        scrollEventThrottle={50}
        onScroll={handleScroll}
        // Android sends no `onScrollEndDrag` for a drag that the system cancels.
        onTouchStart={() => (isDraggingRef.current = false)}
        onScrollBeginDrag={() => setDragging(true)}
        onScrollEndDrag={() => setDragging(false)}
        onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
        testID={testID}
        style={{ marginBottom }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealWordContext value={deferredRevealWord}>{children}</RevealWordContext>
        </View>
      </ScrollView>
      {isOverflowing && !isAtEnd && (
        <View style={[styles.overflowMark, { marginBottom }]}>
          <Icon name="chevron-down" size={SPACING.lg} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  // In the margin, clear of the text.
  overflowMark: { position: 'absolute', end: 1, bottom: 0, pointerEvents: 'none' },
});
