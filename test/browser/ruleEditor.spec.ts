// The Rule Editor: validation, schedules and leaving the form.
import { expect, test } from './support/fixtures';
import { fillAyahRule, submitRuleForm } from './support/ruleEditor';

const SMALL_PHONE = { width: 320, height: 568 };

test.describe('a new rule', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openScenario('premium', { path: '/rules' });
    await page.getByTestId('new-rule').click();
  });

  test('each invalid field shows its own error', async ({ page }) => {
    await page.getByRole('radio', { name: 'Chosen days' }).click();
    await submitRuleForm(page);

    await expect(page.getByTestId('screen-RuleEditor').getByRole('alert')).toHaveText([
      'Choose a surah for this goal.',
      'Choose at least one app.',
      'Choose at least one day.',
      'Check the marked fields above.',
    ]);
  });

  test('saving scrolls up to the first error', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await page.getByRole('switch', { name: 'Set a start time' }).click();
    await expect(page.getByTestId('surah-field')).not.toBeInViewport();

    await submitRuleForm(page);

    await expect(page.getByText('Choose a surah for this goal.')).toBeInViewport({ ratio: 1 });
  });

  test('saving scrolls down to an error', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await page.getByRole('radio', { name: 'Chosen days' }).click();
    await fillAyahRule(page, '5');
    await page.getByRole('radio', { name: 'Whole surah' }).click();
    await expect(page.getByRole('group', { name: 'Chosen days' })).not.toBeInViewport();

    await submitRuleForm(page);

    await expect(page.getByText('Choose at least one day.')).toBeInViewport({ ratio: 1 });
  });

  test('too many ayahs gives the limit and keeps the input', async ({ page }) => {
    await fillAyahRule(page, '287');
    await submitRuleForm(page);

    await expect(page.getByText('Enter a whole number from 1 to 286.')).toBeVisible();
    await expect(page.getByLabel('Number of ayahs')).toHaveValue('287');
    await expect(page.getByRole('checkbox', { name: 'Glimpse' })).toBeChecked();
  });

  test('errors clear when the invalid field no longer applies', async ({ page }) => {
    const errors = page.getByTestId('screen-RuleEditor').getByRole('alert');
    await fillAyahRule(page, '0');
    await submitRuleForm(page);
    await expect(errors).toHaveCount(2);

    await page.getByRole('radio', { name: 'Whole surah' }).click();
    await expect(errors).toHaveCount(0);
  });

  test('minutes can be typed in Arabic digits', async ({ page }) => {
    await page.getByRole('radio', { name: 'Minutes' }).click();
    await page.getByLabel('Number of minutes').fill(' ١٠ ');
    await page.getByRole('checkbox', { name: 'Glimpse' }).click();
    await submitRuleForm(page);

    await expect(page.getByTestId('custom-rule')).toContainText('0 of 10 minutes');
  });

  test('a rule on a chosen day arms at its start time', async ({ page, phone }) => {
    const rule = page.getByTestId('custom-rule');
    await fillAyahRule(page, '5');
    await page.getByRole('radio', { name: 'Chosen days' }).click();
    await page.getByRole('checkbox', { name: 'Thu' }).click();
    await page.getByRole('switch', { name: 'Set a start time' }).click();
    await page.getByTestId('time-input').fill('20:30');
    await submitRuleForm(page);

    await phone.setClock('2027-01-14T20:20:00Z');
    await expect(rule).toContainText('Scheduled');
    await phone.setClock('2027-01-14T20:30:00Z');
    await expect(rule).toContainText('Armed');
  });

  test('a double tap on Save stores one rule and stays on Rules', async ({ page }) => {
    await fillAyahRule(page, '7');

    await page.getByRole('button', { name: 'Save' }).dblclick({ delay: 40 });

    await expect(page.getByTestId('custom-rule')).toHaveCount(1);
    await expect(page).toHaveURL(/\/rules$/);
  });

  test('cancelling the discard prompt keeps the form', async ({ page }) => {
    await fillAyahRule(page, '7');
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

    await expect(page.getByLabel('Number of ayahs')).toHaveValue('7');
  });

  test('a changed form survives external navigation', async ({ page }) => {
    await fillAyahRule(page, '7');
    await page.goBack();
    await page.getByTestId('new-rule').click();
    await submitRuleForm(page);

    await expect(page.getByTestId('custom-rule')).toContainText('0 of 7 ayahs');
  });

  test('a saved form is empty when it opens again', async ({ page }) => {
    await fillAyahRule(page, '7');
    await submitRuleForm(page);
    await page.getByTestId('new-rule').click();

    await expect(page.getByRole('checkbox', { name: 'Glimpse' })).not.toBeChecked();
  });

  test('a discarded form is empty when it opens again', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Glimpse' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await page.getByTestId('new-rule').click();

    await expect(page.getByRole('checkbox', { name: 'Glimpse' })).not.toBeChecked();
  });
});

test('a deep link to the editor shows a free user the Paywall', async ({ page, phone }) => {
  await phone.openScenario('locked', { path: '/rules/edit' });

  await expect(page.getByTestId('screen-Paywall')).toBeVisible();
});

test('a deep link to an unknown rule says that it does not exist', async ({ page, phone }) => {
  await phone.openScenario('premium', { path: '/rules/edit/unknown' });

  await expect(page.getByText('This rule no longer exists.')).toBeVisible();
});
