// A time under the seek bar.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { localizeDigits } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Text } from '../ui/Text';
import { formatPlaybackTime } from './formatPlaybackTime';
import { usePlayerState } from './PlayerContext';

interface Props {
  /** Defaults to the player's position. */
  positionMs?: number;
}

export function PlaybackTime({ positionMs }: Props): ReactNode {
  const { language } = useTranslator();
  const time = usePlayerState((state) => formatPlaybackTime(positionMs ?? state.positionMs));

  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.time}>
      {localizeDigits(time, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The system font in every language, because Amiri's line is too tall to fit under the track.
  time: { fontFamily: 'System', fontSize: 13, lineHeight: 16, fontVariant: ['tabular-nums'] },
});
