import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Waits until no element has moved or faded for `STABLE_FRAME_COUNT` animation frames. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    // A spinner and the sky never stop, and a playing radar loop changes the opacity of its layers.
    const selector = '#root *:not([role=progressbar] *, svg *, .leaflet-layer, [role=slider] *)';
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll(selector)]
        .filter((element) => !element.closest('[data-testid=sky], [data-testid=frame-time]'))
        .map((element) => {
          const { x, y, height } = element.getBoundingClientRect();
          return [x, y, height].map(Math.round) + getComputedStyle(element).opacity;
        })
        .join();
      stableFrameCount = layout && layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}
