// The vertical feed: one ayah a card, with the recited word highlighted.
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayerState } from '../../components/player/PlayerContext';
import { PlayerSheet } from '../../components/player/PlayerSheet';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { useReadingSession } from '../../components/reader/useReadingSession';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahIndex } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';
import { AyahPager } from './AyahPager';
import { ReelsHeader } from './ReelsHeader';
import { useFeedPosition } from './useFeedPosition';

function Feed(): ReactNode {
  const insets = useSafeAreaInsets();
  const { language } = useTranslator();
  useFeedPosition();
  const index = usePlayerState(getAyahIndex);
  const { data: ayahs } = useAyahsQuery(index, index, language);
  const visibleAyahs = useMemo(
    () => (ayahs ?? []).map(({ key, words }) => ({ key, wordCount: words.length })),
    [ayahs],
  );
  const { recordInteraction, interactionProps } = useReadingSession('reels', visibleAyahs);

  return (
    <View {...interactionProps} style={[styles.fill, { paddingTop: insets.top }]}>
      <ReelsHeader onInteraction={recordInteraction} />
      <AyahPager onInteraction={recordInteraction} />
      <PlayerSheet onInteraction={recordInteraction} />
    </View>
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
