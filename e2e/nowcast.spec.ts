import { expect, test } from './support/fixtures';
import { dragMinuteChart } from './support/nowcast';

test('the sample storm reaches the Next hour card through the worker', async ({ app, page }) => {
  await app.launchApp();

  await expect(page.getByTestId('next-hour-card')).toContainText(/rain .*From radar at/i);
});

test('a drag on the minute chart shows the selected minute', async ({ app, page }) => {
  await app.launchApp();
  await page.getByTestId('next-hour-card').waitFor();
  await app.waitForIdle();

  await dragMinuteChart(page);

  await expect(page.getByTestId('next-hour-card')).toContainText(/ · (Dry|.*in\/h)/);
});
