import { expect, test } from './support/fixtures';

const STATION_IDS = ['KMCI', 'KMKC', 'KICT', 'KCOU', 'KSTL', 'KDEN', 'KJFK'];

test('an off-screen favourite is stored for offline use', async ({ app, page }) => {
  const favourites = STATION_IDS.map((icao) => ({ icao, name: null }));
  const lastCard = page.getByTestId('station-card-KJFK');
  await app.seedStore('aviation', { favourites });
  await app.launchApp({ link: 'aviation' });
  await page.getByTestId('station-card-KMCI').waitFor();
  await app.waitForIdle();
  await expect(lastCard).toHaveCount(0);

  await app.configureDevice((services) => services.connectivity.setOnline(false));
  await app.restartApp();
  await page.getByRole('heading', { name: 'Favourites' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastCard).toBeVisible({ timeout: 500 });
  }).toPass();

  await expect(lastCard).toContainText(/(METAR|SPECI) KJFK/);
  await expect(lastCard).toContainText(/within 100\snm/);
});
