// Reminders, from the Settings switch to a tap on the notification.
import { screen } from '@testing-library/react-native';

import { getPrayerMs, MONDAY } from '../support/lockFixtures';
import {
  getDeliveredRequests,
  getPendingRequests,
  notificationSettings,
  tapNotification,
} from './support/notificationsModule';
import {
  launchOnboardedApp,
  mountApp,
  performAction,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';

beforeEach(async () => {
  await launchOnboardedApp();
  await pressElement('tab-Settings');
});

test('a denied permission leaves the switch off and offers the system settings', async () => {
  notificationSettings.granted = false;

  await pressElement('reminders-switch');

  expect(screen.getByTestId('reminders-switch')).not.toBeChecked();
  expect(screen.getByTestId('toast-action')).toHaveTextContent('Open Settings');
});

describe('with reminders on,', () => {
  beforeEach(() => pressElement('reminders-switch'));

  /** Returns the reminder of Asr's start. */
  function deliverAsrReminder() {
    jest.setSystemTime(getPrayerMs(MONDAY, 'asr'));
    return getDeliveredRequests().at(-1);
  }

  test('a silent notification is due when the next lock starts', () => {
    expect(deliverAsrReminder().content).toEqual({
      title: 'Asr',
      body: "It's time for your Quran reading.",
      sound: false,
    });
  });

  test('a tap opens the reader in the running app', async () => {
    await setAppState('background');
    await performAction(() => tapNotification(deliverAsrReminder()));
    await setAppState('active');

    expect(screen.getByTestId('screen-Reels')).toBeOnTheScreen();
  });

  test('a tap that launches the app opens the reader', async () => {
    await unmountApp();
    tapNotification(deliverAsrReminder());
    await mountApp();

    expect(screen.getByTestId('screen-Reels')).toBeOnTheScreen();
  });

  test('opening the app removes the delivered reminders', async () => {
    await setAppState('background');
    deliverAsrReminder();
    await setAppState('active');

    expect(getDeliveredRequests()).toEqual([]);
  });

  test('the switch cancels every notification', async () => {
    await pressElement('reminders-switch');

    expect(getPendingRequests()).toEqual([]);
  });
});
