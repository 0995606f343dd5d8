import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { createColors, SEED_COLORS } from './colors';

extend([a11yPlugin]);

const DARK_BACKGROUNDS = ['header', 'card', 'sheet', 'well', 'gradientTop', 'gradientBottom'];
const LIGHT_FOREGROUNDS = ['text', 'textMuted', 'accent', 'errorText'];
const COLOR_PAIRS = [
  ...LIGHT_FOREGROUNDS.flatMap((foreground) =>
    DARK_BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ['placeholder', 'well'],
  ['onAccent', 'accent'],
  ['text', 'danger'],
  ['ink', 'paper'],
  ['ink', 'paperHighlight'],
  ['ink', 'accent'],
  ['header', 'paper'],
  ['header', 'paperHighlight'],
];

test.each(Object.keys(SEED_COLORS))(
  'every text colour of %s has a contrast of 4.5:1',
  (seedName) => {
    const colors = createColors(seedName);
    const failingPairs = COLOR_PAIRS.filter(
      ([foreground, background]) => colord(colors[foreground]).contrast(colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);

test.each(Object.keys(SEED_COLORS))('outlines of %s have a contrast of 3:1', (seedName) => {
  const { border, card } = createColors(seedName);
  expect(colord(border).contrast(card)).toBeGreaterThanOrEqual(3);
});
