import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page }) => {
  await app.configureDevice(({ location }) => (location.permission = 'denied'));
  await app.launchApp({ places: [] });
  await app.openFromMenu('Settings');
  await app.captureScreenshot('settings', { pageCount: 2 });
  await app.pressControl(/^Units/);
  await app.pressControl('kt', 'radio');
  await app.captureScreenshot('settings-units');
  await app.pressControl('Back');
  await app.pressControl(/^Navigation/);
  await app.captureScreenshot('settings-navigation', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl(/^Text size/);
  await app.captureScreenshot('settings-text-size');
  await app.pressControl('Back');
  await app.pressControl(/^Clear cache/);
  await app.captureScreenshot('settings-clear-cache');
  await app.pressControl('Cancel');
  await app.pressControl(/^Delete all local data/);
  await app.captureScreenshot('settings-delete-all');
  await app.pressControl('Cancel');

  await app.pressControl(/^About Echotop/);
  await app.captureScreenshot('about');
  await app.pressControl(/^Privacy policy/);
  await app.captureScreenshot('about-privacy', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl(/^Data sources/);
  await app.captureScreenshot('about-sources', { pageCount: 2 });
  await app.pressControl('Back');
  await app.pressControl(/^Licenses/);
  await app.captureScreenshot('about-licenses');
  // The list is virtualized, and the npm packages follow the native libraries.
  await page.getByText('Google Maps SDK').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByText('@babel/runtime')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await app.pressControl(/^@babel\/runtime/);
  await app.captureScreenshot('about-license-text');
});

test('chosen tabs', async ({ app }) => {
  await app.launchApp({ settings: { tabOrder: ['Calculators', 'Observations', 'Settings'] } });
  await app.pressControl('Settings', 'tab');
  await app.captureScreenshot('chosen-tabs');
  await app.pressControl('Menu');
  await app.captureScreenshot('chosen-tabs-menu');
  await app.pressControl('Close');
  await app.openFromMenu('Dashboard');
  await app.captureScreenshot('dashboard-pushed');
});

test('recovery', async ({ app }) => {
  await app.configureDevice(({ appData }) => {
    appData.getVersion = () => {
      throw new Error('Injected render error');
    };
  });
  await app.launchApp({ places: [] });
  await app.openFromMenu('Settings');
  await app.pressControl(/^About Echotop/);
  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.captureScreenshot('recovery');
});
