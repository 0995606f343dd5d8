// How the feed arbitrates between a finger and the player. Each list opens at card 10.
import { createPagerController } from './pagerController';

function createTestController({ hasArrived = true } = {}) {
  jest.useFakeTimers();
  const callbacks = { scrollToIndex: jest.fn(), onJump: jest.fn(), onSwipe: jest.fn() };
  const controller = createPagerController({ initialIndex: 10, ...callbacks });
  const scrollThrough = (...positions: number[]) => positions.forEach(controller.recordScroll);
  if (hasArrived) scrollThrough(10);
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
  const { controller, scrollToIndex, onJump } = createTestController();
  controller.requestIndex(300);
  expect(onJump).toHaveBeenCalledTimes(1);
  expect(scrollToIndex).not.toHaveBeenCalled();
});

test("a new list's scroll event at offset 0 is ignored", () => {
  const { scrollThrough, onSwipe, onJump } = createTestController({ hasArrived: false });
  scrollThrough(0);
  jest.runAllTimers();
  expect(onSwipe).not.toHaveBeenCalled();
  expect(onJump).not.toHaveBeenCalled();
});
