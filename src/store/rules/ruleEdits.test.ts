import * as fc from 'fast-check';

import {
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  LONDON,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { createPhoneWithRules, getCustomRule } from '../../../test/support/rulePhone';
import type { TestPhone } from '../../../test/support/TestPhone';
import type { RuleDraft } from '../../lock/types';
import { removeApp } from '../blockedApps/blockedAppThunks';
import { selectLockData } from '../lock/lockSelectors';
import { updatePreferences } from '../preferences/preferencesSlice';
import { deleteRule, restartRule, saveRule, willDiscardProgress } from './ruleThunks';

const RULE_ID = 'rule-0';
const DAILY = { schedule: 'daily' } as const;
const ON_MONDAY = { schedule: 'weekdays', days: [1] } as const;
const OTHER_SURAH = { goal: { type: 'ayahs', surah: 3, ayahCount: 10 } } as const;

/** A rule of 10 ayahs, of which `ayahCount` have been read. */
async function createReadPhone(ayahCount: number, fields: Partial<RuleDraft> = {}) {
  const phone = await createPhoneWithRules(createRule(fields));
  await phone.hearAyahs(2, 1, ayahCount);
  return phone;
}

function editRule(phone: TestPhone, fields: Partial<RuleDraft>) {
  return phone.dispatchAction(saveRule(createRule(fields), RULE_ID));
}

describe('an unmet rule', () => {
  test.each([
    ['another weekday', { schedule: 'weekdays', days: [1, 3] }],
    ['other apps', { ...ON_MONDAY, appIds: ['app-0', 'app-1'] }],
    ['a start time that has passed', { ...ON_MONDAY, startMinute: 9 * 60 }],
    ['a daily schedule', DAILY],
    ['a once schedule', {}],
  ])('stays armed with its progress when it gets %s', async (_name, fields) => {
    const phone = await createReadPhone(8, ON_MONDAY);
    await editRule(phone, fields);
    await phone.relaunchApp();
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 2 ayahs left');
  });

  test.each([
    ['surah', OTHER_SURAH],
    ['type of goal', { goal: { type: 'surah', surah: 2 } }],
  ])('starts from zero with another %s', async (_name, fields) => {
    const phone = await createReadPhone(8);
    await editRule(phone, fields);
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', progress: 0 });
  });

  test('keeps its progress toward a higher target', async () => {
    const phone = await createReadPhone(8);
    await editRule(phone, { goal: { type: 'ayahs', surah: 2, ayahCount: 20 } });
    expect(phone.getBlockScreen()).toBe('20 ayahs of Surah 2: 12 ayahs left');
  });

  test('is met by a target that it has already reached', async () => {
    const phone = await createReadPhone(8);
    await editRule(phone, { goal: { type: 'ayahs', surah: 2, ayahCount: 5 } });
    expect(phone.getBlockScreen()).toBeNull();
    expect(phone.selectState(selectLockData).summary.metRuleCount).toBe(1);
  });

  test.each(['once', 'daily'])('that runs %s waits for a later start time', async (schedule) => {
    const phone = await createReadPhone(8, { schedule });
    await editRule(phone, { schedule, startMinute: 15 * 60 });
    phone.killApp();

    await phone.advanceTo(Date.parse(`${MONDAY}T15:00+02:00`) - 1);
    expect(phone.getBlockScreen()).toBeNull();
    await phone.advanceTime(1);
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 2 ayahs left');
  });

  test('that runs once stays armed past an unchanged start time', async () => {
    const phone = await createPhoneWithRules(createRule({ startMinute: 15 * 60 }));
    await phone.advanceTo(Date.parse(`${MONDAY}T16:00+02:00`));
    await editRule(phone, { startMinute: 15 * 60, appIds: ['app-1'] });
    expect(getCustomRule(phone).state).toBe('armed');
  });

  test('that armed yesterday stays armed through an edit at 01:00', async () => {
    const phone = await createReadPhone(8, ON_MONDAY);
    await phone.advanceTo(Date.parse(`${TUESDAY}T01:00+02:00`));
    await editRule(phone, DAILY);
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', progress: 8 });
  });

  test('that moved to a later day follows a change of place', async () => {
    const phone = await createReadPhone(8, ON_MONDAY);
    await editRule(phone, { schedule: 'weekdays', days: [5] });
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    expect(getCustomRule(phone).nextStartMs).toBe(getPrayerMs(FRIDAY, 'fajr', LONDON));
  });
});

describe('a met rule', () => {
  test.each([
    ['another weekday', { schedule: 'weekdays', days: [1, 3] }],
    ['a later start time', { ...ON_MONDAY, startMinute: 15 * 60 }],
    ['a higher target', { ...ON_MONDAY, goal: { type: 'ayahs', surah: 2, ayahCount: 20 } }],
    ['another surah', { ...ON_MONDAY, ...OTHER_SURAH }],
  ])('stays met for the day when it gets %s', async (_name, fields) => {
    const phone = await createReadPhone(10, ON_MONDAY);
    await editRule(phone, fields);
    await phone.advanceTo(getPrayerMs(MONDAY, 'maghrib'));
    expect(getCustomRule(phone).state).toBe('met');
  });

  test('that ran once today and becomes daily next arms tomorrow', async () => {
    const phone = await createReadPhone(10);
    await editRule(phone, DAILY);
    const nextStartMs = getPrayerMs(TUESDAY, 'fajr');
    expect(getCustomRule(phone)).toMatchObject({ state: 'met', nextStartMs });
  });

  test('that ran once last week and becomes daily arms today', async () => {
    const phone = await createReadPhone(10);
    await phone.advanceTime(7 * DAY_MS);
    await editRule(phone, DAILY);
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', progress: 0 });
  });

  test('that ran once is saved as already met', async () => {
    const phone = await createReadPhone(10);
    expect(await editRule(phone, {})).toBe('alreadyMet');
  });

  test('that ran once arms from zero when it is restarted', async () => {
    const phone = await createReadPhone(10);
    await phone.dispatchAction(restartRule(RULE_ID));
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 10 ayahs left');
  });

  test('that ran once arms for another surah', async () => {
    const phone = await createReadPhone(10);
    await editRule(phone, OTHER_SURAH);
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 3: 10 ayahs left');
  });
});

test.each([
  [0, {}, OTHER_SURAH, false],
  [8, {}, OTHER_SURAH, true],
  [8, {}, DAILY, false],
  [10, {}, OTHER_SURAH, true],
  [10, DAILY, { ...DAILY, ...OTHER_SURAH }, false],
])(
  'after %i ayahs of %j, an edit to %j discards progress: %p',
  async (ayahCount, fields, editedFields, expected) => {
    const phone = await createReadPhone(ayahCount, fields);
    const draft = createRule(editedFields);
    expect(await phone.dispatchAction(willDiscardProgress(draft, RULE_ID))).toBe(expected);
  },
);

test.each([8, 10])(
  'any schedule edits, then the first schedule, leave %i ayahs read',
  async (ayahCount) => {
    const scheduleFields = fc.record({
      schedule: fc.constantFrom('once', 'daily', 'weekdays'),
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      startMinute: fc.option(fc.nat(1439)),
    });
    const editMs = fc.integer({
      min: getPrayerMs(MONDAY, 'dhuhr'),
      max: getPrayerMs(MONDAY, 'isha'),
    });
    const keepsProgress = fc.asyncProperty(
      editMs,
      fc.array(scheduleFields),
      async (nowMs, edits) => {
        const phone = await createReadPhone(ayahCount, DAILY);
        await phone.advanceTo(nowMs);
        const expectedView = getCustomRule(phone);
        for (const fields of [...edits, DAILY]) await editRule(phone, fields);
        expect(getCustomRule(phone)).toEqual(expectedView);
      },
    );
    await fc.assert(keepsProgress, { seed: 19, numRuns: 25 });
  },
);

test('a rule whose apps are not in the block list is refused', async () => {
  const phone = await createPhoneWithRules();
  expect(await editRule(phone, { appIds: ['app-9'] })).toBe('invalid');
});

test('deleting a rule frees its apps for good', async () => {
  const phone = await createPhoneWithRules(createRule());
  await phone.dispatchAction(deleteRule(RULE_ID));
  await phone.relaunchApp();
  expect(phone.getBlockScreen()).toBeNull();
});

test("removing a rule's last app pauses it", async () => {
  const phone = await createPhoneWithRules(createRule());
  await phone.dispatchAction(removeApp('app-0'));
  expect(getCustomRule(phone).state).toBe('paused');
});
