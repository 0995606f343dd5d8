// Browser tests, against the web export of the dev entry.
import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/server/serverConfig';
import { CONTEXT_OPTIONS, getLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: 'npm run serve', url: PREVIEW_URL },
});
