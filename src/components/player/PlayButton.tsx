// The reader's main button: play, pause, retry a download, or begin again.
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { MessageKey } from '../../i18n/catalogs';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlaybackStatus } from '../../recitation/playerState';
import { startSystemTimer } from '../../services/clock';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePlayer, usePlayerState } from './PlayerContext';

const BUTTON_SIZE = 56;
const ICON_SIZE = 28;
/** Most loads end sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 600;

interface ButtonMode {
  labelKey: MessageKey;
  command: 'startPlayback' | 'pausePlayback';
  /** Without an icon, the button shows its label. */
  icon?: IconName;
}

const MODES: Record<PlaybackStatus, ButtonMode> = {
  paused: { labelKey: 'reader.play', command: 'startPlayback', icon: 'play' },
  loading: { labelKey: 'reader.pause', command: 'pausePlayback', icon: 'pause' },
  playing: { labelKey: 'reader.pause', command: 'pausePlayback', icon: 'pause' },
  unavailable: { labelKey: 'reader.audioNotDownloaded', command: 'startPlayback' },
  finished: { labelKey: 'reader.beginAgain', command: 'startPlayback' },
};

interface Props {
  onInteraction: () => void;
}

function LoadingIcon(): ReactNode {
  const colors = useColors();
  // Whether the load has outlasted `SPINNER_DELAY_MS`.
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => startSystemTimer(() => setIsSlow(true), SPINNER_DELAY_MS), []);

  return isSlow ? (
    <ActivityIndicator aria-hidden color={colors.onAccent} />
  ) : (
    <Icon name="pause" size={ICON_SIZE} color="onAccent" />
  );
}

export function PlayButton({ onInteraction }: Props): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const player = usePlayer();
  const status = usePlayerState((state) => state.status);
  const { labelKey, command, icon } = MODES[status];

  function handlePress(): void {
    onInteraction();
    player[command]();
  }

  return (
    <Touchable
      aria-label={t(labelKey)}
      aria-busy={status === 'loading'}
      accessibilityHint={status === 'unavailable' ? t('common.retry') : undefined}
      onPress={handlePress}
      testID="play-pause"
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      {status === 'loading' && <LoadingIcon />}
      {icon && status !== 'loading' && <Icon name={icon} size={ICON_SIZE} color="onAccent" />}
      {!icon && (
        <Text
          variant="caption"
          color="onAccent"
          isCentered
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {t(labelKey)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minWidth: BUTTON_SIZE,
    height: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: BUTTON_SIZE / 2,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
});
