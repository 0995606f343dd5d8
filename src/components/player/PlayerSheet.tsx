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
import { RepeatButton } from './RepeatButton';
import { SeekBar } from './SeekBar';
import { SilentPlayOffer, SoundSwitch } from './SoundControls';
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
  const canPlaySilently = usePlayerState(
    (state) => state.status === 'unavailable' && state.timeline !== null,
  );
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
      <View style={styles.row}>
        <View style={styles.side}>
          <SpeedButton />
        </View>
        <View style={styles.center}>
          {canPlaySilently ? (
            <SilentPlayOffer onInteraction={onInteraction} />
          ) : (
            <SeekBar onStep={stepAyah} onInteraction={onInteraction} />
          )}
        </View>
        <View style={styles.side}>
          <IconButton
            icon="headset-outline"
            label={t('reader.reciter')}
            color="textMuted"
            onPress={() => setIsReciterPickerOpen(true)}
            testID="reciter-button"
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.side}>
          <RepeatButton />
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
          <SoundSwitch />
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
    paddingVertical: SPACING.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flexBasis: 60, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  center: { flex: 1 },
  transport: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
