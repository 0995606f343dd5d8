// One page in its frame. It scrolls vertically where the screen is too short for 15 lines.
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { ContentFallback } from '../../components/quran/ContentFallback';
import { usePageQuery } from '../../components/quran/quranQueries';
import type { AyahReference } from '../../quran/ayah';
import type { Page } from '../../quran/pages';
import { useColors } from '../../theme/ColorsContext';
import { PageLine } from './PageLine';
import { FRAME, getPageMetrics, type Size } from './pageMetrics';
import { useLineFollowing } from './useLineFollowing';

interface Props {
  pageNumber: number;
  /** False for the off-screen neighbours of the open page. */
  isCurrent: boolean;
  size: Size;
  onPressAyah: (reference: AyahReference) => void;
}

function FramedPage({ page, isCurrent, size, onPressAyah }: Props & { page: Page }): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const metrics = getPageMetrics(size, page, fontScale);
  // Changing it renders every line again, so it waits until after the turn's first frame.
  const isEnabled = useDeferredValue(isCurrent);
  const scrollRef = useLineFollowing(page, metrics.lineHeight, size.height);

  return (
    // React Native's ScrollView, unlike its View, ignores aria-hidden.
    <View aria-hidden={!isCurrent} collapsable={false} style={styles.viewport}>
      <ScrollView
        ref={scrollRef}
        scrollEnabled={isCurrent}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.fill}
      >
        <View
          testID={`mushaf-page-${page.number}`}
          style={[styles.frame, { direction: 'rtl', borderColor: colors.border }]}
        >
          {page.lines.map((line, index) => (
            <PageLine
              key={index}
              line={line}
              {...metrics}
              isEnabled={isEnabled}
              onPressAyah={onPressAyah}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

export const MushafPage = memo(function MushafPage(props: Props): ReactNode {
  const colors = useColors();
  const pageQuery = usePageQuery(props.pageNumber);
  // A neighbour renders at low priority, so that it delays neither a jump nor a turn.
  const deferredPage = useDeferredValue(pageQuery.data ?? null, null);
  const page = props.isCurrent ? pageQuery.data : deferredPage;

  if (page) return <FramedPage {...props} page={page} />;
  if (!props.isCurrent) return null;
  return (
    <View style={[styles.fill, pageQuery.isError && { backgroundColor: colors.sheet }]}>
      <ContentFallback query={pageQuery} />
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  fill: { flexGrow: 1 },
  frame: { ...FRAME, flexGrow: 1, justifyContent: 'center', borderRadius: 14 },
});
