import { addCalendarDays } from './calendar';
import { isRamadan } from './ramadan';

test('agrees with the Umm al-Qura calendar of ICU on every date from 2015 to 2076', () => {
  const monthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    month: 'numeric',
    timeZone: 'UTC',
  });
  const mismatches: string[] = [];
  for (let date = '2015-01-01'; date < '2077-01-01'; date = addCalendarDays(date, 1)) {
    const isNinthMonth = monthFormat.format(Date.parse(date)) === '9';
    if (isRamadan(date) !== isNinthMonth) mismatches.push(date);
  }
  expect(mismatches).toEqual([]);
});
