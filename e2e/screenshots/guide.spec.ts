import theoryPages from '@Locales/en/guide/theoryPages.json';

import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.launchApp({ places: [], link: 'guide' }));

test('topics and glossary', async ({ app }) => {
  await app.captureScreenshot('guide', { pageCount: 2 });
  await app.pressControl(/^METAR/);
  await app.captureScreenshot('guide-page');
  await app.pressControl('Back');
  await app.pressControl('Glossary', 'radio');
  await app.captureScreenshot('guide-glossary');
});

test('theory pages', async ({ app }) => {
  for (const [pageId, { subtitle }] of Object.entries(theoryPages)) {
    await app.pressControl(new RegExp(subtitle));
    await app.captureScreenshot(`guide-${pageId}`, { pageCount: 4 });
    await app.pressControl('Back');
  }
});

test('search result, its section and the practice quiz', async ({ app, page }) => {
  await page.getByRole('textbox').fill('zeppelin');
  await app.captureScreenshot('guide-search-empty');
  await page.getByRole('textbox').fill('occlusions');
  await app.captureScreenshot('guide-search');
  await app.pressControl(/Open “Fronts”/);
  await expect(page.getByRole('heading', { name: 'Occluded fronts' })).toBeInViewport();
  await app.captureScreenshot('guide-section');
  await app.pressControl('Practice quiz');
  await app.captureScreenshot('guide-quiz');
});
