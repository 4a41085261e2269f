import { test as base } from '@playwright/test';

import { AppDriver, type AppOptions } from './AppDriver';

export { expect } from '@playwright/test';

export const test = base.extend<AppOptions & { app: AppDriver }>({
  settings: [{}, { option: true }],
  hasBaseMap: [true, { option: true }],
  apiUrl: ['', { option: true }],
  // The dev API scopes an injected fault to one `User-Agent`.
  userAgent: async ({ playwright }, runTest, { workerIndex }) => {
    await runTest(`${playwright.devices['Desktop Chrome'].userAgent} Worker/${workerIndex}`);
  },
  app: async ({ page, settings, apiUrl, hasBaseMap, userAgent }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, { settings, apiUrl, hasBaseMap, userAgent });

    await runTest(app);

    await app.injectApiFault({ mode: 'none' });
    base.expect(pageErrors).toEqual([]);
  },
});
