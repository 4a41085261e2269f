import { DAY_MS } from '@Constants/durations';

import { openStations, submitReportText, submitStationIds } from '../support/aviationActions';
import { expect, test } from '../support/fixtures';

test('aviation stations and reports', async ({ app, page }) => {
  await app.launchApp();
  await page.getByTestId('aviation-card').scrollIntoViewIfNeeded();
  await app.captureScreenshot('aviation-dashboard-card');
  await app.pressControl('Change station');
  await app.captureScreenshot('aviation-picker');
  await app.pressControl('Close');

  await app.pressControl('Aviation', 'tab');
  await app.captureScreenshot('aviation-empty');
  await submitStationIds(app, 'reno');
  await expect(app.getText('KRNO')).toBeVisible();
  await app.captureScreenshot('aviation-search');
  await submitStationIds(app, 'kmci kst');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(app.getText('KRNO')).toBeHidden();
  await app.captureScreenshot('aviation-invalid-id');
  await submitStationIds(app, 'kmci, kstl');
  await expect(page.getByTestId('station-card-KMCI')).toContainText('urgent');
  await app.captureScreenshot('aviation');
  await app.captureScreenshot('aviation-full-card', { pageCount: 2 });
  await app.pressControl('Show summaries only');
  await app.captureScreenshot('aviation-summaries');
  await app.pressControl('Show full reports');

  const screens = [
    [/^Decode SPECI KMCI/, 'aviation-report-metar', 2],
    [/^Decode TAF KMCI/, 'aviation-report-taf', 2],
    ['Earlier reports', 'aviation-history', 1],
  ] as const;
  for (const [controlName, screenshotName, pageCount] of screens) {
    await app.pressControl(controlName);
    await app.captureScreenshot(screenshotName, { pageCount });
    await app.pressControl('Back');
  }

  await app.pressControl(/^Pilot reports 1 urgent/);
  await app.captureScreenshot('aviation-pireps');
  await app.pressControl(/Urgent/);
  await app.captureScreenshot('aviation-report-pirep');
});

test('aviation with missing, pasted and old data', async ({ app, page }) => {
  await openStations(app, 'ZZZZ KGPH KCDJ EGLL');
  await app.pressControl('Add EGLL to favourites');
  await app.pressControl('Remove EGLL');
  await app.captureScreenshot('aviation-missing-data', { pageCount: 2 });

  await app.pressControl(/^Pilot reports 0 within/);
  await app.captureScreenshot('aviation-pireps-empty');
  await app.injectApiFault({ mode: 'delay', pathPrefix: '/aviation', delaySeconds: 5 });
  await app.pressControl(/^Search within/);
  await app.captureScreenshot('aviation-pireps-loading');
  await app.pressControl('Back');
  await page.getByRole('textbox').fill('KDEN');
  await app.pressControl('Look up KDEN');
  await app.captureScreenshot('aviation-loading');
  await app.injectApiFault({ mode: 'none' });
  await app.pressControl('Remove KDEN');

  await app.pressControl('Decode');
  await submitReportText(app, '');
  await app.captureScreenshot('aviation-paste');
  await submitReportText(
    app,
    'uuee 141830z 27004mps 4000 xyz12 -sn bkn/// m02/m04 q1003 tempo 1000',
  );
  await app.pressControl(/^XYZ12, not decoded/, 'radio');
  await app.captureScreenshot('aviation-report-pasted', { pageCount: 2 });

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * DAY_MS });
  await app.pressControl('Aviation', 'tab');
  await app.pressControl('Remove KGPH');
  await app.pressControl('Remove KCDJ');
  await submitStationIds(app, 'KLAX');
  await app.captureScreenshot('aviation-offline', { pageCount: 2 });
  await app.pressControl('Earlier reports');
  await app.captureScreenshot('aviation-history-offline');
  await app.pressControl('Back');
  await app.pressControl('Map');
  await app.captureScreenshot('aviation-map-offline');
  await app.pressControl('Back');
  await app.pressControl('Remove EGLL from favourites');
  await app.captureScreenshot('aviation-favourite-removed');
});

test('aviation pasted text', async ({ app, page }) => {
  const invalidMetar = 'METAR KMKC 091254Z 21015G12KT 10SM FG OVC020 BKN010 14/18 A2979 RMK AO2';
  await openStations(app, '');
  await app.pressControl('Decode');
  await submitReportText(app, 'Meet at the hangar at 1400');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreenshot('aviation-paste-no-report');

  await submitReportText(app, invalidMetar);
  await expect(app.getText('Check this report')).toBeVisible();
  await app.captureScreenshot('aviation-report-problems');
  await app.pressControl('Edit the report');

  await submitReportText(
    app,
    `Weather for tonight:\n${invalidMetar}\nKSTL 091251Z 18008KT 10SM FEW004 BRK008 14/12 A2990`,
  );
  await expect(app.getText('2 reports')).toBeVisible();
  await app.captureScreenshot('aviation-pasted-reports');
});

test('aviation stations that share a marker', async ({ app, page }) => {
  await openStations(app, 'KLAX');
  await app.pressControl('Map');
  await expect(page.getByRole('button', { name: /^KIXD, LIFR/ })).toBeVisible();
  await app.captureScreenshot('aviation-map');
  await app.pressControl('Show stations as a list');
  await expect(app.getText(/^Nearest to the map/)).toBeVisible();
  await app.captureScreenshot('aviation-map-list');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('On map');
  await app.pressControl(/^(KLAX|KHHR), .* and 1 more station$/);
  await app.captureScreenshot('aviation-map-overlap');
  await app.pressControl(/^KLAX Los Angeles/);
  await expect(page.getByRole('heading', { name: 'Forecast' })).toBeAttached();
  await app.captureScreenshot('aviation-map-report', { pageCount: 2 });
});
