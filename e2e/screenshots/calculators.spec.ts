import { expect, test } from '../support/fixtures';

test('calculators', async ({ app, page }) => {
  await app.launchApp();
  await app.openFromMenu('Calculators');
  await app.captureScreenshot('calculators-empty');
  await app.pressControl('Fill from station');
  await page.getByRole('dialog').getByText(/KMCI/).first().click();
  await expect(app.getText(/^Filled from KMCI/)).toBeVisible();
  await app.pressControl('Crosswind', 'radio');
  await app.captureScreenshot('calculators-crosswind');
  await app.pressControl('Density altitude', 'radio');
  await app.captureScreenshot('calculators-density-altitude');
  await app.pressControl('Cloud base', 'radio');
  await app.captureScreenshot('calculators-cloud-base');
  await app.pressControl('Humidity', 'radio');
  await page.getByRole('textbox', { name: 'Dew point' }).fill('45');
  await app.captureScreenshot('calculators-humidity-invalid');
  await app.pressControl('Units', 'radio');
  await page.getByRole('textbox').fill('12,5');
  await app.captureScreenshot('calculators-units');

  await app.pressControl('Crosswind', 'radio');
  await app.injectApiFault({ mode: 'error', pathPrefix: '/aviation' });
  await app.pressControl('Change', 'link');
  await page.getByRole('dialog').getByText(/KLXT/).click();
  await expect(app.getText(/You can still type the values/)).toBeVisible();
  await app.captureScreenshot('calculators-fill-failed');
});
