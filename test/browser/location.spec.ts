// Changing the place and matching a mosque, with real pointer input and layout.
import { expect, test } from './support/fixtures';
import { enableLargeText, findLargeTextErrors } from './support/largeText';
import type { PhoneDriver } from './support/PhoneDriver';

const LOCATION_PATH = '/settings/location';

async function chooseCity({ page }: PhoneDriver, query: string): Promise<void> {
  await page.getByTestId('open-city-search').click();
  await page.getByTestId('city-search').fill(query);
  await page.getByTestId('city-result').first().click();
}

test('after a move to Karachi, the main button locks at the Hanafi Asr', async ({
  page,
  phone,
}) => {
  await phone.openScenario('premium', { path: LOCATION_PATH, now: '2027-06-22T14:00:00+05:00' });
  await chooseCity(phone, 'Karachi Pakistan');
  await page.getByTestId('use-suggestion').click();

  await phone.openApp();
  await phone.setClock('2027-06-22T17:15:00+05:00');
  await expect(page.getByTestId('block-screen').filter({ hasText: 'Asr' })).toBeHidden();
  await phone.setClock('2027-06-22T17:17:00+05:00');
  await expect(phone.blockScreen).toContainText('Asr');
});

test('a long press steps to the limit, and saves on release', async ({ page, phone }) => {
  await phone.openScenario('beforeDhuhr', { path: LOCATION_PATH });
  const increaseButton = page.getByRole('button', { name: 'Increase: Isha' });

  await increaseButton.hover();
  await page.mouse.down();
  await expect(page.getByTestId('adjustment-isha')).toContainText('+60 min');
  await page.mouse.up();
  await expect(increaseButton).toBeDisabled();

  await phone.killMawqut();
  await phone.openMawqut(LOCATION_PATH);
  await expect(page.getByTestId('adjustment-isha')).toContainText('+60 min');
});

test('large text fits the suggestion after a move', async ({ page, phone }) => {
  await enableLargeText(page);
  await phone.openScenario('locked', { path: LOCATION_PATH });
  await chooseCity(phone, 'Karachi');
  await page.getByTestId('use-suggestion').waitFor();

  expect(await findLargeTextErrors(page.getByTestId('chosen-place'))).toEqual([]);
});

test("large text fits the dialog for a mosque's time", async ({ page, phone }) => {
  await enableLargeText(page);
  await phone.openScenario('locked', { path: LOCATION_PATH });
  await page.getByTestId('edit-time-asr').click();
  await page.getByTestId('time-input').fill('20:00');
  await expect(page.getByTestId('save-mosque-time')).toBeDisabled();

  expect(await findLargeTextErrors(page.getByRole('dialog'))).toEqual([]);
});
