// A surah's ayah numbers in stars, opened at the current one.
import { type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Star } from '../../components/ui/Star';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type AyahReference, getAyahCount } from '../../quran/ayah';
import { SPACING } from '../../theme/metrics';

const COLUMN_COUNT = 5;
const ROW_HEIGHT = 58;
const STAR_SIZE = 48;
/** No phone shows more rows than this at once. */
const MAX_VISIBLE_ROW_COUNT = 14;
const ROW_COUNT_ABOVE_CURRENT = 2;

interface Props {
  currentAyah: AyahReference;
  onSelect: (reference: AyahReference) => void;
}

export function AyahGrid({ currentAyah, onSelect }: Props): ReactNode {
  const { t } = useTranslator();
  const { surah } = currentAyah;
  const ayahs = Array.from({ length: getAyahCount(surah) }, (_item, index) => index + 1);
  const currentRow = Math.floor((currentAyah.ayah - 1) / COLUMN_COUNT);
  const listRef = useRef<FlatList<number>>(null);

  // `initialScrollIndex` would leave the earlier rows blank in a list too short to scroll.
  function scrollToCurrentRow(): void {
    const offset = Math.max(currentRow - ROW_COUNT_ABOVE_CURRENT, 0) * ROW_HEIGHT;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={ayahs}
      numColumns={COLUMN_COUNT}
      keyExtractor={String}
      getItemLayout={(_data, row) => ({ index: row, length: ROW_HEIGHT, offset: ROW_HEIGHT * row })}
      initialNumToRender={MAX_VISIBLE_ROW_COUNT}
      onContentSizeChange={scrollToCurrentRow}
      contentContainerStyle={styles.grid}
      testID="ayah-grid"
      renderItem={({ item: ayah }) => {
        const isCurrent = ayah === currentAyah.ayah;
        return (
          <Touchable
            aria-label={t('reader.ayah', { ayah })}
            onPress={() => onSelect({ surah, ayah })}
            testID={`ayah-${ayah}`}
            style={styles.cell}
          >
            <Star size={STAR_SIZE} color={isCurrent ? 'accent' : 'border'} isFilled={isCurrent}>
              {ayah}
            </Star>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md },
  cell: { width: `${100 / COLUMN_COUNT}%`, height: ROW_HEIGHT, alignItems: 'center' },
});
