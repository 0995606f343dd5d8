import { assert, integer, property, record } from 'fast-check';

import { DIVIDER_HEIGHT, getCardLayout } from './cardLayout';

/** From a 320x568 phone to a tablet, and from the smallest text to the largest at 200%. */
const cardHeights = integer({ min: 280, max: 1100 });
const contents = record({
  arabicLineHeight: integer({ min: 40, max: 105 }),
  transliterationLineHeight: integer({ min: 21, max: 38 }),
  translationLineHeight: integer({ min: 26, max: 84 }),
}).map((lineHeights) => ({ ...lineHeights, hasDivider: true }));

function assertForAnyCard(checkLayout): void {
  const cardProperty = property(cardHeights, contents, (cardHeight, content) => {
    checkLayout({ cardHeight, ...content, ...getCardLayout(cardHeight, content) });
  });
  assert(cardProperty, { seed: 4103, numRuns: 1000 });
}

test('no line of Arabic is cut', () => {
  assertForAnyCard((card) => expect(card.maxArabicHeight % card.arabicLineHeight).toBe(0));
});

test('the longest ayah leaves a line for its transliteration', () => {
  assertForAnyCard((card) =>
    expect(card.maxRecitedTextHeight - card.maxArabicHeight - card.gap).toBeGreaterThanOrEqual(
      card.transliterationLineHeight,
    ),
  );
});

test('the longest ayah leaves a line for its translation', () => {
  assertForAnyCard((card) =>
    expect(
      card.cardHeight - card.maxRecitedTextHeight - DIVIDER_HEIGHT - 4 * card.gap,
    ).toBeGreaterThanOrEqual(card.translationLineHeight),
  );
});

test('Arabic that stands alone has the whole card', () => {
  const content = {
    arabicLineHeight: 60,
    transliterationLineHeight: 0,
    translationLineHeight: 0,
    hasDivider: false,
  };
  expect(getCardLayout(570, content).maxArabicHeight).toBe(540);
});
