import { formatPlaybackTime } from './formatPlaybackTime';

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [605_000, '10:05'],
  [7_265_000, '2:01:05'],
])('formats %s ms as %s', (positionMs, expected) => {
  expect(formatPlaybackTime(positionMs)).toBe(expected);
});
