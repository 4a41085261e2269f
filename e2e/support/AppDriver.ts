import { expect, type Locator, type Page, type Request, test } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@Constants/doubleTap';
import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';

import { waitForStableLayout } from './waitForStableLayout';

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

export interface AppOptions {
  apiUrl: string;
  hasBaseMap: boolean;
  /** The initial state of `settingsStore`. */
  settings: object;
}

export class AppDriver {
  private isDrawerStyle = false;
  private readonly pendingRequests = new Set<Request>();
  private lastPress = { x: 0, y: 0, timeMs: 0 };

  constructor(
    readonly page: Page,
    private readonly options: AppOptions & { userAgent?: string },
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    // `requestfinished` is not emitted for a response whose body the app does not read.
    page.on('response', (response) => this.pendingRequests.delete(response.request()));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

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
      [`userData:${key}`, JSON.stringify({ version: 1, state })] as const,
    );
  }

  async launchFreshInstall(settings = {}, link = '') {
    const storedSettings: { navStyle?: string } = { ...this.options.settings, ...settings };
    this.isDrawerStyle = storedSettings.navStyle === 'drawer';
    await this.seedStore('settings', storedSettings);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const query = new URLSearchParams({ link, baseMap: String(this.options.hasBaseMap) });
    await this.page.goto(`/?${query}`);
  }

  /** With `link`, this start and each restart open `echotop://<link>`. */
  async launchApp({ places = [KANSAS_CITY], settings = {}, link = '' } = {}) {
    await this.seedStore('places', { records: places });
    await this.launchFreshInstall(
      { disclaimerAccepted: true, isFirstRunComplete: true, ...settings },
      link,
    );
  }

  async restartApp({ elapsedMs = 0 } = {}) {
    if (elapsedMs > 0) await this.page.clock.install({ time: Date.now() + elapsedMs });
    this.pendingRequests.clear();
    await this.page.reload();
  }

  /** Opens `echotop://<link>` in the running app. */
  async openLink(link: string) {
    await this.page.evaluate((url) => window.services.launch.openLink(url), `echotop://${link}`);
  }

  async injectApiFault(fault: { mode: string; pathPrefix?: string; delaySeconds?: number }) {
    const { apiUrl, userAgent } = this.options;
    await this.page.request.put(`${apiUrl}/dev/faults`, { data: { ...fault, userAgent } });
  }

  /** Inactive screens stay in the document, so text is matched only where it is visible. */
  getText(text: string | RegExp) {
    const accessibleElements = this.page.locator(
      ':visible:not([inert] *, [data-testid=neighbor-page] *)',
    );
    return this.page.getByText(text, { exact: true }).and(accessibleElements);
  }

  /** In an app that was launched in drawer style, a tab is opened from the drawer. */
  async pressControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    if (role === 'tab' && this.isDrawerStyle) await this.openFromMenu(name);
    else await this.pressElement(this.page.getByRole(role, { name, exact: true }).last());
  }

  /** Delays a press that the app would otherwise ignore as the second tap of a double tap. */
  async pressElement(element: Locator) {
    await element.hover();
    const box = (await element.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const isNearby = Math.hypot(x - this.lastPress.x, y - this.lastPress.y) < DOUBLE_TAP_RADIUS;
    if (isNearby) {
      await expect
        .poll(() => Date.now() - this.lastPress.timeMs, { intervals: [25] })
        .toBeGreaterThan(DOUBLE_TAP_INTERVAL_MS);
    }
    await element.click();
    this.lastPress = { x, y, timeMs: Date.now() };
  }

  async openFromMenu(title: string | RegExp) {
    await this.pressControl('Menu');
    await expect(this.page.getByRole('dialog')).toBeInViewport();
    await this.pressElement(this.page.getByRole('dialog').getByText(title, { exact: true }));
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async dragElement(element: Locator, offset: { x?: number; y?: number }) {
    // A sortable list ignores a drag until it has measured its rows.
    await element.waitFor();
    await waitForStableLayout(this.page);
    await element.hover();
    const { x, y, width, height } = (await element.boundingBox())!;
    await this.page.mouse.down();
    // A sortable list activates a drag on a timer, and then scales the row up.
    await expect.poll(async () => (await element.boundingBox())!.width).toBeGreaterThan(width);
    await this.page.mouse.move(x + width / 2 + (offset.x ?? 0), y + height / 2 + (offset.y ?? 0), {
      steps: 20,
    });
    await this.page.mouse.up();
  }

  /** Waits until no request is pending and the layout is stable. */
  async waitForIdle() {
    do {
      await expect
        .poll(() => [...this.pendingRequests].map((request) => request.url()), { intervals: [25] })
        .toEqual([]);
      await waitForStableLayout(this.page);
    } while (this.pendingRequests.size > 0);
  }

  /**
   * Writes `screenshots/<variant>/<name>.png`. `pageCount` extends the viewport downward.
   * With `isLoading`, pending requests are not awaited.
   */
  async captureScreenshot(
    name: string,
    { pageCount = 1, isLoading = name.includes('loading') } = {},
  ) {
    const viewport = this.page.viewportSize()!;
    await this.page.setViewportSize({ ...viewport, height: viewport.height * pageCount });
    await (isLoading ? waitForStableLayout(this.page) : this.waitForIdle());
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
    await this.page.setViewportSize(viewport);
  }
}
