import { HOUR_MS } from '@Constants/durations';
import { buildCyclonesResponse } from '@Dev/testing/outlookFixtures';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { test } from '../support/fixtures';

const MIAMI = { ...KANSAS_CITY, name: 'Miami', coordinates: { lat: 25.7743, lon: -80.1937 } };

test('severe storm and rainfall outlooks', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, LONDON] });
  await page.getByRole('button', { name: /^Flash flood risk/ }).scrollIntoViewIfNeeded();
  await app.captureScreenshot('outlook-card');
  await app.pressControl(/^Severe storm risk/);
  await app.captureScreenshot('outlook-severe', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl(/^Flash flood risk/);
  await app.captureScreenshot('outlook-rainfall');
  await app.pressControl(/No flash flooding expected/, 'radio');
  await app.captureScreenshot('outlook-no-risk');
  await app.pressControl(/Kansas City/);
  await app.pressControl(/London/, 'radio');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.captureScreenshot('outlook-not-offered');
});

test('outlook without a risk level, under a warning and stale', async ({ app, page }) => {
  await page.route(/\/outlooks(\/map)?\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const outlook = json.outlooks?.[0] ?? json;
    for (const layer of outlook.days[0].layers) layer.areas = [];
    await route.fulfill({ response, json });
  });
  await app.launchApp({ link: 'alerts' });
  await app.pressControl(/^Severe storm risk/);
  await app.captureScreenshot('outlook-under-alert');

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 12 * HOUR_MS });
  await app.pressControl(/^Severe storm risk/);
  await app.captureScreenshot('outlook-stale');
});

test('tropical cyclone', async ({ app, page }) => {
  await page.route('**/outlooks/cyclones', async (route) =>
    route.fulfill({ response: await route.fetch(), json: buildCyclonesResponse() }),
  );
  await app.launchApp({ places: [MIAMI] });
  await app.openFromMenu('Products');
  await app.pressControl(/^Tropical/);
  await app.pressControl(/^Storm tracks/);
  await app.captureScreenshot('cyclone', { pageCount: 2 });
});

test('storm reports', async ({ app }) => {
  await app.seedStore('radar', { areReportsVisible: true });
  await app.launchApp({ link: 'radar' });
  await app.captureScreenshot('storm-reports');
  await app.pressControl(/^Hail, 1 in/);
  await app.captureScreenshot('storm-report');
});

test('mesoscale discussions', async ({ app }) => {
  await app.launchApp({ link: 'products' });
  await app.pressControl(/^Storm outlooks/);
  await app.pressControl(/^Mesoscale discussions/);
  await app.captureScreenshot('mesoscale-discussions');
});
