// When an ayah counts as heard. Each ayah of the test timeline lasts 4,000 ms.
import { createTimeline } from '../../test/support/testTimeline';
import { createHeardRecorder } from './heardAyahs';

function getHeardAyahs(...intervals: [fromMs: number, toMs: number][]): number[] {
  const timeline = createTimeline();
  const heardAyahs: number[] = [];
  const recordInterval = createHeardRecorder(({ ayah }) => heardAyahs.push(ayah));
  intervals.forEach(([fromMs, toMs]) => recordInterval(timeline, fromMs, toMs));
  return heardAyahs;
}

test('an ayah is heard at 80%', () => {
  expect(getHeardAyahs([0, 3199])).toEqual([]);
  expect(getHeardAyahs([0, 3200])).toEqual([1]);
});

test('separate parts add up', () => {
  expect(getHeardAyahs([2400, 4000], [0, 1600])).toEqual([1]);
});

test('a part that is played twice counts once', () => {
  expect(getHeardAyahs([0, 2000], [0, 2000], [500, 2500])).toEqual([]);
});

test('an interval that spans ayahs is split between them', () => {
  expect(getHeardAyahs([2000, 11_500])).toEqual([2, 3]);
});

test('an ayah that is played again is reported again', () => {
  expect(getHeardAyahs([0, 4000], [0, 4000])).toEqual([1, 1]);
});
