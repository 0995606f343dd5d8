// A Quranic azkar item, with the text and translation of the bundled content.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { QuranItem } from '../../azkar/items';
import { getPassage } from '../../azkar/passage';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { QuranText } from '../../components/quran/QuranText';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type Ayah, formatAyahMedallion } from '../../quran/ayahText';
import { formatEditionCredit } from '../../quran/credits';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { useColors } from '../../theme/ColorsContext';
import { Meaning } from './Meaning';
import { Transliteration } from './Transliteration';
import { useTextSizes } from './useTextSizes';

interface Props {
  item: QuranItem;
  /** Drawn between the text to recite and its translation. */
  counter: ReactNode;
}

function joinWords({ words }: Ayah, spelling: 'arabic' | 'transliteration'): string {
  return words.map((word) => word[spelling]).join(' ');
}

export function QuranPassage({ item, counter }: Props): ReactNode {
  const colors = useColors();
  const fontSize = useTextSizes().arabicFontSize;
  const { t, language } = useTranslator();
  const surahName = useAppSelector((state) => selectSurahName(state, item.surah));
  const { getContentDatabase } = useServices();
  const query = useQuery({
    queryKey: ['passage', item.surah, item.ayah, language],
    queryFn: async () => getPassage(await getContentDatabase(), item.surah, item.ayah, language),
  });

  if (!query.data) return <ContentFallback query={query} />;

  const { basmala, ayahs } = query.data;
  const edition = ayahs[0]?.translation;
  // An edition can repeat one passage for several ayahs.
  const translationLines = new Set(ayahs.map((ayah) => ayah.translation?.text));
  return (
    <>
      <Text role="heading" variant="heading" isCentered>
        {item.id === 'ayatAlKursi' ? t('azkar.ayatAlKursi') : surahName}
      </Text>
      {basmala && (
        <QuranText accessibilityLanguage="ar" fontSize={fontSize} color={colors.accent}>
          {joinWords(basmala, 'arabic')}
        </QuranText>
      )}
      <QuranText accessibilityLanguage="ar" fontSize={fontSize} color={colors.text}>
        {ayahs
          .map((ayah) => `${joinWords(ayah, 'arabic')}\u00a0${formatAyahMedallion(ayah.ayah)}`)
          .join(' ')}
      </QuranText>
      <Transliteration>
        {[...(basmala ? [basmala] : []), ...ayahs]
          .map((ayah) => joinWords(ayah, 'transliteration'))
          .join('\n')}
      </Transliteration>
      {counter}
      {edition && (
        <Meaning
          label={
            edition.isFallback
              ? t('reader.fallbackTranslation')
              : t('reader.translator', { name: formatEditionCredit(edition) })
          }
          text={[...translationLines].join('\n')}
        />
      )}
    </>
  );
}
