// One page of the feed.
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { Platform, View } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatAyahKey, getAyahAtIndex, getAyahIndex } from '../../quran/ayah';
import { AyahContent } from './AyahContent';
import { CardContext } from './CardPane';

/** Native paging stops at every card. A browser needs to be told to. */
const PAGING_STYLE = Platform.select<object>({
  web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' },
});

interface Props {
  /** The ayah's index in the whole Quran. */
  index: number;
  height: number;
  /** True for the card that last filled the screen. The player can already be on another. */
  hasArrived: boolean;
  onDragChange: (isDragging: boolean) => void;
}

export const AyahCard = memo(function AyahCard({
  index,
  height,
  hasArrived,
  onDragChange,
}: Props): ReactNode {
  const { language } = useTranslator();
  const query = useAyahsQuery(index, index, language);
  const isCurrent = usePlayerState((state) => getAyahIndex(state) === index);
  const loadedAyah = query.data?.[0] ?? null;
  // An off-screen card renders in interruptible slices, so a long ayah cannot stall a swipe.
  const deferredAyah = useDeferredValue(loadedAyah, null);
  const ayah = isCurrent ? loadedAyah : deferredAyah;
  const cardState = useMemo(
    () => ({ isOnScreen: isCurrent || hasArrived, onDragChange }),
    [hasArrived, isCurrent, onDragChange],
  );

  return (
    <View
      aria-hidden={!isCurrent}
      // Otherwise Fabric reparents the scroll views when aria-hidden changes, which cancels a drag.
      collapsable={false}
      testID={`card-${formatAyahKey(getAyahAtIndex(index))}`}
      style={[{ height }, PAGING_STYLE]}
    >
      <CardContext value={cardState}>
        {ayah && <AyahContent ayah={ayah} cardHeight={height} />}
      </CardContext>
      {!ayah && isCurrent && <ContentFallback query={query} />}
    </View>
  );
});
