import { HOUR_MS } from '@Constants/durations';
import { UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';

test('dashboard, current detail and forecast', async ({ app, page }) => {
  await app.launchApp();
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.captureScreenshot('dashboard');
  await page.getByTestId('dashboard-scroll').evaluate((element) => element.scrollBy(0, 520));
  await app.captureScreenshot('dashboard-scrolled');
  await page.getByTestId('current-card').click();
  await app.captureScreenshot('current-detail', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast');
  await app.pressControl('10 days', 'radio');
  await app.pressControl('Precip', 'radio');
  await app.captureScreenshot('forecast-precipitation', { pageCount: 2 });
  await app.pressControl('Wind', 'radio');
  await app.captureScreenshot('forecast-wind');
  await app.pressControl('Menu');
  await app.captureScreenshot('menu');
});

test('dashboard offline with a long place name', async ({ app, page }) => {
  await app.launchApp({ places: [UTQIAGVIK] });
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.captureScreenshot('dashboard-offline');
});

test('dashboard and forecast without data', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'delay' });
  await app.launchApp();
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await app.captureScreenshot('dashboard-loading');
  await expect(app.getText('No data yet – connect to load').first()).toBeVisible();
  await app.captureScreenshot('dashboard-no-data');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast-no-data');
});
