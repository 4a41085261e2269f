import { expect, test } from '@playwright/test';

import { getLocalDate } from '@Utils/timeZones';

/** Waits until midnight in `timeZone` if the date could otherwise change during the test. */
export async function waitForStableDate(timeZone: string) {
  const timeoutMs = test.info().timeout;
  const endDate = getLocalDate(Date.now() + timeoutMs, timeZone);
  test.setTimeout(2 * timeoutMs);
  await expect.poll(() => getLocalDate(Date.now(), timeZone), { timeout: 0 }).toBe(endDate);
}
