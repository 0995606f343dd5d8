// The rounded sheet of playback controls under both readers.
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getNextAyah, getPreviousAyah } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { DirectionView } from '../ui/DirectionView';
import { IconButton } from '../ui/IconButton';
import { PlayButton } from './PlayButton';
import { usePlayer, usePlayerState } from './PlayerContext';
import { ReciterPicker } from './ReciterPicker';
import { SeekBar } from './SeekBar';
import { SpeedButton } from './SpeedButton';

interface Props {
  /** Called on each playback command, because a screen reader's actions send no touch. */
  onInteraction: () => void;
}

export const PlayerSheet = memo(function PlayerSheet({ onInteraction }: Props): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const player = usePlayer();
  const isFirstAyah = usePlayerState((state) => getPreviousAyah(state) === null);
  const isLastAyah = usePlayerState((state) => getNextAyah(state) === null);
  // Whether the list of reciters is shown.
  const [isReciterPickerOpen, setIsReciterPickerOpen] = useState(false);

  function stepAyah(direction: 'next' | 'previous'): void {
    const state = player.getState();
    const reference = direction === 'next' ? getNextAyah(state) : getPreviousAyah(state);
    if (reference) player.seekToAyah(reference);
    onInteraction();
  }

  // Media controls run left to right in every language, on both iOS and Android.
  return (
    <DirectionView isRightToLeft={false} style={[styles.sheet, { backgroundColor: colors.sheet }]}>
      <SeekBar onStep={stepAyah} onInteraction={onInteraction} />
      <View style={styles.controls}>
        <View style={styles.side}>
          <SpeedButton />
        </View>
        <View style={styles.transport}>
          <IconButton
            icon="play-skip-back-outline"
            label={t('reader.previousAyah')}
            isDisabled={isFirstAyah}
            onPress={() => stepAyah('previous')}
            testID="previous-ayah"
          />
          <PlayButton onInteraction={onInteraction} />
          <IconButton
            icon="play-skip-forward-outline"
            label={t('reader.nextAyah')}
            isDisabled={isLastAyah}
            onPress={() => stepAyah('next')}
            testID="next-ayah"
          />
        </View>
        <View style={styles.side}>
          <IconButton
            icon="headset-outline"
            label={t('reader.reciter')}
            onPress={() => setIsReciterPickerOpen(true)}
            testID="reciter-button"
          />
        </View>
      </View>
      {isReciterPickerOpen && <ReciterPicker onClose={() => setIsReciterPickerOpen(false)} />}
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  sheet: {
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  transport: {
    flexShrink: 1,
    minWidth: 184,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
