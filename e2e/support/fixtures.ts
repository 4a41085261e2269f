import { test as base } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect } from '@playwright/test';

export const test = base.extend<{ app: AppDriver; settings: object; apiUrl: string }>({
  settings: [{}, { option: true }],
  apiUrl: ['', { option: true }],
  app: async ({ page, settings, apiUrl }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, settings, apiUrl);

    await runTest(app);

    await app.injectApiFault({ mode: 'none' });
    base.expect(pageErrors).toEqual([]);
  },
});
