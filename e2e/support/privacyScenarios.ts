import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { submitReportText, submitRoute, submitStationIds } from './aviationActions';
import { waitForReadout, zoomIn } from './localRadar';
import { pressNearPlace, waitForFrames } from './radar';

interface Scenario {
  /** The OpenAPI paths that the scenario must request. */
  routes: string[];
  /** Starts on the Dashboard of the current location. */
  runSteps: (app: AppDriver) => Promise<void>;
}

export async function pressAndAwaitResponse(
  app: AppDriver,
  name: string | RegExp,
  urlPattern: RegExp,
) {
  await Promise.all([app.page.waitForResponse(urlPattern), app.pressControl(name)]);
}

export function listLinkUrls({ page }: AppDriver) {
  return page.evaluate(() => {
    const { system, webView } = window.services;
    return [...system.openedUrls, ...webView.requestedUrls];
  });
}

export const SCENARIOS: Record<string, Scenario> = {
  forecast: {
    routes: ['/forecast', '/air-quality', '/nowcast'],
    runSteps: async (app) => {
      await app.page.getByTestId('current-card').click();
      await app.pressControl('Weather data by Open-Meteo.com', 'link');
      await app.openLink('forecast');
    },
  },

  alerts: {
    routes: ['/alerts', '/alerts/warnings', '/alerts/map'],
    runSteps: async (app) => {
      await app.openLink('alerts');
      await app.page.getByTestId('alert-row').getByText('Severe Thunderstorm Warning').click();
      await app.pressControl('Share');
      await app.pressControl('Back');
      await app.pressControl(/^Warnings nationwide/);
      await app.pressControl(/^Tornado Warning/);
    },
  },

  outlooks: {
    routes: ['/outlooks', '/outlooks/map', '/outlooks/cyclones'],
    runSteps: async (app) => {
      await app.pressControl(/^Severe storm risk/);
      await app.waitForIdle();
      await app.openLink('products');
      await app.pressControl(/^Tropical/);
      await app.pressControl(/^Storm tracks/);
    },
  },

  'radar at maximum zoom on a map place': {
    routes: [
      '/imagery/layers',
      '/imagery/layers/{layerId}/frames',
      '/imagery/layers/{layerId}/readiness',
      '/imagery/tiles/{layerId}/{frameId}/{z}/{x}/{y}.png',
      '/outlooks/storm-reports',
    ],
    runSteps: async (app) => {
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
  },

  'local radar beyond the zoom of its tiles': {
    routes: [
      '/radar/sites',
      '/radar/sites/{siteId}/storms',
      '/radar/values/{layerId}/{frameId}/{z}/{x}/{y}',
    ],
    runSteps: async (app) => {
      await app.openLink('radar');
      await app.pressControl(/change layer/);
      await app.pressElement(app.getText('Local radar'));
      await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
      await app.waitForIdle();
      await waitForReadout(app);
      await zoomIn(app, 4);
    },
  },

  'aviation stations': {
    routes: ['/aviation', '/aviation/history', '/aviation/pireps', '/aviation/runways'],
    runSteps: async (app) => {
      await app.openLink('aviation');
      await submitStationIds(app, 'KMCI');
      await app.pressControl(/^Earlier reports/);
      await app.pressControl('Back');
      await app.pressControl(/^Crosswind/);
      await expect(app.getText(/^Filled from KMCI/)).toBeVisible();
    },
  },

  'station map': {
    routes: ['/aviation/map', '/aviation/hazards', '/aviation/pireps/map'],
    runSteps: async (app) => {
      await app.openLink('aviation');
      await app.pressControl('Map');
      await app.pressControl('Map layers');
      await app.pressControl('Pilot reports', 'switch');
      await app.pressControl('Radar', 'switch');
    },
  },

  observations: {
    routes: ['/aviation/stations', '/observations'],
    runSteps: async (app) => {
      await app.openLink('observations');
    },
  },

  'route weather': {
    routes: ['/aviation/route'],
    runSteps: async (app) => {
      await app.openLink('aviation');
      await app.pressControl('Route weather');
      await submitRoute(app, 'KMKC KSTL');
      await expect(app.page.getByTestId('route-summary')).toBeVisible();
    },
  },

  'report decoding': {
    routes: ['/aviation/decode'],
    runSteps: async (app) => {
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
  },

  'quiz up to an unsent Ask AI text': {
    routes: ['/ai/provider'],
    runSteps: async (app) => {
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
    },
  },

  'quiz search, study round and import': {
    routes: [],
    runSteps: async (app) => {
      await app.openLink('quizzes');
      await app.page.getByRole('textbox').fill('Which layer');
      await app.pressControl('Start Report codes');
      await app.pressControl('B, SCT020');
      await app.pressControl('Next question');
      await app.pressControl('A, Mist');
      await app.pressControl('See results');
      await app.pressControl('Done');
      await app.pressControl('Import a quiz from a file');
      await expect(app.getText(/What does the code BR mean/)).toBeVisible();
    },
  },

  'Ask AI from the guide': {
    routes: ['/ai', '/ai/reports'],
    runSteps: async (app) => {
      await app.openLink('guide');
      await app.pressControl(/Airport forecasts/);
      await app.pressControl(/^Ask AI/);
      await expect(app.getText(/left today/)).toBeVisible();
      await app.pressControl('Ask AI');
      await app.pressControl('Report this answer', 'link');
      await app.pressControl('Send report');
    },
  },

  products: {
    routes: ['/products', '/products/{productId}', '/products/{productId}/image'],
    runSteps: async (app) => {
      await app.openLink('products');
      await pressAndAwaitResponse(app, /^Discussions/, /\/products\/.*grid=/);
      await app.pressControl('Back');
      await app.pressControl(/^Winter/);
    },
  },

  resources: {
    routes: ['/resources', '/resources/cameras/{cameraId}/thumbnail'],
    runSteps: async (app) => {
      await app.openLink('resources');
      await expect(app.getText('FlightAware')).toBeVisible();
      const links = app.page.getByRole('button', { name: /About \d|Live map|^FlightAware|^FAA/ });
      for (const link of await links.all()) {
        await link.click();
        await app.pressControl('Open in browser');
        await app.pressControl('Back');
      }
      expect((await listLinkUrls(app)).map(decodeURIComponent)).toContain(
        'https://www.flightradar24.com/39.1,-94.6/9',
      );
    },
  },

  'place search': {
    routes: ['/places'],
    runSteps: async (app) => {
      await app.openLink('places');
      await app.pressControl('Add a place');
      await app.page.getByLabel('Town or postal code').fill('Harbor');
      await pressAndAwaitResponse(app, /Harbor.*Oregon/, /\/forecast\?grid=42/);
    },
  },

  settings: {
    routes: ['/privacy'],
    runSteps: async (app) => {
      await app.openLink('settings');
      await app.pressControl(/^Units/);
      await app.pressControl('kt', 'radio');
      await app.pressControl('Back');
      await app.pressControl(/^About Echotop/);
      await app.pressControl(/^Privacy policy/);
      await app.pressControl('Read this policy on the web', 'link');
      await app.pressControl('Back');
      for (const name of [/^Data sources/, /^Licenses/]) {
        await app.pressControl(name);
        await app.pressControl('Back');
      }
      await app.pressControl('Back');
      await app.pressControl(/^Delete all local data/);
      await app.pressControl('Delete everything');
      await expect(app.getText('Welcome to Echotop')).toBeVisible();
    },
  },
};
