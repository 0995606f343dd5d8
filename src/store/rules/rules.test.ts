import {
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  LONDON,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import {
  createPhoneAt,
  createPhoneWithRules,
  getCustomRule,
} from '../../../test/support/rulePhone';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { selectBlocks } from '../lock/blockSelectors';
import { pauseLocks } from '../lock/pause';
import { selectCurrentGoal } from '../lock/prayerSelectors';
import { updatePreferences } from '../preferences/preferencesSlice';
import { selectRuleViews } from './ruleSelectors';
import { saveRule } from './ruleThunks';

const getFridayRule = (phone: TestPhone) => phone.selectState(selectRuleViews)[0];

describe('a goal', () => {
  test('of 10 ayahs is met at the tenth', async () => {
    const phone = await createPhoneWithRules(createRule());
    await phone.hearAyahs(2, 1, 9);
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', detail: '1 ayah left' });
    await phone.hearAyahs(2, 255, 255);
    expect(getCustomRule(phone).state).toBe('met');
  });

  test('of a surah needs every ayah', async () => {
    const phone = await createPhoneWithRules(createRule({ goal: { type: 'surah', surah: 112 } }));
    await phone.hearAyahs(112, 2, 4);
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', firstUnreadAyah: { ayah: 1 } });
    await phone.hearAyahs(112, 1, 1);
    expect(getCustomRule(phone).state).toBe('met');
  });

  test('counts each ayah of its own surah once', async () => {
    const phone = await createPhoneWithRules(createRule());
    await phone.hearAyahs(2, 1, 3);
    await phone.hearAyahs(2, 1, 3);
    await phone.hearAyahs(3, 4, 6);
    expect(getCustomRule(phone).progress).toBe(3);
  });

  test('counts nothing read before arming', async () => {
    const phone = await createPhoneWithRules(createRule({ startMinute: 15 * 60 }));
    await phone.hearAyahs(2, 1, 5);
    await phone.advanceTo(Date.parse(`${MONDAY}T15:00+02:00`));
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', progress: 0 });
  });

  test('of minutes shares one reading with the prayer window', async () => {
    const rules = [createRule({ goal: { type: 'minutes', minutes: 2 } })];
    const phone = await TestPhone.createOnboarded({ entitlement: PREMIUM, rules });
    await phone.playAudio(120);
    expect(getCustomRule(phone).state).toBe('met');
    expect(phone.selectState(selectCurrentGoal).secondsRead).toBe(120);
  });

  test('that is met frees only the apps that no other rule covers', async () => {
    const phone = await createPhoneWithRules(
      createRule({ appIds: ['app-0', 'app-1'] }),
      createRule({ appIds: ['app-1', 'app-2'], goal: { type: 'surah', surah: 36 } }),
    );
    expect(phone.shield.getBlockedTokens()).toEqual(['app-0', 'app-1', 'app-2']);
    await phone.hearAyahs(2, 1, 10);
    expect(phone.shield.getBlockedTokens()).toEqual(['app-1', 'app-2']);
  });
});

test('Home and the block screen both begin with the rule that armed first', async () => {
  const phone = await createPhoneWithRules(
    createRule({ goal: { type: 'surah', surah: 36 }, startMinute: 15 * 60 }),
    createRule(),
  );
  await phone.advanceTo(Date.parse(`${MONDAY}T15:00+02:00`));
  expect(phone.selectState(selectBlocks)[0].title).toBe('10 ayahs of Surah 2');
  expect(phone.getBlockScreen()).toBe(
    '10 ayahs of Surah 2: 10 ayahs left\nFinish Surah 36 · 83 ayahs left',
  );
});

describe('a schedule', () => {
  test('of once arms on saving and stays armed until it is met', async () => {
    const phone = await createPhoneWithRules();
    await phone.dispatchAction(saveRule(createRule()));
    await phone.advanceTime(10 * DAY_MS);
    await phone.relaunchApp();
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 10 ayahs left');
  });

  test('of once stays armed when the clock is moved back', async () => {
    const phone = await createPhoneWithRules(createRule());
    await phone.setWallClock(phone.clock.getEpochMs() - 10 * DAY_MS);
    expect(getCustomRule(phone).state).toBe('armed');
  });

  test('of once with a start time that has passed arms tomorrow', async () => {
    const phone = await createPhoneWithRules(createRule({ startMinute: 9 * 60 }));
    await phone.advanceTo(Date.parse(`${TUESDAY}T09:00+02:00`) - 1);
    expect(getCustomRule(phone).state).toBe('scheduled');
    await phone.advanceTime(1);
    expect(getCustomRule(phone).state).toBe('armed');
  });

  test('of daily arms afresh at Fajr', async () => {
    const phone = await createPhoneWithRules(createRule({ schedule: 'daily' }));
    await phone.hearAyahs(2, 1, 10);
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
    expect(getCustomRule(phone)).toMatchObject({ state: 'armed', progress: 0 });
  });

  test('of daily with a start time disarms at the Fajr of the following date', async () => {
    const phone = await createPhoneWithRules(createRule({ schedule: 'daily', startMinute: 1320 }));
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr') - 1);
    expect(getCustomRule(phone).state).toBe('armed');
    await phone.advanceTime(1);
    expect(getCustomRule(phone).state).toBe('scheduled');
  });

  test('of daily at 06:00 outlasts a Fajr two minutes later', async () => {
    const phone = await createPhoneAt('2027-12-28T05:00Z', LONDON);
    await phone.dispatchAction(saveRule(createRule({ schedule: 'daily', startMinute: 6 * 60 })));
    await phone.advanceTo(getPrayerMs('2027-12-28', 'dhuhr', LONDON));
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 10 ayahs left');
  });

  test('of daily before Fajr ends when it arms again', async () => {
    const phone = await createPhoneWithRules(createRule({ schedule: 'daily', startMinute: 180 }));
    await phone.hearAyahs(2, 1, 8);
    await phone.advanceTo(Date.parse(`${TUESDAY}T03:00+02:00`));
    const ruleBlocks = phone.selectState(selectBlocks).filter(({ kind }) => kind === 'rule');
    expect(ruleBlocks).toMatchObject([{ detail: '10 ayahs left' }]);
  });

  test('of one weekday before Fajr lasts until the Fajr of the following date', async () => {
    const rule = createRule({ schedule: 'weekdays', days: [1], startMinute: 180 });
    const phone = await createPhoneWithRules(rule);
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr') - 1);
    expect(getCustomRule(phone).state).toBe('armed');
  });

  test.each([
    ['09:00', 9 * 60, Date.parse(`${TUESDAY}T09:00+02:00`)],
    ['Fajr', null, getPrayerMs(TUESDAY, 'fajr')],
  ])('of daily at %s, saved at 01:00, waits for that time', async (_name, startMinute, startMs) => {
    const phone = await createPhoneAt(`${TUESDAY}T01:00+02:00`);
    await phone.dispatchAction(saveRule(createRule({ schedule: 'daily', startMinute })));
    await phone.relaunchApp();
    expect(getCustomRule(phone)).toMatchObject({ state: 'scheduled', nextStartMs: startMs });
  });

  test('of weekdays arms on those days only, with the app killed', async () => {
    const phone = await createPhoneWithRules(createRule({ schedule: 'weekdays', days: [2, 4] }));
    phone.killApp();
    const blockedWeekdays = [1, 2, 3, 4, 5].filter((weekday) => {
      phone.clock.setEpochMs(getPrayerMs(MONDAY, 'dhuhr') + (weekday - 1) * DAY_MS);
      return phone.getBlockScreen() !== null;
    });
    expect(blockedWeekdays).toEqual([2, 4]);
  });

  test('stays armed after travel to where its start time has not come', async () => {
    const phone = await createPhoneWithRules(createRule({ schedule: 'daily', startMinute: 720 }));
    await phone.changeSystemSetting(() => phone.clock.setTimeZone(LONDON.timeZone));
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    expect(getCustomRule(phone).state).toBe('armed');
  });
});

describe('a lapse', () => {
  async function createLapsedPhone(): Promise<TestPhone> {
    const phone = await createPhoneWithRules(createRule());
    await phone.hearAyahs(2, 1, 4);
    await phone.changeSystemSetting(() => phone.billing.state.updateFields({ status: 'lapsed' }));
    return phone;
  }

  test('pauses a custom rule and frees its apps', async () => {
    const phone = await createLapsedPhone();
    expect(getCustomRule(phone).state).toBe('paused');
    expect(phone.getBlockScreen()).toBeNull();
  });

  test('refuses edits', async () => {
    const phone = await createLapsedPhone();
    expect(await phone.dispatchAction(saveRule(createRule(), 'rule-0'))).toBe('needsPremium');
  });

  test('followed by a renewal resumes the rule where it paused', async () => {
    const phone = await createLapsedPhone();
    await phone.hearAyahs(2, 5, 8);
    await phone.changeSystemSetting(() => phone.billing.state.updateFields({ status: 'active' }));
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 6 ayahs left');
  });
});

test.each([
  ['once', {}, getPrayerMs(FRIDAY, 'fajr')],
  ['daily', { schedule: 'daily', startMinute: 9 * 60 }, Date.parse(`${FRIDAY}T09:00+02:00`)],
])(
  'a pause of the locks pauses a %s rule, which starts after it',
  async (_name, fields, nextStartMs) => {
    const phone = await createPhoneWithRules(createRule(fields));
    await phone.dispatchAction(pauseLocks(4));
    expect(getCustomRule(phone)).toMatchObject({ state: 'paused', nextStartMs });
  },
);

describe('Friday Al-Kahf', () => {
  const nowMs = getPrayerMs(FRIDAY, 'dhuhr');

  test.each([
    ['before Fajr', getPrayerMs(FRIDAY, 'fajr') - 1, 'scheduled'],
    ['at Fajr', getPrayerMs(FRIDAY, 'fajr'), 'armed'],
    ['before Maghrib', getPrayerMs(FRIDAY, 'maghrib') - 1, 'armed'],
    ['at Maghrib', getPrayerMs(FRIDAY, 'maghrib'), 'scheduled'],
  ])('for a free user, %s', async (_name, instantMs, expectedState) => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTo(instantMs);
    expect(getFridayRule(phone).state).toBe(expectedState);
  });

  test('is named on the block screen after the five minutes', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs });
    await phone.playAudio(300);
    expect(phone.getBlockScreen()).toBe('Friday Al-Kahf: 110 ayahs left');
  });

  test('does not end the prayer lock when it is met', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs });
    await phone.hearAyahs(18, 1, 110);
    expect(getFridayRule(phone).state).toBe('met');
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
  });

  test('is not paused by a lapse', async () => {
    const entitlement = { premium: false, expiresAt: null, status: 'lapsed' } as const;
    const phone = await TestPhone.createOnboarded({ nowMs, entitlement });
    expect(getFridayRule(phone).state).toBe('armed');
  });

  test('frees the apps when it is turned off', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs });
    await phone.playAudio(300);
    await phone.dispatchAction(updatePreferences({ isFridayRuleEnabled: false }));
    expect(phone.getBlockScreen()).toBeNull();
  });
});
