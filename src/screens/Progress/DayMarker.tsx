// A day's outcome as a shape: a star when done, a ring when missed, a dashed ring when paused.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Star } from '../../components/ui/Star';
import type { DayOutcome } from '../../lock/progress/streak';
import { useColors } from '../../theme/ColorsContext';

/** A circle looks larger than a star of the same width. */
const RING_SCALE = 0.86;

interface Props {
  outcome: DayOutcome;
  size: number;
  children?: ReactNode;
}

export function DayMarker({ outcome, size, children }: Props): ReactNode {
  const colors = useColors();

  if (outcome === 'done') {
    return (
      <Star size={size} color="accent" isFilled>
        {children}
      </Star>
    );
  }
  if (outcome !== 'missed' && outcome !== 'paused') return children;

  const diameter = size * RING_SCALE;
  return (
    <View
      style={[
        styles.ring,
        { width: diameter, height: diameter, borderRadius: diameter / 2 },
        { borderColor: colors.border },
        outcome === 'missed' ? { backgroundColor: colors.sheet } : styles.dashed,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  dashed: { borderStyle: 'dashed' },
});
