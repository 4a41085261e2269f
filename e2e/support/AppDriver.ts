import { type Locator, type Page, test } from '@playwright/test';

import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const ANIMATION_DURATION_MS = 700;

export class AppDriver {
  private isDrawerStyle = false;

  constructor(
    readonly page: Page,
    private readonly options: { settings: object; apiUrl: string; userAgent?: string },
  ) {}

  /** `configureServices` runs in the page before each start, so it cannot use outer variables. */
  async configureDevice(configureServices: (services: FakeServices) => void) {
    await this.page.addInitScript(`window.configureServices = ${configureServices}`);
  }

  /** Stores `state` before the first start. A restart keeps what the app has written since. */
  async seedStore(key: string, state: object) {
    await this.page.addInitScript(
      ([storageKey, value]) => {
        if (window !== window.top || sessionStorage.getItem(storageKey)) return;
        sessionStorage.setItem(storageKey, 'seeded');
        localStorage.setItem(storageKey, value);
      },
      [`userData:${key}`, JSON.stringify({ version: 1, state })],
    );
  }

  async launchFreshInstall(settings = {}) {
    const storedSettings: { navStyle?: string } = { ...this.options.settings, ...settings };
    this.isDrawerStyle = storedSettings.navStyle === 'drawer';
    await this.seedStore('settings', storedSettings);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    // Otherwise Playwright scrolls the whole app toward off-screen overlays, as no phone can.
    await this.page.addInitScript(() => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync('#root { overflow: clip }');
      document.adoptedStyleSheets.push(styleSheet);
    });
    await this.page.goto('/');
  }

  async launchApp({ places = [KANSAS_CITY], settings = {} } = {}) {
    await this.seedStore('places', { records: places });
    await this.launchFreshInstall({
      disclaimerAccepted: true,
      isFirstRunComplete: true,
      ...settings,
    });
  }

  async restartApp({ elapsedMs = 0 } = {}) {
    if (elapsedMs > 0) await this.page.clock.install({ time: Date.now() + elapsedMs });
    await this.page.reload();
  }

  async injectApiFault(fault: { mode: string; pathPrefix?: string; delaySeconds?: number }) {
    const { apiUrl, userAgent } = this.options;
    await this.page.request.put(`${apiUrl}/dev/faults`, { data: { ...fault, userAgent } });
  }

  /** Inactive screens stay in the document, so text is matched only where it is visible. */
  getText(text: string | RegExp) {
    const accessibleElements = this.page.locator(':visible:not([inert] *)');
    return this.page.getByText(text, { exact: true }).and(accessibleElements);
  }

  /** In an app that was launched in drawer style, a tab is opened from the drawer. */
  async pressControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    if (role === 'tab' && this.isDrawerStyle) await this.openFromMenu(name);
    else await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async openFromMenu(title: string | RegExp) {
    await this.pressControl('Menu');
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.getByRole('dialog').getByText(title, { exact: true }).click();
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async dragElement(element: Locator, offset: { x?: number; y?: number }) {
    // A sortable list ignores a drag until it has measured its rows.
    await element.waitFor();
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await element.hover();
    const { x, y, width, height } = (await element.boundingBox())!;
    await this.page.mouse.down();
    // A sortable list activates a drag on a timer.
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.mouse.move(x + width / 2 + (offset.x ?? 0), y + height / 2 + (offset.y ?? 0), {
      steps: 20,
    });
    await this.page.mouse.up();
  }

  /** Writes `screenshots/<variant>/<name>.png`. `pageCount` extends the viewport downward. */
  async captureScreenshot(name: string, { pageCount = 1 } = {}) {
    const viewport = this.page.viewportSize()!;
    await this.page.setViewportSize({ ...viewport, height: viewport.height * pageCount });
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
    await this.page.setViewportSize(viewport);
  }
}
