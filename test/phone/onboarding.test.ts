// The first launch on the phone's code path.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApps, getPrayerMs, MINUTE_MS, MONDAY } from '../support/lockFixtures';
import { getPendingRequests } from './support/notificationsModule';
import {
  advanceTime,
  getBlockScreen,
  mountApp,
  performAction,
  pressBack,
  pressElement,
  unmountApp,
} from './support/phoneDriver';
import { shieldDialogs } from './support/shieldModule';

const MAX_STEP_COUNT = 10;

function getStepTitle(): string {
  return screen.getAllByRole('heading')[0].props.children;
}

async function advanceToStep(title: string): Promise<void> {
  for (let count = 0; count < MAX_STEP_COUNT && getStepTitle() !== title; count++) {
    await pressElement('onboarding-next');
  }
}

function typeIntention(text: string): Promise<void> {
  return performAction(() => fireEvent.changeText(screen.getByTestId('intention-input'), text));
}

beforeEach(mountApp);

describe('accepting every step', () => {
  beforeEach(async () => {
    shieldDialogs.showAppPicker.mockResolvedValue({ apps: createApps(1) });
    await advanceToStep('Your location');
    await pressElement('locate');
    await advanceToStep('Allow blocking');
    await pressElement('request-permission');
    await pressElement('add-apps');
    await advanceToStep('Reminders');
    await pressElement('enable-reminders');
    await pressElement('onboarding-next');
  });

  test('opens Home and locks nothing yet', () => {
    expect(screen.getByTestId('screen-Home')).toBeOnTheScreen();
    expect(getBlockScreen()).toBeNull();
  });

  test('locks at the next prayer', () => {
    jest.setSystemTime(getPrayerMs(MONDAY, 'asr') + MINUTE_MS);
    expect(getBlockScreen()).toBe('Asr: 5 minutes left to read');
  });

  test('schedules the reminder of the next prayer', () => {
    expect(getPendingRequests()[0].content.title).toBe('Asr');
  });
});

test('a kill on the last step keeps the step and its text', async () => {
  await advanceToStep('Your intention');
  await typeIntention('The Quran first');

  await unmountApp();
  await mountApp();

  expect(screen.getByTestId('intention-input')).toHaveDisplayValue('The Quran first');
});

test('a double tap on Continue does not skip the location step', async () => {
  fireEvent.press(screen.getByTestId('onboarding-next'));
  await advanceTime(200);
  await pressElement('onboarding-next');

  expect(getStepTitle()).toBe('Your location');
});

test('a quick tap elsewhere after Continue is not a double tap', async () => {
  fireEvent.press(screen.getByTestId('onboarding-next'), {
    nativeEvent: { pageX: 195, pageY: 780 },
  });
  await performAction(() =>
    fireEvent.press(screen.getByLabelText('Back'), { nativeEvent: { pageX: 30, pageY: 70 } }),
  );

  expect(getStepTitle()).toBe('Mawqut');
});

test('the Friday switch says how long Al-Kahf takes', async () => {
  await advanceToStep('Prayers');

  expect(screen.getByText(/about half an hour/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back returns to the previous step', async () => {
    await advanceToStep('Your location');

    await pressBack();

    expect(getStepTitle()).toBe('Mawqut');
  });
}
