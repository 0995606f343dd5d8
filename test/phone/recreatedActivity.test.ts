// Android's service keeps the process alive, so the services of index.ts outlive each Activity.
import { screen } from '@testing-library/react-native';

import { getAudiblePlayers } from '../support/fakeExpoAudio';
import { hasEventListeners } from '../support/iapNativeModule';
import { createIapStore } from '../support/iapStore';
import { createApps, getPrayerMs, MINUTE_MS, MONDAY } from '../support/lockFixtures';
import { getPlanTokens, pickApps, pressButton } from './support/blockedApps';
import {
  createActivityWindow,
  destroyActivityWindow,
  isScreenKeptAwake,
} from './support/keepAwakeModule';
import {
  getDeliveredRequests,
  getPendingRequests,
  tapNotification,
} from './support/notificationsModule';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  mountApp,
  openLink,
  performAction,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';
import { shield, shieldDialogs } from './support/shieldModule';

/** On a configuration change, the Activity is gone before JavaScript receives its pause. */
async function destroyActivity(): Promise<void> {
  destroyActivityWindow();
  await setAppState('background');
  await unmountApp();
}

/** React Native mounts the app in onCreate, and reports it active only in onResume. */
async function createActivity(): Promise<void> {
  await mountApp();
  createActivityWindow();
  await setAppState('active');
}

async function recreateActivity(): Promise<void> {
  await destroyActivity();
  await createActivity();
}

beforeEach(() => launchOnboardedApp());

describe('without an Activity,', () => {
  beforeEach(destroyActivity);
  afterEach(createActivityWindow);

  test('JavaScript makes no call to the shield', async () => {
    const callCount = shield.calls.length;

    await jest.advanceTimersByTimeAsync(getPrayerMs(MONDAY, 'maghrib') - Date.now());

    expect(shield.calls).toHaveLength(callCount);
  });

  test('no billing listener remains', () => {
    expect(hasEventListeners()).toBe(false);
  });
});

describe('when the Activity is recreated during playback,', () => {
  beforeEach(async () => {
    await openLink('reels/2/255');
    await pressElement('play-pause');
    await recreateActivity();
    await pressElement('tab-Reels');
  });

  test('reading keeps the new window awake', () => {
    expect(isScreenKeptAwake()).toBe(true);
  });

  test('each second of reading counts once', async () => {
    await advanceTime(MINUTE_MS);

    expect(getBlockScreen()).toBe('Dhuhr: 4 minutes left to read');
  });

  test('Play starts exactly one player', async () => {
    await pressElement('play-pause');

    expect(getAudiblePlayers()).toHaveLength(1);
  });
});

describe('when the Activity is recreated behind the picker,', () => {
  let finishPick;

  beforeEach(async () => {
    shieldDialogs.showAppPicker.mockReturnValueOnce(
      new Promise((resolve) => (finishPick = resolve)),
    );
    await openLink('settings/apps');
    await pressElement('add-apps');
    await recreateActivity();
    await openLink('settings/apps');
    await pickApps([createApps(2)[1]]);
  });

  test('a new pick is blocked', () => {
    expect(getPlanTokens()).toEqual(['app-0', 'app-1']);
  });

  test("the first picker's late result does not overwrite the new pick", async () => {
    await performAction(() => finishPick({ apps: [createApps(3)[2]] }));
    await recreateActivity();

    expect(getPlanTokens()).toEqual(['app-0', 'app-1']);
  });
});

test('a purchase that began in the previous Activity grants premium', async () => {
  const store = createIapStore();
  await openLink('premium');
  await pressButton('Subscribe');
  await recreateActivity();

  await performAction(store.completePurchase);

  await pressElement('tab-Rules');
  await pressElement('new-rule');
  expect(screen.getByTestId('screen-RuleEditor')).toBeOnTheScreen();
});

describe('with reminders on,', () => {
  beforeEach(async () => {
    await pressElement('tab-Settings');
    await pressElement('reminders-switch');
  });

  test('a new Activity keeps the pending reminders', async () => {
    const expectedRequests = getPendingRequests();
    await recreateActivity();

    expect(expectedRequests).not.toEqual([]);
    expect(getPendingRequests()).toEqual(expectedRequests);
  });

  test('a new Activity does not handle the same tap again', async () => {
    jest.setSystemTime(getPrayerMs(MONDAY, 'asr'));
    await performAction(() => tapNotification(getDeliveredRequests().at(-1)));
    await recreateActivity();

    expect(screen.getByTestId('screen-Home')).toBeOnTheScreen();
    expect(screen.queryByTestId('screen-Reels')).toBeNull();
  });
});
