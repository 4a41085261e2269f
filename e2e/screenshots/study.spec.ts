import { buildQuestions, buildQuiz, LAPSE_RATE_FLASHCARD } from '@Dev/testing/quizFixtures';

import { test } from '../support/fixtures';

const MEMORY_STATE = { stability: 9, difficulty: 5, reviewDate: '2020-05-11', isMissed: false };

test('study round', async ({ app }) => {
  const questions = buildQuestions(199);
  const deck = buildQuiz({
    id: 'deck',
    title: 'Weather theory',
    questions: [...questions, LAPSE_RATE_FLASHCARD],
  });
  const records = questions.slice(0, 70).map(({ id }, index) => ({
    ...MEMORY_STATE,
    id,
    dueDate: index < 11 ? '2020-05-20' : '2099-01-01',
  }));
  const missedRecord = {
    ...records[0],
    id: LAPSE_RATE_FLASHCARD.id,
    stability: 0.2,
    isMissed: true,
  };
  await app.seedStore('quizzes', { quizzes: [deck, buildQuiz()] });
  await app.seedStore('quizProgress.deck', { records: [...records, missedRecord] });
  await app.launchApp({ places: [], link: 'quizzes' });
  await app.pressControl(/^Weather theory/);
  await app.captureScreenshot('study-overview');
  await app.pressControl('Study 20 questions');
  await app.captureScreenshot('study-flashcard');
  await app.pressControl('Show answer');
  await app.captureScreenshot('study-flashcard-flipped');
  await app.pressControl(/^Knew it/);
  await app.pressControl('B, SCT020');
  await app.captureScreenshot('study-choice');

  await app.restartApp();
  for (const name of [
    'Start Report codes',
    'B, SCT020',
    'Next question',
    'A, Mist',
    'See results',
  ]) {
    await app.pressControl(name);
  }
  await app.captureScreenshot('study-results');
  for (const name of ['Retry 1 missed question', 'C, BKN030', 'See results']) {
    await app.pressControl(name);
  }
  await app.captureScreenshot('study-results-all-learned');
  await app.pressControl('Done');
  await app.captureScreenshot('study-library');
  await app.pressControl(/^Weather theory/);
  await app.captureScreenshot('study-paused');
  await app.pressControl('Add a question');
  await app.captureScreenshot('study-flashcard-editor');
});

test('import review', async ({ app, page }) => {
  const content = [
    'Chapter 4',
    'Question,Option 1,Option 2,Option 3,Correct,Topic',
    'What does GR mean?,Snow,Hail,Rain,1,Codes',
    'What does FU mean?,Fog,Fog,Smoke,2,Codes',
  ].join('\n');
  await app.launchApp({ places: [], link: 'quizzes' });
  await page.evaluate(`services.document.file = ${JSON.stringify({ name: 'Codes.csv', content })}`);
  await app.pressControl('Import a file');
  await app.captureScreenshot('import-format-question', { pageCount: 2 });
  await app.pressControl(/^Number, counting from 0/);
  await app.captureScreenshot('import-review', { pageCount: 2 });
  await app.pressControl(/How answers are read/);
  await app.captureScreenshot('import-format-sheet');
  await app.pressControl('Close');
  await app.pressControl('Column Topic: Not used');
  await app.captureScreenshot('import-column-sheet');
  await app.pressControl('Explanation', 'radio');
  await app.pressControl('Edit Row 3');
  await app.captureScreenshot('import-editor');
  await app.pressControl('Save question');
  await app.captureScreenshot('import-corrected');
  await app.pressControl('Unused lines', 'radio');
  await app.captureScreenshot('import-unused-lines');
});

test('import of multi-line cards', async ({ app, page }) => {
  const file = { name: 'Storms.txt', content: 'Stages\tCumulus\nMature\nDissipating\nGR\tHail' };
  await app.launchApp({ places: [], link: 'quizzes' });
  await page.evaluate(`services.document.file = ${JSON.stringify(file)}`);
  await app.pressControl('Import a file');
  await app.captureScreenshot('import-multiline-question');
  await app.pressControl(/^At the end of the card above/);
  await app.captureScreenshot('import-multiline', { pageCount: 2 });
});
