import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

test('a dragged place keeps its index after a restart', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR], link: 'places' });

  await app.dragElement(page.getByLabel('Reorder Kansas City'), { y: 120 });
  await expect(page.getByTestId('place-row').first()).toContainText('Harbor');
  await app.restartApp();

  await expect(page.getByTestId('place-row')).toContainText(['Harbor', 'Kansas City']);
});

test('a small phone shows the first run’s button without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await app.launchFreshInstall();

  await expect(page.getByRole('button', { name: 'I understand' })).toBeInViewport({ ratio: 1 });
});
