import * as fc from 'fast-check';

import { createTimeline } from '../../test/support/testTimeline';
import { findPiece, getCoveredMs, locatePiece, type Piece, planRange } from './pieces';

const { recording, durationMs } = createTimeline({ ayahCount: 150 });

function planPiece(pieces: Piece[], positionMs: number, maxByteCount: number, source = recording) {
  return locatePiece(source, {
    ...planRange(source, pieces, positionMs, maxByteCount),
    isPinned: false,
  });
}

test('a piece ends at the quietest cut near its greatest length', () => {
  const cuts = recording.cuts.map((cut) => ({
    ...cut,
    loudness: cut.positionMs === 72_000 ? 120 : 150,
  }));

  expect(planPiece([], 0, Infinity, { ...recording, cuts }).endMs).toBe(72_000);
});

test('overlapping pieces count once', () => {
  expect(getCoveredMs([planPiece([], 8000, 0), planPiece([], 0, 0)])).toBe(20_000);
});

test('after any requests, each position has a piece and no audio is stored twice', () => {
  const request = fc.tuple(fc.nat(durationMs - 1), fc.nat(200_000));

  fc.assert(
    fc.property(fc.array(request, { maxLength: 40 }), (requests) => {
      const pieces: Piece[] = [];
      for (const [positionMs, maxByteCount] of requests) {
        if (!findPiece(pieces, positionMs))
          pieces.push(planPiece(pieces, positionMs, maxByteCount));
        expect(findPiece(pieces, positionMs)).toBeDefined();
      }
      const totalMs = pieces.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
      expect(getCoveredMs(pieces)).toBe(totalMs);
    }),
    { seed: 12 },
  );
});
