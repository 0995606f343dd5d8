import { getDueAzkar } from './dueAzkar';

test.each([
  ['2027-03-02T03:59', 'evening', '2027-03-01'],
  ['2027-03-02T04:00', 'morning', '2027-03-02'],
  ['2027-03-02T14:59', 'morning', '2027-03-02'],
  ['2027-03-02T15:00', 'evening', '2027-03-02'],
])('with no location, %s in Jakarta has the %s list of %s', (wallTime, period, date) => {
  expect(getDueAzkar(Date.parse(`${wallTime}+07:00`), null, 7 * 60)).toEqual({ period, date });
});
