// Choosing a place and its method, and matching a mosque.
import { fireEvent, screen, within } from '@testing-library/react-native';

import { SystemTimeInput } from '../../src/components/time/SystemTimeInput';
import { openContentDatabase } from '../support/contentDatabase';
import { getPrayerMs, JAKARTA, MINUTE_MS, MONDAY } from '../support/lockFixtures';
import {
  advanceTime,
  launchOnboardedApp,
  mountApp,
  openLink,
  performAction,
  pressElement,
} from './support/phoneDriver';
import { shield } from './support/shieldModule';

const KARACHI_METHOD = 'University of Islamic Sciences, Karachi';
const ASR_MS = getPrayerMs(MONDAY, 'asr');
/** On the clock of the test phone, which is at UTC+2. */
const ASR_MINUTE_OF_DAY = (ASR_MS / MINUTE_MS + 120) % 1440;

function formatAsrTime(adjustmentMinutes: number): string {
  return new Date((ASR_MINUTE_OF_DAY + adjustmentMinutes) * MINUTE_MS).toISOString().slice(11, 16);
}

function typeCity(query: string): Promise<void> {
  return performAction(() => fireEvent.changeText(screen.getByTestId('city-search'), query));
}

async function chooseCity(query: string): Promise<void> {
  await pressElement('open-city-search');
  await typeCity(query);
  await pressElement(screen.getAllByTestId('city-result')[0]);
}

function getTitles(rows): string[] {
  return rows.map((row) => within(row).getAllByText(/\w/)[0].props.children);
}

const getCheckedTitles = () => getTitles(screen.getAllByRole('radio', { checked: true }));

describe('in onboarding, after choosing Karachi,', () => {
  const goBack = () => pressElement(screen.getByRole('button', { name: 'Back' }));

  beforeEach(async () => {
    await mountApp();
    await pressElement('onboarding-next');
    await chooseCity('Karachi');
    await pressElement('onboarding-next');
  });

  test.each([
    ['onboarding-next', [KARACHI_METHOD, 'Hanafi']],
    ['keep-method', ['Muslim World League', 'Standard']],
  ])('the %s button saves %j', async (testId, expectedTitles) => {
    await pressElement(testId);
    while (screen.queryByTestId('onboarding-next')) await pressElement('onboarding-next');

    await openLink('settings/location');

    expect(getCheckedTitles()).toEqual(expectedTitles);
  });

  test('a changed Asr school survives leaving the step and returning', async () => {
    await pressElement(screen.getByRole('radio', { name: /^Standard/ }));

    await pressElement('onboarding-next');
    await goBack();

    expect(getCheckedTitles()).toEqual([KARACHI_METHOD, 'Standard']);
  });
});

describe('in Settings', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await openLink('settings/location');
  });

  test.each([
    ['use-suggestion', [KARACHI_METHOD, 'Hanafi']],
    ['keep-method', ['Muslim World League', 'Standard']],
  ])('after a move to Karachi, the %s button saves %j', async (testId, expectedTitles) => {
    await chooseCity('Karachi');

    await pressElement(testId);

    expect(getCheckedTitles()).toEqual(expectedTitles);
    expect(screen.queryByTestId('suggestion')).toBeNull();
  });

  test("the device's position offers its country's method", async () => {
    await pressElement('locate');

    expect(screen.getByTestId('suggestion')).toHaveTextContent(/Egyptian Survey Authority/);
  });

  test('where only the Asr school differs, the second button names it', async () => {
    await chooseCity('Dushanbe');

    expect(screen.getByTestId('keep-method')).toHaveTextContent('Keep Standard Asr');
  });

  test("the picker lists the country's methods, the common ones, then the rest", async () => {
    await chooseCity('Paris');

    await pressElement('open-methods');

    const groups = screen.getAllByTestId('method-group');
    expect(
      groups.map((group) => getTitles(within(group).getAllByRole('radio')).slice(0, 2)),
    ).toEqual([
      ['France (UOIF)', 'Grande Mosquée de Paris'],
      ['Muslim World League', 'Umm al-Qura, Makkah'],
      ['Algeria', 'Bangladesh (Islamic Foundation)'],
    ]);
  });

  test('a query of 101 characters is refused with its reason', async () => {
    await pressElement('open-city-search');

    await typeCity('a'.repeat(101));

    expect(screen.getByText(/at most 100 characters/)).toBeOnTheScreen();
  });

  test('a newer query cancels one that is waiting for SQLite', async () => {
    await pressElement('open-city-search');
    let finishFirstQuery;
    const getAllAsync = jest
      .spyOn(await openContentDatabase(), 'getAllAsync')
      .mockReturnValueOnce(new Promise((resolve) => (finishFirstQuery = resolve)));
    await typeCity('Lahore Pakistan');
    await typeCity('Gilgit');
    getAllAsync.mockClear();

    await performAction(() => finishFirstQuery([]));

    expect(getAllAsync).not.toHaveBeenCalled();
    expect(screen.getAllByTestId('city-result')[0]).toHaveTextContent(/^Gilgit/);
    getAllAsync.mockRestore();
  });

  describe('matching a mosque', () => {
    const getAsrRow = () => screen.getByTestId('adjustment-asr');
    const getAsrButton = (verb: string) => screen.getByRole('button', { name: `${verb}: Asr` });
    const getPlannedAsrMs = () => shield.state.getSnapshot().plan.intervals[1].startMs;

    async function enterMosqueTime(adjustmentMinutes: number): Promise<void> {
      await pressElement('edit-time-asr');
      const { onChange } = screen.UNSAFE_getByType(SystemTimeInput).props;
      await performAction(() => onChange(ASR_MINUTE_OF_DAY + adjustmentMinutes));
      await pressElement('save-mosque-time');
    }

    test.each([
      ['Increase', /\+1 min/],
      ['Decrease', /−1 min/],
    ])('%s shows the adjustment with its sign and unit', async (verb, expectedText) => {
      await pressElement(getAsrButton(verb));

      expect(getAsrRow()).toHaveTextContent(expectedText);
    });

    test("the mosque's time moves the lock", async () => {
      await enterMosqueTime(30);

      expect(getAsrRow()).toHaveTextContent(/\+30 min/);
      expect(getPlannedAsrMs()).toBe(ASR_MS + 30 * MINUTE_MS);
    });

    test('a time over 60 minutes away is refused with the allowed range', async () => {
      await enterMosqueTime(61);

      const expectedRange = `from ${formatAsrTime(-60)} to ${formatAsrTime(60)}`;
      expect(screen.getByText(expectedRange, { exact: false })).toBeOnTheScreen();
      expect(getPlannedAsrMs()).toBe(ASR_MS);
    });

    test('the calculated time can be restored', async () => {
      await enterMosqueTime(-20);

      await pressElement('edit-time-asr');
      await pressElement('reset-adjustment');

      expect(getPlannedAsrMs()).toBe(ASR_MS);
    });

    test('a long press previews the time up to the limit, and leaves the lock alone', async () => {
      await performAction(() => fireEvent(getAsrButton('Increase'), 'longPress'));

      for (let stepIndex = 0; stepIndex < 70; stepIndex++) await advanceTime(100);

      expect(getAsrRow()).toHaveTextContent(formatAsrTime(60), { exact: false });
      expect(getPlannedAsrMs()).toBe(ASR_MS);
    });

    test('releasing a long press saves the value that it shows', async () => {
      await performAction(() => fireEvent(getAsrButton('Increase'), 'longPress'));
      const shownMinutes = parseInt(within(getAsrRow()).getByText(/min$/).props.children, 10);

      await performAction(() => fireEvent(getAsrButton('Increase'), 'pressOut'));

      expect(shownMinutes).toBeGreaterThan(1);
      expect(getPlannedAsrMs()).toBe(ASR_MS + shownMinutes * MINUTE_MS);
    });

    test('a move to a distant city clears the adjustments and says so', async () => {
      await enterMosqueTime(25);

      await chooseCity('Alexandria');

      expect(within(getAsrRow()).getByText('0 min')).toBeOnTheScreen();
      expect(screen.getByTestId('toast')).toHaveTextContent(/adjustments .* were cleared/);
    });
  });
});

test.each([
  ['another UTC offset', { location: JAKARTA }, 1],
  ["the phone's UTC offset", {}, 0],
])('the note about the clock for a place with %s', async (_name, preferences, expectedCount) => {
  await launchOnboardedApp({ preferences });

  await openLink('settings/location');

  const placeCard = within(screen.getByTestId('chosen-place'));
  expect(placeCard.queryAllByText(/shown on your phone's clock/)).toHaveLength(expectedCount);
});
