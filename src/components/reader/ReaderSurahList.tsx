// The readers' surah list, with the recent positions above it and each surah's audio beside it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { type AyahReference, formatAyahKey } from '../../quran/ayah';
import { useAppSelector } from '../../store/hooks';
import { selectRecentPositions } from '../../store/reading/readingPositionSlice';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { SPACING } from '../../theme/metrics';
import { SurahAudioButton } from '../audio/SurahAudioButton';
import { SurahList } from '../surahs/SurahList';
import { Text } from '../ui/Text';
import { MAX_CONTROL_FONT_SCALE, PillButton } from './PillButton';

interface Props {
  currentSurah: number;
  onSelect: (reference: AyahReference) => void;
}

interface PositionButtonProps extends Pick<Props, 'onSelect'> {
  position: AyahReference;
}

function PositionButton({ position, onSelect }: PositionButtonProps): ReactNode {
  const { formatNumber } = useTranslator();
  const surahName = useAppSelector((state) => selectSurahName(state, position.surah));

  return (
    <PillButton
      label={`${surahName} ${formatNumber(position.ayah)}`}
      onPress={() => onSelect(position)}
      testID={`recent-${formatAyahKey(position)}`}
    />
  );
}

export function ReaderSurahList({ currentSurah, onSelect }: Props): ReactNode {
  const { t } = useTranslator();
  const positions = useAppSelector(selectRecentPositions);
  const recentPositions = positions.length > 0 && (
    <View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {t('reader.recentPositions')}
      </Text>
      <View style={styles.positions}>
        {positions.map((position) => (
          <PositionButton key={formatAyahKey(position)} position={position} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );

  return (
    <SurahList
      currentSurah={currentSurah}
      header={recentPositions}
      renderAccessory={({ number, title }) => <SurahAudioButton surah={number} surahName={title} />}
      onSelect={(surah) => onSelect({ surah, ayah: 1 })}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
  positions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
