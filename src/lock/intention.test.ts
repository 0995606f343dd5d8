import { TestPhone } from '../../test/support/TestPhone';
import { parseIntention } from './intention';

const OVERSIZED_GRAPHEME = `a${'\u0301'.repeat(1_000_000)}`;

test.each([
  ['a Latin letter', 'a'],
  ['an Arabic letter with two marks', 'بَّ'],
  ['a joined emoji', '👨‍👩‍👧'],
])('accepts %s 280 times', (_name, grapheme) => {
  expect(parseIntention(grapheme.repeat(280))).toMatchObject({ length: 280, error: null });
});

test('rejects 281 characters', () => {
  expect(parseIntention('a'.repeat(281)).error).toBe('tooLong');
});

test.each(['', ' \r\n ', '\u200f\u200b'])('rejects the blank input %j', (input) => {
  expect(parseIntention(input).error).toBe('empty');
});

test('trims the text and normalises its line endings', () => {
  expect(parseIntention('\r\n one\r\ntwo ').text).toBe('one\ntwo');
});

test('rejects one letter with a million combining marks', () => {
  expect(parseIntention(OVERSIZED_GRAPHEME).error).toBe('tooLong');
});

test.each([
  ['a million combining marks', OVERSIZED_GRAPHEME, ''],
  ['a lone surrogate', 'Peace \ud83c', 'Peace \ufffd'],
])('a stored intention with %s never reaches the plan', async (_name, text, expectedText) => {
  const phone = await TestPhone.createOnboarded({
    preferences: { intention: { text, updatedAtMs: 0 } },
  });
  expect(phone.getPlan().intention).toBe(expectedText);
});
