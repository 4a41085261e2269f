import { expect, test } from './support/fixtures';

async function openStormMap(app) {
  await app.launchApp({ link: 'products' });
  await app.pressControl(/^Storm outlooks/);
  await app.pressControl(/^Severe storm risk/);
  const image = app.page.getByRole('img', { name: /Day 1/ }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1000);
  return { getWidth: async () => Math.round((await image.boundingBox()).width) };
}

test('every topic opens its products', async ({ app, page, apiUrl }) => {
  test.slow();
  const { topics } = await (await page.request.get(`${apiUrl}/products`)).json();
  await page.setViewportSize({ width: 390, height: 1600 });
  await app.launchApp({ link: 'products' });

  expect(topics).toHaveLength(10);
  for (const topic of topics) {
    await app.pressControl(new RegExp(`^${topic.title}`));
    for (const product of topic.products) {
      await app.getText(product.title).click();
      await expect(page.getByRole('button', { name: 'Pin', exact: true })).toBeVisible();
      await expect(app.getText(/^(Issued .* · |Not currently issued)/)).toBeVisible();
      await expect(app.getText(new RegExp(`${product.source} · Unofficial view`))).toBeVisible();
      await app.pressControl('Back');
    }
    await app.pressControl('Back');
  }
});

test('a topic requests a product only when it scrolls into view', async ({ app, page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await app.launchApp({ link: 'products' });

  await app.pressControl(/^Space weather/);
  await app.getText('Minor geomagnetic storm').hover();
  await expect(page.getByRole('img', { name: /^Kp index chart/ })).toBeVisible();

  expect(requestedUrls.join()).not.toContain('space-weather-discussion');
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => requestedUrls.join()).toContain('space-weather-discussion');
});

test('the jump list scrolls to a section', async ({ app }) => {
  await app.launchApp({ link: 'products' });
  await app.pressControl(/^Discussions/);
  await app.pressControl(/^Local forecast discussion/);

  await app.pressControl('Sections');
  await app.pressControl('Flying weather');

  await expect(app.getText(/^Thunderstorms will bring IFR/)).toBeInViewport();
});

for (const [topicTitle, mapTitle, urlPattern] of [
  ['Aviation graphics', 'Station map', /\/aviation\/map/],
  ['Lightning', 'Lightning map', /lightning.*\/frames/],
] as const) {
  test(`the ${topicTitle} topic opens its map`, async ({ app, page }) => {
    await app.launchApp({ link: 'products' });
    await app.pressControl(new RegExp(`^${topicTitle}`));
    const response = page.waitForResponse(urlPattern);

    await app.pressControl(new RegExp(`^${mapTitle}`));

    expect((await response).ok()).toBe(true);
  });
}

test('a double tap zooms an image', async ({ app, page }) => {
  const { getWidth } = await openStormMap(app);

  await page.mouse.dblclick(200, 350);

  await expect.poll(getWidth).toBe(3 * 390);
});

test('a pinch zooms an image', async ({ app, page }) => {
  const { getWidth } = await openStormMap(app);
  const session = await page.context().newCDPSession(page);

  for (let radius = 30; radius <= 130; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: 195 + offset, y: 350 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  expect(await getWidth()).toBeGreaterThan(1.5 * 390);
});

test('a swipe shows the next day', async ({ app, page }) => {
  await openStormMap(app);

  await page.mouse.move(320, 350);
  await page.mouse.down();
  await page.mouse.move(100, 350, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: /Day 2/ })).toBeVisible();
});
