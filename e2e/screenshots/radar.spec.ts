import { UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';
import {
  chooseLayerOption,
  openRadar,
  pressNearPlace,
  waitForFrames,
  waitForTiles,
} from '../support/radar';

test('radar layers', async ({ app, page }) => {
  await app.launchApp({ settings: { reduceMotion: true } });
  await waitForTiles(page);
  await page
    .getByRole('button', { name: /Open the radar map/ })
    .evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await app.captureScreenshot('radar-card');
  await app.pressControl(/Open the radar map/);
  await waitForFrames(page);
  await app.captureScreenshot('radar');
  await app.pressControl('Legend');
  await app.captureScreenshot('radar-legend');
  await app.pressControl('Close');
  await app.pressControl(/change layer/);
  await app.captureScreenshot('radar-picker');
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

test('radar gestures and failures', async ({ app, page }) => {
  await openRadar(app);
  await pressNearPlace(page, 'Kansas City');
  await app.captureScreenshot('radar-alert-choice');
  await app.pressControl('Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressNearPlace(page, 'Kansas City', { durationMs: 700 });
  await app.captureScreenshot('radar-add-place');
  await app.pressControl('Back');
  await app.injectApiFault({ mode: 'error', pathPrefix: '/imagery/tiles' });
  await chooseLayerOption(app, 'Composite');
  await expect(app.getText('Switch to Iowa Mesonet')).toBeVisible();
  await app.captureScreenshot('radar-unavailable');
  await page.context().setOffline(true);
  await app.captureScreenshot('radar-offline');
});

test('radar outside coverage', async ({ app }) => {
  await openRadar(app, { places: [UTQIAGVIK] });
  await app.captureScreenshot('radar-outside-coverage');
  await app.openFromMenu('Places');
  await app.pressControl('Choose on the map');
  await app.captureScreenshot('radar-choose-place');
});
