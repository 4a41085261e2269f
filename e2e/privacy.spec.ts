import { buildQuiz } from '@Dev/testing/quizFixtures';

import type { AppDriver } from './support/AppDriver';
import { submitReportText, submitStationIds } from './support/aviationActions';
import { expect, test } from './support/fixtures';
import { pressNearPlace, waitForFrames, waitForTiles } from './support/radar';

/** A number with two or more decimals, other than the seconds of a time. */
const PRECISE_NUMBER_PATTERN = /(?<!\d|\d:)\d+\.\d{2,}/;
const TILE_ZOOM_PATTERN = /\/(\d+)\/\d+\/\d+\.png/;
const GRID_STEP_DEG = 0.1;
const TOUR_TIMEOUT_MS = 360_000;

async function pressAndAwaitResponse(app: AppDriver, name: string | RegExp, urlPattern: RegExp) {
  await Promise.all([app.page.waitForResponse(urlPattern), app.pressControl(name)]);
}

async function visitForecastAndAlerts(app: AppDriver) {
  await app.page.getByTestId('current-card').click();
  await app.pressControl('Weather data by Open-Meteo.com', 'link');
  await app.pressControl('Back');
  await app.pressControl('Forecast', 'tab');
  await app.openFromMenu('Alerts');
  await app.pressControl(/Severe Thunderstorm Warning/);
  await app.pressControl('Share');
  await app.pressControl('Back');
  await app.pressControl('Back');
}

async function visitAviation(app: AppDriver) {
  await app.openFromMenu('Observations');
  await expect(app.page.getByRole('button', { name: 'Share as CSV' })).toBeVisible();
  await app.pressControl('Back');
  await app.pressControl('Aviation', 'tab');
  await pressAndAwaitResponse(app, 'Map', /\/aviation\/map/);
  await app.pressControl('Back');
  await submitStationIds(app, 'KMCI');
  await pressAndAwaitResponse(app, /^Earlier reports/, /\/aviation\/history/);
  await app.pressControl('Back');
  await pressAndAwaitResponse(app, /^Crosswind/, /\/aviation\/runways/);
  await app.pressControl('Back');
}

async function decodeReports(app: AppDriver) {
  await app.pressControl(/^Decode SPECI/);
  await app.pressControl('Quiz me on this report');
  await expect(app.getText('1 of 10')).toBeVisible();
  await app.pressControl('Close quiz');
  await app.pressControl('Back');
  await app.pressControl('Decode');
  await submitReportText(app, 'TAF EGLL 141700Z 1418/1524 24010KT 9999 SCT030');
  await expect(app.page.getByRole('heading', { name: 'EGLL forecast' })).toBeVisible();
  await app.restartApp();
}

async function visitQuizzes(app: AppDriver) {
  await app.openFromMenu('Quizzes');
  await app.pressControl(/^Report codes/);
  await app.pressControl('Add a question');
  await app.pressControl('Camera');
  await app.pressControl('Split into choices');
  await app.pressControl('Choice B is correct', 'radio');
  await app.pressControl('Save question');
  await app.pressControl('Start quiz');
  await app.pressControl('SCT020');
  await app.pressControl('Ask AI');
  await expect(app.getText(/left today/)).toBeVisible();
  await pressAndAwaitResponse(app, 'Ask AI', /\/ai$/);
  await app.restartApp();
}

async function visitSettings(app: AppDriver) {
  await app.openFromMenu('Settings');
  await app.pressControl(/^Units/);
  await app.pressControl('kt', 'radio');
  await app.pressControl('Back');
  await app.pressControl(/^About Echotop/);
  for (const name of [/^What leaves your phone/, /^Data sources/, /^Licenses/]) {
    await app.pressControl(name);
    await app.pressControl('Back');
  }
  await app.pressControl('Back');
  await app.pressControl(/^Delete all local data/);
  await app.pressControl('Delete everything');
  await expect(app.getText('Welcome to Echotop')).toBeVisible();
}

async function visitProviderContent(app: AppDriver) {
  await app.openFromMenu('Products');
  await pressAndAwaitResponse(app, /^Discussions/, /\/products\/.*grid=/);
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.openFromMenu('Resources');
  await expect(app.getText('FlightAware')).toBeVisible();
  const links = app.page.getByRole('button', { name: /About \d|Live map|^FlightAware|^FAA/ });
  for (const link of await links.all()) {
    await link.click();
    await app.pressControl('Open in browser');
    await app.pressControl('Back');
  }
  await app.pressControl('Back');
}

async function askAi(app: AppDriver) {
  await app.openFromMenu('Guide');
  await app.pressControl(/Airport forecasts/);
  await app.pressControl(/^Ask AI/);
  await expect(app.getText(/left today/)).toBeVisible();
  await pressAndAwaitResponse(app, 'Ask AI', /\/ai$/);
  for (let depth = 3; depth > 0; depth -= 1) await app.pressControl('Back');
}

async function addTravelWidget(app: AppDriver) {
  await app.openFromMenu('Widgets');
  await app.pressControl('New widget');
  await app.pressControl('Keep this widget updated as I travel', 'switch');
  await app.pressControl('Continue');
  await app.pressControl('Save widget');
  await expect(app.page.getByRole('button', { name: 'New widget' })).toBeVisible();
  await app.pressControl('Back');
}

async function addPlacesAndZoomRadar(app: AppDriver) {
  const { page } = app;
  await app.pressControl('Radar', 'tab');
  await waitForFrames(page);
  await pressNearPlace(page, 'My location', { durationMs: 700 });
  await page.getByRole('textbox', { name: 'Name' }).fill('Farm');
  await app.pressControl('Add this place');
  await waitForFrames(page);
  await page.mouse.move(195, 400);
  for (let step = 0; step < 3; step += 1) {
    await page.mouse.wheel(0, -2000);
    await page.waitForTimeout(500);
    await waitForTiles(page);
  }
  await app.openFromMenu('Places');
  await app.pressControl('Add a place');
  await page.getByLabel('Town or postal code').fill('Harbor');
  await pressAndAwaitResponse(app, /Harbor.*Oregon/, /\/forecast\?grid=42/);
  await app.pressControl('Back');
}

test('no request, link or web view has a coordinate finer than 0.1°', async ({
  app,
  page,
  baseURL,
}) => {
  test.setTimeout(TOUR_TIMEOUT_MS);
  const requestTexts: string[] = [];
  page.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith('http') || url.startsWith(baseURL!)) return;
    const appHeaders = Object.entries(request.headers()).filter(([name]) => name.startsWith('x-'));
    requestTexts.push([decodeURIComponent(url), request.postData(), ...appHeaders].join(' '));
  });
  await app.configureDevice(({ location }) => {
    location.position = { lat: 39.098765, lon: -94.576543, accuracyM: 5 };
  });
  await app.seedStore('quizzes', { quizzes: [buildQuiz()] });
  await app.launchFreshInstall({ reduceMotion: true });
  await app.pressControl('I understand');
  await app.pressControl('Use my location');

  // A restart clears the recorded links, so the steps that restart precede those that open one.
  await visitAviation(app);
  await decodeReports(app);
  await visitQuizzes(app);
  await visitForecastAndAlerts(app);
  await visitProviderContent(app);
  await askAi(app);
  await addTravelWidget(app);
  await addPlacesAndZoomRadar(app);
  await visitSettings(app);

  const linkUrls = await page.evaluate(() => {
    const { system, webView } = window.services;
    return [...system.openedUrls, ...webView.requestedUrls].map(decodeURIComponent);
  });
  const maxTileZoom = Math.max(
    ...requestTexts.map((text) => Number(TILE_ZOOM_PATTERN.exec(text)?.[1] ?? 0)),
  );
  expect(requestTexts.join()).toContain('/forecast?grid=39.1,-94.6');
  expect(linkUrls.join()).toContain('39.1,-94.6');
  expect(
    [...requestTexts, ...linkUrls].filter((text) => PRECISE_NUMBER_PATTERN.test(text)),
  ).toEqual([]);
  // A tile index is a coordinate too.
  expect(360 / 2 ** maxTileZoom).toBeGreaterThanOrEqual(GRID_STEP_DEG);
});
