import { HOUR_MS } from '@Constants/durations';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';
import { waitForStableDate } from './support/waitForStableDate';

/** Has no DST. On the day of a DST change, a chart labels different hours. */
const TOKYO = {
  ...KANSAS_CITY,
  id: '22',
  name: 'Tokyo',
  coordinates: { lat: 35.6895, lon: 139.6917 },
  region: 'Tokyo, Japan',
  elevationM: 44,
  timeZone: 'Asia/Tokyo',
};

test('acceptance 1: a place added by search shows current conditions and 5 days', async ({
  app,
  page,
}) => {
  await app.launchFreshInstall();
  await app.pressControl('I understand');
  await app.pressControl('Add a place');
  await page.getByRole('textbox').fill('Harbor');
  await app.pressControl(/^Harbor Oregon/);

  await expect(page.getByTestId('current-card')).toContainText(/Feels like \d+°/);
  await expect(page.getByTestId('daily-row')).toHaveCount(5);
});

test('acceptance 2: the 10-day outlook persists after a restart', async ({ app, page }) => {
  const dailyRows = page.getByRole('button', { name: /chance of precipitation (\d+%|—)$/ });
  await app.launchApp({ link: 'forecast' });
  await app.pressControl('10 days', 'radio');
  await expect(dailyRows).toHaveCount(10);

  await app.restartApp();

  await expect(page.getByRole('radio', { name: '10 days' })).toBeChecked();
  await expect(dailyRows).toHaveCount(10);
});

test('acceptance 3: tapping 15:00 shows gust, precipitation type and cloud cover', async ({
  app,
  page,
}) => {
  await waitForStableDate(TOKYO.timeZone);
  const response = page.waitForResponse(/\/forecast\?/);
  await app.launchApp({ places: [TOKYO], settings: { units: { time: 'h24', wind: 'kt' } } });
  const { hourly, daily, timeZone } = await (await response).json();
  const expectedHour = hourly.find(
    ({ time }) => new Date(time).toLocaleString('sv', { timeZone }) === `${daily[2].date} 15:00:00`,
  );

  await page.getByTestId('daily-row').nth(2).click();
  await page
    .getByRole('slider', { name: /Hourly chart/ })
    .getByText('15:00')
    .click();

  const tooltip = page.getByTestId('chart-tooltip');
  await expect(tooltip).toContainText('15:00');
  await expect(tooltip).toContainText(
    `No precipitation · Gusts ${expectedHour.gustKt.toFixed(0)} kt · Cloud ${expectedHour.cloudPct}%`,
  );
});

test('acceptance 7: a 2-hour-old cache shows offline with its update time', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await expect(page.getByTestId('current-card')).toBeVisible();

  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));
  await app.restartApp({ elapsedMs: 2 * HOUR_MS });

  await expect(page.getByTestId('current-card')).toContainText(/Feels like \d+°/);
  await expect(app.getText('Offline').first()).toBeVisible();
  await expect(app.getText(/^Updated .*\d:\d\d\s[AP]M · 2\sh\sago$/).first()).toBeVisible();
});

test('dragging across the chart selects a later hour', async ({ app, page }) => {
  await app.launchApp({ places: [TOKYO] });
  await page.getByTestId('daily-row').nth(2).click();
  const chart = page.getByRole('slider', { name: /Hourly chart/ });

  await chart.getByText('4 AM').dragTo(chart.getByText('8 PM'), { steps: 8 });

  await expect(page.getByTestId('chart-tooltip')).toContainText('8 PM');
});

test('the retry button loads the forecast after a server failure', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'error', pathPrefix: '/forecast' });
  await app.launchApp();
  await expect(app.getText('Open-Meteo isn’t responding')).toBeVisible();

  await app.injectApiFault({ mode: 'none' });
  await app.pressControl('Try again');

  await expect(page.getByTestId('current-card')).toBeVisible();
});

test('a tablet shows the daily outlook beside the radar', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.launchApp();

  const outlookBox = await page.getByTestId('daily-outlook').boundingBox();
  const radarTitleBox = await app.getText(/^Radar · /).boundingBox();

  expect(radarTitleBox.x).toBeGreaterThan(outlookBox.x + outlookBox.width);
});
