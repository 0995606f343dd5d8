// The 604-page Madinah Mushaf.
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayer } from '../../components/player/PlayerContext';
import { PlayerSheet } from '../../components/player/PlayerSheet';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { useDivisionsQuery, usePageQuery } from '../../components/quran/quranQueries';
import { useReadingSession } from '../../components/reader/useReadingSession';
import type { AyahReference } from '../../quran/ayah';
import { type Divisions, getFirstAyah } from '../../quran/divisions';
import { useColors } from '../../theme/ColorsContext';
import { MushafHeader } from './MushafHeader';
import { PageSwiper } from './PageSwiper';
import { useCurrentPage } from './useCurrentPage';

function MushafReader({ divisions }: { divisions: Divisions }): ReactNode {
  const colors = useColors();
  const player = usePlayer();
  const pageNumber = useCurrentPage(divisions.pages);
  const { data: page } = usePageQuery(pageNumber);
  const visibleAyahs = useMemo(() => page?.ayahs ?? [], [page]);
  const { recordInteraction, interactionProps } = useReadingSession('mushaf', visibleAyahs);

  function openAyah(reference: AyahReference): void {
    player.seekToAyah(reference);
    recordInteraction();
  }

  const playAyah = useCallback(
    (reference: AyahReference) => {
      player.playFrom(reference);
      recordInteraction();
    },
    [player, recordInteraction],
  );

  return (
    <View {...interactionProps} style={[styles.fill, { backgroundColor: colors.paper }]}>
      <MushafHeader pageNumber={pageNumber} divisions={divisions} onOpenAyah={openAyah} />
      <PageSwiper
        pageNumber={pageNumber}
        onTurnPage={(nextPage) => openAyah(getFirstAyah(divisions.pages, nextPage))}
        onPressAyah={playAyah}
      />
      <PlayerSheet onInteraction={recordInteraction} />
    </View>
  );
}

export function MushafScreen(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const divisionsQuery = useDivisionsQuery();
  const divisions = divisionsQuery.data;

  return (
    <View
      testID="screen-Mushaf"
      style={[styles.fill, { backgroundColor: colors.header, paddingTop: insets.top }]}
    >
      {isFocused &&
        (divisions ? (
          <MushafReader divisions={divisions} />
        ) : (
          <ContentFallback query={divisionsQuery} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
