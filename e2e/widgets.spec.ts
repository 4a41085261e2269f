import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

async function addHarborWidget(app) {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR], link: 'widgets' });
  await app.pressControl('New widget');
  await app.pressControl(/^Harbor/, 'radio');
  await app.pressControl('Save widget');
  await expect(app.getText('Hourly · Harbor')).toBeVisible();
}

test('a saved widget shows the forecast of its place', async ({ app, page }) => {
  await addHarborWidget(app);

  await expect(page.getByRole('img', { name: /^Harbor\. -?\d+°.*Updated/ })).toBeVisible();
});

test('a widget requires a new place after its place is deleted', async ({ app }) => {
  await addHarborWidget(app);

  await app.openLink('places');
  await app.pressControl('Edit Harbor');
  await app.pressControl('Delete place');
  await app.restartApp();

  await expect(app.getText('Choose a place')).toBeVisible();
});

test('acceptance 8: a travel widget without background location shows Location off', async ({
  app,
  page,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.configureDevice(({ location, widget }) => {
    widget.platform = 'android';
    location.backgroundPromptResult = 'denied';
    location.position = { lat: 40.7128, lon: -74.006, accuracyM: 20 };
  });
  await app.launchApp({ link: 'widgets' });

  await app.pressControl('New widget');
  await app.pressControl('Keep this widget updated as I travel', 'switch');
  await app.pressControl('Continue');
  await app.pressControl('Add to home screen');

  await expect
    .poll(() =>
      page.evaluate(() => window.services.widget.viewsByWidgetId.get(1)?.accessibilityLabel),
    )
    .toContain('Location off – tap to choose a place');
  expect(requestUrls.join()).not.toContain('40.7');
});
