import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { waitForFrames } from './radar';

export async function waitForReadout({ page }: AppDriver) {
  await waitForFrames(page);
  await expect(page.getByLabel(/^At the center of the map: (?!Reading)/)).toBeVisible();
}

export async function openLocalRadar(
  app: AppDriver,
  options?: Parameters<AppDriver['launchApp']>[0],
) {
  await app.seedStore('localRadar', { isActive: true });
  await app.launchApp({ ...options, link: 'radar' });
  // The server's decoder process can still be starting.
  await app.page.getByLabel(/^At the center of the map/).waitFor({ timeout: 60_000 });
  await waitForReadout(app);
}

/** Zooms at the crosshair. */
export async function zoomIn(app: AppDriver, levelCount: number) {
  const box = (await app.page.getByTestId('crosshair').boundingBox())!;
  for (let index = 0; index < levelCount; index++) {
    await app.page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2);
    await app.waitForIdle();
    await waitForReadout(app);
  }
}
