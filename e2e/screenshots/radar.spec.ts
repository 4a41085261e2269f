import type { Page } from '@playwright/test';

import { UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { LONDON } from '../support/alertPlaces';
import { expect, test } from '../support/fixtures';
import {
  chooseLayerOption,
  failPrecipitationLayer,
  invalidateOldestFrame,
  openRadar,
  pressNearPlace,
  waitForFrames,
  waitForTiles,
} from '../support/radar';

async function scrollToRadarCard(page: Page) {
  await page
    .getByRole('button', { name: /Open the radar map/ })
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
}

test('radar layers', async ({ app, page }) => {
  await app.launchApp({ settings: { reduceMotion: true } });
  await waitForTiles(page);
  await scrollToRadarCard(page);
  await app.captureScreenshot('radar-card');
  await app.pressControl(/Open the radar map/);
  await waitForFrames(page);
  await app.captureScreenshot('radar');
  await app.pressControl('Next frame');
  await app.pressControl('Next frame');
  await app.captureScreenshot('radar-forecast');
  await app.pressControl(/change layer/);
  await app.captureScreenshot('radar-picker');
  await app.pressControl(/^Legend/);
  await page.getByRole('heading', { name: 'Map layers' }).waitFor({ state: 'hidden' });
  await app.captureScreenshot('radar-legend');
  await app.pressControl('Close');
  for (const [option, name] of [
    ['Precipitation type', 'precipitation-type'],
    ['Infrared', 'infrared'],
    ['Lightning', 'lightning'],
  ]) {
    await chooseLayerOption(app, option);
    await waitForFrames(page);
    await app.captureScreenshot(`radar-${name}`);
  }
});

test('radar alert choice and failures', async ({ app, page }) => {
  await openRadar(app, { settings: { reduceMotion: true } });
  await pressNearPlace(page, 'Kansas City');
  await app.captureScreenshot('radar-alert-choice');
  await app.pressControl('Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await app.captureScreenshot('radar-offline');
  await page.context().setOffline(false);

  await invalidateOldestFrame(page);
  await chooseLayerOption(app, 'Precipitation type');
  await app.pressControl('Next frame');
  await expect(app.getText(/^(Some images didn’t load|Missing images)/)).toBeVisible();
  await waitForTiles(page);
  await app.captureScreenshot('radar-unavailable');
});

test('radar without frames', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'delay', pathPrefix: '/imagery/layers/', delaySeconds: 11 });
  await app.launchApp({ link: 'radar' });
  await expect(app.getText(/^Loading images…/)).toBeVisible();
  await app.captureScreenshot('radar-loading');
  await expect(app.getText(/^No data yet/)).toBeVisible();
  await app.captureScreenshot('radar-no-data');

  await app.injectApiFault({ mode: 'error', pathPrefix: '/imagery/layers/' });
  await app.pressControl('Dashboard', 'tab');
  await scrollToRadarCard(page);
  await app.captureScreenshot('radar-card-failed');
});

test('radar without the worker', async ({ app, page }) => {
  await failPrecipitationLayer(page);
  await openRadar(app, { settings: { reduceMotion: true } });
  await app.captureScreenshot('radar-fallback');
});

test('radar outside coverage', async ({ app }) => {
  await openRadar(app, { places: [UTQIAGVIK] });
  await app.captureScreenshot('radar-outside-coverage');
});

test('radar abroad', async ({ app }) => {
  await openRadar(app, { places: [LONDON] });
  await app.captureScreenshot('radar-abroad');
});

test('radar and alerts without a place', async ({ app }) => {
  await app.launchApp({ places: [] });
  await app.pressControl('Radar', 'tab');
  await app.captureScreenshot('radar-no-place');
  await app.openFromMenu('Alerts');
  await app.captureScreenshot('alerts-no-place');
});
