// How the feed arbitrates between a finger and the player. Each list opens at card 10.
import { createPagerController } from './pagerController';

function createTestController({ hasArrived = true, dragTimeoutMs = undefined } = {}) {
  jest.useFakeTimers();
  const callbacks = {
    scrollToIndex: jest.fn(),
    onRemount: jest.fn(),
    onSwipe: jest.fn(),
    onArrive: jest.fn(),
    onFingerChange: jest.fn(),
  };
  const controller = createPagerController({ initialIndex: 10, dragTimeoutMs, ...callbacks });
  const scrollThrough = (...positions: number[]) => positions.forEach(controller.recordScroll);
  if (hasArrived) {
    scrollThrough(10);
    jest.runAllTimers();
  }
  return { controller, scrollThrough, ...callbacks };
}

test('a swipe is reported once, when the list reaches the next card', () => {
  const { scrollThrough, onSwipe } = createTestController();
  scrollThrough(10.3, 10.8, 10.995, 11);
  jest.runAllTimers();
  expect(onSwipe.mock.calls).toEqual([[11]]);
});

test('auto-advance is not reported as a swipe, even when its animation stalls', () => {
  const { controller, scrollThrough, scrollToIndex, onSwipe } = createTestController();
  controller.requestIndex(11);
  scrollThrough(10.005, 10.1);
  jest.runAllTimers();
  scrollThrough(11);
  expect(scrollToIndex).toHaveBeenCalledWith(11);
  expect(onSwipe).not.toHaveBeenCalled();
});

test('auto-advance waits until the finger lifts', () => {
  const { controller, scrollToIndex } = createTestController();
  controller.setTouching(true);
  controller.requestIndex(11);
  jest.runAllTimers();
  expect(scrollToIndex).not.toHaveBeenCalled();
  controller.setTouching(false);
  jest.runAllTimers();
  expect(scrollToIndex).toHaveBeenCalledWith(11);
});

test('auto-advance keeps waiting when a native drag cancels the touch', () => {
  const { controller, scrollToIndex } = createTestController();
  controller.setTouching(true);
  controller.requestIndex(11);
  controller.setTouching(false);
  controller.setDragging(true);
  jest.runAllTimers();
  expect(scrollToIndex).not.toHaveBeenCalled();
});

test('a swipe back overrides an auto-advance that came during it', () => {
  const { controller, scrollThrough, scrollToIndex, onSwipe } = createTestController();
  scrollThrough(9.7);
  controller.requestIndex(11);
  scrollThrough(9.2, 9);
  expect(onSwipe.mock.calls).toEqual([[9]]);
  expect(scrollToIndex).not.toHaveBeenCalled();
});

test.each([
  [10.1, 10],
  [10.3, 11],
  [9.7, 9],
])('a drag that stops at %s without snapping is completed to card %s', (position, expected) => {
  const { controller, scrollThrough, scrollToIndex } = createTestController();
  controller.setDragging(true);
  scrollThrough(position);
  controller.setDragging(false);
  jest.runAllTimers();
  expect(scrollToIndex.mock.calls).toEqual([[expected]]);
});

test('a distant card is jumped to', () => {
  const { controller, scrollToIndex, onRemount } = createTestController();
  controller.requestIndex(300);
  expect(onRemount).toHaveBeenCalledTimes(1);
  expect(scrollToIndex).not.toHaveBeenCalled();
});

test("a new list's scroll event at offset 0 is ignored", () => {
  const { scrollThrough, onSwipe, onRemount } = createTestController({ hasArrived: false });
  scrollThrough(0);
  jest.runAllTimers();
  expect(onSwipe).not.toHaveBeenCalled();
  expect(onRemount).not.toHaveBeenCalled();
});

test('a scroll that the player has since reversed is not reported as a swipe', () => {
  const { controller, scrollThrough, scrollToIndex, onSwipe } = createTestController();
  controller.requestIndex(11);
  controller.requestIndex(10);
  scrollThrough(10.005, 10.5, 11);
  jest.runAllTimers();
  expect(onSwipe).not.toHaveBeenCalled();
  expect(scrollToIndex).toHaveBeenLastCalledWith(10);
});

describe('a drag with no end event', () => {
  function startDrag() {
    const testController = createTestController({ dragTimeoutMs: 5000 });
    testController.controller.setDragging(true);
    testController.controller.requestIndex(11);
    return testController;
  }

  test('stops blocking auto-advance after its timeout', () => {
    const { scrollToIndex } = startDrag();
    jest.runAllTimers();
    expect(scrollToIndex).toHaveBeenCalledWith(11);
  });

  test('stops counting as a finger on the page after its timeout', () => {
    const { onFingerChange } = startDrag();
    jest.runAllTimers();
    expect(onFingerChange).toHaveBeenLastCalledWith(false);
  });

  test('does not time out while it scrolls', () => {
    const { scrollThrough, scrollToIndex } = startDrag();
    jest.advanceTimersByTime(4000);
    scrollThrough(10.1);
    jest.advanceTimersByTime(4000);
    expect(scrollToIndex).not.toHaveBeenCalled();
  });

  test('ends at the next touch', () => {
    const { controller, scrollToIndex } = startDrag();
    controller.setTouching(true);
    controller.setTouching(false);
    jest.advanceTimersByTime(1000);
    expect(scrollToIndex).toHaveBeenCalledWith(11);
  });
});

describe('the list, whose range ends at card 40,', () => {
  test('is not remounted far from that edge', () => {
    const { scrollThrough, onRemount } = createTestController();
    scrollThrough(29);
    jest.runAllTimers();
    expect(onRemount).not.toHaveBeenCalled();
  });

  test('is remounted near that edge only after it has come to rest', () => {
    const { scrollThrough, onRemount } = createTestController();
    scrollThrough(30);
    expect(onRemount).not.toHaveBeenCalled();
    jest.runAllTimers();
    expect(onRemount).toHaveBeenCalledTimes(1);
  });

  test.each([
    [39, 0],
    [40, 1],
  ])('after a touch on card %i is remounted %i times', (index, expectedCount) => {
    const { controller, scrollThrough, onRemount } = createTestController();
    scrollThrough(index);
    controller.setTouching(true);
    controller.setTouching(false);
    jest.runAllTimers();
    expect(onRemount).toHaveBeenCalledTimes(expectedCount);
  });
});
