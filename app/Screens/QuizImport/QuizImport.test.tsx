import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildQuestions, buildQuiz } from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';

const FILE = { name: 'Codes.csv', content: 'Question,A,B,Answer\nGR?,Hail,Snow,A\nFU?,Fog,Smoke,' };
const MULTILINE_FILE = { name: 'Codes.txt', content: 'BR\tMist\nIn a METAR:\nGR\tHail' };

async function importFile(file) {
  const services = await openQuizLibrary([]);
  services.document.file = file;
  await pressControl('Import a quiz from a file');
  return services;
}

async function importIntoQuiz(quiz) {
  const services = await openQuizLibrary([quiz]);
  services.document.file = FILE;
  for (const name of [/Report codes.*questions/, 'Add a question', /File/])
    await pressControl(name);
  return services;
}

it('shows the problem of a skipped row before any write', async () => {
  const services = await importFile(FILE);

  expect(await screen.findByText('Row 3 · skipped')).toBeOnTheScreen();
  expect(screen.getByText(/^No answer is given/)).toBeOnTheScreen();
  expect(readQuizzes(services)).toEqual([]);
});

it('includes a skipped row once its answer is chosen', async () => {
  const services = await importFile(FILE);

  await pressControl('B, Smoke', 'radio');
  await pressControl('Add 2 questions');

  expect(await screen.findByRole('button', { name: 'Study 2 questions' })).toBeOnTheScreen();
  expect(readQuizzes(services)).toMatchObject([
    { title: 'Codes', questions: [{ prompt: 'GR?' }, { answerIndex: 1, sourceKind: 'file' }] },
  ]);
});

it('appends to the quiz that is being edited', async () => {
  const services = await importIntoQuiz(buildQuiz());

  await pressControl('Add 1 question');

  expect(await screen.findByText('3 questions')).toBeOnTheScreen();
  expect(readQuizzes(services)[0].questions[2].prompt).toBe('GR?');
});

it('disables an import that exceeds 2,000 questions', async () => {
  await importIntoQuiz(buildQuiz({ questions: buildQuestions(1999) }));

  await pressControl('B, Smoke', 'radio');

  expect(screen.getByRole('button', { name: 'Add 2 questions' })).toBeDisabled();
  expect(screen.getByText(/holds up to 2,000 questions/)).toBeOnTheScreen();
});

it('opens unstructured text in QuestionEditor, truncated to the prompt limit', async () => {
  await importFile({ name: 'Notes.txt', content: 'x'.repeat(5000) });

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('x'.repeat(4000));
  expect(screen.getByText(/The rest opens in a new question/)).toBeOnTheScreen();
});

it('shows an error for an unsupported file type', async () => {
  await importFile({ name: 'Codes.xlsx' });

  expect(await screen.findByText(/Save a spreadsheet as “CSV UTF-8”/)).toBeOnTheScreen();
});

it('asks once how to read numbers that fit two formats', async () => {
  const content = 'Question,A,B,C,Answer\nGR?,Snow,Hail,Rain,1\nFU?,Fog,Haze,Smoke,2';
  const services = await importFile({ name: 'Codes.csv', content });

  await pressControl(/Number, counting from 0.*“Hail”/);
  await pressControl('Add 2 questions');

  expect(readQuizzes(services)[0].questions).toMatchObject([
    { answerIndex: 1 },
    { answerIndex: 2 },
  ]);
});

it('tags a row as pending while the answer format is undecided', async () => {
  await importFile({ name: 'Codes.csv', content: 'Question,A,B,C,Answer\nGR?,Snow,Hail,Rain,1' });

  expect(await screen.findByText('Row 2 · needs your choice')).toBeOnTheScreen();
});

it('imports no card before the user assigns the lines without a delimiter', async () => {
  await importFile(MULTILINE_FILE);

  expect(await screen.findByRole('button', { name: 'Choose an option' })).toBeDisabled();
});

it('adds a line without a delimiter to the card that the user chooses', async () => {
  const services = await importFile(MULTILINE_FILE);

  await pressControl(/At the start of the card below/);
  await pressControl('Add 2 questions');

  expect(readQuizzes(services)[0].questions).toMatchObject([
    { prompt: 'BR', answer: 'Mist' },
    { prompt: 'In a METAR:\nGR', answer: 'Hail' },
  ]);
});

it('swaps two columns when one takes the role of the other', async () => {
  const services = await importFile({ name: 'Codes.csv', content: 'Term,Meaning\nGR,Hail' });

  await pressControl(/Columns.*Question, Answer/);
  await pressControl('Column Meaning: Answer');
  await pressControl('Question', 'radio');
  await pressControl('Add 1 question');

  expect(readQuizzes(services)[0].questions).toMatchObject([{ prompt: 'Hail', answer: 'GR' }]);
});

it('expands the columns when one is unused', async () => {
  await importFile({ name: 'Codes.csv', content: 'Term,Meaning,Topic\nGR,Hail,Codes' });

  expect(await screen.findByRole('button', { name: 'Column Topic: Not used' })).toBeOnTheScreen();
});

it('shows the first cell of a column whose name equals its role', async () => {
  await importFile(FILE);

  await pressControl(/Columns.*Question/);

  expect(screen.getByRole('button', { name: 'Column GR?: Question' })).toBeOnTheScreen();
});

it('imports a question as it was edited in the review', async () => {
  const services = await importFile(FILE);

  await pressControl('Edit Row 2');
  await fireEvent.changeText(screen.getByLabelText('Question'), 'What is GR?');
  await pressControl('Save question');
  await pressControl('Add 1 question');

  expect(readQuizzes(services)[0].questions).toMatchObject([{ prompt: 'What is GR?' }]);
});

it('lists the unused lines', async () => {
  await importFile({ ...FILE, content: `Chapter 4\n${FILE.content}` });

  await pressControl('Unused lines', 'radio');

  expect(screen.getByText('Chapter 4')).toBeOnTheScreen();
});

it('creates no quiz for unstructured text that is discarded', async () => {
  const services = await importFile({ name: 'Notes.txt', content: 'Virga' });

  await pressControl('Back');
  await pressControl('Discard');

  expect(readQuizzes(services)).toEqual([]);
});

it('creates the quiz when unstructured text is saved as a flashcard', async () => {
  const services = await importFile({ name: 'Notes.txt', content: 'Virga' });

  await pressControl('Flashcard', 'radio');
  await fireEvent.changeText(screen.getByLabelText('Answer'), 'Evaporating rain');
  await pressControl('Save question');

  expect(readQuizzes(services)).toMatchObject([
    { title: 'Notes', questions: [{ prompt: 'Virga', answer: 'Evaporating rain' }] },
  ]);
});
