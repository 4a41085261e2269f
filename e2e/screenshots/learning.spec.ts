import { buildQuestions, buildQuiz } from '@Dev/testing/quizFixtures';

import { expect, test } from '../support/fixtures';

test('starter quiz and Ask AI', async ({ app, page }) => {
  await app.launchApp({ places: [] });
  await app.openFromMenu('Quizzes');
  await app.captureScreenshot('quiz-library-empty');
  await app.pressControl('Try a starter quiz');
  await app.captureScreenshot('quiz-editor');
  await app.pressControl(/Take the whole quiz/);
  await app.captureScreenshot('quiz-run');
  await app.pressControl('B, 2,800 ft');
  await app.captureScreenshot('quiz-run-feedback');

  await app.pressControl('Ask AI');
  await app.captureScreenshot('ask-ai');
  await app.injectApiFault({ mode: 'delay', pathPrefix: '/ai', delaySeconds: 2 });
  await app.pressControl('Ask AI');
  await app.captureScreenshot('ask-ai-loading');
  await expect(app.getText('Unverified study help')).toBeVisible();
  await app.captureScreenshot('ask-ai-answer');
  await app.pressControl('Report this answer', 'link');
  await app.captureScreenshot('ask-ai-report');
  await app.pressControl('Send report');
  await expect(app.getText('Report sent. Thank you.')).toBeVisible();
  await app.injectApiFault({ mode: 'error', pathPrefix: '/ai' });
  await app.pressControl('Ask AI');
  await expect(app.getText(/couldn’t answer/)).toBeVisible();
  await app.captureScreenshot('ask-ai-failure');
  await page.evaluate('services.connectivity.setOnline(false)');
  await app.pressControl('Ask AI');
  await expect(app.getText(/Check your connection/)).toBeVisible();
  await app.captureScreenshot('ask-ai-offline');
  await page.evaluate('services.connectivity.setOnline(true)');
  await app.injectApiFault({ mode: 'rate_limit', pathPrefix: '/ai' });
  await app.pressControl('Ask AI');
  await expect(app.getText('Limit reached')).toBeVisible();
  await app.captureScreenshot('ask-ai-limit');
  await app.pressControl('Back');
  await app.pressControl('Look it up');
  await app.captureScreenshot('guide-lookup');
  await app.pressControl('Back');
  await app.pressControl('Close quiz');
  await app.captureScreenshot('quiz-run-leave');
});

test('quiz library, results and editor', async ({ app, page }) => {
  const longQuiz = buildQuiz({
    id: 'long',
    title: 'Private pilot written test: weather theory and weather services',
    questions: buildQuestions(1000),
    lastScore: { correctCount: 870, questionCount: 1000 },
  });
  const emptyQuiz = buildQuiz({ id: 'empty', title: 'Fronts', questions: [] });
  await app.seedStore('quizzes', { quizzes: [buildQuiz(), longQuiz, emptyQuiz] });
  await app.launchApp({ places: [] });
  await app.openFromMenu('Quizzes');
  for (const name of [
    /^Report codes/,
    /Take the whole quiz/,
    'B, SCT020',
    'Next question',
    'A, Mist',
    'See results',
  ]) {
    await app.pressControl(name);
  }
  await app.captureScreenshot('quiz-results');
  await app.pressControl('Done');
  await app.pressControl('Back');
  await app.captureScreenshot('quiz-library');
  await app.pressControl(/^Private pilot/);
  await app.captureScreenshot('quiz-editor-long');
  await page.getByRole('textbox', { name: 'Search questions' }).fill('742');
  await app.captureScreenshot('quiz-editor-search');
  await app.pressControl('Options for question 742');
  await app.captureScreenshot('quiz-question-menu');
  await app.pressControl('Close');
  await app.pressControl('Quiz options');
  await app.captureScreenshot('quiz-menu');
  await app.pressControl('Rename quiz');
  await app.captureScreenshot('quiz-rename');
  await page.getByRole('textbox', { name: 'Quiz title' }).clear();
  await app.captureScreenshot('quiz-rename-invalid');
  for (const name of ['Back', 'Discard', 'Quiz options', 'Delete quiz']) {
    await app.pressControl(name);
  }
  await app.captureScreenshot('quiz-deleted');
  await app.pressControl('Undo');
  await page.getByRole('textbox').fill('zeppelin');
  await app.captureScreenshot('quiz-search-empty');
  await page.getByRole('textbox').clear();
  await page.evaluate('services.document.file = { name: "Clouds.xlsx" }');
  await app.pressControl('Import a quiz from a file');
  await app.captureScreenshot('quiz-import-failure');
});

test('question editor and import', async ({ app, page }) => {
  await app.seedStore('quizzes', { quizzes: [buildQuiz({ questions: [] })] });
  await app.configureDevice(({ photo }) => (photo.outcome = 'denied'));
  await app.launchApp({ places: [] });
  await app.openFromMenu('Quizzes');
  await app.pressControl(/^Report codes/);
  await app.captureScreenshot('quiz-editor-empty');
  await app.pressControl('Add a question');
  await app.pressControl('Camera');
  await app.captureScreenshot('question-camera-denied');
  await page.evaluate('services.photo.outcome = "picked"');
  await page.evaluate('services.textRecognition.text += "\\n13. What is virga?"');
  await app.pressControl('Camera');
  await app.captureScreenshot('question-photo');
  await app.pressControl('Split into choices');
  await app.pressControl('Save and continue');
  await app.captureScreenshot('question-invalid');
  await app.pressControl('Choice B is correct', 'radio');
  await app.captureScreenshot('question-split');
  await app.pressControl('File');
  await app.captureScreenshot('quiz-import');
});
