import { expect, test } from './support/fixtures';

async function expandSuspectRow(app) {
  await app.pressControl('Suspect 1', 'radio');
  await app.pressControl(/°F, suspect/);
}

test.beforeEach(async ({ app }) => {
  await app.seedStore('observations', { stationId: 'KMCI' });
  await app.launchApp({ link: 'observations' });
});

test('a suspect row expands to its reason', async ({ app }) => {
  await expandSuspectRow(app);

  await expect(app.getText(/^Temperature: Jumped \d+ °F in an hour/)).toBeVisible();
});

test('an expanded row links to its decoded report', async ({ app }) => {
  await expandSuspectRow(app);

  await app.pressControl('Decode this report', 'link');

  await expect(app.getText(/Precise temperature/).first()).toBeVisible();
});

test('a tap on the chart shows the value at that time', async ({ app, page }) => {
  const readout = app.getText(/^\w{3} \d{4}Z · /);
  const newestReadout = await readout.innerText();

  await page.getByLabel('Temperature chart').click({ position: { x: 60, y: 40 } });

  await expect(readout).not.toHaveText(newestReadout);
});

test('the CSV of a longer span includes the missed report', async ({ app, page }) => {
  await app.pressControl('48 h', 'radio');
  await expect(page.getByRole('radio', { name: /^Wind: .* 1 missing/ })).toBeVisible();

  await app.pressControl('Share as CSV');

  const text = await page.evaluate(() => window.services.share.sharedFiles[0]?.text);
  expect(text).toContain(',,missing'.repeat(5));
});
