import { importQuestions } from '@Dev/testing/quizImport';
import { parseQuizText } from '@Utils/Learning/Import/parseQuizText';

import { exportQuiz } from './exportQuiz';

const CONVERTIBLE_TEXTS = [
  '=1+1',
  '=A1\nB',
  '-RA',
  '+TSRA',
  '@home',
  '1/2',
  '1 1/2',
  '007',
  '1e5',
  '5 PM',
  'May 5',
  'TRUE',
];
const OTHER_TEXTS = [
  "'tis",
  "'=1",
  'A',
  'B',
  '2',
  '<b>&nbsp;</b>',
  'Choice A',
  '"Few", some; all\tof | it',
  'Two\n\nlines',
  '---',
  'Codes:\n| Term | Meaning |\n| BR | Mist |',
  'Brume légère 🌫',
];

function buildQuiz(text) {
  const question = { prompt: text, choices: ['B', text], answerIndex: 1, explanation: text };
  const flashcard = { prompt: text, answer: text, explanation: text };
  return { title: 'METAR/TAF: "basics"', questions: [question, flashcard] };
}

it.each([...CONVERTIBLE_TEXTS, ...OTHER_TEXTS])('imports an export of %j unchanged', (text) => {
  const quiz = buildQuiz(text);
  const file = exportQuiz(quiz);

  expect(importQuestions(file.text, file.name)).toEqual(quiz.questions);
});

it('imports the title of an export', () => {
  const quiz = buildQuiz('Text');
  const file = exportQuiz(quiz);

  expect(parseQuizText(file.text, file.name).title).toBe(quiz.title);
});

it.each(CONVERTIBLE_TEXTS)('escapes %j, which a spreadsheet would convert', (text) => {
  expect(exportQuiz(buildQuiz(text)).text).toContain(`\r\n"'${text}",`);
});

it('leaves ordinary text unescaped', () => {
  expect(exportQuiz(buildQuiz('800 ft')).text).not.toContain("'");
});

it('removes path characters from the file name', () => {
  expect(exportQuiz(buildQuiz('Text')).name).toBe('METAR TAF basics.csv');
});

it('imports an export of the first release', () => {
  const text = [
    '\ufeff"Question","Choice A","Choice B","Choice C","Choice D","Choice E","Choice F","Answer","Explanation","Quiz title"',
    `"Light rain?","RA","'-RA","","","","","Choice B","","Codes"`,
  ].join('\r\n');

  expect(importQuestions(text, 'Codes.csv')).toEqual([
    { prompt: 'Light rain?', choices: ['RA', '-RA'], answerIndex: 1, explanation: '' },
  ]);
});
