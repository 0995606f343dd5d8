// The `test` of every browser test. It fails on a page error or on a request to another party.
import { test as baseTest, expect } from '@playwright/test';

import { isAllowedRequest } from './allowedRequests';
import { PhoneDriver } from './PhoneDriver';

interface Fixtures {
  phone: PhoneDriver;
  pageErrorGuard: void;
  privacyGuard: void;
}

export const test = baseTest.extend<Fixtures>({
  phone: ({ page }, runTest) => runTest(new PhoneDriver(page)),

  pageErrorGuard: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await runTest();
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  privacyGuard: [
    async ({ context, page }, runTest) => {
      const disallowedUrls: string[] = [];
      context.on('request', (request) => {
        if (!isAllowedRequest(request)) disallowedUrls.push(request.url());
      });
      page.on('websocket', (socket) => disallowedUrls.push(socket.url()));
      await runTest();
      expect(disallowedUrls, 'requests for anything but assets and audio').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
