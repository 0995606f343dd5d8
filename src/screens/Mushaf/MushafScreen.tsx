// The 604-page Madinah Mushaf.
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayer, usePlayerState } from '../../components/player/PlayerContext';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { useDivisionsQuery, usePageQuery } from '../../components/quran/quranQueries';
import { useReaderActions } from '../../components/reader/ReaderContext';
import { ReaderFrame } from '../../components/reader/ReaderFrame';
import { getAyahIndex } from '../../quran/ayah';
import { type Divisions, findDivisionNumber, getFirstAyah } from '../../quran/divisions';
import { useColors } from '../../theme/ColorsContext';
import { MushafHeader } from './MushafHeader';
import { PageSwiper } from './PageSwiper';
import { usePageLink } from './usePageLink';

interface ReaderProps {
  divisions: Divisions;
}

function MushafPages({ pageNumber, divisions }: ReaderProps & { pageNumber: number }): ReactNode {
  const player = usePlayer();
  const { recordInteraction } = useReaderActions();

  function turnToPage(nextPageNumber: number): void {
    player.seekToAyah(getFirstAyah(divisions.pages, nextPageNumber));
    recordInteraction();
  }

  return (
    <>
      <MushafHeader pageNumber={pageNumber} divisions={divisions} onTurnPage={turnToPage} />
      <PageSwiper pageNumber={pageNumber} onTurnPage={turnToPage} />
    </>
  );
}

function MushafReader({ divisions }: ReaderProps): ReactNode {
  const colors = useColors();
  const pageNumber = usePlayerState((state) =>
    findDivisionNumber(divisions.pages, getAyahIndex(state)),
  );
  const { data: page } = usePageQuery(pageNumber);
  const visibleAyahs = useMemo(() => page?.ayahs ?? [], [page]);
  usePageLink(divisions.pages);

  return (
    <ReaderFrame
      mode="mushaf"
      visibleAyahs={visibleAyahs}
      style={{ backgroundColor: colors.paper }}
    >
      <MushafPages pageNumber={pageNumber} divisions={divisions} />
    </ReaderFrame>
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
