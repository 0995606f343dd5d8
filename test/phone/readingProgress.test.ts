// What the readers show and do while time counts, stops and meets a goal.
import { fireEvent, screen } from '@testing-library/react-native';

import { createRule, FRIDAY, getPrayerMs, MINUTE_MS } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import { isScreenKeptAwake } from './support/keepAwakeModule';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  openLink,
  performAction,
  pressElement,
} from './support/phoneDriver';
import { getCurrentCardKey, readWithTouches, startTouch } from './support/readerDriver';
import { shield } from './support/shieldModule';

const getStatus = () => screen.getByTestId('reading-status');
const getWord = (key: string) => screen.getByTestId(`word-${key}`, { includeHiddenElements: true });
const queryHighlightedWord = () => screen.queryByTestId(/^lit-/, { includeHiddenElements: true });

describe.each(['reels', 'mushaf'])('in the reader at /%s', (path) => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await openLink(path);
  });

  test('the time left counts down in m:ss while the bar fills', async () => {
    await advanceTime(30_000);

    expect(getStatus()).toHaveTextContent('4:30 left');
    expect(screen.getByTestId('reading-progress', { includeHiddenElements: true })).toHaveStyle({
      width: '10%',
    });
  });

  test('the status warns before the count stops', async () => {
    await advanceTime(52_000);

    expect(getStatus()).toHaveTextContent('Still reading? Touch to keep counting.');
  });

  test('the status says that the count has stopped, and at what time', async () => {
    await advanceTime(90_000);

    expect(getStatus()).toHaveTextContent('Time paused. Touch to continue.');
    expect(screen.getByTestId('time-left')).toHaveTextContent('4:00 left');
  });

  test.each([52, 62])(
    'after %i idle seconds a tap on a word only resumes the count',
    async (seconds) => {
      await advanceTime(seconds * 1000);

      await startTouch(getWord('1:1:2'));
      await pressElement(getWord('1:1:2'));

      expect(getStatus()).toHaveTextContent(/^\d:\d\d left$/);
      expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Play');
      expect(queryHighlightedWord()).toBeNull();
    },
  );

  test('Acceptance 5 with the sound off: three untouched minutes of Play count as one', async () => {
    await pressElement('sound-switch');
    await pressElement('play-pause');

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByTestId('time-left')).toHaveTextContent('3:59 left');
    expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Play');
  });

  test('the tap after a waking tap plays', async () => {
    await advanceTime(62_000);
    await startTouch(getWord('1:1:2'));

    await startTouch(getWord('1:1:2'));
    await pressElement(getWord('1:1:2'));

    expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Pause');
  });
});

test('the hint is shown on the first visit only', async () => {
  await launchOnboardedApp();
  await pressElement('tab-Reels');
  expect(screen.getByTestId('feed-hint')).toHaveTextContent(/Swipe up.*Silent reading counts/);

  await pressElement('tab-Home');
  await pressElement('tab-Reels');

  expect(screen.queryByTestId('feed-hint')).toBeNull();
});

test('a finger that rests on a card keeps the count going', async () => {
  await launchOnboardedApp();
  await openLink('reels');

  await performAction(() => fireEvent(screen.getByTestId('card-1:1'), 'touchStart'));
  await advanceTime(2 * MINUTE_MS);

  expect(getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
});

test('the screen may lock once the count has stopped', async () => {
  await launchOnboardedApp();
  await openLink('reels');
  await advanceTime(55_000);
  expect(isScreenKeptAwake()).toBe(true);

  await advanceTime(10_000);

  expect(isScreenKeptAwake()).toBe(false);
});

describe('after five minutes', () => {
  async function readFiveMinutes(seed = {}): Promise<void> {
    await launchOnboardedApp(seed);
    await openLink('reels');
    await readWithTouches(5 * MINUTE_MS);
  }

  test('a strip gives the prayer, the day, the streak and the next lock', async () => {
    await readFiveMinutes({ doneDayCount: 2 });

    expect(screen.getByTestId('goal-summary')).toHaveTextContent(
      /Dhuhr: done · Your apps are unlocked.*2 of 5 today · Streak: 2 days.*Next lock: Asr at 15:\d\d/,
    );
  });

  test('the strip gives way to the status by itself', async () => {
    await readFiveMinutes();

    await advanceTime(20_000);

    expect(screen.queryByTestId('goal-summary')).toBeNull();
    expect(getStatus()).toHaveTextContent('Your apps are unlocked');
  });

  test('on Friday, the reader names Al-Kahf and does not say "unlocked"', async () => {
    jest.setSystemTime(getPrayerMs(FRIDAY, 'dhuhr'));
    await readFiveMinutes({ doneDayCount: 1 });

    expect(getStatus()).toHaveTextContent('Still locked by: Friday Al-Kahf');
    expect(screen.queryByText(/unlocked/)).toBeNull();
  });

  test('with no apps, the reader does not say "unlocked"', async () => {
    await readFiveMinutes({ apps: [] });

    expect(getStatus()).toHaveTextContent('Reading complete');
  });

  test('with a shield that refuses, the reader says so and not "unlocked"', async () => {
    await launchOnboardedApp();
    await openLink('reels');
    await readWithTouches(4.5 * MINUTE_MS);
    shield.state.updateFields({ mode: 'rejecting' });

    await readWithTouches(0.5 * MINUTE_MS);

    expect(getStatus()).toHaveTextContent(/^Your phone hasn’t opened your apps yet/);
    expect(screen.queryByText(/unlocked/)).toBeNull();
  });

  test('a rule of 10 minutes shows its own time left', async () => {
    const rules = [createRule({ goal: { type: 'minutes', minutes: 10 } })];
    await readFiveMinutes({ entitlement: PREMIUM, rules });

    expect(screen.getByTestId('time-left')).toHaveTextContent(/^4:5\d left$/);
  });
});

test('"3 ayahs left" leads to the first unread ayah', async () => {
  const rules = [createRule({ goal: { type: 'surah', surah: 97 } })];
  await launchOnboardedApp({ entitlement: PREMIUM, rules });
  for (const ayah of [1, 5]) {
    await openLink(`reels/97/${ayah}`);
    await advanceTime(3000);
  }

  await pressElement(screen.getByRole('button', { name: '3 ayahs left' }));

  expect(getCurrentCardKey()).toBe('97:2');
});
