import * as v from 'valibot';

import type { RuleDraft } from '../../lock/types';
import { createFormValues, RULE_FORM_SCHEMA, type RuleFormValues } from './ruleFormSchema';

const AYAH_RULE: RuleDraft = {
  goal: { type: 'ayahs', surah: 2, ayahCount: 10 },
  appIds: ['app-1'],
  schedule: 'once',
  days: [],
  startMinute: null,
};

function parseForm(changes: Partial<RuleFormValues>) {
  return v.safeParse(RULE_FORM_SCHEMA, { ...createFormValues(AYAH_RULE), ...changes });
}

function getInvalidFields(changes: Partial<RuleFormValues>) {
  return parseForm(changes).issues?.map((issue) => v.getDotPath(issue)) ?? [];
}

test.each(['10', '١٠', '۱۰', ' 10 '])('parses %p as ten ayahs', (ayahCount) => {
  expect(parseForm({ ayahCount }).output).toEqual(AYAH_RULE);
});

test.each(['', '0', '287', '-1', '1.5', '1e2', 'ten'])(
  'rejects %p ayahs of surah 2',
  (ayahCount) => {
    expect(getInvalidFields({ ayahCount })).toEqual(['ayahCount']);
  },
);

test.each([
  ['0', ['minutes']],
  ['1', []],
  ['60', []],
  ['61', ['minutes']],
])('%s minutes gives the invalid fields %p', (minutes, expectedFields) => {
  expect(getInvalidFields({ goalType: 'minutes', minutes })).toEqual(expectedFields);
});

test('reports every invalid field at once', () => {
  const invalidFields = getInvalidFields({
    goalType: 'surah',
    surah: null,
    appIds: [],
    schedule: 'weekdays',
  });
  expect(invalidFields.sort()).toEqual(['appIds', 'days', 'surah']);
});

test('ignores the fields that the goal and the schedule hide', () => {
  expect(parseForm({ minutes: 'ten', days: [5] }).output).toEqual(AYAH_RULE);
});

test.each<RuleDraft>([
  { ...AYAH_RULE, goal: { type: 'surah', surah: 67 }, schedule: 'daily', startMinute: 0 },
  { ...AYAH_RULE, goal: { type: 'minutes', minutes: 15 }, schedule: 'weekdays', days: [0, 6] },
])('an unedited form returns its $goal.type rule unchanged', (rule) => {
  expect(v.parse(RULE_FORM_SCHEMA, createFormValues(rule))).toEqual(rule);
});
