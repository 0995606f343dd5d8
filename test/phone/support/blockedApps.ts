// Picks apps through the system's picker, and reads the resulting list.
import { screen } from '@testing-library/react-native';

import type { PickedApp } from '../../../src/services/shield';
import { mountApp, pressElement } from './phoneDriver';
import { shield, shieldDialogs } from './shieldModule';

/** `button` is the test id or the element that opens the picker. */
export function pickApps(apps: PickedApp[], button = 'add-apps'): Promise<void> {
  shieldDialogs.showAppPicker.mockResolvedValueOnce({ apps });
  return pressElement(button);
}

export function pressButton(name: string): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

/** The tokens of the plan that native code has stored. */
export function getPlanTokens(): string[] {
  return shield.state.getSnapshot().plan?.tokens ?? [];
}

export function countListedApps(): number {
  return screen.queryAllByTestId('blocked-app').length;
}

/** Starts a new install and skips each step until one has an element with `testId`. */
export async function skipOnboardingUntil(testId: string): Promise<void> {
  await mountApp();
  while (!screen.queryByTestId(testId)) await pressElement('onboarding-next');
}
