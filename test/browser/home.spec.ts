// Prayer locks, as Home and the block screen show them.
import { SCENARIO_PLACE } from '../../dev/scenarios/scenarios';
import en from '../../src/i18n/locales/en.json';
import { addCalendarDays } from '../../src/prayer/calendar';
import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import { type Prayer, PRAYERS } from '../../src/prayer/types';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

/** Moves to the next ayah every 50 simulated seconds, which is within the idle timeout. */
async function readUntilUnlocked(phone: PhoneDriver): Promise<void> {
  await phone.page.getByTestId('read-now').click();
  for (let elapsedSeconds = 0; elapsedSeconds <= 300; elapsedSeconds += 50) {
    await phone.page.getByTestId('next-ayah').click();
    await phone.advanceTime(50_000);
  }
  await phone.openTab('Home');
  await expect(phone.page.getByTestId('lock-status')).toContainText('Your apps are open');
}

test('Acceptance 2: Lock at prayer start', async ({ phone }) => {
  await phone.openScenario('beforeDhuhr');
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();
  await phone.showLauncher();

  await phone.advanceTime(2 * 60_000);
  await phone.openApp();
  await expect(phone.blockScreen).toContainText('Dhuhr');
  await expect(phone.blockScreen).toContainText('I want to meet the Quran');
});

test('Acceptance 4: Relock at next prayer', async ({ page, phone }) => {
  await phone.openScenario('locked');
  await readUntilUnlocked(phone);
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('Done');

  await phone.jumpToPrayer('asr');
  await expect(page.getByTestId('prayer-asr')).toContainText('Locked');
  await expect(page.getByTestId('minutes-ring')).toContainText('0/5');
  await phone.openApp();
  await expect(phone.blockScreen).toContainText('Asr');
});

test('Acceptance 12: Streak reset', async ({ page, phone }) => {
  await phone.openScenario('streak', { now: '2027-01-13T20:00:00Z' });
  await expect(page.getByTestId(/^prayer-/)).toContainText([
    'Done',
    'Done',
    'Done',
    'Done',
    'Locked',
  ]);
  await expect(page.getByTestId('open-Progress')).toContainText('4 days');

  await phone.setClock('2027-01-14T09:00:00Z');
  await expect(page.getByTestId('open-Progress')).toContainText('0 days');
});

test('with the app killed, each prayer of the next week locks on time under its own name', async ({
  phone,
}) => {
  await phone.openScenario('locked', { now: '2027-01-13T23:00:00Z' });
  await phone.openApp();
  await expect(phone.blockScreen).toBeVisible();
  await phone.killMawqut();
  await phone.setClockSpeed(0);
  await phone.openApp();

  const heading = phone.blockScreen.getByRole('heading');
  let previousPrayer: Prayer = 'isha';
  for (let dayIndex = 1; dayIndex <= 7; dayIndex++) {
    const times = prayerTimesOn(addCalendarDays('2027-01-13', dayIndex), SCENARIO_PLACE);
    for (const prayer of PRAYERS) {
      await phone.setClock(new Date(times[prayer] - 1000).toISOString());
      await expect(heading).toContainText(en.common.prayers[previousPrayer]);
      await phone.advanceTime(1000);
      await expect(heading).toContainText(en.common.prayers[prayer]);
      previousPrayer = prayer;
    }
  }
});

test('Home says why apps are locked, what is left and what is next', async ({ page, phone }) => {
  await phone.openScenario('locked');

  await expect(page.getByTestId('lock-status')).toContainText('Your apps are locked');
  await expect(page.getByTestId('lock-status')).toContainText('Dhuhr');
  await expect(page.getByTestId('lock-status')).toContainText('5 minutes left to read');
  await expect(page.getByTestId('next-prayer')).toContainText('Next: Asr');
});

test('Home shows a lock that starts while it is open', async ({ page, phone }) => {
  await phone.openScenario('beforeDhuhr');
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('Upcoming');

  await phone.advanceTime(2 * 60_000);
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('Locked');
});

test("after Isha, the next prayer is tomorrow's Fajr", async ({ page, phone }) => {
  await phone.openScenario('locked', { now: '2027-01-13T23:00:00Z' });
  await expect(page.getByTestId('next-prayer')).toContainText('Next: Fajr');
});

test("at 02:00, yesterday's unmet Isha still locks and can be met", async ({ page, phone }) => {
  await phone.openScenario('locked');
  await phone.setClock('2027-01-14T02:00:00Z');
  await expect(page.getByTestId('lock-status')).toContainText('Isha');
  await expect(page.getByTestId('lock-status')).toContainText('5 minutes left to read');

  await readUntilUnlocked(phone);
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();
});

test('an active rule opens the reader at its surah', async ({ page, phone }) => {
  await phone.openScenario('friday');
  await page.getByTestId('active-rules').getByText('Friday Al-Kahf').click();
  await expect(page.getByTestId('word-18:1:1')).toBeInViewport();
});

test("prayer times follow a change of the device's time zone", async ({ page, phone }) => {
  await phone.openScenario('locked');
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('12:10');

  await phone.setTimeZone('America/New_York');

  await expect(page.getByTestId('prayer-dhuhr')).toContainText('07:10');
});

test('after a flight west, the prayers that are ahead again are upcoming', async ({
  page,
  phone,
}) => {
  await phone.openScenario('streak');
  await readUntilUnlocked(phone);
  await phone.setClock('2027-01-13T18:50:00Z');
  await phone.setTimeZone('America/New_York');
  await phone.setSwitches({ locator: { coordinates: { lat: 40.71, lng: -74.01 } } });
  await page.getByRole('button', { name: 'Update location' }).click();
  await page.getByTestId('locate').click();
  await expect(page.getByTestId('chosen-place')).toContainText('New York');
  await phone.openMawqut('/');

  const expectedStates = ['Done', 'Done', 'Upcoming', 'Upcoming', 'Upcoming'];
  await expect(page.getByTestId('screen-Home').getByTestId(/^prayer-/)).toContainText(
    expectedStates,
  );
});

test('a pause opens the apps until its last Fajr, with Mawqut killed', async ({ page, phone }) => {
  await phone.openScenario('locked');
  await page.getByTestId('open-pause').click();
  await page.getByTestId('pause-days-3').click();
  await page.getByTestId('confirm-pause').click();
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();

  await phone.killMawqut();
  await phone.setClock('2027-01-16T07:00:00Z');
  await phone.openApp();
  await expect(phone.blockScreen).toContainText('Fajr');
});
