import { importAnswers, importQuestions } from '@Dev/testing/quizImport';

const readAnswers = (rows, format?) =>
  importAnswers(`Question,A,B,C,Answer\n${rows}`, 'quiz.csv', format);
const buildRows = (first, second) => `BR?,Fog,Mist,Haze,${first}\nGR?,Snow,Rain,Hail,${second}`;

it.each([
  [0, 2, ['Fog', 'Hail']],
  [2, 3, ['Mist', 'Hail']],
  ['b', 'hail.', ['Mist', 'Hail']],
])('reads the answers %j and %j, which fit one format', (first, second, expectedAnswers) => {
  expect(readAnswers(buildRows(first, second))).toEqual(expectedAnswers);
});

it.each([
  [undefined, ['ambiguousAnswer', 'ambiguousAnswer']],
  ['numberFrom0', ['Mist', 'Hail']],
  ['numberFrom1', ['Fog', 'Rain']],
])('reads numbers that fit two formats with the format %s', (format, expectedAnswers) => {
  expect(readAnswers(buildRows(1, 2), format)).toEqual(expectedAnswers);
});

it('reads no number as a label when the numbers fit neither format', () => {
  expect(readAnswers(buildRows(0, 3))).toEqual(['ambiguousAnswer', 'ambiguousAnswer']);
});

it.each([
  [undefined, 'ambiguousAnswer'],
  ['extraChoice', '3'],
])('reads a number beside numeric choices with the format %s', (format, expectedAnswer) => {
  expect(readAnswers('Miles?,1,5,10,3', format)).toEqual([expectedAnswer]);
});

it.each([
  ['', 'ambiguousAnswer'],
  ['Knots?,10,20,,20', '1'],
  ['Cover?,Few,Broken,,2', '3'],
])('reads an answer that is both text and a number as the row "%s" does', (row, expectedAnswer) => {
  expect(readAnswers(`Miles?,3,1,,1\n${row}`)[0]).toBe(expectedAnswer);
});

it('does not guess between choices that differ only in case', () => {
  expect(readAnswers('Unit?,mb,MB,,Mb')).toEqual(['unknownAnswer']);
});

it('moves a note after the label to the explanation', () => {
  const text = 'BR?\nA. Mist\nB. Fog\nAnswer (A) is correct. See brume.';

  expect(importQuestions(text, 'quiz.txt')).toMatchObject([{ explanation: 'See brume.' }]);
});

it.each([
  'A) BKN B) OVC',
  'A. BKN, B. OVC',
  'A - BKN B - OVC',
  '(a) and (b)',
  '1) BKN 2) OVC',
  'A) BKN\nB) OVC',
  '\nA) BKN\nB) OVC',
  '\nA\nB',
])('reports the answer %j, which names two choices', (answer) => {
  const text = `Ceiling?\nA) BKN\nB) OVC\nC) SCT\nAnswer: ${answer}`;

  expect(importAnswers(text, 'quiz.txt')).toEqual(['unknownAnswer']);
});
