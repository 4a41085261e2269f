import { guide } from '@Locales/en/guide';

import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.launchApp({ places: [], link: 'guide' }));

test('topics and glossary', async ({ app }) => {
  await app.captureScreenshot('guide', { pageCount: 2 });
  await app.pressControl('Glossary', 'radio');
  await app.captureScreenshot('guide-glossary');
});

for (const [pageId, { subtitle }] of Object.entries(guide.pages)) {
  test(`${pageId} page`, async ({ app }) => {
    await app.pressControl(new RegExp(subtitle));
    await app.captureScreenshot(`guide-page-${pageId}`, { pageCount: 4 });
  });
}

test('search result, its section and the practice quiz', async ({ app, page }) => {
  await page.getByRole('textbox').fill('zeppelin');
  await app.captureScreenshot('guide-search-empty');
  await page.getByRole('textbox').fill('Tornadoes');
  await app.captureScreenshot('guide-search', { pageCount: 2 });
  await page.getByRole('textbox').fill('occlusions');
  await app.pressControl(/^Fronts · Occluded fronts/);
  await expect(page.getByRole('heading', { name: 'Occluded fronts' })).toBeInViewport();
  await app.captureScreenshot('guide-section');
  await app.pressControl('Practice quiz');
  await app.captureScreenshot('guide-quiz');
});
