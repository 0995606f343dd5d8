// Fills and submits the open Rule Editor.
import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/components/ui/doubleTap';

/** Sets a goal of `ayahCount` ayahs of surah 2 for the first fictional app. */
export async function fillAyahRule(page: Page, ayahCount: string): Promise<void> {
  await page.getByRole('radio', { name: 'Ayahs' }).click();
  await page.getByTestId('surah-field').click();
  // The row appears under the tap that opened the dialog.
  await page.getByRole('dialog').getByText('Al-Baqarah').click({ delay: DOUBLE_TAP_INTERVAL_MS });
  await page.getByLabel('Number of ayahs').fill(ayahCount);
  await page.getByRole('checkbox', { name: 'Glimpse' }).click();
}

export async function submitRuleForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save' }).click();
}
