import { HOUR_MS } from '@Constants/durations';

import { openStations, selectDeparture, submitRoute } from '../support/aviationActions';
import { expect, test } from '../support/fixtures';

test('station card and route weather with personal limits', async ({ app, page }) => {
  await openStations(app, 'KMKC KSTL');
  await app.pressControl('Personal limits');
  await page.getByRole('textbox', { name: 'Day ceiling' }).fill('2500');
  await page.getByRole('textbox', { name: 'Day crosswind' }).fill('12');
  await page.getByRole('textbox', { name: 'Day gust' }).fill('20');
  await app.captureScreenshot('route-limits');
  await app.pressControl('Save limits');
  await app.captureScreenshot('route-station-card', { pageCount: 2 });
  await app.pressControl(/^Decode TAF KMKC/);
  await app.captureScreenshot('route-taf-detail');
  await app.pressControl(/Temporarily/);
  await app.captureScreenshot('route-taf-period');
  await app.pressControl('Back');
  await app.pressElement(page.getByRole('button', { name: /^Crosswind/ }).first());
  await app.captureScreenshot('route-runway-chips');
  await app.pressControl('Back');
  await app.pressElement(page.getByTestId('station-card-KMKC').getByText('Quality checks'));
  await app.captureScreenshot('route-observation-limits', { pageCount: 2 });
  await app.pressControl('Back');

  await app.pressControl('Map');
  await expect(page.getByRole('button', { name: /Not checked/ }).first()).toBeAttached();
  await app.captureScreenshot('route-map-limits');
  await app.pressControl('Show stations as a list');
  await app.captureScreenshot('route-map-list-limits');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('Route weather');
  await submitRoute(app, 'KMKC KSTL');
  await selectDeparture(app, 1);
  await app.captureScreenshot('route-weather', { pageCount: 3 });
});

test('route weather with invalid input, a failure and old data', async ({ app, page }) => {
  await app.launchApp({ link: 'aviation' });
  await app.pressControl('Route weather');
  await submitRoute(app, 'KMKC KSTL KMKC', '55');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await app.captureScreenshot('route-form-invalid');

  await submitRoute(app, 'KDEN KICT KMCI KDSM', '11500');
  await app.captureScreenshot('route-long', { pageCount: 3 });
  await app.pressControl('Save the route');
  await app.pressControl('Edit the route');
  await app.injectApiFault({ mode: 'error', pathPrefix: '/aviation/route' });
  await submitRoute(app, 'KJFK KORD');
  await app.captureScreenshot('route-failed');

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 3 * HOUR_MS });
  await app.pressControl('Route weather');
  await app.captureScreenshot('route-form-saved');
  await app.pressControl(/^KDEN → KICT/);
  await app.captureScreenshot('route-offline');
});

test('route weather in calm weather and outside the contiguous US', async ({ app }) => {
  await app.launchApp({ link: 'aviation' });
  await app.pressControl('Route weather');
  await submitRoute(app, 'KLAX KHHR', '2500');
  await app.captureScreenshot('route-calm', { pageCount: 2 });

  await app.pressControl('Edit the route');
  await submitRoute(app, 'PANC PABR');
  await app.captureScreenshot('route-alaska', { pageCount: 2 });
});

test('station map with advisories and overlays', async ({ app, page }) => {
  await app.launchApp({ link: 'aviation' });
  await app.pressControl('Map');
  await app.captureScreenshot('route-map-advisories');
  await app.pressControl(/^\d advisories/);
  await app.captureScreenshot('route-map-advisory-sheet');
  await app.pressControl('Close');
  await app.pressControl('Map layers');
  await app.pressControl('Pilot reports', 'switch');
  await app.pressControl('Radar', 'switch');
  await app.pressControl(/^6,000/, 'radio');
  await app.captureScreenshot('route-map-layers');
  await app.pressControl('Close');
  await expect(page.getByRole('button', { name: /^Urgent pilot report/ })).toBeVisible();
  await expect(app.getText('Loading radar…')).toBeHidden();
  await app.captureScreenshot('route-map-overlays');
});
