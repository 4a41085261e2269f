import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function waitForTiles(page: Page) {
  // An inactive screen pauses its queries, so the Dashboard's card can stay in its loading state.
  const activeElements = page.locator(':visible:not([inert] *, [aria-hidden=true] *)');
  await expect(page.getByText(/^Loading (images|radar)/).and(activeElements)).toHaveCount(0);
  await page.waitForFunction(() => {
    const tiles = [...document.querySelectorAll<HTMLImageElement>('img.leaflet-tile')];
    return tiles.length > 0 && tiles.every((tile) => tile.complete);
  });
}

export async function waitForFrames(page: Page) {
  await expect(page.getByTestId('frame-time')).toContainText(/ago|just\snow/);
  await waitForTiles(page);
}

export async function openRadar(app: AppDriver, options?: Parameters<AppDriver['launchApp']>[0]) {
  await app.launchApp({ ...options, link: 'radar' });
  await waitForFrames(app.page);
}

export async function chooseLayerOption(app: AppDriver, name: string) {
  await app.pressControl(/change layer/);
  await app.pressControl(name, 'radio');
  await app.pressControl('Close');
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Presses the map just west of the place marker. */
export async function pressNearPlace(page: Page, placeName: string, { durationMs = 0 } = {}) {
  const marker = (await page.getByRole('img', { name: placeName }).last().boundingBox())!;
  await page.mouse.click(marker.x - 10, marker.y, { delay: durationMs });
}

/** Replaces the oldest frame ID with an unlisted one, so that its tile requests fail. */
export async function invalidateOldestFrame(page: Page) {
  await page.route('**/frames', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/\d{8}T\d{6}Z/, '20000101T000000Z');
    await route.fulfill({ response, body });
  });
}

export async function failPrecipitationLayer(page: Page) {
  await page.route('**/mrms-precipitation-*/frames', async (route) => {
    const json = { code: 'provider_unavailable', message: 'No mosaic', parameter: null };
    await route.fulfill({ response: await route.fetch(), status: 503, json });
  });
}
