// The Rules tab and the Rule Editor.
import { fireEvent, screen, within } from '@testing-library/react-native';

import type { RuleDraft } from '../../src/lock/types';
import { createIapStore } from '../support/iapStore';
import { createRule, MINUTE_MS, TUESDAY } from '../support/lockFixtures';
import { PREMIUM } from '../support/TestPhone';
import {
  advanceTime,
  launchOnboardedApp,
  openLink,
  performAction,
  pressElement,
} from './support/phoneDriver';
import { shieldDialogs } from './support/shieldModule';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getRuleCard = () => screen.getByTestId('custom-rule');

async function openRules(fields: Partial<RuleDraft>, entitlement = PREMIUM): Promise<void> {
  await launchOnboardedApp({ entitlement, rules: [createRule(fields)] });
  await pressElement('tab-Rules');
}

/** Opens the editor of a rule of `minutes`, after one minute of reading. */
async function editAfterOneMinute(minutes: number, fields: Partial<RuleDraft> = {}): Promise<void> {
  await openRules({ goal: { type: 'minutes', minutes }, ...fields });
  await pressElement('tab-Reels');
  await advanceTime(MINUTE_MS);
  await pressElement('tab-Rules');
  await pressElement(getButton(new RegExp(`^Read for ${minutes} minutes?$`)));
}

describe('a rule says when it starts:', () => {
  test.each([
    [{ startMinute: 15 * 60 }, /Starts today at 15:00/],
    [{ startMinute: 10 * 60 }, /Starts tomorrow at 10:00/],
    [
      { schedule: 'weekdays', days: [4], startMinute: 20 * 60 },
      /Starts on Thursday, March 4 at 20:00/,
    ],
  ])('%j', async (fields, expectedText) => {
    await openRules(fields);

    expect(getRuleCard()).toHaveTextContent(expectedText);
  });

  test('a daily 09:00 rule that is saved at 01:00', async () => {
    jest.setSystemTime(Date.parse(`${TUESDAY}T01:00+02:00`));
    await openRules({ schedule: 'daily', startMinute: 9 * 60 });

    expect(getRuleCard()).toHaveTextContent(/Starts today at 0?9:00/);
  });

  test('the Friday rule', async () => {
    await openRules({});

    expect(screen.getByTestId('friday-rule')).toHaveTextContent(/Starts on Friday, March 5 at/);
  });
});

test('a rule with no apps says how to resume it', async () => {
  await openRules({ appIds: [] });

  expect(getRuleCard()).toHaveTextContent(/Choose an app to resume this rule/);
});

test('ticking another weekday keeps the progress', async () => {
  await editAfterOneMinute(10, { schedule: 'weekdays', days: [1] });
  await pressElement(screen.getByRole('checkbox', { name: 'Wed' }));
  await pressElement(getButton('Save'));

  expect(getRuleCard()).toHaveTextContent(/Mon · Wed.*1 of 10 minutes/);
});

describe('saving another kind of goal over progress', () => {
  beforeEach(async () => {
    await editAfterOneMinute(10);
    await pressElement(screen.getByRole('radio', { name: 'Whole surah' }));
    await pressElement('surah-field');
    await pressElement(screen.getByText('Al-Baqarah'));
    await pressElement(getButton('Save'));
  });

  test('changes nothing unless it is confirmed', async () => {
    await pressElement(getButton('Cancel'));
    await openLink('rules');

    expect(getRuleCard()).toHaveTextContent(/1 of 10 minutes/);
  });

  test('starts from zero once it is confirmed', async () => {
    await pressElement(getButton('Continue'));

    expect(getRuleCard()).toHaveTextContent(/0 of 286 ayahs/);
  });
});

describe('saving a met once rule', () => {
  beforeEach(async () => {
    await editAfterOneMinute(1);
    await pressElement(getButton('Save'));
  });

  test.each([
    ['Run again', 'Armed'],
    ['Not now', 'Goal met'],
  ])('and answering "%s" leaves it "%s"', async (answer, expectedState) => {
    await pressElement(getButton(answer));

    expect(within(getRuleCard()).getByTestId('rule-state')).toHaveTextContent(expectedState);
  });

  test('lets a link leave the offer', async () => {
    await openLink('settings');

    expect(screen.getByTestId('screen-Settings')).toBeOnTheScreen();
  });
});

describe('in the editor', () => {
  beforeEach(async () => {
    await openRules({});
    await pressElement('new-rule');
  });

  test('an added app is ticked', async () => {
    shieldDialogs.showAppPicker.mockResolvedValue({
      apps: [{ token: 'app-7', label: 'App 7' }],
    });
    await pressElement('add-apps');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('App 7');
  });

  test('a double tap on Save stores one rule and returns to Rules', async () => {
    await pressElement(screen.getByRole('radio', { name: 'Minutes' }));
    await performAction(() =>
      fireEvent.changeText(screen.getByLabelText('Number of minutes'), '3'),
    );
    await pressElement(screen.getByRole('checkbox', { name: 'App 0' }));
    const saveButton = getButton('Save');

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(
      within(screen.getByTestId('screen-Rules')).getAllByText('Read for 3 minutes'),
    ).toHaveLength(1);
  });
});

describe('a lapsed user who taps a paused rule', () => {
  beforeEach(async () => {
    createIapStore();
    await openRules({}, { premium: false, expiresAt: null, status: 'lapsed' });
    await pressElement(within(getRuleCard()).getByRole('button'));
  });

  test('can delete it', async () => {
    await pressElement(getButton('Delete'));

    expect(screen.getByTestId('screen-Rules')).not.toHaveTextContent(/10 ayahs/);
  });

  test('can open the Paywall', async () => {
    await pressElement(getButton('Renew Premium'));

    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText('Renew Premium', { includeHiddenElements: true })).toBeNull();
  });
});
