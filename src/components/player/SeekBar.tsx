// A draggable bar across the current surah, which names the ayah under the finger.
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahCount } from '../../quran/ayah';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { PlaybackTime } from './PlaybackTime';
import { usePlayer, usePlayerState } from './PlayerContext';
import { SeekTrack } from './SeekTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** Moves by one ayah, for a screen reader's adjust gesture. */
  onStep: (direction: 'next' | 'previous') => void;
  onInteraction: () => void;
}

export function SeekBar({ onStep, onInteraction }: Props): ReactNode {
  const { t } = useTranslator();
  const player = usePlayer();
  const ayah = usePlayerState((state) => state.ayah);
  const ayahCount = usePlayerState((state) => getAyahCount(state.surah));
  const durationMs = usePlayerState((state) => state.timeline?.durationMs ?? 0);
  // The measured width of the bar.
  const [width, setWidth] = useState(1);
  // The finger's position along the bar, from 0 to 1. Null outside a drag.
  const [dragFraction, setDragFraction] = useState<number | null>(null);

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
      <PlaybackTime positionMs={dragFraction === null ? undefined : dragFraction * durationMs} />
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          // role="slider" sets no trait on iOS, so VoiceOver would send no increment or decrement.
          accessibilityRole="adjustable"
          aria-label={t('reader.position')}
          aria-valuemin={1}
          aria-valuemax={ayahCount}
          aria-valuenow={ayah}
          aria-valuetext={t('reader.ayahOfTotal', { ayah, total: ayahCount })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === 'increment' ? 'next' : 'previous')
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          testID="seek-bar"
          style={styles.touchArea}
        >
          <SeekTrack width={width} dragFraction={dragFraction} />
        </View>
      </GestureDetector>
      <PlaybackTime positionMs={durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
