// Drives the feed and the Mushaf.
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, performAction } from './phoneDriver';

/** Shorter than the idle timeout. */
const TOUCH_INTERVAL_MS = 45_000;

/** The key of the only card that is not hidden from screen readers. */
export function getCurrentCardKey(): string {
  return screen.getByTestId(/^card-/).props.testID.replace('card-', '');
}

/** Runs the capture phase of a touch on `element`, which `fireEvent.press` omits. */
export function startTouch(element): Promise<void> {
  return performAction(() => {
    for (let view = element; view; view = view.parent) {
      if (view.type === 'View') view.props.onStartShouldSetResponderCapture?.();
    }
  });
}

export async function readWithTouches(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TOUCH_INTERVAL_MS) {
    await startTouch(screen.getByTestId('play-pause'));
    await advanceTime(Math.min(TOUCH_INTERVAL_MS, durationMs - elapsedMs));
  }
}

/** Scrolls the feed to the card of the ayah at `ayahIndex`, and resolves to the scroll offset. */
export async function scrollFeedTo(ayahIndex: number): Promise<number> {
  const list = screen.getByTestId('feed');
  const { data, getItemLayout } = list.props;
  const { offset, length } = getItemLayout(data, data.indexOf(ayahIndex));
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 390, height: data.length * length },
    layoutMeasurement: { width: 390, height: length },
  };
  await performAction(() => {
    fireEvent(list, 'contentSizeChange', 390, nativeEvent.contentSize.height);
    fireEvent.scroll(list, { nativeEvent });
  });
  return offset;
}
