import { createRule } from '../../../test/support/lockFixtures';
import { findInvalidRuleFields } from './ruleLimits';

test.each([
  { goal: { type: 'ayahs', surah: 2, ayahCount: 1 } },
  { goal: { type: 'ayahs', surah: 2, ayahCount: 286 } },
  { goal: { type: 'minutes', minutes: 1 } },
  { goal: { type: 'minutes', minutes: 60 } },
  { schedule: 'weekdays', days: [0, 6], startMinute: 1439 },
])('accepts %j', (fields) => {
  expect(findInvalidRuleFields(createRule(fields))).toEqual([]);
});

test.each([
  ['ayahCount', { goal: { type: 'ayahs', surah: 1, ayahCount: 0 } }],
  ['ayahCount', { goal: { type: 'ayahs', surah: 1, ayahCount: 8 } }],
  ['ayahCount', { goal: { type: 'ayahs', surah: 1, ayahCount: NaN } }],
  ['minutes', { goal: { type: 'minutes', minutes: 61 } }],
  ['minutes', { goal: { type: 'minutes', minutes: 1.5 } }],
  ['surah', { goal: { type: 'surah', surah: 115 } }],
  ['appIds', { appIds: [] }],
  ['days', { schedule: 'weekdays', days: [] }],
  ['startMinute', { startMinute: 1440 }],
])('rejects the %s of %j', (expectedField, fields) => {
  expect(findInvalidRuleFields(createRule(fields))).toEqual([expectedField]);
});
