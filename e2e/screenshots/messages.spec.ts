import { buildQuiz } from '@Dev/testing/quizFixtures';

import { test } from '../support/fixtures';

test('unparsed data and Undo toasts', async ({ app }) => {
  await app.seedStore('quizzes', { quizzes: [buildQuiz(), { id: 3 }] });
  await app.seedStore('aviation', { lookupIds: [7] });
  await app.launchApp({ places: [] });
  await app.openFromMenu('Settings');
  await app.captureScreenshot('settings-unparsed');
  await app.pressControl('Back');
  await app.openFromMenu('Quizzes');
  await app.captureScreenshot('quiz-library-unparsed');
  await app.pressControl(/^Report codes/);
  for (const number of [2, 1]) {
    await app.pressControl(`Options for question ${number}`);
    await app.pressControl('Delete question');
  }
  await app.captureScreenshot('quiz-questions-deleted');
});

test.describe('on a device in another time zone', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('zone labels', async ({ app }) => {
    await app.launchApp();
    await app.captureScreenshot('dashboard-other-zone', { pageCount: 2 });
    await app.pressControl('Radar', 'tab');
    await app.pressControl('Pause');
    await app.captureScreenshot('radar-other-zone');
  });
});
