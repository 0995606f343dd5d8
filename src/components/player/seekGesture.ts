// The seek bar's drag. It stays with the surah that it began in, even if playback moves on.
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { SurahTimeline } from '../../quran/timeline';
import type { Player } from '../../recitation/player';

export interface SeekDrag {
  timeline: SurahTimeline;
  /** The finger's position along the bar, from 0 to 1. */
  fraction: number;
}

interface SeekGestureOptions {
  player: Player;
  width: number;
  /** Receives null when the drag ends. */
  onDrag: (drag: SeekDrag | null) => void;
  onSeek: () => void;
}

export function createSeekGesture({
  player,
  width,
  onDrag,
  onSeek,
}: SeekGestureOptions): PanGesture {
  // The worklets plugin copies the variables that a gesture callback captures, so they share an object.
  const start: { timeline: SurahTimeline | null } = { timeline: null };
  const getFraction = (x: number) => Math.min(Math.max(x / width, 0), 1);
  const reportDrag = (x: number) =>
    onDrag(start.timeline && { timeline: start.timeline, fraction: getFraction(x) });

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      start.timeline = player.getState().timeline;
      reportDrag(x);
    })
    .onUpdate(({ x }) => reportDrag(x))
    .onTouchesUp(({ changedTouches: [touch] }) => {
      const { timeline } = start;
      // A tap never activates a pan, so `onEnd` would miss it.
      if (touch && timeline)
        player.seekToPosition(getFraction(touch.x) * timeline.durationMs, timeline);
      onSeek();
    })
    .onFinalize(() => onDrag(null));
}
