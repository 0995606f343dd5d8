// The reader's main button: play, pause, cancel a download, retry one, or begin again.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageKey } from '../../i18n/catalogs';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlaybackStatus } from '../../recitation/playerState';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePlayer, usePlayerState } from './PlayerContext';

const BUTTON_SIZE = 56;

interface ButtonMode {
  labelKey: MessageKey;
  command: 'startPlayback' | 'pausePlayback' | 'stopPlayback';
  /** Without an icon, the button shows its label. */
  icon?: IconName;
}

const MODES: Record<PlaybackStatus, ButtonMode> = {
  paused: { labelKey: 'reader.play', command: 'startPlayback', icon: 'play' },
  loading: { labelKey: 'reader.pause', command: 'pausePlayback', icon: 'pause' },
  playing: { labelKey: 'reader.pause', command: 'pausePlayback', icon: 'pause' },
  downloading: { labelKey: 'reader.cancelDownload', command: 'stopPlayback', icon: 'close' },
  unavailable: { labelKey: 'reader.audioNotDownloaded', command: 'startPlayback' },
  finished: { labelKey: 'reader.beginAgain', command: 'startPlayback' },
};

interface Props {
  onInteraction: () => void;
}

function DownloadProgress(): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const percent = usePlayerState((state) => Math.floor(state.downloadFraction * 100));

  return (
    <View style={styles.progress}>
      <Text variant="caption" color="onAccent" isCentered maxFontSizeMultiplier={1.2}>
        {t('reader.percent', { percent })}
      </Text>
      <View style={[styles.progressTrack, { borderColor: colors.onAccent }]}>
        <View style={{ width: `${percent}%`, backgroundColor: colors.onAccent }} />
      </View>
    </View>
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
      accessibilityHint={status === 'unavailable' ? t('common.retry') : undefined}
      onPress={handlePress}
      testID="play-pause"
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      {status === 'downloading' && <DownloadProgress />}
      {icon ? (
        <Icon name={icon} size={28} color="onAccent" />
      ) : (
        <Text
          variant="caption"
          color="onAccent"
          isCentered
          maxFontSizeMultiplier={1.2}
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
    minHeight: BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: BUTTON_SIZE / 2,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
  progress: { width: 56, gap: 2, marginHorizontal: SPACING.sm },
  progressTrack: { height: 6, flexDirection: 'row', borderWidth: 1, borderRadius: 3 },
});
