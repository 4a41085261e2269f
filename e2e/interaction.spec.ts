import { buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';

import { expect, test } from './support/fixtures';

/** Presses the position of `control` twice, with timestamps 150 ms apart on a machine of any speed. */
async function doubleTapControl(control, waitForIdle) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const session = await control.page().context().newCDPSession(control.page());
  const position = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };
  async function sendTap(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', { ...position, type, timestamp });
    }
  }
  const startSeconds = Date.now() / 1000 + 1;
  await sendTap(startSeconds);
  await waitForIdle();
  await sendTap(startSeconds + 0.15);
  await waitForIdle();
}

test('a double tap on Hide hides one card', async ({ app, page }) => {
  await app.launchApp();
  await app.pressControl('Edit Dashboard');
  const hideButtons = page.getByRole('button', { name: /^Hide / });
  await app.waitForIdle();
  const initialCount = await hideButtons.count();

  await doubleTapControl(hideButtons.first(), () => app.waitForIdle());

  await expect(hideButtons).toHaveCount(initialCount - 1);
});

test('a double tap on See results keeps the review open', async ({ app, page }) => {
  await app.seedStore('quizzes', { quizzes: [buildQuiz({ questions: [MIST_QUESTION] })] });
  await app.launchApp({ places: [], settings: { tabOrder: ['Quizzes', 'Guide'] } });
  await app.pressControl('Start Report codes');
  await app.pressControl('A, Mist');

  await doubleTapControl(page.getByRole('button', { name: 'See results' }), () =>
    app.waitForIdle(),
  );

  await expect(app.getText('1 of 1 correct')).toBeVisible();
});

test('a double tap on the opener of a sheet leaves the sheet open', async ({ app, page }) => {
  await app.launchApp();

  await doubleTapControl(page.getByRole('button', { name: /change place/ }), () =>
    app.waitForIdle(),
  );

  await expect(page.getByRole('dialog')).toBeInViewport();
});

test('a press on the backdrop closes a sheet', async ({ app, page }) => {
  await app.launchApp();
  await app.pressControl(/change place/);
  await app.waitForIdle();

  await page.mouse.click(300, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a scrolled list reveals the message for a rejected file', async ({ app, page }) => {
  const quizzes = Array.from({ length: 30 }, (_, index) => buildQuiz({ id: String(index) }));
  await app.seedStore('quizzes', { quizzes });
  await app.launchApp({ places: [], settings: { tabOrder: ['Quizzes', 'Guide'] } });
  await page.getByRole('textbox').hover();
  await page.mouse.wheel(0, 1200);
  await expect(page.getByRole('textbox')).not.toBeInViewport();
  await page.evaluate('services.document.file = { name: "Clouds.xlsx" }');

  await app.pressControl('Import a quiz from a file');

  await expect(app.getText(/CSV/)).toBeInViewport({ ratio: 1 });
});

test('a focused multiline field stays visible when its scroll view shrinks', async ({
  app,
  page,
}) => {
  await app.seedStore('quizzes', { quizzes: [buildQuiz()] });
  await app.launchApp({ places: [], settings: { tabOrder: ['Quizzes', 'Guide'] } });
  await app.pressControl(/^Report codes/);
  await app.pressControl('Add a question');
  const field = page.getByRole('textbox', { name: 'Explanation' });
  await field.click();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(field).toBeInViewport({ ratio: 1 });
});
