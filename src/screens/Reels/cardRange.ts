// The run of ayahs that the feed's list holds. Yoga lays out in 32-bit floats, so in a list of all
// 6,236 cards a text's frame can come out short, and iOS then drops its last line.
import { TOTAL_AYAH_COUNT } from '../../quran/ayah';

const CARD_COUNT_PER_SIDE = 30;
const LAST_AYAH_INDEX = TOTAL_AYAH_COUNT - 1;

/** Inclusive ayah indices. */
export interface CardRange {
  firstIndex: number;
  lastIndex: number;
}

export function getCardRange(centerIndex: number): CardRange {
  return {
    firstIndex: Math.max(centerIndex - CARD_COUNT_PER_SIDE, 0),
    lastIndex: Math.min(centerIndex + CARD_COUNT_PER_SIDE, LAST_AYAH_INDEX),
  };
}

/** In cards, and negative outside `range`. The two ends of the Quran are not edges. */
export function getDistanceToEdge({ firstIndex, lastIndex }: CardRange, index: number): number {
  return Math.min(
    firstIndex === 0 ? Infinity : index - firstIndex,
    lastIndex === LAST_AYAH_INDEX ? Infinity : lastIndex - index,
  );
}
