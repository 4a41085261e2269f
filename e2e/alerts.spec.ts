import { MINUTE_MS } from '@Constants/durations';
import { HARBOR } from '@Dev/testing/placeFixtures';

import { LONDON } from './support/alertPlaces';
import { expect, test } from './support/fixtures';

test('acceptance 6: a cached alert that expired a minute ago is absent', async ({ app, page }) => {
  const responsePromise = page.waitForResponse(/\/alerts\?/);
  await app.launchApp();
  const { alerts } = await (await responsePromise).json();
  const warning = alerts.find((alert: { event: string }) => alert.event.endsWith('Warning'));
  await expect(page.getByTestId('alert-banner')).toContainText(warning.event);

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: Date.parse(warning.expires) + MINUTE_MS - Date.now() });
  await app.openFromMenu('Alerts');

  await expect(page.getByTestId('alert-row')).toHaveText([/Watch/, /Flood Advisory/]);
});

test('each alert is labeled with its relation to the place', async ({ app, page }) => {
  await app.launchApp();

  await app.pressControl(/^2 more/);
  await expect(page.getByTestId('alert-row')).toHaveText([
    /Severe Thunderstorm Watch.*this place/,
    /Severe Thunderstorm Warning.*Includes this place/,
    /Flood Advisory.*Nearby/,
  ]);
});

test('an alert row opens its detail', async ({ app, page }) => {
  await app.launchApp({ link: 'alerts' });

  await app.pressControl(/^Flood Advisory/);

  await expect(app.getText('Do not drive or walk through water on a road.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Map of the affected area' })).toBeVisible();
});

test('a retry after a server error shows the empty state', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'error', pathPrefix: '/alerts' });
  await app.launchApp({ places: [HARBOR] });
  await app.pressControl(/^Alerts could not be checked/);
  await expect(app.getText('National Weather Service isn’t responding')).toBeVisible();
  await app.waitForIdle();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();

  await app.injectApiFault({ mode: 'none' });
  await app.pressControl('Try again');

  await expect(app.getText('No active alerts for this place.')).toBeVisible();
});

test('a place outside the coverage area shows a notice', async ({ app }) => {
  await app.launchApp({ places: [LONDON], link: 'alerts' });

  await expect(app.getText('Alerts are not offered in this region.')).toBeVisible();
});
