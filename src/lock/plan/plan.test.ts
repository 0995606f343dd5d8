import { array, assert, integer, property, record, sample, subarray } from 'fast-check';

import { createSimulatedClock } from '../../../dev/standIns/clock';
import { createSimulatedShield } from '../../../dev/standIns/shield';
import {
  createApps,
  createIosToken,
  createRule,
  createTestPlan,
} from '../../../test/support/lockFixtures';
import { createLargePlan, createPlanCases } from '../../../test/support/planCases';
import { createIntervals } from './planIntervals';

const MAX_PLAN_BYTES = 200_000;

const countBytes = (plan: object) => Buffer.byteLength(JSON.stringify(plan));

describe('the plan for 100 apps with iOS tokens and 50 rules', () => {
  test('is under 200 KB when every rule has its own start time', () => {
    expect(countBytes(createLargePlan())).toBeLessThan(MAX_PLAN_BYTES);
  });

  test('is under 200 KB for random rules across a change to summer time', () => {
    const apps = createApps(100, createIosToken);
    const rule = record({
      appIds: subarray(
        apps.map(({ id }) => id),
        { minLength: 1 },
      ),
      days: subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 6 }),
      startMinute: integer({ min: 0, max: 1439 }),
    }).map((fields) => createRule({ ...fields, schedule: 'weekdays' }));
    const ruleLists = array(rule, { minLength: 50, maxLength: 50 });

    for (const rules of sample(ruleLists, { seed: 4103, numRuns: 20, unbiased: true })) {
      const nowMs = Date.parse('2027-04-15');
      const plan = createTestPlan({ nowMs, apps, rules, enabledPrayers: ['isha'] });
      expect(countBytes(plan)).toBeLessThan(MAX_PLAN_BYTES);
    }
  });
});

test('at every instant, the interval lists exactly the ranges that contain it', () => {
  const range = record({
    startMs: integer({ min: 0, max: 30 }),
    lengthMs: integer({ min: 1, max: 20 }),
  });
  const matchesRanges = property(array(range), (inputs) => {
    const ranges = inputs.map(({ startMs, lengthMs }, reasonIndex) => ({
      startMs,
      endMs: startMs + lengthMs,
      isPrayer: false,
      reasonIndex,
    }));
    const { intervals, reasonLists } = createIntervals(ranges);
    for (let nowMs = 0; nowMs <= 50; nowMs++) {
      const isActive = ({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs;
      const listed = intervals
        .filter(isActive)
        .flatMap((found) => reasonLists[found.reasonListIndex]);
      const expected = ranges.filter(isActive).map(({ reasonIndex }) => reasonIndex);
      expect(listed.sort()).toEqual(expected.sort());
    }
  });
  assert(matchesRanges, { seed: 4103 });
});

describe('the shield stand-in', () => {
  // It receives plans as objects, so text that is not JSON cannot reach it.
  const planCases = createPlanCases().filter(({ name }) => !['truncated', 'empty'].includes(name));

  test.each(planCases)('gives the answers of the plan case "$name"', ({ planJson, checks }) => {
    const clock = createSimulatedClock({ epochMs: 0, speed: 0, timeZone: 'UTC' });
    const shield = createSimulatedShield(clock, null);
    shield.state.updateFields({ permission: 'granted', plan: JSON.parse(planJson) });
    for (const { nowMs, blocked } of checks) {
      clock.setEpochMs(nowMs);
      expect(shield.getBlockedTokens()).toEqual(blocked.map(({ token }) => token));
    }
  });
});
