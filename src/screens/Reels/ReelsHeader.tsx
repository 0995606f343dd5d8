// The feed's title: the surah and the ayah, each opening its picker, above the reading status.
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import { GoalSummary } from '../../components/reader/GoalSummary';
import { ReaderSurahList } from '../../components/reader/ReaderSurahList';
import { ReadingStatus } from '../../components/reader/ReadingStatus';
import { Icon } from '../../components/ui/Icon';
import { ModalCard } from '../../components/ui/ModalCard';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { AyahReference } from '../../quran/ayah';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { jumpToAyah } from '../../store/reading/readingPositionThunks';
import { selectSurahName } from '../../store/surahs/surahsSlice';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AyahGrid } from './AyahGrid';

export const ReelsHeader = memo(function ReelsHeader(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t } = useTranslator();
  const surah = usePlayerState((state) => state.surah);
  const ayah = usePlayerState((state) => state.ayah);
  const surahName = useAppSelector((state) => selectSurahName(state, surah));
  // The open picker, with the ayah that it opened at, so that playback does not change its list.
  const [picker, setPicker] = useState<({ kind: 'surah' | 'ayah' } & AyahReference) | null>(null);
  const closePicker = () => setPicker(null);

  function openAyah(reference: AyahReference): void {
    dispatch(jumpToAyah(reference));
    closePicker();
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          accessibilityHint={t('reader.chooseSurah')}
          onPress={() => setPicker({ kind: 'surah', surah, ayah })}
          testID="surah-button"
          style={[styles.button, styles.shrink]}
        >
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={styles.shrink}>
            {surahName}
          </Text>
          <Icon name="caret-down" size={13} color="textMuted" />
        </Touchable>
        <Touchable
          accessibilityHint={t('reader.chooseAyah')}
          onPress={() => setPicker({ kind: 'ayah', surah, ayah })}
          testID="ayah-button"
        >
          <View style={[styles.button, styles.pill, { backgroundColor: colors.well }]}>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {t('reader.ayah', { ayah })}
            </Text>
            <Icon name="caret-down" size={11} color="textMuted" />
          </View>
        </Touchable>
      </View>
      <ReadingStatus />
      <GoalSummary />
      {picker?.kind === 'surah' && (
        <ModalCard title={t('reader.chooseSurah')} isScrollable={false} onClose={closePicker}>
          <ReaderSurahList currentSurah={picker.surah} onSelect={openAyah} />
        </ModalCard>
      )}
      {picker?.kind === 'ayah' && (
        <ModalCard
          title={t('reader.chooseAyah')}
          isScrollable={false}
          fitsContent
          onClose={closePicker}
        >
          <AyahGrid currentAyah={picker} onSelect={openAyah} />
        </ModalCard>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pill: { borderRadius: RADII.pill, paddingHorizontal: SPACING.md, paddingVertical: 5 },
  shrink: { flexShrink: 1 },
});
