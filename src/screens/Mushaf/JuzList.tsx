// The list of the 30 juz, each with the surah and page on which it begins.
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { NumberedList } from '../../components/ui/NumberedList';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type AyahReference, getAyahAtIndex, getAyahIndex } from '../../quran/ayah';
import { type Divisions, findDivisionNumber, getFirstAyah } from '../../quran/divisions';
import { useAppSelector } from '../../store/hooks';
import { selectSurahName } from '../../store/surahs/surahsSlice';

interface Props {
  currentAyah: AyahReference;
  divisions: Divisions;
  onSelect: (reference: AyahReference) => void;
}

export function JuzList({ currentAyah, divisions, onSelect }: Props): ReactNode {
  const { t } = useTranslator();
  const surahNames = useAppSelector(
    (state) =>
      divisions.juz.map((ayahIndex) => selectSurahName(state, getAyahAtIndex(ayahIndex).surah)),
    shallowEqual,
  );
  const rows = divisions.juz.map((ayahIndex, index) => ({
    number: index + 1,
    title: t('mushaf.juz', { juz: index + 1 }),
    description: t('mushaf.juzStart', {
      surah: surahNames[index] ?? '',
      page: findDivisionNumber(divisions.pages, ayahIndex),
    }),
  }));

  return (
    <NumberedList
      rows={rows}
      currentNumber={findDivisionNumber(divisions.juz, getAyahIndex(currentAyah))}
      onSelect={(juz) => onSelect(getFirstAyah(divisions.juz, juz))}
      testIdPrefix="juz"
    />
  );
}
