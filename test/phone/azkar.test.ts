// The Azkar screen: its list for the hour, its Latin text, its text size and its corrections.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { writeSlice } from '../../dev/seedStoredState';
import { createDefaultPreferences, TEXT_SIZE } from '../../src/store/preferences/preferencesSlice';
import { getPrayerMs, MINUTE_MS, MONDAY, TUESDAY } from '../support/lockFixtures';
import {
  launchOnboardedApp,
  mountApp,
  openLink,
  performAction,
  pressElement,
  setAppState,
} from './support/phoneDriver';

const getCard = (itemId: string) => within(screen.getByTestId(`azkar-${itemId}`));
const getCounter = () => getCard('ikhlas').getByTestId('tap-counter');
const getOpenList = () =>
  within(screen.getByTestId('screen-Azkar')).getByRole('tab', { selected: true });

async function openAzkar(preferences = {}): Promise<void> {
  await launchOnboardedApp({ preferences });
  await openLink('azkar');
}

function waitMinutes(minuteCount: number): Promise<void> {
  return performAction(() => jest.advanceTimersByTime(minuteCount * MINUTE_MS));
}

// React Native's Jest preset reports a font scale of 2.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

describe('the open list', () => {
  test('is the morning one after a night in the background', async () => {
    jest.setSystemTime(getPrayerMs(MONDAY, 'isha'));
    await openAzkar();
    await setAppState('background');

    jest.setSystemTime(Date.parse(`${TUESDAY}T07:00+02:00`));
    await setAppState('active');

    expect(getOpenList()).toHaveTextContent('Morning');
  });

  test('is the evening one at 20:00 with no location', async () => {
    jest.setSystemTime(Date.parse(`${MONDAY}T20:00+02:00`));
    const preferences = { ...createDefaultPreferences(), onboardedAtMs: Date.now() };
    await writeSlice({ preferenceStorage: AsyncStorage }, 'preferences', preferences);
    await mountApp();
    await openLink('azkar');

    expect(getOpenList()).toHaveTextContent('Evening');
  });

  describe('across Asr', () => {
    beforeEach(async () => {
      jest.setSystemTime(getPrayerMs(MONDAY, 'asr') - MINUTE_MS);
      await openAzkar();
      await waitMinutes(8);
    });

    test('stays while the user is counting', async () => {
      await pressElement(getCounter());
      await waitMinutes(8);

      expect(getOpenList()).toHaveTextContent('Morning');
    });

    test('changes once the user is idle', async () => {
      await waitMinutes(8);

      expect(getOpenList()).toHaveTextContent('Evening');
    });
  });
});

describe('transliteration', () => {
  test.each([
    ['ikhlas', /^bismi .* qul huwa llāhu aḥad/],
    ['morningDominion', /^aṣbaḥnā waʾaṣbaḥa l\u2011mulku lillāh/],
  ])('is shown for %s', async (itemId, expectedText) => {
    await openAzkar();

    expect(getCard(itemId).getByTestId('transliteration')).toHaveTextContent(expectedText);
  });

  test('is hidden when the setting is off', async () => {
    await openAzkar({ showTransliteration: false });

    expect(getCard('morningDominion').queryByTestId('transliteration')).toBeNull();
  });
});

test('the largest Text size enlarges each text by half', async () => {
  await openAzkar({ textSize: TEXT_SIZE.max });
  const card = getCard('morningDominion');
  const texts = [
    card.getByText(/^أَصْبَحْنَا/),
    card.getByTestId('transliteration'),
    card.getByTestId('meaning'),
  ];

  expect(texts.map((text) => StyleSheet.flatten(text.props.style).fontSize)).toEqual([36, 24, 24]);
});

describe('an unfinished count', () => {
  const pressCorrection = (name: string) =>
    pressElement(getCard('ikhlas').getByRole('button', { name }));

  beforeEach(async () => {
    await openAzkar();
    await pressElement(getCounter());
    await pressElement(getCounter());
  });

  test('can be cleared', async () => {
    await pressCorrection('Count again');

    expect(getCounter()).toHaveTextContent(/0 of 3/);
  });

  test('returns when its clearing is undone', async () => {
    await pressCorrection('Count again');
    await pressElement('toast-action');

    expect(getCounter()).toHaveTextContent(/2 of 3/);
  });
});
