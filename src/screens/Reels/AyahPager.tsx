// The swipeable list of cards, kept in step with the player.
import {
  memo,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { usePlayer } from '../../components/player/PlayerContext';
import { useReaderActions } from '../../components/reader/ReaderContext';
import { getAyahAtIndex, getAyahIndex } from '../../quran/ayah';
import { AyahCard } from './AyahCard';
import { getCardRange } from './cardRange';
import { createPagerController, type PagerController } from './pagerController';

/** Android sends no `onScrollEndDrag` for a drag that the system cancels. */
const DRAG_TIMEOUT_MS = Platform.select({ android: 5000 });
/**
 * The list mounts no second card before its first scroll event, and iOS sends none for
 * `contentOffset`. Scrolling to correct this one pixel sends one.
 */
const INITIAL_OFFSET_ERROR = StyleSheet.hairlineWidth;

interface CardListProps {
  cardHeight: number;
  onRemount: () => void;
}

/** Opens at the player's ayah. It must be remounted when `cardHeight` changes and on `onRemount`. */
function CardList({ cardHeight, onRemount }: CardListProps): ReactNode {
  const player = usePlayer();
  const { recordInteraction, setFingerDown } = useReaderActions();
  const isMotionReduced = useReducedMotion();
  // The card that this list opened at.
  const [initialIndex] = useState(() => getAyahIndex(player.getState()));
  // The card that last filled the screen.
  const [arrivedIndex, setArrivedIndex] = useState(initialIndex);
  const listRef = useRef<SwiperFlatList>(null);
  const controllerRef = useRef<PagerController>(null);
  const { firstIndex, lastIndex } = getCardRange(initialIndex);

  useLayoutEffect(() => {
    const scrollToCard = (index: number, animated: boolean) =>
      listRef.current?.scrollToIndex({ index: index - firstIndex, animated });
    const controller = createPagerController({
      initialIndex,
      dragTimeoutMs: DRAG_TIMEOUT_MS,
      scrollToIndex: (index) => scrollToCard(index, !isMotionReduced),
      onRemount,
      onSwipe(index) {
        player.seekToAyah(getAyahAtIndex(index));
        recordInteraction();
      },
      onArrive: setArrivedIndex,
      onFingerChange: setFingerDown,
    });
    const followPlayer = () => controller.requestIndex(getAyahIndex(player.getState()));
    const removeListener = player.addStateListener(followPlayer);
    controllerRef.current = controller;
    // Corrects `INITIAL_OFFSET_ERROR`.
    scrollToCard(initialIndex, false);
    followPlayer();
    return () => {
      controllerRef.current = null;
      removeListener();
      controller.cancelTimers();
      setFingerDown(false);
    };
  }, [
    firstIndex,
    initialIndex,
    isMotionReduced,
    onRemount,
    player,
    recordInteraction,
    setFingerDown,
  ]);

  const setDragging = useCallback(
    (isDragging: boolean) => controllerRef.current?.setDragging(isDragging),
    [],
  );
  const layoutProps = useMemo(
    () => ({
      data: Array.from({ length: lastIndex - firstIndex + 1 }, (_item, row) => firstIndex + row),
      index: initialIndex - firstIndex,
      // With `index` alone, the list would draw one frame at offset 0.
      contentOffset: { x: 0, y: (initialIndex - firstIndex) * cardHeight + INITIAL_OFFSET_ERROR },
      getItemLayout: (_data: unknown, row: number) => ({
        index: row,
        length: cardHeight,
        offset: cardHeight * row,
      }),
    }),
    [cardHeight, firstIndex, initialIndex, lastIndex],
  );
  const renderCard = ({ item: index }: { item: number }) => (
    <AyahCard
      index={index}
      height={cardHeight}
      hasArrived={index === arrivedIndex}
      onDragChange={setDragging}
    />
  );
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    // iOS scrolls beyond both ends while it bounces.
    const position = firstIndex + Math.max(nativeEvent.contentOffset.y / cardHeight, 0);
    controllerRef.current?.recordScroll(Math.min(position, lastIndex));
  };

  return (
    <View
      onTouchStart={() => controllerRef.current?.setTouching(true)}
      onTouchEnd={() => controllerRef.current?.setTouching(false)}
      onTouchCancel={() => controllerRef.current?.setTouching(false)}
      style={[styles.list, { height: cardHeight }]}
    >
      <SwiperFlatList
        {...layoutProps}
        ref={listRef}
        vertical
        renderItem={renderCard}
        windowSize={5}
        maxToRenderPerBatch={1}
        scrollsToTop={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onScrollBeginDrag={() => setDragging(true)}
        onScrollEndDrag={() => setDragging(false)}
        e2eID="feed"
      />
    </View>
  );
}

export const AyahPager = memo(function AyahPager(): ReactNode {
  // The measured height between the header and the player sheet.
  const [cardHeight, setCardHeight] = useState(0);
  // Increases on a jump, and when the list nears an edge of its range.
  const [remountCount, setRemountCount] = useState(0);
  const remountList = useCallback(() => setRemountCount((count) => count + 1), []);

  return (
    <View
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      style={styles.pager}
    >
      {cardHeight > 0 && (
        <CardList
          key={`${cardHeight}-${remountCount}`}
          cardHeight={cardHeight}
          onRemount={remountList}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  list: { position: 'absolute', width: '100%' },
});
