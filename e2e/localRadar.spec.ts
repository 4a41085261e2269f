import { expect, test } from './support/fixtures';
import { openLocalRadar, zoomIn } from './support/localRadar';

test('closes the layer sheet on a switch to Local radar and back', async ({ app, page }) => {
  await app.launchApp({ link: 'radar' });

  for (const name of [/Local radar/, /National map/]) {
    await app.pressControl(/change layer/);
    await app.pressControl(name);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await expect(page.getByRole('group', { name: 'Weather map' })).toBeVisible();
});

test('reads a magnified gate without a tile request above zoom 10', async ({ app, page }) => {
  const zooms: number[] = [];
  page.on('request', (request) => {
    const match = /\/(?:tiles|values)\/nexrad-[^/]+\/\w+\/(\d+)\//.exec(request.url());
    if (match) zooms.push(Number(match[1]));
  });
  await app.seedStore('radar', { areAlertsVisible: false });
  await openLocalRadar(app);

  await app.pressControl(/^Strong rotation/);
  await app.pressControl('Show on map');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await zoomIn(app, 2);

  expect(await page.locator('img.leaflet-tile').last().boundingBox()).toMatchObject({
    width: 1024,
  });
  await expect(page.getByLabel(/^At the center of the map: \d+ dBZ/)).toBeVisible();
  expect(Math.max(...zooms)).toBe(10);
});

test('the readout leaves the area around the crosshair uncovered', async ({ app, page }) => {
  await openLocalRadar(app);

  const crosshair = (await page.getByTestId('crosshair').boundingBox())!;
  const readout = (await page.getByLabel(/^At the center of the map/).boundingBox())!;
  expect(readout.y - (crosshair.y + crosshair.height)).toBeGreaterThan(50);
});

test('controls leave the place uncovered on a small phone with large text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.injectApiFault({ mode: 'error', pathPrefix: '/alerts/map' });

  await openLocalRadar(app, { settings: { textScale: 2 } });

  const notice = (await page.getByRole('button', { name: /could not be checked/ }).boundingBox())!;
  const marker = (await page.getByRole('img', { name: 'Kansas City' }).last().boundingBox())!;
  const readout = (await page.getByLabel(/^At the center of the map/).boundingBox())!;
  expect(marker.y - (notice.y + notice.height)).toBeGreaterThan(30);
  expect(readout.y - (marker.y + marker.height)).toBeGreaterThan(30);
});
