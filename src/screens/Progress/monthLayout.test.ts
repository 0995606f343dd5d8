import * as fc from 'fast-check';

import { addCalendarMonths, getMonthWeeks } from './monthLayout';

test('month arithmetic crosses the year boundary', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});

test('a leap February has 29 dates', () => {
  const dates = getMonthWeeks('2028-02', 1).flat().filter(Boolean);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([29, '2028-02-01', '2028-02-29']);
});

test('each date is in the column of its weekday', () => {
  fc.assert(
    fc.property(fc.nat(240), fc.nat(6), (monthOffset, firstWeekday) => {
      const cells = getMonthWeeks(addCalendarMonths('2020-01', monthOffset), firstWeekday).flat();
      cells.forEach((date, cellIndex) => {
        if (date) expect(new Date(date).getUTCDay()).toBe((firstWeekday + cellIndex) % 7);
      });
    }),
    { seed: 1 },
  );
});
