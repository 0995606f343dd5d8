// Audits whatever the phone shows with axe-core and a minimum target size.
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../../src/theme/metrics';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
const CONTROL_SELECTORS = [...CONTROL_ROLES.map((role) => `[role=${role}]`), 'input', 'textarea'];
const EXCLUDED_SELECTORS = [
  '#control-panel *',
  '[aria-hidden=true] *',
  // An ayah is one printed line high, which WCAG 2.5.8 allows for targets inside text.
  '[data-testid=mushaf-line] *',
];

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode skips a second page that is needed only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .exclude('#control-panel')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id}: ${target.join(' ')}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROL_SELECTORS}):not(${EXCLUDED_SELECTORS}):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
              `${offsetWidth}x${offsetHeight} target: ${ariaLabel ?? textContent}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** One line for each serious axe-core violation and each control that is too small. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
