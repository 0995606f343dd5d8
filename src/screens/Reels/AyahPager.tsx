// The swipeable list of all 6,236 cards, kept in step with the player.
import { memo, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { usePlayer } from '../../components/player/PlayerContext';
import { getAyahAtIndex, getAyahIndex, TOTAL_AYAH_COUNT } from '../../quran/ayah';
import { AyahCard } from './AyahCard';
import { createPagerController, type PagerController } from './pagerController';

const AYAH_INDICES = Array.from({ length: TOTAL_AYAH_COUNT }, (_item, index) => index);

interface Props {
  onInteraction: () => void;
}

interface CardListProps extends Props {
  cardHeight: number;
  onJump: () => void;
}

/** Opens at the player's ayah. It must be remounted when `cardHeight` changes and on `onJump`. */
function CardList({ cardHeight, onJump, onInteraction }: CardListProps): ReactNode {
  const player = usePlayer();
  const isMotionReduced = useReducedMotion();
  // The card that this list opened at.
  const [initialIndex] = useState(() => getAyahIndex(player.getState()));
  const listRef = useRef<SwiperFlatList>(null);
  const controllerRef = useRef<PagerController>(null);

  useEffect(() => {
    const controller = createPagerController({
      initialIndex,
      scrollToIndex: (index) =>
        listRef.current?.scrollToIndex({ index, animated: !isMotionReduced }),
      onJump,
      onSwipe(index) {
        player.seekToAyah(getAyahAtIndex(index));
        onInteraction();
      },
    });
    const followPlayer = () => controller.requestIndex(getAyahIndex(player.getState()));
    const removeListener = player.addStateListener(followPlayer);
    controllerRef.current = controller;
    followPlayer();
    return () => {
      controllerRef.current = null;
      removeListener();
      controller.cancelTimer();
    };
  }, [initialIndex, isMotionReduced, onInteraction, onJump, player]);

  const setDragging = useCallback(
    (isDragging: boolean) => controllerRef.current?.setDragging(isDragging),
    [],
  );
  const cardProps = useMemo(
    () => ({
      renderItem: ({ index }: { index: number }) => (
        <AyahCard index={index} height={cardHeight} onDragChange={setDragging} />
      ),
      getItemLayout: (_data: unknown, index: number) => ({
        index,
        length: cardHeight,
        offset: cardHeight * index,
      }),
    }),
    [cardHeight, setDragging],
  );
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    // iOS scrolls beyond both ends while it bounces.
    const position = Math.max(nativeEvent.contentOffset.y / cardHeight, 0);
    controllerRef.current?.recordScroll(Math.min(position, TOTAL_AYAH_COUNT - 1));
  };

  return (
    <View
      onTouchStart={() => controllerRef.current?.setTouching(true)}
      onTouchEnd={() => controllerRef.current?.setTouching(false)}
      onTouchCancel={() => controllerRef.current?.setTouching(false)}
      style={[styles.list, { height: cardHeight }]}
    >
      <SwiperFlatList
        {...cardProps}
        ref={listRef}
        vertical
        data={AYAH_INDICES}
        index={initialIndex}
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

export const AyahPager = memo(function AyahPager({ onInteraction }: Props): ReactNode {
  // The measured height between the header and the player sheet.
  const [cardHeight, setCardHeight] = useState(0);
  // Increases on each jump, to remount the list.
  const [jumpCount, setJumpCount] = useState(0);
  const handleJump = useCallback(() => setJumpCount((count) => count + 1), []);

  return (
    <View
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      style={styles.pager}
    >
      {cardHeight > 0 && (
        <CardList
          key={`${cardHeight}-${jumpCount}`}
          cardHeight={cardHeight}
          onJump={handleJump}
          onInteraction={onInteraction}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  list: { position: 'absolute', width: '100%' },
});
