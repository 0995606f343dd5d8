// Lays the open page between its neighbours and turns it by swipe. The next page lies to the left.
import { type ReactNode, useCallback, useDeferredValue, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReaderActions } from '../../components/reader/ReaderContext';
import type { AyahReference } from '../../quran/ayah';
import { isValidPage, PAGE_COUNT } from '../../quran/pages';
import { MushafPage } from './MushafPage';
import type { Size } from './pageMetrics';

const TURN_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
/** A swipe turns the page if, at its release velocity, it would reach this fraction of the width. */
const TURN_THRESHOLD = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.15;

interface Props {
  pageNumber: number;
  onTurnPage: (pageNumber: number) => void;
}

interface PageSlotProps {
  pageNumber: number;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function getMountedPages(currentPage: number, deferredPage: number): number[] {
  const pages = new Set([currentPage, deferredPage - 1, deferredPage, deferredPage + 1]);
  return [...pages].filter(isValidPage).sort((first, second) => first - second);
}

function PageSlot({ pageNumber, position, width, children }: PageSlotProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - pageNumber) * width }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>;
}

export function PageSwiper({ pageNumber, onTurnPage }: Props): ReactNode {
  const { playFromText, setFingerDown } = useReaderActions();
  // The space for one page. Zero until it is measured.
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  // The page number at the centre of the screen. Fractional during a turn.
  const position = useSharedValue(pageNumber);
  // Playback can change `pageNumber` during a swipe, which must not add a second turn.
  const swipeStartPage = useSharedValue(pageNumber);
  // Neighbours mount and unmount in a later, low-priority render than the turn itself.
  const mountedPages = getMountedPages(pageNumber, useDeferredValue(pageNumber));

  useLayoutEffect(() => {
    const isJump = Math.abs(position.get() - pageNumber) >= 2;
    position.set(isJump ? pageNumber : withTiming(pageNumber, TURN_ANIMATION));
  }, [pageNumber, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => scheduleOnRN(setFingerDown, true))
    .onFinalize(() => scheduleOnRN(setFingerDown, false))
    .onStart(() => {
      swipeStartPage.set(pageNumber);
    })
    .onUpdate(({ translationX }) => {
      position.set(clamp(swipeStartPage.get() + translationX / size.width, 1, PAGE_COUNT));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / size.width;
      const isTurn = isCompleted && Math.abs(distance) > TURN_THRESHOLD;
      const targetPage = isTurn
        ? clamp(swipeStartPage.get() + Math.sign(distance), 1, PAGE_COUNT)
        : pageNumber;
      position.set(withTiming(targetPage, TURN_ANIMATION));
      if (targetPage !== pageNumber) scheduleOnRN(onTurnPage, targetPage);
    });

  const handleAyahPress = useCallback(
    (reference: AyahReference) => {
      const isTurning = !Number.isInteger(position.get());
      if (!isTurning) playFromText(reference);
    },
    [playFromText, position],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        testID="mushaf-pages"
        style={styles.viewport}
      >
        {size.width > 0 &&
          mountedPages.map((number) => (
            <PageSlot key={number} pageNumber={number} position={position} width={size.width}>
              <MushafPage
                pageNumber={number}
                isCurrent={number === pageNumber}
                size={size}
                onPressAyah={handleAyahPress}
              />
            </PageSlot>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
