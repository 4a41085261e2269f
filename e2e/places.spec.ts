import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

test('a dragged place keeps its index after a restart', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR] });
  await app.openFromMenu('Places');
  const handle = page.getByLabel('Reorder Kansas City');
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;

  await page.mouse.down();
  // The list activates a drag on a timer.
  await page.waitForTimeout(500);
  await page.mouse.move(x + 20, y + 140, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByTestId('place-row').first()).toContainText('Harbor');
  await app.restartApp();
  await app.openFromMenu('Places');

  await expect(page.getByTestId('place-row')).toContainText(['Harbor', 'Kansas City']);
});
