import { test as base } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

export const test = base.extend<{ app: AppDriver; settings: object; apiUrl: string }>({
  settings: [{}, { option: true }],
  apiUrl: ['', { option: true }],
  // The dev server applies an injected fault only to the user agent that asked for it.
  userAgent: async ({ playwright }, runTest, { workerIndex }) => {
    await runTest(`${playwright.devices['Desktop Chrome'].userAgent} Worker/${workerIndex}`);
  },
  app: async ({ page, settings, apiUrl, userAgent }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, { settings, apiUrl, userAgent });

    await runTest(app);

    await app.injectApiFault({ mode: 'none' });
    base.expect(pageErrors).toEqual([]);
  },
});
