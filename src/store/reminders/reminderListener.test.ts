import {
  FRIDAY,
  getPrayerMs,
  HOUR_MS,
  MINUTE_MS,
  MONDAY,
} from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { pauseLocks } from '../lock/pause';
import { updatePreferences } from '../preferences/preferencesSlice';
import { selectAreRemindersEnabled, setRemindersEnabled } from './remindersSlice';

let phone: TestPhone;

async function launchWithReminders(options = {}): Promise<void> {
  phone = await TestPhone.createOnboarded(options);
  await phone.dispatchAction(setRemindersEnabled(true));
}

function getReminders() {
  return phone.notifier.state.getSnapshot().reminders;
}

function getDueTimesMs(title: string): number[] {
  return getReminders()
    .filter((reminder) => reminder.title === title)
    .map(({ dueAtMs }) => dueAtMs);
}

test('reminders are off until the user turns them on', async () => {
  phone = await TestPhone.createOnboarded();
  expect(getReminders()).toEqual([]);
});

describe("during Monday's Dhuhr lock", () => {
  beforeEach(() =>
    launchWithReminders({ preferences: { intention: { text: 'Private', updatedAtMs: 0 } } }),
  );

  test('a lock has a reminder at its start and 20 minutes before its end', () => {
    expect(getDueTimesMs('Asr').slice(0, 2)).toEqual([
      getPrayerMs(MONDAY, 'asr'),
      getPrayerMs(MONDAY, 'maghrib') - 20 * MINUTE_MS,
    ]);
  });

  test("Isha's second reminder comes two hours after it, not before Fajr", () => {
    expect(getDueTimesMs('Isha')[1]).toBe(getPrayerMs(MONDAY, 'isha') + 2 * HOUR_MS);
  });

  test("the schedule stays within iOS's 64 notifications", () => {
    expect(getReminders()).toHaveLength(60);
  });

  test('no reminder shows the intention', () => {
    expect(JSON.stringify(getReminders())).not.toContain('Private');
  });

  test("meeting the goal cancels that lock's reminder", async () => {
    expect(getReminders()[0].title).toBe('Dhuhr');
    await phone.playAudio(300);
    expect(getReminders()[0].title).toBe('Asr');
  });

  test('a pause of 40 days has no reminder, and they resume at its end', async () => {
    await phone.dispatchAction(pauseLocks(40));
    expect(getReminders()[0].dueAtMs).toBe(getPrayerMs('2027-04-10', 'fajr'));
  });

  test('the texts follow the language', async () => {
    await phone.dispatchAction(updatePreferences({ language: 'ar' }));
    expect(getReminders()[0].title).toBe('الظهر');
  });

  test('turning reminders off cancels them', async () => {
    await phone.dispatchAction(setRemindersEnabled(false));
    expect(getReminders()).toEqual([]);
  });

  test('a permission revoked in the system settings turns the switch off', async () => {
    await phone.changeSystemSetting(() =>
      phone.notifier.state.updateFields({ isPermitted: false }),
    );
    expect(phone.selectState(selectAreRemindersEnabled)).toBe(false);
  });

  test('an update that failed is repeated on leaving the app', async () => {
    jest.spyOn(phone.notifier, 'replaceReminders').mockRejectedValueOnce(new Error('Rejected.'));
    await phone.dispatchAction(setRemindersEnabled(false));
    await phone.setForeground(false);
    expect(getReminders()).toEqual([]);
  });
});

test('a Dhuhr lock that runs overnight has its second reminder two hours after Isha', async () => {
  await launchWithReminders({ preferences: { enabledPrayers: ['dhuhr'] } });
  expect(getReminders()[0].dueAtMs).toBe(getPrayerMs(MONDAY, 'isha') + 2 * HOUR_MS);
});

test.each([
  [['fajr'], 'Fajr'],
  [['isha'], 'Friday Al-Kahf'],
])("with the prayers %j, Friday's Fajr has the one reminder %s", async (enabledPrayers, title) => {
  await launchWithReminders({ preferences: { enabledPrayers } });

  const reminders = getReminders().filter(({ dueAtMs }) => dueAtMs === getPrayerMs(FRIDAY, 'fajr'));
  expect(reminders).toEqual([expect.objectContaining({ title })]);
});
