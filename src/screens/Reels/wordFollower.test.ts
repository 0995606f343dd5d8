// A pane of two lines, each 60 high.
import { createWordFollower } from './wordFollower';

function createTestFollower() {
  const follower = createWordFollower();
  const followLine = (lineIndex: number, isForced = false) =>
    follower.followWord({ top: lineIndex * 60, height: 60 }, 120, isForced);
  return { ...follower, followLine };
}

test('a word in view causes no scroll', () => {
  expect(createTestFollower().followLine(1)).toBeNull();
});

test('following continues during its own animation', () => {
  const { followLine, recordScroll } = createTestFollower();
  followLine(2);
  recordScroll(30);
  expect(followLine(4)).toBe(240);
});

describe('after the user has scrolled to line 10', () => {
  function scrollAway() {
    const follower = createTestFollower();
    follower.recordScroll(600);
    return follower;
  }

  test('the pane stays there', () => {
    expect(scrollAway().followLine(2)).toBeNull();
  });

  test('following resumes once the recitation reaches that line', () => {
    const { followLine } = scrollAway();
    followLine(10);
    expect(followLine(12)).toBe(720);
  });

  test('a forced word is revealed', () => {
    expect(scrollAway().followLine(2, true)).toBe(120);
  });
});
