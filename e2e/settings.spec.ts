import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

test('acceptance 12: Delete all local data returns to first run', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR] });
  await expect(page.getByTestId('selected-page').getByTestId('current-card')).toBeVisible();

  await app.openFromMenu('Settings');
  await app.pressControl(/^Delete all local data/);
  await app.pressControl('Delete everything');

  await expect(app.getText('Welcome to Echotop')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await app.pressControl('I understand');
  await app.pressControl('Use my location');
  await app.openLink('places');
  await expect(page.getByTestId('place-row')).toHaveCount(1);
});

test('a dragged card keeps its index after a restart', async ({ app, page }) => {
  await app.launchApp();
  await app.pressControl('Edit Dashboard');
  const firstHandle = page.getByLabel(/^Reorder/).first();

  await app.dragElement(page.getByLabel('Reorder Hourly chart'), { y: -220 });
  await expect(firstHandle).toHaveAccessibleName('Reorder Hourly chart');
  await app.restartApp();
  await app.pressControl('Edit Dashboard');

  await expect(firstHandle).toHaveAccessibleName('Reorder Hourly chart');
});

test('a swipe opens the drawer and another closes it', async ({ app, page }) => {
  async function swipeHeader(startX: number, endX: number) {
    await page.mouse.move(startX, 75);
    await page.mouse.down();
    await page.mouse.move(endX, 75, { steps: 20 });
    await page.mouse.up();
  }
  await app.launchApp({ settings: { navStyle: 'drawer', reduceMotion: false } });
  await expect(page.getByTestId('current-card')).toBeVisible();

  await swipeHeader(4, 220);
  await expect(page.getByTestId('drawer')).toBeInViewport({ ratio: 1 });
  await swipeHeader(220, 4);

  await expect(page.getByTestId('drawer')).toBeHidden();
});

for (const navStyle of ['tabs', 'drawer']) {
  for (const reduceMotion of [true, false]) {
    test(`the ${navStyle} menu opens a screen with reduceMotion ${reduceMotion}`, async ({
      app,
      page,
    }) => {
      await app.launchApp({ places: [], settings: { navStyle, reduceMotion } });

      await app.openFromMenu('Settings');

      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    });
  }
}

test('the menu shows its sixth destination without scrolling at 200% text', async ({ app }) => {
  await app.launchApp({ places: [], settings: { textScale: 2 } });

  await app.pressControl('Menu');

  await expect(app.getText('Resources')).toBeInViewport();
});

test('the menu shows its last destination without scrolling', async ({ app, page }) => {
  await app.launchApp({ places: [] });

  await app.pressControl('Menu');

  const settingsButton = page.getByRole('dialog').getByRole('button', { name: 'Settings' });
  await expect(settingsButton).toBeInViewport({ ratio: 1 });
});
