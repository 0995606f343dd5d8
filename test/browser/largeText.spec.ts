// Every screen keeps its words whole at 200% text on a 360 px phone.
import { expect, test } from './support/fixtures';
import { enableLargeText, findLargeTextErrors } from './support/largeText';
import { getLoadedSelector, ROUTE_NAMES, SCREENS } from './support/screens';

for (const language of ['en', 'ur'] as const) {
  test(`large text fits every screen in language ${language}`, async ({ page, phone }) => {
    await enableLargeText(page);
    await phone.openScenario('premium', { language, historyDays: 4 });

    for (const routeName of ROUTE_NAMES) {
      await phone.openMawqut(SCREENS[routeName].path);
      await page.locator(getLoadedSelector(routeName)).first().waitFor();
      const errors = await findLargeTextErrors(page.getByTestId(`screen-${routeName}`));
      expect.soft(errors, routeName).toEqual([]);
    }
  });
}
