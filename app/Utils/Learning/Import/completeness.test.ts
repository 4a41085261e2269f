/** Each `@` in a template becomes a unique word, which the review must show somewhere. */

import fc from 'fast-check';

import { importText } from '@Dev/testing/quizImport';

import { parseQuizText } from './parseQuizText';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const LINE_TEMPLATES = [
  ...['', '', '---', '@', '@?', '# @', '@ @, @', '@\t@', '@,@', 'Bonus: @?'],
  ...['1. @?', '2. @', '2 @?', '3) @', 'Q: @', 'Q2. @ (a) @ (b) @', 'Q: @ A: @'],
  ...['A) @\nB) @', 'A) @\nB) @ *\nC) @', 'A. @', 'C. @', '1) @\n2) @', '- @\n- **@**', '- @'],
  ...['A: @', 'Answer: B', 'Answer: @', 'Answer: A. @', 'Answer:', 'Explanation: @'],
  ...['Answers', 'Answers\n1. A\n2. @', '1. B, 2. @'],
];
const HEADER_NAMES = [
  'Question',
  'Term',
  'A',
  'B',
  'Option',
  'Wrong 1',
  'Answer',
  'Notes',
  '@',
  '',
];
const CELL_TEMPLATES = ['@', '@', '@', '@ @', '"@\n@"', 'A', '2', 'Q', ''];

const listOf = (templates, maxLength) =>
  fc.array(fc.constantFrom(...templates), { minLength: 1, maxLength, size: 'max' });

/** Returns the cells that the review shows as a column's name, or lists as an unused column. */
function listColumnCells({ rows = [], roles, hasHeader }) {
  const unusedCells = rows.map(({ cells }) =>
    cells.filter((_, index) => roles[index] === 'unused'),
  );
  return [hasHeader && rows[0].cells, unusedCells];
}

function listLostWords(template, fileName) {
  let wordCount = 0;
  const text = template.replaceAll('@', () => `word${wordCount++}x`);
  const result = parseQuizText(text, fileName);
  fc.pre(result.kind === 'questions');
  const { entries, unusedLines } = importText(text, fileName);
  const shownText = JSON.stringify([
    entries.map(({ question, problem, answerText }) => [question, problem && answerText]),
    unusedLines.map((line) => line.text),
    listColumnCells(result.source),
  ]);
  return (text.match(/word\d+x/g) ?? []).filter((word) => !shownText.includes(word));
}

it('imports every line of a text file or lists it as unused', () => {
  const property = fc.property(listOf(LINE_TEMPLATES, 16), (lines) => {
    expect(listLostWords(lines.join('\n'), 'quiz.txt')).toEqual([]);
  });

  fc.assert(property, PARAMETERS);
});

it('imports every cell of a table or lists its row or column as unused', () => {
  const row = fc.oneof(listOf(CELL_TEMPLATES, 6), listOf(HEADER_NAMES, 6));
  const property = fc.property(
    fc.array(row),
    fc.constantFrom(',', '\t', ';'),
    (rows, delimiter) => {
      const template = rows.map((cells) => cells.join(delimiter)).join('\n');

      expect(listLostWords(template, 'quiz.csv')).toEqual([]);
    },
  );

  fc.assert(property, PARAMETERS);
});
