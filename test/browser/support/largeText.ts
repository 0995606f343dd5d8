// Simulates a 360 px phone whose system font scale is 200%, which a browser has no setting for.
import type { Locator, Page } from '@playwright/test';

import { inspectScreenText } from './screenText';

const FONT_SCALE = 2;

/** Call it before opening a scenario. react-native-web reports a constant `fontScale` of 1. */
export async function enableLargeText(page: Page): Promise<void> {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. Scales each text once, up to the `maxFontSizeMultiplier` of its component. */
function scaleTexts(root: Element, fontScale: number): void {
  function findMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    }
    return Infinity;
  }

  const texts = [
    ...root.querySelectorAll<HTMLElement>(':is([dir=auto], input):not([data-scaled])'),
  ];
  for (const element of texts) {
    const scale = Math.min(fontScale, findMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Enlarges the texts in `root`, and lists those that break inside a word or overflow. */
export async function findLargeTextErrors(root: Locator): Promise<string[]> {
  await root.evaluate(scaleTexts, FONT_SCALE);
  return (await root.evaluate(inspectScreenText)).layoutErrors;
}
