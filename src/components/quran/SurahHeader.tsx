// The ornamental band with a surah's Arabic name.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';
import { FONT_FAMILIES } from '../../theme/fonts';
import { SPACING } from '../../theme/metrics';
import { Star } from '../ui/Star';
import { useSurahsQuery } from './quranQueries';

/** "Surah", which a printed Mushaf puts before the name whatever the reader's language. */
const ARABIC_TITLE_PREFIX = 'سورة';

interface Props {
  surah: number;
  /** The band's height, from which its text and ornaments are sized. */
  height: number;
  textColor: keyof Colors;
}

export function SurahHeader({ surah, height, textColor }: Props): ReactNode {
  const colors = useColors();
  const { data: surahs } = useSurahsQuery();
  const name = surahs?.[surah - 1]?.nameArabic;
  const starSize = Math.round(height * 0.45);
  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;

  return (
    <View
      testID={`surah-header-${surah}`}
      style={[styles.band, { height, borderRadius: height / 2, borderColor: colors.border }]}
    >
      <Star size={starSize} />
      {rule}
      {name ? (
        <Text
          role="heading"
          accessibilityLanguage="ar"
          allowFontScaling={false}
          style={[
            styles.name,
            { color: colors[textColor], fontSize: height * 0.52, lineHeight: height - 2 },
          ]}
        >
          {`${ARABIC_TITLE_PREFIX} ${name}`}
        </Text>
      ) : null}
      {rule}
      <Star size={starSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
  },
  rule: { flex: 1, height: 1, opacity: 0.5 },
  name: { fontFamily: FONT_FAMILIES.amiriBold, writingDirection: 'rtl' },
});
