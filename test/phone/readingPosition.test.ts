// The position that the feed and the Mushaf share, and the ways of jumping from it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import format1Items from '../fixtures/storedFormat1.json';
import { createRule, FRIDAY, getPrayerMs, MONDAY } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import {
  advanceTime,
  launchOnboardedApp,
  mountApp,
  openLink,
  performAction,
  pressElement,
  unmountApp,
} from './support/phoneDriver';
import { getCurrentCardKey } from './support/readerDriver';

const STORAGE_KEY = 'persist:readingPosition';
const AL_ASR_RULE = createRule({ goal: { type: 'ayahs', surah: 103, ayahCount: 1 } });

/** Stays long enough for the ayah to count as read. */
async function readAyah(path: string): Promise<void> {
  await openLink(path);
  await advanceTime(8000);
}

test('97:3 stays through Mushaf, Reels, Mushaf, Reels', async () => {
  await launchOnboardedApp();
  await openLink('reels/97/3');

  for (const tab of ['Mushaf', 'Reels', 'Mushaf', 'Reels']) await pressElement(`tab-${tab}`);

  expect(getCurrentCardKey()).toBe('97:3');
});

test('after reading to page 7, the next lock opens the feed at its first ayah', async () => {
  await launchOnboardedApp();
  await openLink('mushaf/6');
  await pressElement('next-page');
  await unmountApp();
  jest.setSystemTime(getPrayerMs(MONDAY, 'asr'));
  await mountApp();

  await openLink('reels?source=shield');

  expect(getCurrentCardKey()).toBe('2:38');
});

describe('after a jump from 2:38 to Al-Mulk', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await readAyah('reels/2/38');
    await openLink('reels/67');
  });

  test('"Back to Al-Baqarah 38" returns', async () => {
    await pressElement(screen.getByRole('button', { name: 'Back to Al-Baqarah 38' }));

    expect(getCurrentCardKey()).toBe('2:38');
  });

  test('the next visit offers 2:38 in the picker only', async () => {
    await pressElement('tab-Home');
    await pressElement('tab-Reels');
    expect(screen.queryByTestId('return-to-position')).toBeNull();

    await pressElement('surah-button');
    await pressElement(screen.getByRole('button', { name: 'Al-Baqarah 38' }));

    expect(getCurrentCardKey()).toBe('2:38');
  });

  test("the Mushaf's list offers 2:38 too", async () => {
    await pressElement('tab-Mushaf');
    await pressElement('jump-button');

    await pressElement('recent-2:38');

    expect(screen.getByTestId('mushaf-position')).toHaveTextContent('Juz 1, page 7');
  });
});

describe('"Open reader"', () => {
  test("opens Al-Kahf during Friday's prayer lock", async () => {
    jest.setSystemTime(getPrayerMs(FRIDAY, 'dhuhr'));
    await launchOnboardedApp({ doneDayCount: 1 });

    await openLink('reels?source=shield');

    expect(getCurrentCardKey()).toBe('18:1');
  });

  test('offers the choice between rules on two surahs', async () => {
    await launchOnboardedApp({ entitlement: PREMIUM, rules: [createRule(), AL_ASR_RULE] });
    await openLink('reels?source=shield');
    expect(screen.getAllByTestId(/^rule-choice-/)).toHaveLength(2);

    await pressElement('rule-choice-103');

    expect(getCurrentCardKey()).toBe('103:1');
  });
});

describe("once a rule's reading that interrupted 2:38 is met", () => {
  beforeEach(async () => {
    await launchOnboardedApp({ entitlement: PREMIUM, rules: [AL_ASR_RULE] });
    await readAyah('reels/2/38');
    await readAyah('reels?source=shield');
  });

  test('the same visit stays in its surah, in both readers', async () => {
    await pressElement('tab-Mushaf');
    await pressElement('tab-Reels');

    expect(getCurrentCardKey()).toBe('103:1');
  });

  test('the next visit opens at 2:38', async () => {
    await pressElement('tab-Home');
    await pressElement('tab-Reels');

    expect(getCurrentCardKey()).toBe('2:38');
  });

  test('the next "Open reader" opens at 2:38, although the feed stayed open', async () => {
    await openLink('reels?source=shield');

    expect(getCurrentCardKey()).toBe('2:38');
  });
});

describe("format 1's positions", () => {
  test("open at the feed's ayah, with the Mushaf's page among the recent ones", async () => {
    await AsyncStorage.setItem(STORAGE_KEY, format1Items[STORAGE_KEY]);
    await launchOnboardedApp();

    await pressElement('tab-Reels');
    expect(getCurrentCardKey()).toBe('2:255');

    await pressElement('surah-button');
    expect(screen.getByTestId(/^recent-/)).toHaveTextContent('Al-Isra 105');
  });

  test("open at the Mushaf's page when the feed was never used", async () => {
    const fields = JSON.parse(format1Items[STORAGE_KEY]);
    const reelsAyah = JSON.stringify({ surah: 1, ayah: 1 });
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...fields, reelsAyah }));
    await launchOnboardedApp();

    await pressElement('tab-Mushaf');

    expect(screen.getByTestId('mushaf-position')).toHaveTextContent('Juz 15, page 293');
  });
});

describe("the picker's filter", () => {
  async function typeFilter(text: string): Promise<void> {
    await launchOnboardedApp();
    await openLink('reels');
    await pressElement('surah-button');
    await performAction(() => fireEvent.changeText(screen.getByTestId('surah-filter'), text));
  }

  test('opens the surah that it finds', async () => {
    await typeFilter('٣٦');

    await pressElement(screen.getByTestId(/^surah-\d+$/));

    expect(getCurrentCardKey()).toBe('36:1');
  });

  test('says what to try when nothing matches', async () => {
    await typeFilter('115');

    expect(screen.getByText(/^No surah matches/)).toBeOnTheScreen();
  });
});
