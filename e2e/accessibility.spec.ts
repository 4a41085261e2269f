import type { Page } from '@playwright/test';

import { DESTINATIONS } from '@Constants/destinations';
import { MIN_TOUCH_SIZE } from '@Constants/layout';

import { expect, test } from './support/fixtures';

const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;

test.use({ viewport: { width: 320, height: 640 } });

async function findControlDefects(page: Page) {
  const defects: string[] = [];
  for (const role of CONTROL_ROLES) {
    const unnamedCount = await page.getByRole(role, { name: /^$/ }).count();
    if (unnamedCount > 0) defects.push(`${unnamedCount} × ${role} without a name`);

    const undersizedNames = await page.getByRole(role).evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          // A control that was unmounted after the query has a size of 0.
          .filter((control) => control.isConnected)
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_SIZE,
    );
    defects.push(...undersizedNames.map((name) => `${role} "${name}" is under MIN_TOUCH_SIZE`));
  }
  return defects;
}

test('every destination has named controls of the minimum touch size', async ({ app, page }) => {
  await app.launchApp({ settings: { navStyle: 'drawer' } });
  await expect(page.getByTestId('current-card')).toBeVisible();

  for (const { name } of DESTINATIONS) {
    await app.openLink(name);
    await app.waitForIdle();

    expect.soft(await findControlDefects(page), name).toEqual([]);
  }
});
