import { buildQuiz } from '@Dev/testing/quizFixtures';

import { expect, test } from './support/fixtures';
import { waitForStableDate } from './support/waitForStableDate';

test.beforeEach(async ({ app }) => {
  await app.seedStore('quizzes', { quizzes: [buildQuiz()] });
  await app.launchApp({ places: [], link: 'quizzes' });
});

test('acceptance 10: Ask AI is disabled after 20 uses', async ({ app, page, timezoneId }) => {
  await waitForStableDate(timezoneId);
  await app.pressControl('Start Report codes');
  await app.pressControl('B, SCT020');
  await app.pressControl('Ask AI');

  for (let remainingCount = 20; remainingCount > 0; remainingCount -= 1) {
    await expect(app.getText(`${remainingCount} of 20 left today`)).toBeVisible();
    await app.pressControl('Ask AI');
  }

  await expect(page.getByRole('button', { name: 'Limit reached' })).toBeDisabled();
  await expect(app.getText('Unverified study help')).toBeVisible();
});

test('acceptance 11: a photo fills the prompt without a network call', async ({ app, page }) => {
  await app.pressControl(/^Report codes/);
  await app.pressControl('Add a question');
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await app.pressControl('Camera');

  await expect(page.getByRole('textbox', { name: 'Question' })).toHaveValue(/strongest turbulence/);
  expect(requestUrls).toEqual([]);
});

test('acceptance 12: Delete all local data removes the quizzes', async ({ app }) => {
  await expect(app.getText('Report codes')).toBeVisible();
  await app.pressControl('Back');

  await app.openFromMenu('Settings');
  await app.pressControl(/^Delete all local data/);
  await app.pressControl('Delete everything');

  await app.pressControl('I understand');
  await app.pressControl('Use my location');
  await app.openFromMenu('Quizzes');
  await expect(app.getText('Turn your notes into quizzes')).toBeVisible();
});

test('a typed question persists after a restart', async ({ app, page }) => {
  const typeText = (name, text) => page.getByRole('textbox', { name }).pressSequentially(text);
  await app.pressControl('New quiz');
  await typeText('Quiz title', 'Fronts');
  await app.pressControl('Create quiz');
  await app.pressControl('Add a question');
  await typeText('Question', 'Which front is faster?');
  await typeText('Choice A', 'Warm');
  await typeText('Choice B', 'Cold');
  await app.pressControl('Choice B is correct', 'radio');
  await app.pressControl('Save question');
  await expect(app.getText('1 question')).toBeVisible();

  await app.restartApp();
  await app.pressControl('Start Fronts');
  await app.pressControl('B, Cold');

  await expect(app.getText('Correct')).toBeVisible();
});

test('a dragged question is asked first', async ({ app, page }) => {
  await app.pressControl(/^Report codes/);

  await app.dragElement(page.getByLabel('Reorder What does BR mean?'), { y: -90 });
  await expect(app.getText('Question 1 · from a photo')).toBeVisible();
  await app.pressControl(/Take the whole quiz/);

  await expect(page.getByRole('heading', { name: 'What does BR mean?' })).toBeVisible();
});

test('the correct choice stays visible above feedback that does not fit', async ({ app, page }) => {
  await app.pressControl('Start Report codes');
  await page.setViewportSize({ width: 320, height: 380 });

  await app.pressControl('A, FEW010');
  await app.waitForIdle();

  await expect(page.getByLabel('C, BKN030, correct answer')).toBeInViewport({ ratio: 1 });
});

test('saving scrolls to an invalid field that is off the screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.pressControl(/^Report codes/);
  await app.pressControl('Add a question');
  await page.getByRole('textbox', { name: 'Explanation' }).click();
  await expect(page.getByRole('textbox', { name: 'Question' })).not.toBeInViewport();

  await app.pressControl('Save question');

  await expect(app.getText('Enter a question.')).toBeInViewport();
});
