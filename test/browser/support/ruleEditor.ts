// Fills and submits the open Rule Editor.
import type { Page } from '@playwright/test';

/** Sets a goal of `ayahCount` ayahs of surah 2 for the first fictional app. */
export async function fillAyahRule(page: Page, ayahCount: string): Promise<void> {
  await page.getByRole('radio', { name: 'Ayahs' }).click();
  await page.getByTestId('surah-field').click();
  await page.getByRole('dialog').getByText('Al-Baqarah').click();
  await page.getByLabel('Number of ayahs').fill(ayahCount);
  await page.getByRole('checkbox', { name: 'Glimpse' }).click();
}

export async function submitRuleForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save' }).click();
}
