import { HOUR_MS } from '@Constants/durations';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';

const LONDON = { ...KANSAS_CITY, id: '20', name: 'London', coordinates: { lat: 51.5, lon: -0.1 } };

async function captureWhenLoaded(app, name, options = {}) {
  await expect(app.getText('Checking…')).toHaveCount(0);
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await app.captureScreenshot(name, options);
}

test('topics and viewers', async ({ app }) => {
  await app.seedStore('pinnedProducts', { productIds: ['storm-map-day1'] });
  await app.launchApp();
  await app.openFromMenu('Products');
  await captureWhenLoaded(app, 'products');
  await app.pressControl(/Severe storm risk/);
  await captureWhenLoaded(app, 'products-image');
  await app.pressControl('Full screen');
  await app.pressControl('Zoom in');
  await captureWhenLoaded(app, 'products-image-full-screen');
  await app.pressControl('Exit full screen');
  await app.pressControl('Back');

  for (const topic of ['Tropical', 'Lightning', 'Winter', 'Space weather']) {
    await app.pressControl(new RegExp(`^${topic}`));
    await captureWhenLoaded(app, `products-topic-${topic.toLowerCase().replace(' ', '-')}`);
    await app.pressControl('Back');
  }

  await app.pressControl(/^Discussions/);
  await captureWhenLoaded(app, 'products-topic-discussions');
  await app.pressControl(/Local forecast discussion/);
  await captureWhenLoaded(app, 'products-text');
  await app.pressControl('Sections');
  await app.captureScreenshot('products-text-sections');
  await app.pressControl(/PRELIMINARY POINT/);
  await expect(app.getText(/^Kansas City Intl/)).toBeInViewport();
  await app.captureScreenshot('products-text-table');
  await app.getText(/^(Show o|O)riginal$/).click();
  await app.captureScreenshot('products-text-original');
});

test('product states', async ({ app, page }) => {
  const productIds = ['local-discussion', 'alaska-discussion', 'winter-discussion', 'kp-index'];
  await app.seedStore('pinnedProducts', { productIds });
  await page.route('**/products/alaska-discussion', (route) =>
    route.fulfill({ status: 503, json: { code: 'provider_unavailable' } }),
  );
  await app.launchApp({ places: [LONDON] });
  await app.openFromMenu('Products');

  async function openPinnedProduct(title: RegExp) {
    // The list mounts the next row only when this one is near the top.
    await page.getByRole('button', { name: title }).evaluate((row) => row.scrollIntoView());
    await app.pressControl(title);
  }

  await openPinnedProduct(/Local forecast discussion/);
  await captureWhenLoaded(app, 'products-state-not-offered');
  await app.pressControl('Back');
  await openPinnedProduct(/Alaska and Hawaii/);
  await captureWhenLoaded(app, 'products-state-provider-failure');
  await app.pressControl('Hawaii', 'radio');
  await captureWhenLoaded(app, 'products-state-overdue');
  await app.pressControl('Back');
  await openPinnedProduct(/Snow and ice discussion/);
  await captureWhenLoaded(app, 'products-state-not-issued');
  await app.pressControl('Back');
  await openPinnedProduct(/Kp index/);
  await captureWhenLoaded(app, 'products-kp-index');

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await app.openFromMenu('Products');
  await captureWhenLoaded(app, 'products-state-offline');
});

test('resources and a provider page', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, LONDON] });
  await app.openFromMenu('Resources');
  await expect(app.getText(/^Flights at/)).toBeVisible();
  await app.captureScreenshot('resources');
  await app.getText('Live cameras').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreenshot('resources-cameras');
  await app.pressControl(/KID77/);
  await app.captureScreenshot('resources-page');
  await app.pressControl('Back');
  await page.evaluate(() => (window.services.webView.outcome = 'failed'));
  await app.pressControl(/KID77/);
  await app.captureScreenshot('resources-page-failed');
  await app.pressControl('Back');

  await page.route('**/resources?*', async (route) => {
    const resources = await (await route.fetch()).json();
    await route.fulfill({ json: { ...resources, flightLinks: [], airportLink: null } });
  });
  await page.getByRole('button', { name: /place/i }).first().click();
  await app.pressControl(/London/, 'radio');
  await expect(app.getText('No resources near this place')).toBeVisible();
  await app.captureScreenshot('resources-empty');
});
