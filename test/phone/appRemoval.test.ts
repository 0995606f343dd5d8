// Removing a blocked app, and undoing it.
import { fireEvent, screen } from '@testing-library/react-native';

import { createApps, createRule } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import { countListedApps, getPlanTokens, pickApps, pressButton } from './support/blockedApps';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  mountApp,
  openLink,
  pressElement,
  unmountApp,
} from './support/phoneDriver';

const LAPSED = { premium: false, expiresAt: null, status: 'lapsed' };

async function openBlockedApps(seed): Promise<void> {
  await launchOnboardedApp(seed);
  await openLink('settings/apps');
}

async function removeLockedApp(name: string): Promise<void> {
  await pressButton(`Remove ${name}`);
  await pressButton('Remove');
}

test('Undo blocks a locked app again', async () => {
  await openBlockedApps({});
  await removeLockedApp('App 0');
  expect(getBlockScreen()).toBeNull();

  await pressButton('Undo');
  expect(getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
});

test('Undo returns the app of a lapsed user to its position above the free limit', async () => {
  const apps = createApps(6);
  await openBlockedApps({ apps, entitlement: LAPSED });
  await removeLockedApp('App 2');
  await pressButton('Undo');

  expect(getPlanTokens()).toEqual(apps.map(({ token }) => token));
});

test("Undo restores the app's rules, also after a relaunch", async () => {
  await openBlockedApps({ entitlement: PREMIUM, rules: [createRule()], isCurrentPrayerMet: true });
  await removeLockedApp('App 0');
  await pressButton('Undo');
  await unmountApp();
  await mountApp();

  expect(getBlockScreen()).toMatch(/10 ayahs left/);
});

describe('with three unlocked apps', () => {
  beforeEach(() => openBlockedApps({ apps: createApps(3), isCurrentPrayerMet: true }));

  test('Undo is offered for a few seconds', async () => {
    await pressButton('Remove App 0');
    await advanceTime(5000);
    expect(screen.getByTestId('toast-action')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.queryByTestId('toast-action')).toBeNull();
  });

  test('Undo after a replacement is refused, so the free limit holds', async () => {
    await pressButton('Remove App 0');
    await pickApps([{ token: 'new', label: 'New' }]);
    await pressElement('toast-action');

    expect(getPlanTokens()).toEqual(['app-1', 'app-2', 'new']);
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be added/);
  });

  test('a double tap removes one app', async () => {
    const getFirstButton = () => screen.getAllByRole('button', { name: /^Remove App/ })[0];
    fireEvent.press(getFirstButton());
    fireEvent.press(getFirstButton());
    await advanceTime(500);

    expect(countListedApps()).toBe(2);
  });
});
