// A virtualised list of rows numbered from 1 in stars. It opens at the current row.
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
const ROWS_ABOVE_CURRENT = 2;

interface NumberedRow {
  title: string;
  description: string;
  /** Drawn at the row's end. */
  arabicLabel?: string;
}

interface Props {
  rows: NumberedRow[];
  currentNumber: number | null;
  onSelect: (number: number) => void;
  /** A row's test id is `<testIdPrefix>-<number>`. */
  testIdPrefix: string;
}

export function NumberedList({ rows, currentNumber, onSelect, testIdPrefix }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(BASE_ROW_HEIGHT * Math.max(1, fontScale));

  function renderRow(row: NumberedRow, number: number) {
    const isCurrent = number === currentNumber;
    return (
      <Touchable
        accessibilityState={{ selected: isCurrent }}
        onPress={() => onSelect(number)}
        testID={`${testIdPrefix}-${number}`}
        style={[styles.row, { height: rowHeight, borderColor: colors.well }]}
      >
        <Star color={isCurrent ? 'accent' : 'border'} isFilled={isCurrent}>
          {number}
        </Star>
        <View style={styles.fill}>
          <Text
            variant="label"
            color={isCurrent ? 'accent' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {row.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {row.description}
          </Text>
        </View>
        {row.arabicLabel ? (
          <Text aria-hidden maxFontSizeMultiplier={1} style={styles.arabicLabel}>
            {row.arabicLabel}
          </Text>
        ) : null}
      </Touchable>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index + 1)}
      getItemLayout={(_rows, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialScrollIndex={Math.max(0, (currentNumber ?? 1) - 1 - ROWS_ABOVE_CURRENT)}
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
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    borderBottomWidth: 1,
  },
  arabicLabel: { fontFamily: FONT_FAMILIES.amiri, fontSize: 21, lineHeight: 40 },
});
