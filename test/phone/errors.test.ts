// The banners that lead out of a damaged database and a stopped service.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openSqlJsDatabase } from '../support/sqlJsDatabase';
import {
  launchOnboardedApp,
  mountApp,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';
import { shield } from './support/shieldModule';
import { userDatabases } from './support/sqliteModule';

beforeEach(() => launchOnboardedApp());

test('an unreadable database offers to start again, after a confirmation', async () => {
  await unmountApp();
  userDatabases.set('mawqut.db', openSqlJsDatabase(new Uint8Array(4096).fill(0xff)));
  await mountApp();

  await pressElement(screen.getByText('Start again'));

  expect(screen.getByText(/will set the damaged data aside/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the banner about stopped locks opens the guide that keeps them running', async () => {
    await setAppState('background');
    shield.state.updateFields({ isServiceStopped: true });
    await setAppState('active');

    await pressElement(screen.getByText('Keep locks running'));

    expect(shield.calls).toContain('openBackgroundGuide');
  });
}
