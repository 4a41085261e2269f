import { buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildDay, buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { expect, test } from '../support/fixtures';

const HOURS = [
  [29, 2],
  [29.5, 2],
  [28.5, 80],
  [24.5, 95],
  [23, 63],
  [22, 3],
  [22, 2],
];
const DAYS = [
  [19, 29.5, 80, 95],
  [15, 24, 40, 80],
  [13, 23, 0, 2],
  [14, 27, 0, 0],
  [17, 30, 0, 0],
];

function buildPickerForecast() {
  const fetchedAt = '2027-05-14T18:30:00Z';
  return buildForecast({
    fetchedAt,
    current: { ...buildForecast().current, time: fetchedAt },
    hourly: HOURS.map(([tempC, weatherCode], index) =>
      buildHour(13 + index, { tempC, weatherCode }),
    ),
    daily: DAYS.map(([minC, maxC, precipProbPct, weatherCode], index) =>
      buildDay(index, { minC, maxC, precipProbPct, weatherCode }),
    ),
  });
}

test.use({ deviceScaleFactor: 2 });

// The files of the `light` variant are the source of `assets/widgets/`.
test('images for the Android widget picker', async ({ app, page }) => {
  await page.clock.install({ time: TEST_TIME });
  await page.route('**/forecast?*', (route) => route.fulfill({ json: buildPickerForecast() }));
  const alerts = buildAlertsResponse([], { fetchedAt: new Date(TEST_TIME).toISOString() });
  await page.route('**/alerts?*', (route) => route.fulfill({ json: alerts }));
  await app.configureDevice(({ launch }) => (launch.initialUrl = 'echotop://widgets'));
  await app.launchApp();
  await app.pressControl('New widget');
  const preview = page.getByTestId('widget-preview');
  await expect(preview).toContainText('Updated 1:30 PM');

  for (const kind of ['Current', 'Hourly', 'Daily']) {
    await app.pressControl(kind, 'radio');
    await preview.screenshot({
      path: `screenshots/${test.info().project.name}/widget-picker/${kind.toLowerCase()}.png`,
      omitBackground: true,
      style: ':has([data-testid="widget-preview"]) { background: none !important }',
    });
  }
});
