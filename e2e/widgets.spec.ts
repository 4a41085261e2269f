import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { expect, test } from './support/fixtures';

test('a widget shows live weather until its place is deleted', async ({ app, page }) => {
  await app.launchApp({ places: [KANSAS_CITY, HARBOR] });
  await app.openFromMenu('Widgets');
  await app.pressControl('New widget');
  await app.pressControl(/^Harbor/, 'radio');
  await app.pressControl('Save widget');
  await expect(app.getText('Hourly · Harbor')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Harbor\. -?\d+°.*Updated/ })).toBeVisible();

  await app.restartApp();
  await app.openFromMenu('Places');
  await app.pressControl('Edit Harbor');
  await app.pressControl('Delete place');
  await app.pressControl('Back');
  await app.openFromMenu('Widgets');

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
  await app.launchApp();

  await app.openFromMenu('Widgets');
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
