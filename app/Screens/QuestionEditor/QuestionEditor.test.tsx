import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { CEILING_QUESTION } from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';

const readQuestions = (services) => readQuizzes(services)[0].questions;
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openEditor(controlName = /^Add a question/) {
  const services = await openQuizLibrary();
  await pressControl(/Report codes.*questions/);
  await pressControl(controlName);
  return services;
}

it('keeps answerIndex on the same answer when an earlier choice is removed', async () => {
  const services = await openEditor(/^Question 1/);

  await pressControl('Remove choice A');
  await pressControl('Save question');

  expect(readQuestions(services)[0]).toEqual({
    ...CEILING_QUESTION,
    choices: ['SCT020', 'BKN030'],
    answerIndex: 1,
  });
});

it('requires a new answer when the correct choice is removed', async () => {
  const services = await openEditor(/^Question 1/);

  await pressControl('Remove choice C');
  await pressControl('Save question');

  expect(screen.getByText('Mark one of the filled-in choices as correct.')).toBeOnTheScreen();
  expect(readQuestions(services)[0]).toEqual(CEILING_QUESTION);
});

it('limits a question to six choices', async () => {
  await openEditor(/^Question 1/);

  for (let count = 3; count < 6; count += 1) await pressControl(/Add a choice/);

  expect(screen.getByLabelText('Choice F')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add a choice/ })).toBeNull();
});

it('clears an error when its field is corrected', async () => {
  await openEditor();
  await pressControl('Save question');
  expect(screen.getByText('Enter a question.')).toBeOnTheScreen();

  await typeText('Question', 'Why?');

  expect(screen.queryByText('Enter a question.')).toBeNull();
  expect(screen.getByText('Fill in at least two choices.')).toBeOnTheScreen();
});

it.each(['Question', 'Choice A'])('requires confirmation to discard input in %s', async (label) => {
  await openEditor();

  await typeText(label, 'Stratus');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('appends recognized text without a request, and deletes the photo', async () => {
  const { http, photo, textRecognition } = await openEditor();
  textRecognition.text = 'What is virga?';
  await typeText('Question', 'Chapter 4');

  await pressControl(/Camera/);

  expect(screen.getByLabelText('Question').props.value).toBe('Chapter 4\nWhat is virga?');
  expect(http.requests).toEqual([]);
  expect(photo.temporaryCopyCount).toBe(0);
});

it.each([
  ['lettered', '7. What is FU?\nA. Fog\nB. Smoke\nC. Funnel cloud'],
  ['numbered', 'What is FU?\n1) Fog\n2) Smoke\n3) Funnel cloud'],
])('splits %s options into choices', async (_, recognizedText) => {
  const services = await openEditor();
  services.textRecognition.text = recognizedText;

  await pressControl(/Photos/);
  await pressControl('Split into choices');
  await pressControl('Choice B is correct', 'radio');
  await pressControl('Save question');

  expect(readQuestions(services)[2]).toMatchObject({
    prompt: 'What is FU?',
    choices: ['Fog', 'Smoke', 'Funnel cloud'],
    answerIndex: 1,
    sourceKind: 'photo',
  });
});

it('continues with the next question of a photographed page after saving', async () => {
  const services = await openEditor();
  services.textRecognition.text = '7. FU?\nA. Fog\nB. Smoke *\n8. GR?\nA. Hail *\nB. Snow\nC. Rain';

  for (const name of [/Camera/, 'Split into choices', 'Save and continue'])
    await pressControl(name);
  for (const name of ['Split into choices', 'Save question']) await pressControl(name);

  expect(readQuestions(services).slice(2)).toMatchObject([
    { prompt: 'FU?', choices: ['Fog', 'Smoke'], sourceKind: 'photo' },
    { prompt: 'GR?', choices: ['Hail', 'Snow', 'Rain'], sourceKind: 'photo' },
  ]);
});

describe('text past the prompt limit', () => {
  async function saveLongText() {
    const services = await openEditor(/^Question 1/);
    services.document.file = { name: 'Notes.txt', content: `${'x'.repeat(3970)} Stratus is low.` };
    await pressControl(/File/);
    await pressControl('Save and continue');
  }

  it('starts the next question', async () => {
    await saveLongText();

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Stratus is low.');
  });

  it('is not discarded without confirmation', async () => {
    await saveLongText();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('keeps a typed explanation and an unmatched answer line after a split', async () => {
  await openEditor();
  await typeText('Explanation (optional)', 'Typed');
  await typeText('Question', 'FU?\nA. Fog\nB. Smoke\nAnswer: Page 4\nExplanation: French');

  await pressControl('Split into choices');

  expect(screen.getByLabelText('Explanation (optional)').props.value).toBe('Typed\nPage 4\nFrench');
});

it('restores typed choices when a split is undone', async () => {
  await openEditor();
  await typeText('Choice A', 'Typed');

  for (const name of [/Photos/, 'Split into choices', 'Undo']) await pressControl(name);

  expect(screen.getByLabelText('Choice A')).toHaveDisplayValue('Typed');
});

it('links to the system settings when camera access is denied', async () => {
  const { photo, system } = await openEditor();
  photo.outcome = 'denied';

  await pressControl(/Camera/);
  await pressControl('Open system settings', 'link');

  expect(system.openedUrls).toEqual(['app-settings:']);
});

it.each([
  [/^No text found/, () => Promise.resolve(' \n')],
  [/couldn’t be read/, () => Promise.reject(new Error('Invalid image'))],
])('shows %s and deletes the photo', async (expectedMessage, recognizeText) => {
  const { photo, textRecognition } = await openEditor();
  textRecognition.recognizeText = recognizeText;

  await pressControl(/Camera/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(photo.temporaryCopyCount).toBe(0);
});

it('flags identical choices', async () => {
  await openEditor(/^Question 1/);

  await typeText('Choice A', 'bkn030');

  expect(screen.getByText('Two choices are the same.')).toBeOnTheScreen();
});
