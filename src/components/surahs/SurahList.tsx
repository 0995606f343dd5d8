// The list of all surahs. Its parent must have a bounded height.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahCount } from '../../quran/ayah';
import { getSurahName } from '../../quran/surahs';
import { ContentFallback } from '../quran/ContentFallback';
import { useSurahsQuery } from '../quran/quranQueries';
import { NumberedList } from '../ui/NumberedList';

interface Props {
  currentSurah: number | null;
  onSelect: (surah: number) => void;
}

export function SurahList({ currentSurah, onSelect }: Props): ReactNode {
  const { t, language } = useTranslator();
  const surahsQuery = useSurahsQuery();
  if (!surahsQuery.data) return <ContentFallback query={surahsQuery} />;

  const rows = surahsQuery.data.map((surah) => {
    const title = getSurahName(surah, language);
    return {
      title,
      description: t('mushaf.ayahCount', { count: getAyahCount(surah.number) }),
      arabicLabel: title === surah.nameArabic ? undefined : surah.nameArabic,
    };
  });
  return (
    <NumberedList
      rows={rows}
      currentNumber={currentSurah}
      onSelect={onSelect}
      testIdPrefix="surah"
    />
  );
}
