// The vertical feed: one ayah a card, with the recited word highlighted.
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerState } from '../../components/player/PlayerContext';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { ReaderFrame } from '../../components/reader/ReaderFrame';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahIndex } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';
import { AyahPager } from './AyahPager';
import { FeedHint } from './FeedHint';
import { FeedLink } from './FeedLink';
import { ReelsHeader } from './ReelsHeader';

function Feed(): ReactNode {
  const insets = useSafeAreaInsets();
  const { language } = useTranslator();
  const index = usePlayerState(getAyahIndex);
  const { data: ayahs } = useAyahsQuery(index, index, language);
  const visibleAyahs = useMemo(
    () => (ayahs ?? []).map(({ key, words }) => ({ key, wordCount: words.length })),
    [ayahs],
  );

  return (
    <>
      <ReaderFrame mode="reels" visibleAyahs={visibleAyahs} style={{ paddingTop: insets.top }}>
        <ReelsHeader />
        <AyahPager />
        <FeedHint />
      </ReaderFrame>
      {/* After the frame, so that a link applies once the stored position has. */}
      <FeedLink />
    </>
  );
}

export function ReelsScreen(): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();

  return (
    <LinearGradient
      colors={[colors.gradientTop, colors.gradientBottom]}
      testID="screen-Reels"
      style={styles.fill}
    >
      {isFocused && <Feed />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
