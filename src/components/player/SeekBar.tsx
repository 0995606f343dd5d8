// A draggable bar across the current surah, which names the ayah under the finger.
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahCount } from '../../quran/ayah';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { PlaybackTime } from './PlaybackTime';
import { usePlayer, usePlayerState } from './PlayerContext';
import { createSeekGesture, type SeekDrag } from './seekGesture';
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
  const currentTimeline = usePlayerState((state) => state.timeline);
  // The measured width of the bar.
  const [width, setWidth] = useState(1);
  // Null outside a drag.
  const [drag, setDrag] = useState<SeekDrag | null>(null);
  const dragGesture = useMemo(
    () => createSeekGesture({ player, width, onDrag: setDrag, onSeek: onInteraction }),
    [onInteraction, player, width],
  );
  const durationMs = (drag?.timeline ?? currentTimeline)?.durationMs ?? 0;

  return (
    <View>
      <View style={styles.times}>
        <PlaybackTime positionMs={drag ? drag.fraction * durationMs : undefined} />
        <PlaybackTime positionMs={durationMs} />
      </View>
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
          <SeekTrack width={width} drag={drag} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingBottom: SPACING.xs },
});
