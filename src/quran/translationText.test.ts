import * as fc from 'fast-check';

import { convertToPlainText, parseNotes, parseTranslation } from './translationText';

test.each(['(12) Text', '12. Text', '12.Text', '12, Text', '১২. Text'])(
  'ayah 12 loses its own number in "%s"',
  (storedText) => {
    expect(parseTranslation(storedText, 12)).toEqual([{ text: 'Text', noteNumber: null }]);
  },
);

test.each(['19. Text', '12 springs', '[All] praise', 'for [40 nights]', 'nine (9) men'])(
  'ayah 12 keeps "%s" whole',
  (text) => {
    expect(parseTranslation(text, 12)).toEqual([{ text, noteNumber: null }]);
  },
);

test.each(['a[21] b', 'a [২১] b', 'a [\u200c২১] b', 'a[ 21] b', 'a[21 b'])(
  '"%s" marks note 21',
  (text) => {
    expect(parseTranslation(text, 1)).toEqual([
      { text: 'a', noteNumber: 21 },
      { text: ' b', noteNumber: null },
    ]);
  },
);

test('splitting at marks loses neither text nor a mark', () => {
  const partsArbitrary = fc.array(
    fc.record({
      text: fc.stringMatching(/^[a-zé,.?]*$/),
      noteNumber: fc.integer({ min: 1, max: 2000 }),
    }),
  );

  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const storedText = parts.map(({ text, noteNumber }) => `${text}[${noteNumber}]`).join('');

      expect(parseTranslation(storedText, 1).slice(0, -1)).toEqual(parts);
    }),
    { seed: 1 },
  );
});

test.each([
  ['<b>One</b><br />two', 'One\ntwo'],
  ['a &amp; b&#39;s &#x27;c&quot;', "a & b's 'c\""],
  ['1 < 2 > 0 &lt;b&gt;', '1 < 2 > 0 <b>'],
  ['a\u0000\u0092b', 'ab'],
])('%j is displayed as %j', (storedText, expectedText) => {
  expect(convertToPlainText(storedText)).toBe(expectedText);
});

test('notes split into numbered and unnumbered paragraphs', () => {
  expect(parseNotes('[2]- First\n\nMore [3]\n[৪]. Second')).toEqual([
    { text: 'First', noteNumber: 2 },
    { text: 'More [3]', noteNumber: null },
    { text: 'Second', noteNumber: 4 },
  ]);
});
