// One printed line: a surah header, a basmala, or words spread across the page.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Basmala } from '../../components/quran/Basmala';
import { SurahHeader } from '../../components/quran/SurahHeader';
import type { AyahReference } from '../../quran/ayah';
import type { Page } from '../../quran/pages';
import { useColors } from '../../theme/ColorsContext';
import { AyahSpan } from './AyahSpan';
import type { PageMetrics } from './pageMetrics';

const HEADER_MARGIN = 2;

interface Props extends PageMetrics {
  line: Page['lines'][number];
  isEnabled: boolean;
  onPressAyah: (reference: AyahReference) => void;
}

export const PageLine = memo(function PageLine({
  line,
  fontSize,
  lineHeight,
  isEnabled,
  onPressAyah,
}: Props): ReactNode {
  const colors = useColors();

  if (line.type !== 'text') {
    return (
      <View style={[styles.headingLine, { height: lineHeight }]}>
        {line.type === 'header' ? (
          <SurahHeader surah={line.surah} height={lineHeight - 2 * HEADER_MARGIN} textColor="ink" />
        ) : (
          <Basmala
            surah={line.surah}
            fontSize={fontSize}
            color={colors.header}
            highlightColor={colors.ink}
          />
        )}
      </View>
    );
  }
  return (
    <View testID="mushaf-line" style={[styles.textLine, { height: lineHeight }]}>
      {line.spans.map((span, index) => (
        <AyahSpan
          key={span.ayah}
          span={span}
          fontSize={fontSize}
          isCentered={line.isCentered}
          hasLeadingGap={index > 0}
          isEnabled={isEnabled}
          onPress={onPressAyah}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  headingLine: { justifyContent: 'center' },
  textLine: { flexDirection: 'row', justifyContent: 'center' },
});
