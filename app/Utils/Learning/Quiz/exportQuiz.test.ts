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
  'Choice A',
  '"Few", some; all\tof | it',
  'Two\n\nlines',
  '---',
  'Codes:\n| Term | Meaning |\n| BR | Mist |',
  'Brume légère 🌫',
];

function buildQuiz(text) {
  const question = { prompt: text, choices: ['B', text], answerIndex: 1, explanation: text };
  return { title: 'METAR/TAF: "basics"', questions: [question] };
}

it.each([...CONVERTIBLE_TEXTS, ...OTHER_TEXTS])('imports an export of %j unchanged', (text) => {
  const quiz = buildQuiz(text);
  const file = exportQuiz(quiz);

  expect(parseQuizText(file.text, file.name)).toMatchObject({
    title: quiz.title,
    entries: [{ ...quiz.questions[0], problem: undefined }],
  });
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
