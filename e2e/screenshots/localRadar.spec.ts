import { UTQIAGVIK } from '@Dev/testing/placeFixtures';

import { expect, test } from '../support/fixtures';
import { openLocalRadar, waitForReadout } from '../support/localRadar';

test('local radar products and storm cells', async ({ app }) => {
  await openLocalRadar(app);
  await app.captureScreenshot('local-radar');
  await app.pressControl(/^Strong rotation/);
  await app.captureScreenshot('local-radar-cell');
  await app.pressControl('Show on map');
  await app.pressControl('Velocity', 'radio');
  await waitForReadout(app);
  await app.captureScreenshot('local-radar-velocity');
  await app.pressControl(/^Strong rotation/);
  await app.pressControl(/^List all/);
  await app.captureScreenshot('local-radar-cell-list');
});

test('local radar options and sites', async ({ app }) => {
  await app.seedStore('localRadar', { isActive: true, productId: 'hydrometeorClass' });
  await openLocalRadar(app);
  await app.pressControl(/change layer/);
  await app.captureScreenshot('local-radar-options');
  await app.pressControl(/^Legend/);
  await app.captureScreenshot('local-radar-legend');
  await app.pressControl('Close');
  await app.pressControl(/change radar site/);
  await app.captureScreenshot('local-radar-sites');
  await app.pressControl(/^Topeka/, 'radio');
  await waitForReadout(app);
  await app.captureScreenshot('local-radar-site-down');
});

test('local radar out of range', async ({ app }) => {
  await openLocalRadar(app, { places: [UTQIAGVIK] });
  await app.captureScreenshot('local-radar-out-of-range');
});

test('local radar failure', async ({ app }) => {
  await app.seedStore('localRadar', { isActive: true });
  await app.injectApiFault({ mode: 'error', pathPrefix: '/radar/' });
  await app.launchApp({ link: 'radar' });
  await expect(app.getText(/^(Layer unavailable|Unavailable)/)).toBeVisible();
  await app.captureScreenshot('local-radar-failed');
});
