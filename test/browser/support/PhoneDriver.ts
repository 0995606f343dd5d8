// Drives the simulated phone from a browser test or a benchmark.
import type { Locator, Page } from '@playwright/test';

import type { Phone } from '../../../dev/phone/createPhone';
import type { Switches } from '../../../dev/phone/switches';
import type { ScenarioOptions } from '../../../dev/scenarios/scenarioOptions';
import type { ScenarioName } from '../../../dev/scenarios/scenarios';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/components/ui/doubleTap';
import type { Prayer } from '../../../src/prayer/types';

declare global {
  /** Available inside `page.evaluate`. */
  const simulatedPhone: Phone;
}

interface OpenOptions extends Omit<ScenarioOptions, 'scenario' | 'now'> {
  /** A deep link, such as `/reels/2/255`. */
  path?: string;
  /** An ISO 8601 timestamp that replaces the scenario's start time. */
  now?: string;
}

/** A Wednesday morning in London, so that onboarding tests do not depend on the real date. */
const FRESH_INSTALL_TIME = '2027-01-13T10:00:00Z';

export class PhoneDriver {
  /** Mawqut and its modals. Scope text queries to it: the control panel repeats app names. */
  readonly app: Locator;
  readonly blockScreen: Locator;
  /** Visible when a fictional app opened without being blocked. */
  readonly openedApp: Locator;

  constructor(readonly page: Page) {
    this.app = page.locator('[data-testid="mawqut"], body > div:not(#root)');
    this.blockScreen = page.getByTestId('block-screen');
    this.openedApp = page.getByTestId('phone-app-open');
  }

  /** Loads a scenario and waits for Mawqut's first screen. */
  async openScenario(scenario: ScenarioName, { path = '/', ...options }: OpenOptions = {}) {
    const query = new URLSearchParams({ scenario });
    if (scenario === 'fresh') query.set('now', FRESH_INSTALL_TIME);
    for (const [name, value] of Object.entries(options)) {
      if (value !== undefined) query.set(name, String(value));
    }
    await this.page.goto(`${path}?${query}`);
    await this.waitForScreen();
  }

  async reloadPage() {
    await this.page.reload();
    await this.waitForScreen();
  }

  async openTab(routeName: 'Home' | 'Reels' | 'Mushaf' | 'Rules' | 'Settings') {
    await this.page.getByTestId(`tab-${routeName}`).click();
  }

  /** Presses onboarding's main button, late enough not to be the second tap of a double tap. */
  async continueOnboarding() {
    await this.page.getByTestId('onboarding-next').click({ delay: DOUBLE_TAP_INTERVAL_MS });
  }

  /** Taps a fictional app's icon, which sends Mawqut to the background. */
  async openApp(appIndex = 0) {
    await this.page.getByTestId(`phone-app-${appIndex}`).click();
  }

  /** Launches or resumes Mawqut, optionally at a deep link. */
  async openMawqut(path?: string) {
    await this.page.evaluate((value) => simulatedPhone.openMawqut(value), path);
    await this.waitForScreen();
  }

  async showLauncher() {
    await this.page.getByTestId('phone-background').click();
  }

  async killMawqut() {
    await this.page.getByTestId('phone-kill').click();
  }

  async answerPermissionPrompt(answer: 'allow' | 'deny') {
    await this.page.getByTestId(`permission-${answer}`).click();
  }

  /** Checks apps in the open system picker and confirms. */
  async pickApps(appIndexes: number[]) {
    // A row can appear under the tap that opened the picker.
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    for (const index of appIndexes) await this.page.getByTestId(`picker-app-${index}`).click();
    await this.page.getByTestId('picker-done').click();
  }

  /** Leaves Mawqut, sets the wall clock to an ISO 8601 timestamp and returns. No timer fires. */
  async setClock(timestamp: string) {
    await this.page.evaluate((epochMs) => simulatedPhone.setClock(epochMs), Date.parse(timestamp));
  }

  /** Like `setClock`, to the next start of `prayer` or of any prayer. */
  async jumpToPrayer(prayer?: Prayer) {
    await this.page.evaluate((value) => simulatedPhone.jumpToPrayer(value), prayer);
  }

  async setTimeZone(timeZone: string) {
    await this.page.evaluate((value) => simulatedPhone.setTimeZone(value), timeZone);
  }

  /** Lets simulated time pass at once: every timer of the injected clock fires in order. */
  async advanceTime(durationMs: number) {
    await this.page.evaluate((value) => simulatedPhone.clock.advanceTimeAsync(value), durationMs);
  }

  /** Accelerates the injected clock. Audio keeps playing at its own rate. */
  async setClockSpeed(speed: number) {
    await this.page.evaluate((value) => simulatedPhone.clock.setSpeed(value), speed);
  }

  async setSwitches(switches: Switches) {
    await this.page.evaluate((value) => simulatedPhone.setSwitches(value), switches);
  }

  /** Waits for the first launch's import of the Quran content. */
  async waitForContent() {
    await this.page.evaluate(async () => {
      await simulatedPhone.services.getContentDatabase();
    });
  }

  private async waitForScreen() {
    await this.page.locator('[data-testid^="screen-"]:visible').first().waitFor();
  }
}
