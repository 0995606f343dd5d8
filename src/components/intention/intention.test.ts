import { parseIntention } from './intention';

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
