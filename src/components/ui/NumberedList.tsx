// A virtualised list of rows numbered in stars. It opens at the current row.
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { FONT_FAMILIES } from '../../theme/fonts';
import { SPACING } from '../../theme/metrics';
import { Star } from './Star';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At a system font scale of 1. */
const BASE_ROW_HEIGHT = 66;
/** At this scale the longest name still fits one line of a 360 px screen. */
const MAX_FONT_SCALE = 1.4;
/** At a system font scale of 1. On a narrower screen the title needs the whole row. */
const MIN_WIDTH_FOR_ARABIC_LABEL = 375;
const ROWS_ABOVE_CURRENT = 2;

export interface NumberedRow {
  number: number;
  title: string;
  description: string;
  /** Drawn at the row's end. */
  arabicLabel?: string;
}

interface Props {
  rows: NumberedRow[];
  currentNumber: number | null;
  /** Draws a separate control after the row. */
  renderAccessory?: (row: NumberedRow) => ReactNode;
  onSelect: (number: number) => void;
  /** A row's test id is `<testIdPrefix>-<number>`. */
  testIdPrefix: string;
}

export function NumberedList({
  rows,
  currentNumber,
  renderAccessory,
  onSelect,
  testIdPrefix,
}: Props): ReactNode {
  const colors = useColors();
  const { fontScale, width } = useWindowDimensions();
  const rowScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const rowHeight = Math.round(BASE_ROW_HEIGHT * rowScale);
  const hasRoomForArabic = width >= MIN_WIDTH_FOR_ARABIC_LABEL * rowScale;
  const currentIndex = rows.findIndex(({ number }) => number === currentNumber);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  function renderRow(row: NumberedRow) {
    const isCurrent = row.number === currentNumber;
    return (
      <View style={[styles.row, { height: rowHeight, borderColor: colors.well }]}>
        <Touchable
          accessibilityState={{ selected: isCurrent }}
          onPress={() => onSelect(row.number)}
          testID={`${testIdPrefix}-${row.number}`}
          style={styles.button}
        >
          <Star color={isCurrent ? 'accent' : 'border'} isFilled={isCurrent}>
            {row.number}
          </Star>
          <View style={styles.fill}>
            <Text {...lineProps} variant="label" color={isCurrent ? 'accent' : 'text'}>
              {row.title}
            </Text>
            <Text {...lineProps} variant="caption" color="textMuted">
              {row.description}
            </Text>
          </View>
          {row.arabicLabel && hasRoomForArabic ? (
            <Text aria-hidden maxFontSizeMultiplier={1} style={styles.arabicLabel}>
              {row.arabicLabel}
            </Text>
          ) : null}
        </Touchable>
        {renderAccessory?.(row)}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ number }) => String(number)}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      testID={`${testIdPrefix}-list`}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    borderBottomWidth: 1,
  },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  arabicLabel: { fontFamily: FONT_FAMILIES.amiri, fontSize: 21, lineHeight: 40 },
});
