import { buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { HARBOR, KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

const TRAVEL_TOGGLE = 'Keep this widget updated as I travel';
const FIXED_CONFIGS = ['current', 'hourly', 'daily'].map((kind, index) => ({
  widgetId: index + 1,
  kind,
  mode: 'fixed',
  placeId: KANSAS_CITY.id,
}));

test('widget setup', async ({ app, page }) => {
  await page.route('**/alerts?*', (route) => route.fulfill({ json: buildAlertsResponse() }));
  await app.launchApp({ places: [KANSAS_CITY, UTQIAGVIK] });
  await app.openFromMenu('Widgets');
  await app.captureScreenshot('widgets-empty');
  await app.pressControl('New widget');
  await expect(page.getByTestId('widget-preview')).toContainText('Updated');
  await app.captureScreenshot('widget-setup-hourly');
  await app.pressControl('Daily', 'radio');
  await app.captureScreenshot('widget-setup-daily');
  await app.pressControl(/^Utqiagvik/, 'radio');
  await app.pressControl('Current', 'radio');
  await app.captureScreenshot('widget-setup-current');
  await app.pressControl('Hourly', 'radio');
  await app.pressControl(TRAVEL_TOGGLE, 'switch');
  await app.captureScreenshot('widget-setup-disclosure');
  await app.pressControl('Continue');
  await app.captureScreenshot('widget-setup-travel');
  await app.pressControl('Back');
  await app.captureScreenshot('widget-setup-discard');
  await app.pressControl('Keep editing');
  await app.pressControl('Save widget');
  await app.captureScreenshot('widgets-waiting');
});

test('widgets under a warning', async ({ app }) => {
  await app.seedStore('widgets', { configs: FIXED_CONFIGS });
  await app.launchApp({ link: 'widgets' });
  await expect(app.getText(/^Until .* in\sthis\sarea$/)).toHaveCount(3);
  await app.captureScreenshot('widgets-warning', { pageCount: 2 });
});

test('widgets after a failed alerts request', async ({ app, page }) => {
  await page.route('**/alerts?*', (route) => route.abort());
  await app.seedStore('widgets', { configs: FIXED_CONFIGS });
  await app.launchApp({ link: 'widgets' });
  await expect(page.getByTestId('widget-preview').first()).toContainText('Alerts not checked');
  await app.captureScreenshot('widgets-alerts-failed', { pageCount: 2 });
});

test('widgets outside alert coverage', async ({ app, page }) => {
  const configs = FIXED_CONFIGS.map((config) => ({ ...config, placeId: LONDON.id }));
  await app.seedStore('widgets', { configs });
  await app.launchApp({ places: [LONDON], link: 'widgets' });
  await expect(page.getByTestId('widget-preview').last()).toContainText('Alerts not offered');
  await app.captureScreenshot('widgets-abroad', { pageCount: 2 });
});

test('widget problem states', async ({ app, page }) => {
  await app.seedStore('widgets', {
    configs: [
      { widgetId: 1, kind: 'hourly', mode: 'fixed', placeId: KANSAS_CITY.id },
      { widgetId: 2, kind: 'current', mode: 'fixed', placeId: KANSAS_CITY.id },
      { widgetId: 3, kind: 'current', mode: 'travel', placeId: null },
      { widgetId: 4, kind: 'daily', mode: 'fixed', placeId: 'deleted' },
      { widgetId: 5, kind: 'current', mode: 'fixed', placeId: HARBOR.id },
    ],
  });
  await app.launchApp({ places: [KANSAS_CITY, HARBOR] });
  await expect(page.getByTestId('daily-row').first()).toBeAttached();
  await app.injectApiFault({ mode: 'error' });
  await app.restartApp({ elapsedMs: 26 * 3_600_000 });
  await app.openFromMenu('Widgets');
  await expect(app.getText('Needs location access')).toBeVisible();
  await app.captureScreenshot('widgets-problems', { pageCount: 2 });
  await app.pressControl(/^Current · Near you/);
  await app.captureScreenshot('widget-setup-location-off', { pageCount: 2 });
  await app.pressControl('Delete widget');
  await app.captureScreenshot('widgets-deleted');
});

test('Android widgets without data', async ({ app, page }) => {
  await app.configureDevice(({ launch, widget }) => {
    launch.initialUrl = 'echotop://widgets';
    widget.platform = 'android';
  });
  await page.route('**/alerts?*', (route) => route.abort());
  // The request stays pending until its timeout.
  await page.route('**/forecast?*', () => undefined);
  await app.launchApp();
  await expect(app.getText('New widget')).toBeVisible();
  await app.captureScreenshot('widgets-empty-android', { isLoading: true });
  await app.pressControl('New widget');
  await app.captureScreenshot('widget-setup-loading');
  await expect(page.getByTestId('widget-preview')).toContainText('No data yet');
  await app.captureScreenshot('widget-setup-no-data');
});
