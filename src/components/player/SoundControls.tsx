// The remembered sound switch, and the offer to turn it off when audio is unavailable.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePlayer } from './PlayerContext';

interface OfferProps {
  onInteraction: () => void;
}

export function SoundSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isSoundEnabled = useAppSelector((state) => state.preferences.isSoundEnabled);

  return (
    <Touchable
      role="switch"
      aria-label={t('reader.sound')}
      aria-checked={isSoundEnabled}
      onPress={() => dispatch(updatePreferences({ isSoundEnabled: !isSoundEnabled }))}
      testID="sound-switch"
      style={styles.switch}
    >
      <Icon
        name={isSoundEnabled ? 'volume-high-outline' : 'volume-mute'}
        size={24}
        color={isSoundEnabled ? 'textMuted' : 'accent'}
      />
    </Touchable>
  );
}

export function SilentPlayOffer({ onInteraction }: OfferProps): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const player = usePlayer();

  function playWithoutSound(): void {
    onInteraction();
    dispatch(updatePreferences({ isSoundEnabled: false }));
    player.startPlayback();
  }

  return (
    <Touchable onPress={playWithoutSound} testID="play-without-sound" style={styles.offer}>
      <View style={[styles.pill, { backgroundColor: colors.card }]}>
        <Icon name="volume-mute" size={18} />
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {t('reader.playWithoutSound')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { alignItems: 'center' },
  offer: { height: MIN_TOUCH_SIZE, alignItems: 'center' },
  pill: {
    height: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
});
