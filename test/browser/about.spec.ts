// The About screen: version, privacy statement and credits.
import { version } from '../../package.json';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.openScenario('locked', { path: '/about' }));

test('About shows the version of the app', async ({ phone }) => {
  await expect(phone.app.getByText(`Version ${version}`)).toBeVisible();
});

test('About shows the privacy statement', async ({ phone }) => {
  await expect(phone.app.getByRole('heading', { name: 'Your privacy' })).toBeVisible();
  await expect(phone.app.getByText('keeps no record of which apps you use')).toBeVisible();
});

test('About credits the sources and the translators of the content', async ({ phone }) => {
  const sources = phone.app.getByTestId('credits-sources');
  const expectedNames = ['King Fahd', 'Tarteel', 'GeoNames', 'Adhan', 'Hisn al-Muslim'];

  for (const name of expectedNames) await expect(sources).toContainText(name);
  await expect(phone.app.getByTestId('translator-en')).toContainText(
    /Saheeh International.* · (Tanzil\.net|QuranEnc\.com\s·\sv\d)/,
  );
});

test('Back opens Home when About was opened by a deep link', async ({ phone }) => {
  await phone.app.getByRole('button', { name: 'Back' }).click();

  await expect(phone.app.getByTestId('screen-Home')).toBeVisible();
});
