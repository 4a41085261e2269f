import { HOUR_MS } from '@Constants/durations';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

const STORM = {
  id: 'ep022027',
  name: 'Blanca',
  classification: 'HU',
  category: 3,
  windKt: 100,
  pressureHpa: 958,
  lat: 16.8,
  lon: -117.5,
  movementDirDeg: 295,
  movementKt: 8,
  updatedAt: new Date().toISOString(),
  advisory: null,
};

async function captureWhenLoaded(app, name) {
  await expect(app.getText(/Checking…/)).toHaveCount(0);
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await app.captureScreenshot(name);
}

async function captureTopic(app, title, suffix = '') {
  await app.pressControl(new RegExp(`^${title}`));
  await captureWhenLoaded(app, `products-topic-${title.toLowerCase().replace(' ', '-')}${suffix}`);
  await app.pressControl('Back');
}

async function swipeLeft(page) {
  await page.mouse.move(280, 250);
  await page.mouse.down();
  await page.mouse.move(60, 250, { steps: 8 });
  await page.mouse.up();
}

async function overrideProduct(page, productId, fields) {
  await page.route(`**/products/${productId}`, async (route) => {
    const product = await (await route.fetch()).json();
    await route.fulfill({ json: { ...product, ...fields } });
  });
}

test('topics and viewers', async ({ app, page }) => {
  await app.seedStore('pinnedProducts', { productIds: ['storm-map-day2'] });
  await app.launchApp();
  await app.openFromMenu('Products');
  await captureWhenLoaded(app, 'products');
  await app.pressControl(/Severe storm risk/);
  await captureWhenLoaded(app, 'products-image');
  await app.pressControl('Full screen');
  await app.pressControl('Zoom in');
  await captureWhenLoaded(app, 'products-image-full-screen');
  await app.pressControl('Zoom out');
  const nextRoute = new Promise((resolve) => page.route('**/storm-map-day3', resolve));
  await app.waitForIdle();
  await swipeLeft(page);
  await app.captureScreenshot('products-image-full-screen-loading');
  await (await nextRoute).abort();
  await app.captureScreenshot('products-image-full-screen-failed');
  await app.pressControl('Exit full screen');
  await app.pressControl('Back');

  for (const topic of ['Tropical', 'Lightning', 'Winter', 'Space weather']) {
    await captureTopic(app, topic);
  }

  await app.pressControl(/^Storm outlooks/);
  await app.captureScreenshot('products-topic-storm-outlooks', { pageCount: 2 });
  await page
    .getByRole('button', { name: /^Severe storm risk/ })
    .evaluate((row) => row.scrollIntoView());
  await app.pressControl(/^Severe storm discussion/);
  await captureWhenLoaded(app, 'products-text-outlook');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl(/^Discussions/);
  await captureWhenLoaded(app, 'products-topic-discussions');
  await app.pressControl(/Local forecast discussion/);
  await captureWhenLoaded(app, 'products-text');
  await app.pressControl('Sections');
  await app.captureScreenshot('products-text-sections');
  await app.pressControl(/^Temperatures and precipitation/);
  await expect(app.getText(/^Kansas City Intl/)).toBeInViewport();
  await app.captureScreenshot('products-text-table');
  await app.getText(/^(Show o|O)riginal$/).click();
  await app.captureScreenshot('products-text-original');

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await app.openFromMenu('Products');
  await captureWhenLoaded(app, 'products-offline');
  for (const topic of ['Tropical', 'Space weather']) await captureTopic(app, topic, '-offline');
  await app.pressControl(/^Discussions/);
  await captureWhenLoaded(app, 'products-topic-offline');
  await app.pressControl(/Local forecast discussion/);
  await captureWhenLoaded(app, 'products-text-offline');
});

test('product states', async ({ app, page }) => {
  const productIds = [
    'local-discussion',
    'alaska-discussion',
    'storm-map-day1',
    'winter-discussion',
    'active-storms',
  ];
  await app.seedStore('pinnedProducts', { productIds });
  const catalogRoute = new Promise((resolve) => page.route('**/products', resolve, { times: 1 }));
  await page.route(/\/products\/(alaska-discussion|space-weather-scales)/, (route) =>
    route.fulfill({ status: 503, json: { code: 'provider_unavailable' } }),
  );
  await page.route(/storm-map-day1\/image/, (route) => route.abort());
  // The sample data has these two states only in some seasons.
  await overrideProduct(page, 'winter-discussion', { status: 'not_issued', text: null });
  await overrideProduct(page, 'active-storms', { storms: [STORM] });
  await app.launchApp({ places: [LONDON] });
  await app.openFromMenu('Products');
  await app.captureScreenshot('products-loading');
  await (await catalogRoute).abort();
  await captureWhenLoaded(app, 'products-no-data');
  await app.pressControl('Try again');

  async function openPinnedProduct(title: RegExp) {
    // The list mounts the next row only when this one is near the top.
    await page.getByRole('button', { name: title }).evaluate((row) => row.scrollIntoView());
    await app.pressControl(title);
  }

  await openPinnedProduct(/Local forecast discussion/);
  await captureWhenLoaded(app, 'products-text-not-offered');
  await app.pressControl('Back');
  await openPinnedProduct(/Alaska and Hawaii/);
  await captureWhenLoaded(app, 'products-text-provider-failure');
  await app.pressControl('Hawaii', 'radio');
  await captureWhenLoaded(app, 'products-text-overdue');
  await app.pressControl('Back');
  await openPinnedProduct(/Severe storm risk/);
  await captureWhenLoaded(app, 'products-image-failed');
  await app.pressControl('Back');
  await openPinnedProduct(/Snow and ice discussion/);
  await captureWhenLoaded(app, 'products-text-not-issued');
  await app.pressControl('Back');
  await openPinnedProduct(/Active storms/);
  await expect(app.getText(/Blanca/)).toBeVisible();
  await captureWhenLoaded(app, 'products-active-storm');
  await app.pressControl('Back');
  await app.pressControl(/^Space weather/);
  await captureWhenLoaded(app, 'products-topic-card-failed');
});
