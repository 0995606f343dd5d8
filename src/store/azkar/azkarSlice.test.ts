import * as fc from 'fast-check';

import { addCalendarDays } from '../../prayer/calendar';
import {
  azkarSlice,
  incrementTally,
  MAX_STORED_DAY_COUNT,
  resetTally,
  selectTallies,
} from './azkarSlice';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const ITEM_ID = 'morning.protection';

const createIncrement = (date: string) => incrementTally({ date, itemId: ITEM_ID, repeatCount: 3 });

function applyActions(actions: { type: string }[]) {
  return { azkar: actions.reduce(azkarSlice.reducer, azkarSlice.getInitialState()) };
}

test('a count stops at the repeat count', () => {
  const state = applyActions(Array(5).fill(createIncrement(MONDAY)));
  expect(selectTallies(state, MONDAY)).toEqual({ [ITEM_ID]: 3 });
});

test('a new day starts with no counts', () => {
  const state = applyActions([createIncrement(MONDAY)]);
  expect(selectTallies(state, TUESDAY)).toEqual({});
});

test('a reset clears the count', () => {
  const state = applyActions([
    createIncrement(MONDAY),
    resetTally({ date: MONDAY, itemId: ITEM_ID }),
  ]);
  expect(selectTallies(state, MONDAY)).toEqual({});
});

test('storage stays bounded and keeps the date in use, in any order of dates', () => {
  const dateArbitrary = fc
    .integer({ min: -20, max: 20 })
    .map((offset) => addCalendarDays(MONDAY, offset));
  fc.assert(
    fc.property(fc.array(dateArbitrary, { minLength: 20 }), dateArbitrary, (earlierDates, date) => {
      const state = applyActions([...earlierDates, date].map(createIncrement));
      expect(Object.keys(state.azkar.talliesByDate).length).toBeLessThanOrEqual(
        MAX_STORED_DAY_COUNT,
      );
      expect(selectTallies(state, date)[ITEM_ID]).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 50 },
  );
});
