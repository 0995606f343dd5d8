// The list of all surahs, under a filter. Its parent must have a bounded height.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahCount, SURAH_COUNT } from '../../quran/ayah';
import { getSurahName } from '../../quran/surahs';
import { useAppSelector } from '../../store/hooks';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { SPACING } from '../../theme/metrics';
import { ContentFallback } from '../quran/ContentFallback';
import { useSurahsQuery } from '../quran/quranQueries';
import { NumberedList, type NumberedRow } from '../ui/NumberedList';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { filterSurahs } from './surahFilter';

/** The filter's placeholder shows this surah's name and number. */
const EXAMPLE_SURAH = 36;

interface Props {
  currentSurah: number | null;
  /** Drawn between the filter and the list while the filter is empty. */
  header?: ReactNode;
  renderAccessory?: (row: NumberedRow) => ReactNode;
  onSelect: (surah: number) => void;
}

export function SurahList({ currentSurah, header, renderAccessory, onSelect }: Props): ReactNode {
  const { t, language, formatNumber } = useTranslator();
  const surahsQuery = useSurahsQuery();
  const exampleName = useAppSelector((state) => selectSurahName(state, EXAMPLE_SURAH));
  // The text in the filter.
  const [filterText, setFilterText] = useState('');
  if (!surahsQuery.data) return <ContentFallback query={surahsQuery} />;

  const isFiltered = filterText.trim() !== '';
  const rows = filterSurahs(surahsQuery.data, filterText).map((surah) => {
    const title = getSurahName(surah, language);
    return {
      number: surah.number,
      title,
      description: t('mushaf.ayahCount', { count: getAyahCount(surah.number) }),
      arabicLabel: title === surah.nameArabic ? undefined : surah.nameArabic,
    };
  });

  function selectBestMatch(): void {
    if (isFiltered && rows[0]) onSelect(rows[0].number);
  }

  return (
    <>
      <View style={styles.header}>
        <TextField
          label={t('reader.surahFilter')}
          placeholder={`${exampleName} · ${formatNumber(EXAMPLE_SURAH)}`}
          value={filterText}
          onChangeText={setFilterText}
          onSubmitEditing={selectBestMatch}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="go"
          testID="surah-filter"
        />
        {!isFiltered && header}
        {rows.length === 0 && (
          <Text color="textMuted" isCentered aria-live="polite">
            {t('reader.noSurahMatch', { first: 1, last: SURAH_COUNT })}
          </Text>
        )}
      </View>
      <NumberedList
        // Each result opens at its best match.
        key={filterText}
        rows={rows}
        currentNumber={isFiltered ? null : currentSurah}
        renderAccessory={renderAccessory}
        onSelect={onSelect}
        testIdPrefix="surah"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
