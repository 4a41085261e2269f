import { HOUR_MS } from '@Constants/durations';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

async function selectPlace(app, name) {
  await app.page.getByRole('button', { name: /place/i }).first().click();
  await app.pressControl(name, 'radio');
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('resources and a provider page', async ({ app, page }) => {
  await app.launchApp({ places: [LONDON, KANSAS_CITY] });
  await page.route(/\/resources\?grid=51/, async (route) => {
    const resources = await (await route.fetch()).json();
    await route.fulfill({ json: { ...resources, flightLinks: [], airportLink: null } });
  });
  const firstRoute = new Promise((resolve) => page.route(/\/resources\?/, resolve, { times: 1 }));
  await app.openFromMenu('Resources');
  await app.captureScreenshot('resources-loading');
  await (await firstRoute).abort();
  await app.captureScreenshot('resources-no-data');
  await app.pressControl('Try again');
  await expect(app.getText('No resources near this place')).toBeVisible();
  await app.captureScreenshot('resources-empty');

  await selectPlace(app, /Kansas City/);
  await expect(app.getText('FlightAware')).toBeVisible();
  await app.captureScreenshot('resources');
  await app.getText('Live cameras').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreenshot('resources-cameras');
  await app.pressControl(/KID77/);
  await app.captureScreenshot('resources-page');
  await app.pressControl('Back');
  await page.evaluate(() => (window.services.webView.outcome = 'failed'));
  await app.pressControl(/KID77/);
  await app.captureScreenshot('resources-page-failed');

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 3 * HOUR_MS });
  await app.openFromMenu('Resources');
  await app.captureScreenshot('resources-offline');
});
