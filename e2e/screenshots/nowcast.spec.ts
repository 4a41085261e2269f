import { HARBOR, UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { test } from '../support/fixtures';
import { dragMinuteChart, stubNowcastRates } from '../support/nowcast';

test('next hour with rain', async ({ app, page }) => {
  await app.launchApp({ settings: { reduceMotion: true } });
  await page.getByTestId('next-hour-card').waitFor();
  await app.captureScreenshot('next-hour');
  await dragMinuteChart(page);
  await app.captureScreenshot('next-hour-selection');
});

test('next hour with snow and partial coverage', async ({ app, page }) => {
  await stubNowcastRates(
    page,
    (minutes) => (minutes > 50 ? null : Math.max(0, 2 - minutes / 9)),
    'snow',
  );
  await app.launchApp({ places: [HARBOR], settings: { reduceMotion: true } });
  await page.getByTestId('next-hour-card').scrollIntoViewIfNeeded();
  await app.captureScreenshot('next-hour-snow');
});

for (const [name, place] of Object.entries({ dry: HARBOR, model: UTQIAGVIK })) {
  test(`next hour as a ${name} line`, async ({ app, page }) => {
    if (name === 'dry') await stubNowcastRates(page, () => 0);
    await app.launchApp({ places: [place], settings: { reduceMotion: true } });
    await app.getText(/^Dry for the next hour/).scrollIntoViewIfNeeded();
    await app.captureScreenshot(`next-hour-${name}`);
  });
}
