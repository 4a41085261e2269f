import { expect, test } from './support/fixtures';
import {
  failPrecipitationLayer,
  invalidateOldestFrame,
  openRadar,
  pressNearPlace,
  waitForFrames,
} from './support/radar';

test('the warning banner opens the alert detail', async ({ app }) => {
  await openRadar(app);

  await app.pressControl('Severe Thunderstorm Warning, Includes this place');

  await expect(app.getText(/^Go indoors now/)).toBeVisible();
});

test('a second pass of the loop makes no tile request', async ({ app, page }) => {
  // A refresh during the test would add a frame, so every poll gets the first list.
  let frameList;
  await page.route('**/frames', async (route) => {
    frameList ??= await route.fetch();
    await route.fulfill({ response: frameList });
  });
  await page.clock.install();
  await openRadar(app);
  await app.waitForIdle();
  const tileUrls: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'image') tileUrls.push(request.url());
  });
  const frameTime = page.getByTestId('frame-time').getByText(/[AP]M/);

  await app.pressControl('Play');
  for (let frameCount = 0; frameCount < 24; frameCount += 1) {
    const previousTime = await frameTime.innerText();
    await page.clock.fastForward(2000);
    await expect(frameTime).not.toHaveText(previousTime);
  }

  expect(tileUrls).toEqual([]);
});

test('a tap on the scrubber pauses at that frame', async ({ app, page }) => {
  await openRadar(app, { settings: { reduceMotion: false } });

  await page.getByRole('slider', { name: 'Frame' }).click({ position: { x: 5, y: 20 } });

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByTestId('frame-time')).toContainText(/[456]\d\smin\sago/);
});

test('the last frame is a forecast about an hour ahead', async ({ app, page }) => {
  await openRadar(app);
  const scrubber = page.getByRole('slider', { name: 'Frame' });

  await scrubber.click({ position: { x: (await scrubber.boundingBox())!.width - 5, y: 20 } });

  await expect(page.getByTestId('frame-time')).toContainText(/Forecast · in [56]\d\smin/);
});

test('notices leave the place uncovered on a small phone with large text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await failPrecipitationLayer(page);
  await app.injectApiFault({ mode: 'error', pathPrefix: '/alerts/map' });

  await openRadar(app, { settings: { textScale: 2 } });

  const notice = (await page.getByRole('button', { name: /could not be checked/ }).boundingBox())!;
  const marker = (await page.getByRole('img', { name: 'Kansas City' }).last().boundingBox())!;
  expect(marker.y - (notice.y + notice.height)).toBeGreaterThan(40);
});

test('a failed layer shows a link that switches the source', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'error', pathPrefix: '/imagery/layers/ncep' });
  await failPrecipitationLayer(page);
  await app.launchApp();
  await app.pressControl('Radar', 'tab');
  await expect(app.getText('Layer unavailable from provider').last()).toBeVisible();
  const tileResponse = page.waitForResponse('**/imagery/tiles/iem-*/**');

  await app.pressControl('Switch to Iowa Mesonet', 'link');

  expect((await tileResponse).ok()).toBe(true);
  await expect(app.getText('Iowa Mesonet · Unofficial view').last()).toBeVisible();
});

test('a failed older frame is reported and not mounted', async ({ app, page }) => {
  await invalidateOldestFrame(page);

  await openRadar(app);

  await expect(app.getText(/^Some images didn’t load/)).toBeVisible();
  await expect(page.locator('img[src*="20000101T000000Z"]')).toHaveCount(0);
});

test('a tap on overlapping polygons opens the selected alert', async ({ app, page }) => {
  await openRadar(app);
  await expect(app.getText('Checking alerts…')).toBeHidden();

  await pressNearPlace(page, 'Kansas City');
  await page.getByRole('dialog').getByText('Severe Thunderstorm Warning').click();

  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
});

test('a long press adds a place', async ({ app, page }) => {
  await openRadar(app);

  await pressNearPlace(page, 'Kansas City', { durationMs: 700 });
  await page.getByRole('textbox', { name: 'Name' }).fill('Farm');
  await app.pressControl('Add this place');

  await waitForFrames(page);
  await expect(page.getByRole('img', { name: 'Farm' })).toBeVisible();
});
