import { buildQuiz } from '@Dev/testing/quizFixtures';

import type { AppDriver } from './support/AppDriver';
import { submitReportText, submitRoute, submitStationIds } from './support/aviationActions';
import { expect, test } from './support/fixtures';
import { pressNearPlace, waitForFrames } from './support/radar';

/** A number with two or more decimals, other than the seconds of a time. */
const PRECISE_NUMBER_PATTERN = /(?<!\d|\d:)\d+\.\d{2,}/;
const TILE_ZOOM_PATTERN = /\/(\d+)\/\d+\/\d+\.png/;
const GRID_STEP_DEG = 0.1;

async function pressAndAwaitResponse(app: AppDriver, name: string | RegExp, urlPattern: RegExp) {
  await Promise.all([app.page.waitForResponse(urlPattern), app.pressControl(name)]);
}

function listLinkUrls({ page }: AppDriver) {
  return page.evaluate(() => {
    const { system, webView } = window.services;
    return [...system.openedUrls, ...webView.requestedUrls].map(decodeURIComponent);
  });
}

/** A tile index is a coordinate too. */
function hasPreciseCoordinate(text: string) {
  const tileZoom = Number(TILE_ZOOM_PATTERN.exec(text)?.[1] ?? 0);
  return PRECISE_NUMBER_PATTERN.test(text) || 360 / 2 ** tileZoom < GRID_STEP_DEG;
}

/** Each scenario starts on the Dashboard of the current location. */
const SCENARIOS: Record<string, (app: AppDriver) => Promise<void>> = {
  'forecast and alerts': async (app) => {
    await app.page.getByTestId('current-card').click();
    await app.pressControl('Weather data by Open-Meteo.com', 'link');
    await app.openLink('forecast');
    await app.waitForIdle();
    await app.openLink('alerts');
    await app.page.getByTestId('alert-row').getByText('Severe Thunderstorm Warning').click();
    await app.pressControl('Share');
  },

  'route weather': async (app) => {
    await app.openLink('aviation');
    await app.pressControl('Route weather');
    await submitRoute(app, 'KMKC KSTL');
    await expect(app.page.getByTestId('route-summary')).toBeVisible();
  },
  'aviation stations': async (app) => {
    await app.openLink('observations');
    await expect(app.page.getByRole('button', { name: 'Share as CSV' })).toBeVisible();
    await app.openLink('aviation');
    await pressAndAwaitResponse(app, 'Map', /\/aviation\/map/);
    await app.pressControl('Back');
    await submitStationIds(app, 'KMCI');
    await pressAndAwaitResponse(app, /^Earlier reports/, /\/aviation\/history/);
    await app.pressControl('Back');
    await app.pressControl(/^Crosswind/);
    await expect(app.getText(/^Filled from KMCI/)).toBeVisible();
  },

  'report decoding': async (app) => {
    await app.openLink('aviation');
    await submitStationIds(app, 'KMCI');
    await app.pressControl(/^Decode SPECI/);
    await app.pressControl('Quiz me on this report');
    await app.pressControl('Close quiz');
    await app.pressControl('Back');
    await app.pressControl('Decode');
    await submitReportText(app, 'TAF EGLL 141700Z 1418/1524 24010KT 9999 SCT030');
    await expect(app.page.getByRole('heading', { name: 'EGLL forecast' })).toBeVisible();
  },

  quizzes: async (app) => {
    await app.openLink('quizzes');
    await app.pressControl(/^Report codes/);
    await app.pressControl('Add a question');
    await app.pressControl('Camera');
    await app.pressControl('Split into choices');
    await app.pressControl('Choice B is correct', 'radio');
    await app.pressControl('Save question');
    await app.pressControl(/Take the whole quiz/);
    await app.pressControl('B, SCT020');
    await app.pressControl('Ask AI');
    await expect(app.getText(/left today/)).toBeVisible();
    await pressAndAwaitResponse(app, 'Ask AI', /\/ai$/);
  },

  guide: async (app) => {
    await app.openLink('guide');
    await app.pressControl(/Airport forecasts/);
    await app.pressControl(/^Ask AI/);
    await expect(app.getText(/left today/)).toBeVisible();
    await pressAndAwaitResponse(app, 'Ask AI', /\/ai$/);
  },

  products: async (app) => {
    await app.openLink('products');
    await pressAndAwaitResponse(app, /^Discussions/, /\/products\/.*grid=/);
  },

  resources: async (app) => {
    await app.openLink('resources');
    await expect(app.getText('FlightAware')).toBeVisible();
    const links = app.page.getByRole('button', { name: /About \d|Live map|^FlightAware|^FAA/ });
    for (const link of await links.all()) {
      await link.click();
      await app.pressControl('Open in browser');
      await app.pressControl('Back');
    }
    expect(await listLinkUrls(app)).toContain('https://www.flightradar24.com/39.1,-94.6/9');
  },

  'travel widget': async (app) => {
    await app.openLink('widgets');
    await app.pressControl('New widget');
    await app.pressControl('Keep this widget updated as I travel', 'switch');
    await app.pressControl('Save widget');
    await expect(app.page.getByRole('button', { name: 'New widget' })).toBeVisible();
  },

  'radar at maximum zoom on a map place': async (app) => {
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
      await app.waitForIdle();
    }
  },

  'place search': async (app) => {
    await app.openLink('places');
    await app.pressControl('Add a place');
    await app.page.getByLabel('Town or postal code').fill('Harbor');
    await pressAndAwaitResponse(app, /Harbor.*Oregon/, /\/forecast\?grid=42/);
  },

  settings: async (app) => {
    await app.openLink('settings');
    await app.pressControl(/^Units/);
    await app.pressControl('kt', 'radio');
    await app.pressControl('Back');
    await app.pressControl(/^About Echotop/);
    for (const name of [/^Privacy policy/, /^Data sources/, /^Licenses/]) {
      await app.pressControl(name);
      await app.pressControl('Back');
    }
    await app.pressControl('Back');
    await app.pressControl(/^Delete all local data/);
    await app.pressControl('Delete everything');
    await expect(app.getText('Welcome to Echotop')).toBeVisible();
  },
};

for (const [name, runScenario] of Object.entries(SCENARIOS)) {
  test(`${name}: no request or link is finer than 0.1°`, async ({ app, page, baseURL }) => {
    const requestTexts: string[] = [];
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('http') || url.startsWith(baseURL!)) return;
      const appHeaders = Object.entries(request.headers()).filter(([key]) => key.startsWith('x-'));
      requestTexts.push([decodeURIComponent(url), request.postData(), ...appHeaders].join(' '));
    });
    await app.configureDevice(({ location }) => {
      location.position = { lat: 39.098765, lon: -94.576543, accuracyM: 5 };
    });
    await app.seedStore('quizzes', { quizzes: [buildQuiz()] });
    await app.launchFreshInstall({ disclaimerAccepted: true });
    await pressAndAwaitResponse(app, 'Use my location', /\/forecast\?grid=39\.1%2C-94\.6/);

    await runScenario(app);
    await app.waitForIdle();

    expect([...requestTexts, ...(await listLinkUrls(app))].filter(hasPreciseCoordinate)).toEqual(
      [],
    );
  });
}
