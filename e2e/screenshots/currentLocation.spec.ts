import { HARBOR } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';

const MY_LOCATION = {
  ...HARBOR,
  id: 'current-location',
  name: 'My location',
  coordinates: null,
  elevationM: null,
  timeZone: null,
};

test('no position, then data from the last location', async ({ app, page }) => {
  await app.launchApp({ places: [MY_LOCATION, HARBOR] });
  await app.openFromMenu('Places');
  await app.captureScreenshot('places-no-position');
  await app.pressControl(/^My location/);
  await expect(page.getByTestId('place-row').first()).toContainText(/°.*Warning/);

  await app.injectApiFault({ mode: 'error' });
  await app.configureDevice(({ location }) => {
    location.position = { lat: 39.0997, lon: -94.549, accuracyM: 30 };
  });
  await app.restartApp();
  await expect(app.getText('Open-Meteo isn’t responding').first()).toBeVisible();
  await app.captureScreenshot('dashboard-last-location');
  await app.openFromMenu('Places');
  await app.captureScreenshot('places-last-location');
});
