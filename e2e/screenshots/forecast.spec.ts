import { DAY_MS, HOUR_MS } from '@Constants/durations';
import { HARBOR, KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

test('dashboard, current detail and forecast', async ({ app, page }) => {
  await app.launchApp();
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.captureScreenshot('dashboard');
  await page.getByTestId('dashboard-scroll').evaluate((element) => element.scrollBy(0, 520));
  await app.captureScreenshot('dashboard-scrolled', { pageCount: 2 });
  await page.getByTestId('current-card').click();
  await app.captureScreenshot('current-detail', { pageCount: 3 });
  await app.pressControl('Back');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast');
  await app.pressControl('Next day');
  await page.getByRole('slider', { name: /Hourly chart/ }).click();
  await app.captureScreenshot('forecast-tooltip');
  await app.pressControl('Previous day');
  await app.pressControl('10 days', 'radio');
  await app.pressControl(/^(Rain|Snow)$/, 'radio');
  await app.captureScreenshot('forecast-precipitation', { pageCount: 2 });
  await app.pressControl('Wind', 'radio');
  await app.captureScreenshot('forecast-wind');
  await app.pressControl('Air quality', 'radio');
  await app.captureScreenshot('forecast-air-quality');
  await app.pressControl('Menu');
  await app.captureScreenshot('menu');
});

test('several places and the hourly tooltip', async ({ app, page }) => {
  await app.launchApp({ places: [HARBOR, KANSAS_CITY, UTQIAGVIK] });
  await page.getByRole('slider', { name: /Hourly chart/ }).click();
  await app.captureScreenshot('dashboard-tooltip');
  await app.pressControl('Harbor, change place');
  await app.captureScreenshot('dashboard-switcher');
});

test('offline with a cache and a long place name', async ({ app, page }) => {
  await app.launchApp({ places: [UTQIAGVIK] });
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await expect(app.getText('Now').first()).toBeVisible();
  await app.captureScreenshot('dashboard-offline');
  await page.getByTestId('current-card').click();
  await app.captureScreenshot('current-detail-offline', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast-offline');
});

test('offline with a forecast whose last day has passed', async ({ app, page }) => {
  await app.launchApp({ places: [HARBOR] });
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 11 * DAY_MS });
  await expect(app.getText(/forecast has run out/)).toBeVisible();
  await app.captureScreenshot('dashboard-expired');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast-expired');
});

test('a place abroad', async ({ app, page }) => {
  await app.launchApp({ places: [LONDON] });
  await expect(page.getByTestId('current-card')).toBeVisible();
  await app.captureScreenshot('dashboard-abroad', { pageCount: 2 });
});

test('loading and without data', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'delay' });
  await app.launchApp();
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await app.captureScreenshot('dashboard-loading');
  await app.pressControl('Forecast', 'tab');
  await app.captureScreenshot('forecast-loading');
  await expect(app.getText('No data yet – connect to load').first()).toBeVisible();
  await app.captureScreenshot('forecast-no-data');
  await app.pressControl('Dashboard', 'tab');
  await app.captureScreenshot('dashboard-no-data');
});

test('one failed card, the editor and an empty dashboard', async ({ app, page }) => {
  const hideButtons = page.getByRole('button', { name: /^Hide / });
  await app.injectApiFault({ mode: 'error', pathPrefix: '/forecast' });
  await app.launchApp();
  await expect(app.getText('Open-Meteo isn’t responding')).toBeVisible();
  await app.captureScreenshot('dashboard-card-failed');
  await app.pressControl('Edit Dashboard');
  await app.captureScreenshot('dashboard-editor');
  await app.pressControl('Hide Alerts banner');
  await app.captureScreenshot('dashboard-editor-hidden', { pageCount: 2 });
  while ((await hideButtons.count()) > 0) await hideButtons.first().click();
  await app.pressControl('Done');
  await app.captureScreenshot('dashboard-empty');
});
