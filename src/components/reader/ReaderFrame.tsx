// What the feed and the Mushaf share: the reading session, the position and the player sheet.
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { VisibleAyah } from '../../lock/reading/ayahDwell';
import type { ReadingMode } from '../../lock/types';
import { PlayerSheet } from '../player/PlayerSheet';
import { ReaderContext } from './ReaderContext';
import { useReadingSession } from './useReadingSession';
import { useSharedPosition } from './useSharedPosition';

interface Props {
  mode: ReadingMode;
  /** In reading order. */
  visibleAyahs: VisibleAyah[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Mount it only while its reader is focused. */
export function ReaderFrame({ mode, visibleAyahs, style, children }: Props): ReactNode {
  const { actions, recordTouchStart } = useReadingSession(mode, visibleAyahs);
  useSharedPosition(mode, actions.recordInteraction);

  function observeTouch(): boolean {
    recordTouchStart();
    return false;
  }

  return (
    <ReaderContext value={actions}>
      <View onStartShouldSetResponderCapture={observeTouch} style={[styles.fill, style]}>
        {children}
        <PlayerSheet onInteraction={actions.recordInteraction} />
      </View>
    </ReaderContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
