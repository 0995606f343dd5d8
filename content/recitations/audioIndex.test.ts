import { createAudioIndex } from './audioIndex';

test('a long ayah is cut at its pause, not at a shorter but deeper dip', () => {
  // 600 frames of 25 ms, with a pause from 6000 to 6200 ms and one silent frame at 9000 ms.
  const gains = new Uint8Array(600).fill(170).fill(130, 240, 248).fill(0, 360, 361);
  const offsets = Array.from({ length: 601 }, (_item, index) => index * 200);

  const { cuts } = createAudioIndex({ offsets, gains, frameMs: 25, delayMs: 0 }, [
    { startMs: 0, endMs: 15_000, words: [] },
  ]);

  expect(cuts.map(({ positionMs }) => positionMs)).toEqual([0, 6100, 15_000]);
});
