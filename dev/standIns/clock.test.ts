import { createSimulatedClock } from './clock';

const START_MS = Date.parse('2027-01-13T12:00:00Z');

function createClock(speed = 0) {
  return createSimulatedClock({ epochMs: START_MS, timeZone: 'Europe/London', speed });
}

afterEach(() => jest.useRealTimers());

test('setting the wall clock leaves monotonic time and timers alone', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.startTimer(callback, 1000);

  clock.setEpochMs(START_MS + 600_000);

  expect(clock.getEpochMs()).toBe(START_MS + 600_000);
  expect(clock.getMonotonicMs()).toBe(0);
  expect(callback).not.toHaveBeenCalled();
});

test('advancing time fires each due timer at its own time', () => {
  const clock = createClock();
  const elapsedTimesMs: number[] = [];
  for (const delayMs of [3000, 1000, 9000]) {
    clock.startTimer(() => elapsedTimesMs.push(clock.getEpochMs() - START_MS), delayMs);
  }

  clock.advanceTime(5000);

  expect(elapsedTimesMs).toEqual([1000, 3000]);
  expect(clock.getMonotonicMs()).toBe(5000);
});

test('a cancelled timer does not fire', () => {
  const clock = createClock();
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(callback, 1000);

  cancelTimer();
  clock.advanceTime(5000);

  expect(callback).not.toHaveBeenCalled();
});

test('a change of speed applies to a pending timer', () => {
  jest.useFakeTimers();
  const clock = createClock(1);
  const callback = jest.fn();
  clock.startTimer(callback, 60_000);

  clock.setSpeed(60);
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(clock.getEpochMs()).toBe(START_MS + 60_000);
});
