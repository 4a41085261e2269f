import { expect, test } from './support/fixtures';
import { invalidateOldestFrame, openRadar, pressNearPlace, waitForFrames } from './support/radar';

test('a fresh install leads from the radar to the local warning', async ({ app, page }) => {
  await app.launchFreshInstall();
  await app.pressControl('I understand');
  await app.pressControl('Use my location');
  await app.pressControl('Radar', 'tab');
  await waitForFrames(page);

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
  await openRadar(app, { settings: { reduceMotion: true } });
  const tileUrls: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'image') tileUrls.push(request.url());
  });
  const frameTime = page.getByTestId('frame-time').getByText(/[AP]M/);
  const shownTimes = [await frameTime.innerText()];

  await app.pressControl('Play');
  while (shownTimes.length <= 24) {
    await expect.poll(() => frameTime.innerText(), { intervals: [20] }).not.toBe(shownTimes.at(-1));
    shownTimes.push(await frameTime.innerText());
  }

  expect(tileUrls).toEqual([]);
});

test('a tap on the scrubber pauses at that frame', async ({ app, page }) => {
  await openRadar(app);

  await page.getByRole('slider', { name: 'Frame' }).click({ position: { x: 5, y: 20 } });

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByTestId('frame-time')).toContainText(/[67]\d\smin\sago/);
});

test('a small phone has the color scale only in the legend sheet', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openRadar(app);
  const colorScale = page.getByRole('img', { name: /^Color scale/ });
  await expect(colorScale).toBeHidden();

  await app.pressControl('Legend');

  await expect(colorScale).toBeVisible();
});

test('failed tiles lead to the other source with one tap', async ({ app, page }) => {
  await app.injectApiFault({ mode: 'error', pathPrefix: '/imagery/tiles/ncep' });
  await openRadar(app);
  await expect(app.getText('Layer unavailable from provider').last()).toBeVisible();
  const tileResponse = page.waitForResponse('**/imagery/tiles/iem-*/**');

  await app.pressControl('Switch to Iowa Mesonet', 'link');

  expect((await tileResponse).ok()).toBe(true);
  await expect(app.getText('Iowa Mesonet · Unofficial view').last()).toBeVisible();
});

test('a failed older frame is reported and drawn as a placeholder', async ({ app, page }) => {
  await invalidateOldestFrame(page);
  const tileResponse = page.waitForResponse(/20000101T000000Z.*placeholder/);

  await openRadar(app);

  await expect(app.getText('Layer unavailable from provider')).toBeVisible();
  expect(await (await tileResponse).headerValue('Content-Type')).toBe('image/png');
});

test('a tap on overlapping polygons leads to the chosen alert', async ({ app, page }) => {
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
