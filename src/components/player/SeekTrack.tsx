// Draws the seek bar's track, its thumb and, during a drag, the ayah above the thumb.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlayerState } from '../../recitation/playerState';
import { getTargetAtPosition } from '../../recitation/timelineLookup';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { usePlayerState } from './PlayerContext';
import type { SeekDrag } from './seekGesture';

const THUMB_SIZE = 14;
const BUBBLE_AREA_WIDTH = 160;

interface Props {
  width: number;
  /** Replaces the player's position during a drag. */
  drag: SeekDrag | null;
}

function getPlayedFraction({ timeline, positionMs }: PlayerState): number {
  return timeline ? Math.min(positionMs / timeline.durationMs, 1) : 0;
}

export function SeekTrack({ width, drag }: Props): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const offset = usePlayerState((state) =>
    Math.round((drag?.fraction ?? getPlayedFraction(state)) * width),
  );

  return (
    <View style={styles.container}>
      <View style={[styles.track, { backgroundColor: colors.border }]} />
      <View style={[styles.elapsed, { width: offset, backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.thumb,
          drag && styles.draggedThumb,
          { start: offset, backgroundColor: colors.accent },
        ]}
      />
      {drag && (
        <View style={[styles.bubbleArea, { start: offset }]}>
          <View style={[styles.bubble, { backgroundColor: colors.paper }]}>
            <Text variant="label" color="ink" maxFontSizeMultiplier={1.2} testID="seek-preview">
              {t('reader.ayah', {
                ayah: getTargetAtPosition(drag.timeline, drag.fraction * drag.timeline.durationMs)
                  .ayah,
              })}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, opacity: 0.45 },
  elapsed: { position: 'absolute', height: 4, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginStart: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
  draggedThumb: { transform: [{ scale: 1.5 }] },
  bubbleArea: {
    position: 'absolute',
    bottom: THUMB_SIZE + SPACING.lg,
    width: BUBBLE_AREA_WIDTH,
    marginStart: -BUBBLE_AREA_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: { borderRadius: RADII.pill, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
