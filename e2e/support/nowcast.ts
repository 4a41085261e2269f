import type { Page } from '@playwright/test';

/** Replaces every part of the cell. `getRate` receives the minutes from the analysis time. */
export async function stubNowcastRates(
  page: Page,
  getRate: (minutes: number) => number | null,
  precipType = 'rain',
) {
  await page.route('**/nowcast?*', async (route) => {
    const response = await route.fetch();
    const nowcast = await response.json();
    const ratesMmPerHour = Array.from({ length: 39 }, (_, index) => getRate(2 * index));
    const part = { ratesMmPerHour, precipTypes: ratesMmPerHour.map(() => precipType) };
    await route.fulfill({ response, json: { ...nowcast, parts: Array(100).fill(part) } });
  });
}

export async function dragMinuteChart(page: Page) {
  const chart = page.getByRole('slider', { name: 'Precipitation by the minute' });
  await chart.hover({ position: { x: 90, y: 30 } });
  const { x, y, width } = (await chart.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 30, { steps: 8 });
  await page.mouse.up();
}
