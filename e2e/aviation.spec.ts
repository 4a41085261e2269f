import { HOUR_MS } from '@Constants/durations';

import { openStations, submitReportText } from './support/aviationActions';
import { expect, test } from './support/fixtures';

test('acceptance 4: OVC008 with 4 sm reads IFR and a ceiling of 800 ft', async ({ app, page }) => {
  await openStations(app, 'kmci');

  const card = page.getByTestId('station-card-KMCI');
  await expect(card.getByRole('button', { name: /^Decode SPECI .* 4SM .* OVC008/ })).toBeVisible();
  await expect(card.getByText(/^(VFR|MVFR|IFR|LIFR)$/).first()).toHaveText('IFR');
  await expect(card.getByLabel('Ceiling, 800 ft')).toBeVisible();
});

test('acceptance 5: the detail of a report with COR has a Correction tag', async ({ app }) => {
  await openStations(app, 'KMCI');

  await app.pressControl(/^Decode SPECI KMCI \d+Z COR/);

  await expect(app.getText('Correction')).toBeVisible();
});

test('a list of three IDs shows three decoded stations', async ({ app, page }) => {
  await openStations(app, 'stl, lhr kmci');

  await expect(page.getByTestId(/^station-card-/)).toHaveCount(3);
  await expect(page.getByTestId('station-card-KMCI')).toContainText('Thunderstorm with light rain');
});

test('the crosswind calculator uses the wind and runways of a station', async ({ app, page }) => {
  await openStations(app, 'KMCI');

  await app.pressControl(/^Crosswind/);

  await expect(page.getByLabel('Crosswind from right, 6 kt, 11 kt in gusts')).toBeVisible();
});

test('a favourite and its decoded report are readable offline', async ({ app, page }) => {
  await openStations(app, 'KMCI');
  await app.pressControl('Add KMCI to favourites');
  await app.pressControl('Remove KMCI');
  await app.configureDevice(({ connectivity }) => connectivity.setOnline(false));

  await app.restartApp({ elapsedMs: 2 * HOUR_MS });

  await expect(page.getByTestId('station-card-KMCI').getByText('Stale')).toBeVisible();
  await app.pressControl(/^Decode SPECI/);
  await expect(page.getByTestId('group-explanation')).toContainText('Overcast at 800 ft');
});

test('a pasted TAF in lower case with line breaks is decoded by period', async ({ app, page }) => {
  await openStations(app, '');
  await app.pressControl('Decode');

  await submitReportText(
    app,
    'taf egll 141700z 1418/1524 24010kt 9999 sct030\n  tempo 1420/1423 0800 fg=',
  );

  await expect(page.getByRole('heading', { name: 'EGLL forecast' })).toBeVisible();
  await app.pressControl(/Temporarily/);
  await expect(page.getByTestId('report-section')).toContainText(
    'LIFR, because visibility is below 1 sm',
  );
});

test('a station on the map opens its report', async ({ app, page }) => {
  await openStations(app, '');
  await app.pressControl('Map');

  await app.pressControl(/^KIXD, LIFR, wind 280° 26G44 kt/);

  await expect(page.getByRole('heading', { name: 'KIXD special report' })).toBeVisible();
});

test('the touch areas of map markers do not overlap', async ({ app, page }) => {
  await openStations(app, '');
  await app.pressControl('Map');
  const markers = page.getByRole('button', { name: /^K\w{3}, .*wind/ });
  await expect(markers.nth(5)).toBeVisible();

  const boxes = await markers.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect()),
  );

  const overlappingBoxes = boxes.filter((box, index) =>
    boxes
      .slice(0, index)
      .some(({ x, y }) => Math.abs(box.x - x) < box.width && Math.abs(box.y - y) < box.height),
  );
  expect(overlappingBoxes).toEqual([]);
});
