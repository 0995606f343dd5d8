import { assert, constantFrom, nat, property } from 'fast-check';

import { localizeDigits, parseWholeNumber } from './digits';
import { LANGUAGE_CODES } from './languages';

test.each(['10', ' 10 ', '١٠', '۱۰', '১০', '१०', '\u200f10\r\n'])('parses %j as ten', (input) => {
  expect(parseWholeNumber(input)).toBe(10);
});

test.each(['', ' ', '1.5', '-3', '1e3', '1 0', 'ten'])('rejects %j', (input) => {
  expect(parseWholeNumber(input)).toBeNull();
});

test('parses every localized number back to its value', () => {
  const roundTrip = property(nat(), constantFrom(...LANGUAGE_CODES), (value, language) => {
    expect(parseWholeNumber(localizeDigits(String(value), language))).toBe(value);
  });
  assert(roundTrip, { seed: 4103 });
});
