// Recognises the second tap of a double tap. By then the first has changed the screen, so the
// second can land on any control, and all controls share this state.
import type { GestureResponderEvent } from 'react-native';

/** Android's double-tap timeout of 300 ms, plus the duration of the second tap. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

let firstTap: Tap | null = null;

/** A keyboard or a screen reader gives no coordinates. */
function createTap(event: GestureResponderEvent | undefined): Tap {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return { timeMs: performance.now(), x: pageX, y: pageY };
}

export function recordFirstTap(event: GestureResponderEvent): void {
  firstTap = createTap(event);
}

export function isSecondTap(event: GestureResponderEvent): boolean {
  if (!firstTap) return false;
  const { timeMs, x, y } = createTap(event);
  const distance = Math.hypot(x - firstTap.x, y - firstTap.y);
  return timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}
