// One page of the feed. An ayah that is taller than the page scrolls inside it.
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatAyahKey, getAyahAtIndex, getAyahIndex } from '../../quran/ayah';
import { SPACING } from '../../theme/metrics';
import { AyahContent } from './AyahContent';
import { useWordFollowing } from './useWordFollowing';

/** Native paging stops at every card. A browser needs to be told to. */
const PAGING_STYLE = Platform.select<object>({
  web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' },
});

interface Props {
  /** The ayah's index in the whole Quran. */
  index: number;
  height: number;
  onDragChange: (isDragging: boolean) => void;
}

export const AyahCard = memo(function AyahCard({ index, height, onDragChange }: Props): ReactNode {
  const { language } = useTranslator();
  const query = useAyahsQuery(index, index, language);
  const isCurrent = usePlayerState((state) => getAyahIndex(state) === index);
  const loadedAyah = query.data?.[0] ?? null;
  // An off-screen card renders in interruptible slices, so a long ayah cannot stall a swipe.
  const deferredAyah = useDeferredValue(loadedAyah, null);
  const ayah = isCurrent ? loadedAyah : deferredAyah;
  const { scrollViewRef, contentRef, revealWord, recordScroll, suspendFollowing } =
    useWordFollowing(height);
  // Whether the content is taller than the card. Android nests the scrolling only then.
  const [isOverflowing, setIsOverflowing] = useState(false);

  function handleDragChange(isDragging: boolean): void {
    suspendFollowing({ isDragging });
    onDragChange(isDragging);
  }

  return (
    <View
      aria-hidden={!isCurrent}
      // Otherwise Fabric reparents the ScrollView when aria-hidden changes, which cancels a drag.
      collapsable={false}
      testID={`card-${formatAyahKey(getAyahAtIndex(index))}`}
      style={[{ height }, PAGING_STYLE]}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={isCurrent ? 0 : -1}
        nestedScrollEnabled={isOverflowing}
        // Without a bounce, iOS gives a swipe that begins at the card's end to the feed.
        bounces={false}
        overScrollMode="never"
        scrollsToTop={false}
        persistentScrollbar
        indicatorStyle="white"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => recordScroll(nativeEvent.contentOffset.y)}
        onTouchMove={() => suspendFollowing({ isDragging: false })}
        onScrollBeginDrag={() => handleDragChange(true)}
        onScrollEndDrag={() => handleDragChange(false)}
        onContentSizeChange={(_width, contentHeight) =>
          setIsOverflowing(contentHeight > height + 1)
        }
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { minHeight: height }]}>
          {ayah && <AyahContent ayah={ayah} onWordHighlighted={revealWord} />}
          {!ayah && isCurrent && <ContentFallback query={query} />}
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
});
