// The first-launch flow.
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

/** Continues past, or skips, each step before the one named `title`. */
async function advanceToStep(phone: PhoneDriver, title: string): Promise<void> {
  const heading = phone.page.getByTestId('screen-Onboarding').getByRole('heading').first();
  while ((await heading.innerText()) !== title) await phone.continueOnboarding();
}

async function finishOnboarding(phone: PhoneDriver): Promise<void> {
  await advanceToStep(phone, 'Your intention');
  await phone.continueOnboarding();
}

async function searchCity(phone: PhoneDriver, query: string): Promise<void> {
  await advanceToStep(phone, 'Your location');
  await phone.page.getByTestId('open-city-search').click();
  await phone.page.getByTestId('city-search').fill(query);
}

async function locateDevice(phone: PhoneDriver): Promise<void> {
  await advanceToStep(phone, 'Your location');
  await phone.page.getByTestId('locate').click();
}

async function blockApps(phone: PhoneDriver, appIndexes: number[]): Promise<void> {
  await advanceToStep(phone, 'Allow blocking');
  await phone.page.getByTestId('request-permission').click();
  await phone.answerPermissionPrompt('allow');
  await phone.page.getByTestId('add-apps').click();
  await phone.pickApps(appIndexes);
}

test.beforeEach(({ phone }) => phone.openScenario('fresh'));

test('onboarding with a typed city leads to a first lock at the next prayer', async ({
  page,
  phone,
}) => {
  await searchCity(phone, ' london');
  await page.getByTestId('city-result').first().click();
  await blockApps(phone, [0]);
  await advanceToStep(phone, 'Your intention');
  await page.getByTestId('intention-input').fill('I put the Quran first.');
  await finishOnboarding(phone);

  await expect(page.getByTestId('lock-status')).toContainText('Next lock: Dhuhr at 12:14');
  await phone.openApp();
  await expect(phone.openedApp).toBeVisible();

  await phone.jumpToPrayer('dhuhr');
  await expect(phone.blockScreen).toContainText('I put the Quran first.');
});

test('"Read now" locks for the prayer under way', async ({ page, phone }) => {
  await locateDevice(phone);
  await expect(page.getByTestId('chosen-place')).toContainText('London');
  await blockApps(phone, [0]);
  await finishOnboarding(phone);

  await page.getByTestId('read-now').click();
  await phone.openApp();
  await expect(phone.blockScreen).toContainText('Fajr');
});

test("the main button alone applies the method of the city's country", async ({ page, phone }) => {
  await searchCity(phone, 'ISTANBUL ');
  await page.getByTestId('city-result').first().click();
  await finishOnboarding(phone);

  // Muslim World League gives 10:14.
  await expect(page.getByTestId('prayer-dhuhr')).toContainText('10:18');
});

test('namesake cities show their country', async ({ page, phone }) => {
  await searchCity(phone, 'Hyderabad');
  await expect(page.getByTestId('city-result')).toContainText(['India', 'Pakistan']);
});

test('typing a country after a namesake replaces the first result', async ({ page, phone }) => {
  await searchCity(phone, 'Hyderabad');
  await expect(page.getByTestId('city-result').first()).toContainText('India');

  await page.keyboard.type(', Pak');
  await expect(page.getByTestId('city-result').first()).toContainText('Pakistan');
});

test('a search with no match says what to try', async ({ page, phone }) => {
  await searchCity(phone, 'qqqzzz');
  await expect(page.getByText('try a larger town nearby')).toBeVisible();
});

for (const [outcome, expectedMessage] of [
  ['denied', 'Location access is off'],
  ['unavailable', 'could not be found'],
] as const) {
  test(`a position that is ${outcome} says what to do`, async ({ page, phone }) => {
    await phone.setSwitches({ locator: { outcome } });
    await locateDevice(phone);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('a pick over the free limit shows the Paywall and adds nothing', async ({ page, phone }) => {
  await blockApps(phone, [0, 1, 2, 3]);
  await page.getByTestId('screen-Paywall').getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('add-apps')).toBeVisible();
  await expect(page.getByTestId('blocked-app')).toHaveCount(0);
});

test('a typed intention survives going back a step', async ({ page, phone }) => {
  await advanceToStep(phone, 'Your intention');
  await page.getByTestId('intention-input').fill('A draft');
  await phone.app.getByRole('button', { name: 'Back' }).click();
  await advanceToStep(phone, 'Your intention');

  await expect(page.getByTestId('intention-input')).toHaveValue('A draft');
});

test('Home has a banner for each skipped step', async ({ page, phone }) => {
  await finishOnboarding(phone);

  await expect(page.getByTestId('lock-status')).toContainText('Locks are off');
  await expect(page.getByTestId('banner-noPlace')).toBeVisible();
  await expect(page.getByTestId('banner-permission')).toBeVisible();
  await expect(page.getByTestId('banner-noApps')).toBeVisible();
});
