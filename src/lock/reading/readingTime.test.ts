import { array, assert, boolean, integer, property, record } from 'fast-check';

import { addInteraction, createCounter, getCounterStatus, sampleCounter } from './readingTime';

test('a gap between two samples earns at most 2 seconds', () => {
  expect(sampleCounter(createCounter(0, 0), 45_000, 45_000).readMs).toBe(2000);
});

test('a touch after idling earns only the time since the touch', () => {
  const { counter } = sampleCounter(createCounter(0, null), 90_000, null);
  expect(sampleCounter(addInteraction(counter, 90_700), 91_000, null).readMs).toBe(300);
});

test('a short break in the audio earns nothing but is not reported as idle', () => {
  const playing = sampleCounter(createCounter(0, 0), 90_000, 90_000);
  const stalled = sampleCounter(playing.counter, 92_000, 90_000);
  expect(stalled.readMs).toBe(0);
  expect(getCounterStatus(stalled.counter, 92_000)).toBe('counting');
});

test.each([
  [49_999, 'counting'],
  [50_000, 'expiring'],
  [60_000, 'idle'],
])('%i ms after the last interaction, the status is %s', (nowMs, expected) => {
  expect(getCounterStatus(createCounter(0, null), nowMs)).toBe(expected);
});

test('a sample never earns more than the time that elapsed', () => {
  const step = record({
    gapMs: integer({ min: 0, max: 90_000 }),
    isTouched: boolean(),
    positionMs: integer({ min: 0 }),
  });
  const neverExceedsElapsed = property(array(step), (steps) => {
    let counter = createCounter(0, 0);
    let nowMs = 0;
    for (const { gapMs, isTouched, positionMs } of steps) {
      nowMs += gapMs;
      if (isTouched) counter = addInteraction(counter, nowMs);
      const sample = sampleCounter(counter, nowMs, positionMs);
      expect(sample.readMs).toBeLessThanOrEqual(Math.min(gapMs, 2000));
      counter = sample.counter;
    }
  });
  assert(neverExceedsElapsed, { seed: 4103 });
});
