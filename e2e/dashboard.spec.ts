import type { Locator } from '@playwright/test';

import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

const SWIPE_STEP_COUNT = 6;

test.use({ hasTouch: true });

/** Moves a finger horizontally at the height of the center of `element`. */
async function swipeAcross(element: Locator, startX: number, endX: number) {
  await element.scrollIntoViewIfNeeded();
  const box = (await element.boundingBox())!;
  const session = await element.page().context().newCDPSession(element.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: startX + ((endX - startX) * step) / SWIPE_STEP_COUNT, y: box.y + box.height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe changes the place, except on a chart or from the left edge', async ({
  app,
  page,
}) => {
  const switcher = page.getByLabel(/change place/);
  const currentCard = page.getByTestId('selected-page').getByTestId('current-card');
  await app.launchApp({ places: [KANSAS_CITY, HARBOR], settings: { navStyle: 'drawer' } });

  await swipeAcross(currentCard, 340, 40);
  await expect(switcher).toHaveAccessibleName('Harbor, change place');

  await app.waitForIdle();
  await swipeAcross(page.getByRole('slider', { name: /Hourly chart/ }), 50, 340);
  await expect(page.getByTestId('chart-tooltip')).toBeVisible();

  await swipeAcross(currentCard, 4, 300);
  await expect(page.getByTestId('drawer')).toBeVisible();
  await expect(switcher).toHaveAttribute('aria-label', 'Harbor, change place');
});

for (const textScale of [1, 2]) {
  test(`the hourly tooltip opens above the tab bar at text scale ${textScale}`, async ({
    app,
    page,
  }) => {
    const chart = page.getByRole('slider', { name: /Hourly chart/ });
    await app.launchApp({ settings: { textScale } });
    await app.waitForIdle();
    await chart.evaluate((element) => element.scrollIntoView({ block: 'end' }));

    await chart.tap();

    await expect(page.getByTestId('chart-tooltip')).toBeInViewport({ ratio: 1 });
  });
}

test('a swipe that ends inside a card does not press it', async ({ app, page }) => {
  const card = page.getByTestId('current-card');
  await app.launchApp({ places: [HARBOR] });

  await card.dragTo(card, {
    sourcePosition: { x: 300, y: 50 },
    targetPosition: { x: 50, y: 50 },
    steps: 8,
  });
  await app.waitForIdle();

  await expect(card).toBeVisible();
});
