import { openStations } from './support/aviationActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await openStations(app, 'KMCI');
  await app.pressControl(/^Decode SPECI/);
});

test('a quiz from a report persists with its score', async ({ app, page }) => {
  await app.pressControl('Quiz me on this report');
  await app.pressControl(/, 800 ft$/);
  await expect(app.getText('Correct')).toBeVisible();

  for (let number = 2; number <= 10; number += 1) {
    await app.pressControl('Next question');
    await expect(app.getText(`${number} of 10`)).toBeVisible();
    // The last choice precedes the Next button.
    await page.getByRole('button').nth(-2).click();
  }
  await app.pressControl('See results');
  await app.pressControl('Save to my quizzes');

  await app.restartApp();
  await expect(page.getByTestId('station-card-KMCI')).toBeVisible();
  await app.openLink('quizzes');
  await expect(page.getByRole('button', { name: /^KMCI SPECI .*Last score/ })).toBeVisible();
});

test('a report group opens its Guide entries', async ({ app }) => {
  await app.pressControl('Look it up');

  await expect(app.getText(/^Cloud over the whole sky/)).toBeVisible();
  await expect(app.getText('Cover and height')).toBeVisible();
});
