import * as fc from 'fast-check';

import type { Page } from '../../quran/pages';
import { getPageMetrics } from './pageMetrics';

const SHORT_SCREEN = { width: 390, height: 400 };

function createPage(widthEm: number): Page {
  const lines = Array(15).fill({ type: 'text', isCentered: false, spans: [] });
  return { number: 3, widthEm, ayahs: [], lines };
}

test('all 15 lines fit a tall screen', () => {
  expect(
    getPageMetrics({ width: 390, height: 560 }, createPage(17), 1).lineHeight * 15,
  ).toBeLessThan(560);
});

test('a short screen keeps a readable font size', () => {
  expect(getPageMetrics(SHORT_SCREEN, createPage(17), 1).fontSize).toBeGreaterThan(16);
});

test("the system's font scale enlarges text that the height limited", () => {
  expect(getPageMetrics(SHORT_SCREEN, createPage(17), 2).fontSize).toBeGreaterThan(
    getPageMetrics(SHORT_SCREEN, createPage(17), 1).fontSize,
  );
});

test('the widest line fits the screen at any size and font scale', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 280, max: 1400 }),
    height: fc.integer({ min: 150, max: 1400 }),
  });

  fc.assert(
    fc.property(
      sizes,
      fc.integer({ min: 12, max: 22 }),
      fc.constantFrom(0.8, 1, 2, 3.5),
      (size, widthEm, fontScale) => {
        expect(
          getPageMetrics(size, createPage(widthEm), fontScale).fontSize * widthEm,
        ).toBeLessThan(size.width);
      },
    ),
    { seed: 1 },
  );
});
