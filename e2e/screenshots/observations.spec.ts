import { HOUR_MS } from '@Constants/durations';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function selectStation(app: AppDriver, stationId: string) {
  await app.pressControl(/^(Change station|Choose a station)/);
  await app.page.getByLabel('Station ID or airport name').fill(stationId);
  await app.pressControl(`Use ${stationId}`);
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('observation review', async ({ app, page }) => {
  await app.launchApp({ places: [] });
  await app.openFromMenu('Observations');
  await app.captureScreenshot('observations-no-station');
  await selectStation(app, 'ZZZZ');
  await expect(app.getText('No report found')).toBeVisible();
  await app.captureScreenshot('observations-not-found');
  // A route without a response keeps the request pending.
  await page.route(/observations\?stationId=KSTL/, () => {});
  await selectStation(app, 'KSTL');
  await app.captureScreenshot('observations-loading');
  await selectStation(app, 'KGPH');
  await expect(app.getText(/reports checked$/)).toBeVisible();
  await app.captureScreenshot('observations-outage');

  await selectStation(app, 'KMCI');
  await expect(app.getText(/reports checked$/)).toBeVisible();
  await app.captureScreenshot('observations', { pageCount: 2 });
  await app.pressControl('72 h', 'radio');
  await app.pressControl(/^Altimeter:/, 'radio');
  await app.pressControl(/^Missing \d/, 'radio');
  await app.pressControl(/No report$/);
  await app.captureScreenshot('observations-missing', { pageCount: 2 });
  await app.pressControl(/^Wind:/, 'radio');
  await app.pressControl(/^Suspect \d/, 'radio');
  await app.pressControl(/°F, suspect/);
  await app.captureScreenshot('observations-suspect', { pageCount: 2 });

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });
  await app.openFromMenu('Observations');
  await app.captureScreenshot('observations-offline');
  await selectStation(app, 'KDEN');
  await app.captureScreenshot('observations-no-data');
});
