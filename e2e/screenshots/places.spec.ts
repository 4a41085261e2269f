import { HOUR_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { HARBOR, KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

test('first run with location denied', async ({ app, page }) => {
  await app.configureDevice(({ location }) => (location.promptResult = 'denied'));
  await app.launchFreshInstall();
  await expect(app.getText('Welcome to Echotop')).toBeVisible();
  await app.captureScreenshot('first-run');
  await app.pressControl('I understand');
  await app.captureScreenshot('first-run-place');
  await app.pressControl('Use my location');
  await app.captureScreenshot('search-location-denied');
  await page.getByRole('textbox').fill('Austin');
  await expect(app.getText('Texas, United States')).toBeVisible();
  await app.captureScreenshot('search-results');
  await app.injectApiFault({ mode: 'error', pathPrefix: '/places' });
  await page.getByRole('textbox').fill('Ostin');
  await expect(app.getText('Try again')).toBeVisible();
  await app.captureScreenshot('search-failed');
  await app.injectApiFault({ mode: 'none' });
  await app.pressControl('Try again');
  await expect(app.getText(/^No places match/)).toBeVisible();
  await app.captureScreenshot('search-empty');
  await app.pressControl('Choose on the map');
  await app.captureScreenshot('place-on-map');
  await app.pressControl('Use map center');
  await app.captureScreenshot('place-on-map-pin');
});

test('places', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR, LONDON, UTQIAGVIK] });
  await app.pressControl('Kansas City, change place');
  await app.captureScreenshot('place-switcher');
  await app.pressControl('Manage places');
  await expect(page.getByTestId('place-row').last()).toContainText('°');
  await app.captureScreenshot('places');
  await app.pressControl('Edit Harbor');
  await page.getByRole('textbox').fill('');
  await app.captureScreenshot('place-editor-invalid');
  await app.pressControl('Delete place');
  await app.captureScreenshot('places-undo');
  for (const { name } of [KANSAS_CITY, LONDON, UTQIAGVIK]) {
    await app.pressControl(`Edit ${name}`);
    await app.pressControl('Delete place');
  }
  await app.captureScreenshot('places-empty');
});

test('the maximum number of places, offline', async ({ app, page }) => {
  const uncachedPlaces = Array.from({ length: MAX_PLACE_COUNT - 1 }, (_, index) => ({
    ...HARBOR,
    id: `campsite-${index}`,
    name: `Campsite ${index + 1}`,
    coordinates: { lat: 42 + index / 10, lon: -124 },
  }));
  await app.launchApp({ places: [KANSAS_CITY, ...uncachedPlaces] });
  await expect(page.getByTestId('selected-page').getByTestId('current-card')).toBeVisible();
  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await app.pressControl('Kansas City, change place');
  await expect(app.getText('Choose a place')).toBeInViewport();
  await app.captureScreenshot('place-switcher-full');
  await app.pressControl('Manage places');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.captureScreenshot('places-full-offline');
});
