import { openStations, selectDeparture, submitRoute } from './support/aviationActions';
import { expect, test } from './support/fixtures';

// For a few minutes after each hour the server has the previous TAF, which has the same storm.

test('KMKC to KSTL shows IFR, thunderstorms and the crosswind on one screen', async ({
  app,
  page,
}) => {
  await app.launchApp({ link: 'aviation' });
  await app.openFromMenu('Route weather');

  await submitRoute(app, 'kmkc stl');
  await selectDeparture(app, 1);

  const items = page.getByTestId('route-item');
  await expect(items.first()).toContainText(
    /^KMKC.*Thunderstorms.*IFR conditions.*crosswind \d+–\u2060\d+\skt/,
  );
  await expect(items.first()).toBeInViewport({ ratio: 1 });
  await expect(items.nth(1)).toContainText('Convective SIGMET 41C');
});

test('the Dashboard marks a runway crosswind beyond the personal limit', async ({ app, page }) => {
  await app.seedStore('personalLimits', { day: { crosswind: 10 } });
  await app.seedStore('aviation', { dashboardStationId: 'KMCI' });

  await app.launchApp();

  await expect(page.getByTestId('aviation-card')).toContainText('Beyond your crosswind limit');
});

test('a drag along the TAF timeline selects a later time', async ({ app, page }) => {
  await openStations(app, 'KMKC');
  const readout = page.getByTestId('taf-readout');
  await expect(readout).toContainText(/270°\s18G30\skt/);
  const timeline = page.getByTestId('station-card-KMKC').getByLabel(/^Forecast: /);

  await timeline.dragTo(timeline, { targetPosition: { x: 290, y: 10 }, steps: 10 });

  await expect(readout).toContainText('320° 10 kt');
});
