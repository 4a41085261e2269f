import { expect, test } from './support/fixtures';

test('the Dashboard card, the outlook and its discussion state the same risk', async ({ app }) => {
  await app.launchApp();

  await app.pressControl(/^Severe storm risk to(day|night), level 3 of 5/);
  await expect(app.getText('Enhanced risk, level 3 of 5')).toBeVisible();
  await app.pressControl('Forecaster’s discussion');

  await expect(app.getText(/enhanced risk of severe thunderstorms/i)).toBeVisible();
});
