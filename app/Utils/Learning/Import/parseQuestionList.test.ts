import { importAnswers, importQuestions, importText } from '@Dev/testing/quizImport';

import { parseQuizText } from './parseQuizText';

const QUESTIONS = [
  { prompt: 'What is BR?', choices: ['Mist', 'Rain'], answerIndex: 0, problem: undefined },
  { prompt: 'What is GR?', choices: ['Snow', 'Hail'], answerIndex: 1, problem: undefined },
];

it.each([
  [
    'answer lines',
    'Codes\n\n1. What is BR?\nA. Mist\nB. Rain\nAnswer: A\n\n2) What is GR?\n a) Snow\n b) Hail\nANSWER: hail',
  ],
  [
    'numbers without a space',
    '1.What is BR?\nA)Mist\nB)Rain\nAns. A\n2.What is GR?\nA)Snow\nB)Hail\nAnswer - B',
  ],
  [
    'dashes and answer sentences',
    '3495. What is BR?\nA—Mist\nB— Rain\nAnswer (A) is correct. See brume.\n3501. What is GR?\nA - Snow\nB - Hail\nThe correct answer is B.',
  ],
  [
    'marked choices',
    'Q1: What is BR?\n*A) Mist\nB) Rain\nQuestion 2\nWhat is GR?\nA) Snow\nB) Hail (correct)',
  ],
  [
    'inline choices and an answer key',
    '1. What is BR? (a) Mist (b) Rain\n2. What is GR? (a) Snow (b) Hail\nAnswer key\n1. a, 2. b',
  ],
  [
    'an answer key on one line',
    '1. What is BR?\nA. Mist\nB. Rain\n2. What is GR?\nA. Snow\nB. Hail\nAnswers: 1. A 2. B',
  ],
  [
    'numbered choices',
    '1. What is BR?\n1) Mist\n2) Rain\nAnswer: 1\n\n2. What is GR?\n1) Snow\n*2) Hail',
  ],
  [
    'inline numbered choices',
    'Q1. What is BR?\n(1) Mist (2) Rain\nAns. (1)\nQ2. What is GR? (1) Snow (2) Hail\nAns: 2',
  ],
  [
    'choices numbered in the style of the questions',
    '2) What is BR?\n1) Mist *\n2) Rain\n3) What is GR?\n\n1) Snow\n2) Hail *',
  ],
  [
    'numbered choices of unnumbered questions',
    'What is BR?\n1) Mist *\n2) Rain\n\nWhat is GR?\n1) Snow\n2) Hail *',
  ],
  [
    'an answer key of numbers',
    '1. What is BR?\n1) Mist\n2) Rain\n2. What is GR?\n1) Snow\n2) Hail\nAnswers\n1. 1, 2. (2)',
  ],
  [
    'questions without numbers',
    'What is BR?\nA. Mist\nB. Rain\nANSWER: A\nExplanation: Brume\n\nWhat is GR?\nA. Snow\nB. Hail\nANSWER: B',
  ],
  [
    'answers with a letter and its text',
    '1. What is BR?\nA. Mist\nB. Rain\nAnswer: A - Mist\n2. What is GR?\nA. Snow\nB. Hail\nAnswer: B (Hail)',
  ],
  [
    'Markdown',
    '## 1. What is BR?\n- [x] Mist\n- [ ] Rain\n\n**2. What is GR?**\n- A) Snow\n- B) Hail\n\n**Answer:** B',
  ],
  [
    'headings and rules between questions',
    '1. What is BR?\nA. Mist\nB. Rain\nAnswer: A\n\n---\n## Part two\n2. What is GR?\nA. Snow\nB. Hail\nAnswer: B\nPage 1',
  ],
  [
    'a key in words',
    '1. What is BR?\na) Mist\nb) Rain\n2. What is GR?\na) Snow\nb) Hail\nAnswers\n1. Mist\n2. B) Hail',
  ],
  [
    'a key after each chapter',
    '1. What is BR?\nA. Mist\nB. Rain\nAnswers\n1. A\n\n1. What is GR?\nA. Snow\nB. Hail\nAnswers\n1. B',
  ],
  [
    'a number without its period',
    '1. What is BR?\nA) Mist\nB) Rain\n2 What is GR?\nA) Snow\nB) Hail\nAnswers\n1. A\n2. B',
  ],
  [
    'a question without a number',
    '1. What is BR?\nA) Mist\nB) Rain\nAnswer: A\nExplanation: Brume\nWhat is GR?\nA) Snow\nB) Hail\nAnswer: B',
  ],
  [
    'bold choices',
    '# Codes\n\n## Question C-1\nWhat is BR?\n* **Mist**\n* Rain\n\n## What is GR?\n\nA. Snow\n**B. Hail**',
  ],
])('reads %s', (_, text) => {
  expect(importQuestions(text, 'quiz.md')).toMatchObject(QUESTIONS);
});

it('joins a wrapped choice and reads the explanation', () => {
  const text =
    '1. Where?\nA. In Class B. It is\nbusy\nB. Elsewhere\nAnswer: A\nExplanation: Big airports.';

  expect(importQuestions(text, 'quiz.txt')).toMatchObject([
    { choices: ['In Class B. It is busy', 'Elsewhere'], explanation: 'Big airports.' },
  ]);
});

it('keeps numbered statements in the prompt', () => {
  const prompt = 'Which are true?\n1) Fog is cloud\n2) Hail is ice';

  expect(importQuestions(`1. ${prompt}\nA. One\nB. Both`, 'quiz.txt')).toMatchObject([{ prompt }]);
});

it('does not take a choice from a following question without a number', () => {
  const text = '1. BR?\nA. Mist\nB. Rain\n\nGR?\nA. Snow\nB. Hail\nC. Sleet';

  expect(importQuestions(text, 'quiz.txt')).toMatchObject([
    { choices: ['Mist', 'Rain'] },
    { choices: ['Snow', 'Hail', 'Sleet'] },
  ]);
});

it.each(['Answers\n1. A\n2. B', 'Answer key\n1) A\n2) B', 'Answers: 1) A 2) B'])(
  'does not read the key %j as numbered choices',
  (key) => {
    const text = `1. What is BR?\nA. Mist\nB. Rain\n2. What is GR?\nA. Snow\nB. Hail\n${key}`;

    expect(importQuestions(text, 'quiz.txt')).toMatchObject(QUESTIONS);
  },
);

it.each(['The answer is 3.', 'Answer: 3 (statute miles)'])(
  'does not guess whether %j is a quantity or a choice number',
  (answerLine) => {
    const text = `1. How far?\nA) 3 miles\nB) 1 mile\nC) 5 miles\n${answerLine}`;

    expect(importQuestions(text, 'quiz.txt')).toMatchObject([{ problem: 'ambiguousAnswer' }]);
  },
);

it('does not assign the next answer to an unnumbered question', () => {
  const text = 'What is BR?\nA. Mist\nB. Rain\n\nWhat is GR?\nA. Snow\nB. Hail\nANSWER: B';

  expect(importQuestions(text, 'quiz.txt')).toMatchObject([
    { problem: 'missingAnswer' },
    QUESTIONS[1],
  ]);
});

it.each([
  [
    'a number beside lettered answers',
    '1. BR?\nA) Rain\nB) Mist\nAnswer: B\n2. How far?\nA) 3 miles\nB) 1 mile\nC) 5 miles\nAnswer: 3',
    [undefined, 'ambiguousAnswer'],
  ],
  [
    'a number that starts two choices',
    '1. How far?\nA) 5 km\nB) 5 miles\nAnswer: 5',
    ['unknownAnswer'],
  ],
  [
    'an unnumbered question with colons and no answer',
    'BR?\nA: Mist\nB: Rain\n\nGR?\nA: Snow\nB: Hail\nANSWER: B',
    ['missingAnswer', undefined],
  ],
  ['a repeated letter', '1. BR?\nA) Fog\nB) Rain\nB) Mist\nAnswer: B', ['unorderedChoices']],
  [
    'a letter with the text of another choice',
    '1. BR?\nA) Mist\nB) Rain\nAnswer: B) Mist',
    ['ambiguousAnswer'],
  ],
  [
    'a mark that contradicts the answer line',
    '1. BR?\nA) Mist *\nB) Rain\nAnswer: B',
    ['ambiguousAnswer'],
  ],
  ['two answer lines', '1. BR?\nA) Fog\nB) Mist\nAnswer: A\nCorrect answer: B', ['severalAnswers']],
  ['answers that follow all questions', 'Q1: BR?\nQ2: GR?\nA1: Mist\nA2: Hail', ['severalAnswers']],
  ['two bold choices', 'BR?\n- **Mist**\n- **Rain**', ['missingAnswer']],
  ['a lettered answer without choices', '1. BR?\n[A] Mist\n[B] Rain\nAnswer: A', ['tooFewChoices']],
  [
    'a key for a repeated number',
    '1. BR?\nA. Mist\nB. Rain\n1. GR?\nA. Snow\nB. Hail\nAnswers\n1. A\n1. B',
    ['missingAnswer', 'missingAnswer'],
  ],
])('reports %s', (_, text, expectedProblems) => {
  expect(importQuestions(text, 'quiz.txt').map(({ problem }) => problem)).toEqual(expectedProblems);
});

it.each(['\nDefine RA\nAnswer', 'Define RA\nAnswer', '\ndefine RA\nAnswer', 'Define RA\nA'])(
  'does not give the answer of the prompt in %j to a preceding question',
  (card) => {
    const text = `1. BR?\nA) Mist\nB) Rain\nC) Fog\n${card}: Rain`;

    expect(importAnswers(text, 'quiz.txt')).toEqual(['missingAnswer', 'Rain']);
  },
);

it('reports a line that is either a wrapped choice or the prompt of the answer', () => {
  const text = '1. BR?\nA) Mist\nB) Rain\nC) Fog\ndefine RA\nAnswer: Rain';

  expect(importAnswers(text, 'quiz.txt')).toEqual(['ambiguousPrompt']);
});

it('lists an unanswered question before an unnumbered flashcard as unused', () => {
  const { unusedLines } = importText('Q: What is BR?\n\nDefine RA\nA: Rain', 'notes.txt');

  expect(unusedLines).toMatchObject([{ text: 'Q: What is BR?' }]);
});

it('joins a wrapped last choice before the answer', () => {
  const text = '1. BR?\nA) Rain\nB) Mist or\nthin fog\nAnswer: B';

  expect(importAnswers(text, 'quiz.txt')).toEqual(['Mist or thin fog']);
});

it('does not read "Answer (A) is incorrect" as the answer', () => {
  const text = 'BR?\nA. Fog\nB. Mist\nAnswer (A) is incorrect.\nAnswer (B) is correct.';

  expect(importAnswers(text, 'quiz.txt')).toEqual(['Mist']);
});

it('keeps an unnumbered prompt that starts with the initial A', () => {
  const text = 'A. Celsius was born in?\nA. 1701\nB. 1801\nANSWER: A';

  expect(importQuestions(text, 'quiz.txt')).toMatchObject([{ prompt: 'A. Celsius was born in?' }]);
});

it('keeps the questions that follow an answer key', () => {
  const text = 'Answers\n1. B\n\n2. What is GR?\nA. Snow\nB. Hail\nAnswer: B';

  expect(importQuestions(text, 'quiz.txt').at(-1)).toMatchObject(QUESTIONS[1]);
});

it('does not count numbered choices toward the question limit', () => {
  const text = '1. What is BR?\n1) Mist *\n2) Rain\n'.repeat(2000);

  expect(importQuestions(text, 'quiz.txt')).toHaveLength(2000);
});

it.each(['2 miles', '1.2'])('does not read the key entry %j as a choice number', (answer) => {
  const text = `1. How far?\nA. ${answer}\nB. Farther\nAnswers\n1. ${answer}`;

  expect(importAnswers(text, 'quiz.txt')).toEqual([answer]);
});

it.each([
  '1. Check the METAR.\n2. Check the TAF.',
  '1.\tCheck the METAR.\n2.\tCheck the TAF.',
  'Before\n1. METAR\n2. TAF\nAfter\n1. PIREP\n2. Logbook',
  '- Check fog, mist and haze\n- Check rain, snow and hail',
  'Checks\n  - METAR\n  - TAF',
  'Air rises. As it does, it cools.\nClouds form. Later, rain falls.',
])('treats the notes %j as text', (text) => {
  expect(parseQuizText(text, 'Notes.txt')).toEqual({ kind: 'text', title: 'Notes', text });
});

it('does not read the article of a key entry as a letter', () => {
  const text = '1. Which is faster?\na) A warm front\nb) A cold front\nAnswers\n1. A cold front';

  expect(importAnswers(text, 'quiz.txt')).toEqual(['A cold front']);
});

it.each([
  'Q: What is BR?\nA: Mist\n\nQ: What is GR?\nA: Hail',
  'Q1. What is BR?\nA. Mist\nQ2. What is GR?\nA. Hail',
  'Q: What is BR? A: Mist\nQ: What is GR? / A: Hail',
  '**Question:** What is BR?\n**Answer:** Mist\n\nWhat is GR?\nAnswer:\nHail',
])('reads the notes %j as flashcards', (text) => {
  expect(importQuestions(text, 'notes.txt')).toEqual([
    { prompt: 'What is BR?', answer: 'Mist', explanation: '' },
    { prompt: 'What is GR?', answer: 'Hail', explanation: '' },
  ]);
});

it.each(['1. Cumulus\n2. Mature', '- Cumulus\n- Mature'])(
  'keeps the list %j in an answer',
  (answer) => {
    const text = `Q: Which stages?\nA:\n${answer}\nQ: What is GR?\nA: Hail`;

    expect(importAnswers(text, 'notes.txt')).toEqual([answer, 'Hail']);
  },
);

it('lists a title and a question without an answer as unused', () => {
  const text = 'Codes\n1. BR?\nA) Mist *\nB) Rain\nExplanation: Brume\nBonus: What is virga?';

  expect(importText(text, 'quiz.txt').unusedLines).toMatchObject([
    { rowNumber: 1, text: 'Codes' },
    { rowNumber: 6, text: 'Bonus: What is virga?' },
  ]);
});
