// Home's main button, its account of the lock, and the pause.
import { screen, within } from '@testing-library/react-native';

import { FRIDAY, getPrayerMs, MINUTE_MS, TUESDAY } from '../support/lockFixtures';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  pressElement,
} from './support/phoneDriver';

async function pauseForDays(dayCount: number): Promise<void> {
  await pressElement('open-pause');
  await pressElement(`pause-days-${dayCount}`);
  await pressElement('confirm-pause');
}

test('before the first lock, "Read now" counts toward the prayer under way', async () => {
  await launchOnboardedApp({ preferences: { enabledPrayers: ['isha'] } });

  await pressElement('read-now');
  await advanceTime(MINUTE_MS);
  await pressElement('tab-Home');

  expect(screen.getByTestId('minutes-ring')).toHaveTextContent(/1\/5/);
});

test('after midnight, Home shows the date of the running lock', async () => {
  jest.setSystemTime(Date.parse(`${TUESDAY}T02:00+02:00`));
  await launchOnboardedApp();

  expect(screen.getByText(/Cairo · Monday/)).toBeOnTheScreen();
  expect(screen.getByTestId('prayer-isha')).toHaveTextContent(/Locked/);
});

test('with no apps, no card says "Locked"', async () => {
  await launchOnboardedApp({ apps: [] });

  expect(screen.getByTestId('prayer-dhuhr')).toHaveTextContent(/Not read yet, apps open/);
});

describe('on Friday', () => {
  beforeEach(() => {
    jest.setSystemTime(getPrayerMs(FRIDAY, 'dhuhr'));
    return launchOnboardedApp();
  });

  test('Home names the prayer and Al-Kahf', () => {
    expect(screen.getByTestId('lock-status')).toHaveTextContent(
      /Dhuhr.*5 minutes left.*Friday Al-Kahf.*110 ayahs left/,
    );
  });

  test('"Read now" opens Al-Kahf', async () => {
    await pressElement('read-now');

    expect(screen.getByTestId('card-18:1')).toBeOnTheScreen();
  });
});

test('a pause can be started in Settings', async () => {
  await launchOnboardedApp();
  await pressElement('tab-Settings');

  await pressElement(within(screen.getByTestId('screen-Settings')).getByTestId('open-pause'));
  await pressElement('confirm-pause');

  expect(getBlockScreen()).toBeNull();
});

describe('during a pause of three days', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await pauseForDays(3);
  });

  test('Home says when it ends', () => {
    expect(screen.getByTestId('lock-status')).toHaveTextContent(/return at Fajr on Thursday/);
  });

  test('Home can extend it', async () => {
    await pressElement('change-pause');
    await pressElement('confirm-pause');

    expect(screen.getByTestId('lock-status')).toHaveTextContent(/return at Fajr on Friday/);
  });

  test('Home can end it', async () => {
    await pressElement('change-pause');
    await pressElement('end-pause');

    expect(getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
  });

  test('after it is ended, the dialog says that another begins at the next Fajr', async () => {
    await pressElement('change-pause');
    await pressElement('end-pause');
    await pressElement('open-pause');

    expect(screen.getByText(/this pause begins at the next Fajr/)).toBeOnTheScreen();
  });
});
