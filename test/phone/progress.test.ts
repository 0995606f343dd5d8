// The calendar's range and tallies, and Progress when the stored data is unreadable.
import { screen } from '@testing-library/react-native';

import { getPrayerMs, MONDAY } from '../support/lockFixtures';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import { launchOnboardedApp, mountApp, pressElement, unmountApp } from './support/phoneDriver';
import { userDatabases } from './support/sqliteModule';

test('the calendar stops at the first month of use', async () => {
  await launchOnboardedApp({ doneDayCount: 4 });
  await pressElement('open-Progress');

  await pressElement(screen.getByLabelText('Previous month'));

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('a partly read day shows how many prayers were read', async () => {
  jest.setSystemTime(getPrayerMs(MONDAY, 'isha'));
  await launchOnboardedApp();

  await pressElement('open-Progress');

  expect(screen.getByTestId(`day-${MONDAY}`)).toHaveTextContent(/4 of 5/);
});

describe('with an unreadable database', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ doneDayCount: 4 });
    await unmountApp();
    userDatabases.set('mawqut.db', openSqlJsDatabase(new Uint8Array(4096).fill(0xff)));
    await mountApp();
  });

  test('Home shows no streak of zero', () => {
    expect(screen.getByTestId('open-Progress')).toHaveTextContent(/Unavailable/);
  });

  test('Progress shows no streak of zero and no unearned badge', async () => {
    await pressElement('open-Progress');

    expect(screen.getByTestId('screen-Progress')).not.toHaveTextContent(/0 days|Not yet/);
  });
});
