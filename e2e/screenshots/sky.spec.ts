import { MINUTE_MS } from '@Constants/durations';
import { HARBOR } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';

const WEATHER_CODES = {
  clear: 0,
  'partly-cloudy': 2,
  cloudy: 3,
  fog: 45,
  rain: 63,
  snow: 73,
  storm: 95,
};

/** Minutes from now to sunrise and to sunset. */
const SUN_OFFSETS = { dawn: [-10, 590], day: [-300, 300], dusk: [-590, 10], night: [300, 900] };

const formatOffsetTime = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();

for (const [name, weatherCode] of Object.entries(WEATHER_CODES)) {
  test(`${name} sky`, async ({ app, page }) => {
    const hiddenCards = ['nextHour', 'radar', 'aviation'].map((type, order) => ({
      type,
      order,
      visible: false,
    }));
    await app.seedStore('dashboardLayout', { cards: hiddenCards });
    await app.configureDevice(({ storage }) => storage.cache.clearItems());
    // The radar and the 15-minute rows would override `weatherCode`.
    await page.route(/\/nowcast\?/, (route) => route.abort());

    for (const [phase, offsets] of Object.entries(SUN_OFFSETS)) {
      await page.route(/\/forecast\?/, async (route) => {
        const response = await route.fetch();
        const forecast = await response.json();
        const [sunrise, sunset] = offsets.map(formatOffsetTime);
        Object.assign(forecast.current, { weatherCode, isDay: phase !== 'night' });
        for (const day of forecast.daily) Object.assign(day, { sunrise, sunset });
        await route.fulfill({ response, json: { ...forecast, quarterHourly: [] } });
      });
      await app.launchApp({ places: [HARBOR], settings: { reduceMotion: true } });
      await expect(page.getByTestId('current-card')).toBeVisible();
      await app.captureScreenshot(`sky-${name}-${phase}`);
    }
  });
}
