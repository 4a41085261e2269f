import { MINUTE_MS } from '@Constants/durations';
import { HARBOR } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';

async function captureWithRadar(app, name, options = {}) {
  await expect(app.getText(/^Radar · /)).toBeAttached();
  await expect(app.getText('Loading radar…')).toHaveCount(0);
  await app.captureScreenshot(name, options);
}

test('alert banner, list and detail', async ({ app, page }) => {
  await app.launchApp();
  await page.getByTestId('alert-banner').scrollIntoViewIfNeeded();
  await app.captureScreenshot('alerts-banner');
  await app.pressControl(/^2 more/);
  await app.captureScreenshot('alerts');
  await app.getText('Flash flood risk').scrollIntoViewIfNeeded();
  await app.captureScreenshot('alerts-outlooks');
  await app.pressControl(/^Severe Thunderstorm Warning/);
  await captureWithRadar(app, 'alert-detail', { pageCount: 2 });

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 30 * MINUTE_MS });
  await page.getByTestId('alert-banner').scrollIntoViewIfNeeded();
  await app.captureScreenshot('alerts-banner-offline');
  await app.pressControl(/^2 more/);
  await app.captureScreenshot('alerts-offline');
  await app.pressControl(/^Severe Thunderstorm Warning/);
  await page.clock.fastForward(61 * MINUTE_MS);
  await expect(app.getText(/^This alert has expired/)).toBeVisible();
  await app.captureScreenshot('alert-detail-expired');
});

test('alerts without a list', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'error', pathPrefix: '/alerts' });
  await app.launchApp({ places: [HARBOR] });
  // The cards remount when the forecast arrives.
  await page
    .getByText(/Feels like/)
    .first()
    .waitFor();
  await app.getText('Alerts could not be checked.').first().scrollIntoViewIfNeeded();
  await app.captureScreenshot('alerts-banner-failed');
  await app.pressControl(/^Alerts could not be checked/);
  await app.captureScreenshot('alerts-failed');

  await app.injectApiFault({ mode: 'none' });
  await app.pressControl('Try again');
  await expect(app.getText('No active alerts for this place.')).toBeVisible();
  await app.captureScreenshot('alerts-none');
});

test('alerts while loading', async ({ app }) => {
  await app.injectApiFault({ mode: 'delay', pathPrefix: '/alerts', delaySeconds: 9 });
  await app.launchApp({ link: 'alerts', settings: { reduceMotion: true } });
  await expect(app.getText('Warnings nationwide')).toBeVisible();
  await app.captureScreenshot('alerts-loading');
});

test('alerts outside coverage', async ({ app }) => {
  await app.launchApp({ places: [LONDON], link: 'alerts' });
  await expect(app.getText(/^Echotop has alerts for/)).toBeVisible();
  await app.captureScreenshot('alerts-not-offered');
});

test('emergency and open-ended alerts', async ({ app, page }) => {
  await page.route(/\/alerts\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const [, warning, advisory] = json.alerts;
    Object.assign(warning, {
      event: 'Tornado Warning',
      headline: 'Tornado Warning',
      severity: 'Extreme',
      subject: 'TORNADO EMERGENCY FOR KANSAS CITY',
      damageThreat: 'catastrophic',
      instruction: 'TAKE COVER NOW...Go to a basement or an interior room.',
    });
    Object.assign(advisory, { isUntilFurtherNotice: true });
    await route.fulfill({ response, json });
  });
  await app.launchApp();
  await app.waitForIdle();
  await page.getByTestId('alert-banner').scrollIntoViewIfNeeded();
  await app.captureScreenshot('alerts-banner-emergency');
  await app.pressControl(/^2 more/);
  await app.captureScreenshot('alerts-emergency');
  await app.pressControl(/^Tornado Emergency/);
  await app.captureScreenshot('alert-detail-emergency');
});

test('a watch and the nationwide warnings', async ({ app }) => {
  await app.launchApp({ link: 'alerts' });
  await app.pressControl(/^Severe Thunderstorm Watch/);
  await captureWithRadar(app, 'alert-detail-watch');
  await app.pressControl('Back');
  await app.pressControl(/^Warnings nationwide/);
  await app.captureScreenshot('warnings-nationwide');
  await app.pressControl(/^Tornado Warning/);
  await captureWithRadar(app, 'warning-map');
});
