// Steps through the repeat modes: off, each ayah three times, and this surah.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RepeatMode } from '../../recitation/playOrder';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePlayer, usePlayerState } from './PlayerContext';

const NEXT_MODES: Record<RepeatMode, RepeatMode> = { off: 'ayah', ayah: 'surah', surah: 'off' };

export function RepeatButton(): ReactNode {
  const { t } = useTranslator();
  const player = usePlayer();
  const mode = usePlayerState((state) => state.repeatMode);

  return (
    <Touchable
      aria-label={t(`reader.repeat.${mode}`)}
      onPress={() => player.setRepeatMode(NEXT_MODES[mode])}
      testID="repeat-button"
      style={styles.button}
    >
      <Icon name="repeat" size={24} color={mode === 'off' ? 'textMuted' : 'accent'} />
      {mode !== 'off' && (
        <Text
          variant="caption"
          color="accent"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`reader.repeatCaption.${mode}`)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', alignItems: 'center' },
});
