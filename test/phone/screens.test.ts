// Every screen renders on the phone's code path.
import { screen } from '@testing-library/react-native';

import { ROUTE_NAMES, SCREENS } from '../browser/support/screens';
import { PREMIUM } from '../support/TestPhone';
import { launchOnboardedApp, openLink, pressBack, pressElement } from './support/phoneDriver';

beforeEach(() => launchOnboardedApp({ entitlement: PREMIUM }));

test.each(ROUTE_NAMES)('the link to %s shows the screen and its content', async (routeName) => {
  const { path, contentTestIdPrefix = `screen-${routeName}` } = SCREENS[routeName];

  await openLink(path.slice(1));

  expect(screen.getByTestId(`screen-${routeName}`)).toBeOnTheScreen();
  const contentTestId = new RegExp(`^${contentTestIdPrefix}`);
  expect(screen.getAllByTestId(contentTestId, { includeHiddenElements: true })).not.toHaveLength(0);
});

test('Back returns to the previous screen', async () => {
  await pressElement('tab-Settings');
  await pressElement('open-About');

  await pressBack();

  expect(screen.getByTestId('screen-Settings')).toBeOnTheScreen();
});

test('Back on Home leaves the app', async () => {
  expect(await pressBack()).toBe(false);
});
