import { HARBOR, KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';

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
});

test('places', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR, UTQIAGVIK] });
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
});
