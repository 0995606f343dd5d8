import { FRIDAY, getPrayerMs, MINUTE_MS, MONDAY } from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { removeApp } from '../blockedApps/blockedAppThunks';
import { retryAfterError, selectErrors } from '../errors/errorsSlice';
import { selectIsShieldClear, selectShieldStatus } from '../lock/lockSlice';
import { SHIELD_TIMEOUT_MS } from './shieldListener';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createOnboarded();
});

const getErrorKinds = () => phone.selectState(selectErrors).map(({ kind }) => kind);

test('an unlock is saved before the shield is updated', async () => {
  await phone.playAudio(299);
  jest.spyOn(phone.shield, 'schedulePlan').mockImplementationOnce(async () => phone.killApp());
  await phone.playAudio(1);
  expect(phone.isAppRunning()).toBe(false);
  await phone.launchApp();
  expect(phone.getBlockScreen()).toBeNull();
});

test('leaving the app refreshes what is left on the block screen', async () => {
  await phone.advanceTo(getPrayerMs(FRIDAY, 'dhuhr'));
  await phone.playAudio(300);
  await phone.hearAyahs(18, 1, 10);
  await phone.setForeground(false);
  expect(phone.getBlockScreen()).toBe('Friday Al-Kahf: 100 ayahs left');
});

test('on Friday the block screen names the prayer and Al-Kahf, with the app killed', () => {
  phone.killApp();
  phone.clock.setEpochMs(getPrayerMs(FRIDAY, 'dhuhr'));
  expect(phone.getBlockScreen()).toBe(
    'Dhuhr: 5 minutes left to read\nFriday Al-Kahf · 110 ayahs left',
  );
});

test('the shield is clear once it has accepted an unlock', async () => {
  expect(phone.selectState(selectIsShieldClear)).toBe(false);
  await phone.playAudio(300);
  expect(phone.selectState(selectIsShieldClear)).toBe(true);
});

test('reading updates the shield once a minute', async () => {
  const schedulePlan = jest.spyOn(phone.shield, 'schedulePlan');
  phone.openReader(phone.clock.getMonotonicMs);
  for (let second = 0; second < 120; second++) await phone.advanceTime(1000);
  expect(schedulePlan).toHaveBeenCalledTimes(2);
});

test('a launch never clears the shield while data is loading', async () => {
  await phone.relaunchApp();
  expect(phone.shield.calls).not.toContain('clearBlocks');
});

test('the next foreground repairs a shield that lost its state', async () => {
  await phone.changeSystemSetting(() => phone.shield.state.updateFields({ plan: null }));
  expect(phone.shield.getBlockedTokens()).toEqual(['app-0']);
});

describe.each(['rejecting', 'hanging'] as const)('a %s shield', (mode) => {
  beforeEach(async () => {
    phone.shield.state.updateFields({ mode });
    await phone.playAudio(300);
    await phone.clock.advanceTimeAsync(2 * MINUTE_MS);
  });

  test('is reported to the user, and to telemetry once', () => {
    expect(getErrorKinds()).toEqual(['shieldFailed']);
    expect(phone.telemetry.flags).toEqual(['shieldFailed']);
  });

  test('is not reported as clear', () => {
    expect(phone.selectState(selectIsShieldClear)).toBe(false);
  });

  test('does not delay saving', async () => {
    expect((await phone.getStoredWindow(`${MONDAY}:dhuhr`)).metAtMs).not.toBeNull();
  });

  test('is retried until the apps are free', async () => {
    phone.shield.state.updateFields({ mode: 'working' });
    await phone.clock.advanceTimeAsync(2 * MINUTE_MS);
    expect(phone.getBlockScreen()).toBeNull();
    expect(getErrorKinds()).toEqual([]);
  });
});

test('reading frees the apps even if no plan can be stored', async () => {
  jest.spyOn(phone.shield, 'schedulePlan').mockRejectedValue(new Error('ENOSPC'));
  await phone.playAudio(300);
  expect(phone.shield.getBlockedTokens()).toEqual([]);
});

test('a stale plan that arrives after its timeout is replaced', async () => {
  const { schedulePlan } = phone.shield;
  let completeCall: () => void;
  jest
    .spyOn(phone.shield, 'schedulePlan')
    .mockImplementationOnce(
      (plan) => new Promise((resolve) => (completeCall = () => resolve(schedulePlan(plan)))),
    );
  await phone.dispatchAction(retryAfterError());
  await phone.dispatchAction(removeApp('app-0'));
  await phone.advanceTime(SHIELD_TIMEOUT_MS);
  completeCall();
  await phone.waitUntilSettled();
  expect(phone.getPlan()).toBeNull();
});

describe('a stopped service', () => {
  const stopService = () => phone.shield.state.updateFields({ isServiceStopped: true });

  test('is restarted on the next foreground, with a notice', async () => {
    await phone.changeSystemSetting(stopService);
    expect(phone.shield.getBlockedTokens()).toEqual(['app-0']);
    expect(getErrorKinds()).toEqual(['serviceRestarted']);
  });

  test('stays reported while its start is refused', async () => {
    jest.spyOn(phone.shield, 'schedulePlan').mockResolvedValue();
    await phone.changeSystemSetting(stopService);
    expect(phone.selectState(selectShieldStatus).isServiceStopped).toBe(true);
  });
});
