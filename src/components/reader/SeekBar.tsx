// A draggable bar across the current surah, which names the ayah under the finger.
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { localizeDigits } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahCount } from '../../quran/ayah';
import { getTargetAtPosition } from '../../recitation/timelineLookup';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { Text } from '../Text';
import { formatPlaybackTime } from './formatPlaybackTime';
import { usePlayer, usePlayerState } from './PlayerContext';

const THUMB_SIZE = 14;
const BUBBLE_AREA_WIDTH = 160;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** Moves by one ayah, for a screen reader's adjust gesture. */
  onStep: (direction: 'next' | 'previous') => void;
  onInteraction: () => void;
}

function TimeLabel({ positionMs }: { positionMs: number }): ReactNode {
  const { language } = useTranslator();

  return (
    <Text
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={1.2}
      style={styles.time}
    >
      {localizeDigits(formatPlaybackTime(positionMs), language)}
    </Text>
  );
}

export function SeekBar({ onStep, onInteraction }: Props): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const player = usePlayer();
  const { surah, ayah, timeline, positionMs } = usePlayerState((state) => state);
  // The measured width of the bar.
  const [width, setWidth] = useState(1);
  // The finger's position along the bar, from 0 to 1. Null outside a drag.
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const durationMs = timeline?.durationMs ?? 0;
  const fraction = dragFraction ?? (durationMs > 0 ? Math.min(positionMs / durationMs, 1) : 0);
  const offset = `${fraction * 100}%` as const;

  const dragGesture = useMemo(() => {
    const getFraction = (x: number) => Math.min(Math.max(x / width, 0), 1);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x }) => setDragFraction(getFraction(x)))
      .onUpdate(({ x }) => setDragFraction(getFraction(x)))
      .onTouchesUp(({ changedTouches: [touch] }) => {
        // A tap never activates a pan, so `onEnd` would miss it.
        if (touch) player.seekToPosition(getFraction(touch.x) * durationMs);
        onInteraction();
      })
      .onFinalize(() => setDragFraction(null));
  }, [durationMs, onInteraction, player, width]);

  return (
    <View style={styles.row}>
      <TimeLabel positionMs={fraction * durationMs} />
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('reader.position')}
          aria-valuemin={1}
          aria-valuemax={getAyahCount(surah)}
          aria-valuenow={ayah}
          aria-valuetext={t('reader.ayahOfTotal', { ayah, total: getAyahCount(surah) })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === 'increment' ? 'next' : 'previous')
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          testID="seek-bar"
          style={styles.touchArea}
        >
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
                    ayah: getTargetAtPosition(timeline, dragFraction * durationMs).ayah,
                  })}
                </Text>
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
      <TimeLabel positionMs={durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Wide enough for "2:00:00", so that the bar does not resize during a drag.
  time: { minWidth: 56, fontVariant: ['tabular-nums'] },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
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
