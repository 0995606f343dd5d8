// Draws the seek bar's track, its thumb and, during a drag, the ayah above the thumb.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PlayerState } from '../../recitation/playerState';
import { getTargetAtPosition } from '../../recitation/timelineLookup';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';
import { usePlayerState } from './PlayerContext';

const THUMB_SIZE = 14;
const BUBBLE_AREA_WIDTH = 160;

interface Props {
  width: number;
  /** Replaces the player's position during a drag. */
  dragFraction: number | null;
}

function getPlayedFraction({ timeline, positionMs }: PlayerState): number {
  return timeline ? Math.min(positionMs / timeline.durationMs, 1) : 0;
}

export function SeekTrack({ width, dragFraction }: Props): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const timeline = usePlayerState((state) => state.timeline);
  const offset = usePlayerState((state) =>
    Math.round((dragFraction ?? getPlayedFraction(state)) * width),
  );

  return (
    <>
      <View style={[styles.track, { backgroundColor: colors.border }]} />
      <View style={[styles.elapsed, { width: offset, backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.thumb,
          dragFraction !== null && styles.draggedThumb,
          { start: offset, backgroundColor: colors.accent },
        ]}
      />
      {timeline && dragFraction !== null && (
        <View style={[styles.bubbleArea, { start: offset }]}>
          <View style={[styles.bubble, { backgroundColor: colors.paper }]}>
            <Text variant="label" color="ink" maxFontSizeMultiplier={1.2} testID="seek-preview">
              {t('reader.ayah', {
                ayah: getTargetAtPosition(timeline, dragFraction * timeline.durationMs).ayah,
              })}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
    bottom: MIN_TOUCH_SIZE,
    width: BUBBLE_AREA_WIDTH,
    marginStart: -BUBBLE_AREA_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: { borderRadius: RADII.pill, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
