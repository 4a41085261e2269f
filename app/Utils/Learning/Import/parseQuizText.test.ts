import { parseQuizText } from './parseQuizText';

const TABLE = 'Question,A,B,Answer\nWhat is BR?,Mist,Rain,A\nWhat is GR?,Snow,Hail,B\n';
const QUESTIONS = [
  { prompt: 'What is BR?', choices: ['Mist', 'Rain'], answerIndex: 0, problem: undefined },
  { prompt: 'What is GR?', choices: ['Snow', 'Hail'], answerIndex: 1, problem: undefined },
];

const parseEntries = (text, fileName = 'quiz.csv') => parseQuizText(text, fileName).entries;
const parseAnswers = (text) =>
  parseEntries(text).map((entry) => entry.problem ?? entry.choices[entry.answerIndex]);

describe('table', () => {
  it.each([
    ['commas', TABLE],
    ['CRLF', TABLE.replaceAll('\n', '\r\n')],
    ['tabs', TABLE.replaceAll(',', '\t')],
    ['spaces after commas', TABLE.replaceAll(',', ', ')],
    ['empty rows', TABLE.replaceAll('\n', '\n\n,,,\n')],
    ['semicolons and a title row', `Codes, part 1\n\n${TABLE.replaceAll(',', ';')}`],
    ['other header names', TABLE.replace(/.*/, 'PROMPT,option_1,Option 2,Correct Answer')],
    ['unlabeled choice columns', TABLE.replace('A,B', 'Choice,Choice')],
    ['a Q column of numbers', `Q,${TABLE.replaceAll('What', '1,What')}`],
    ['no header', TABLE.replace(/.*\n/, '')],
    ['row numbers and no header', '1,What is BR?,Mist,Rain,A\n2,What is GR?,Snow,Hail,B'],
    [
      'notes in the header',
      TABLE.replace(
        /.*/,
        'Question - max 120 characters,Option - A,Option - B,Answer(s) - one only',
      ),
    ],
    ['semicolons, a title and no header', TABLE.replace(/.*/, 'Codes').replaceAll(',', ';')],
    ['answers as text', TABLE.replace(',A\n', ',mist\n').replace(',B\n', ',Hail\n')],
    ['answers as numbers', TABLE.replace(',A\n', ',1\n').replace(',B\n', ',2\n')],
    [
      'reordered and unknown columns',
      '#,Answer,Question,B,A\n1,a),What is BR?,Rain,Mist\n2,(B),What is GR?,Hail,Snow',
    ],
    ['Markdown pipes', TABLE.replace('\n', '\n---,:-:,---,---\n').replace(/^|,|$/gm, ' | ')],
  ])('reads %s', (_, text) => {
    expect(parseEntries(text)).toMatchObject(QUESTIONS);
  });

  it.each([
    [',Mist,Rain,A', 'missingPrompt'],
    ['BR?,Mist,,A', 'tooFewChoices'],
    ['BR?,Mist,Rain,', 'missingAnswer'],
    ['BR?,Mist,Rain,C', 'unknownAnswer'],
    ['BR, in a METAR?,Mist,Rain,A', 'extraCells'],
    ['"BR?,Mist,Rain,A', 'unclosedQuote'],
    [`${'x'.repeat(4001)},Mist,Rain,A`, 'textTooLong'],
  ])('reports the number and problem of invalid row %#', (row, problem) => {
    expect(parseEntries(`${TABLE}\n${row}`)).toMatchObject([
      ...QUESTIONS,
      { rowNumber: 5, problem },
    ]);
  });

  it.each(['\t', '|'])('keeps a leading quotation mark with the delimiter %j', (delimiter) => {
    const text = TABLE.replace('What is BR?', '"BR" means?').replaceAll(',', delimiter);

    expect(parseEntries(text)).toMatchObject([{ prompt: '"BR" means?' }, QUESTIONS[1]]);
  });

  it('does not read a table with all choices in one column as flashcards', () => {
    const text = 'Question,Options,Answer\nBR?,Mist/Rain,A\nGR?,Snow/Hail,B';

    expect(parseAnswers(text)).toEqual(['tooFewChoices', 'tooFewChoices']);
  });

  it('excludes a distractor that differs from the answer only in case', () => {
    const [entry] = parseEntries('Code,Meaning\nBR,Mist\nGR,Hail\nBrume,MIST');

    expect(entry.choices).toEqual(['Hail', 'Mist']);
  });

  it.each(['', '#separator:tab\n#html:false\n'])(
    'reads a text file of flashcards after %j',
    (prefix) => {
      const [entry] = parseEntries(`${prefix}BR\tMist\nGR\tHail\n`, 'cards.txt');

      expect(entry).toMatchObject({ prompt: 'BR', choices: ['Hail', 'Mist'], answerIndex: 1 });
    },
  );

  it('keeps consecutive numbers that are the prompts of flashcards', () => {
    expect(parseEntries('1,Light air\n2,Light breeze')).toMatchObject([
      { prompt: '1' },
      { prompt: '2' },
    ]);
  });

  it('does not parse one numeric prompt as a row number column', () => {
    expect(parseAnswers('What is BR?,Mist,Fog,A\n1,One,Two,A')).toEqual(['Mist', 'One']);
  });

  it('keeps the answer when an earlier choice is empty', () => {
    expect(parseAnswers('Question,A,B,C,Answer\nBR?,Rain,,Mist,C')).toEqual(['Mist']);
  });

  it('reads a correct answer beside incorrect answers', () => {
    const text =
      'Question,Correct answer,Incorrect answer 1,Incorrect answer 2\nBR?,Mist,Rain,Hail';

    expect(parseEntries(text)).toMatchObject([
      { choices: ['Hail', 'Mist', 'Rain'], answerIndex: 1 },
    ]);
  });

  it('uses the answers of other flashcards as distractors', () => {
    const [entry] = parseEntries('Term,Definition\nBR,Mist\nGR,Hail\nRA,Rain');

    expect(entry).toMatchObject({
      prompt: 'BR',
      choices: ['Hail', 'Mist', 'Rain'],
      answerIndex: 1,
    });
  });

  it.each([
    ['', 'ambiguousAnswer'],
    ['Knots?,10,20,20', '1'],
    ['Knots?,10,20,2', '3'],
  ])('reads an answer that is both text and a number as the row "%s" does', (row, expected) => {
    expect(parseAnswers(`Question,A,B,Answer\nMiles?,3,1,1\n${row}`)[0]).toBe(expected);
  });

  it('rejects zero-based answer numbers', () => {
    const text = TABLE.replace(',A\n', ',0\n').replace(',B\n', ',1\n');

    expect(parseAnswers(text)).toEqual(['ambiguousAnswer', 'ambiguousAnswer']);
  });
});

it.each([
  ['emptyFile', ' \n'],
  ['emptyFile', 'Question,A,B,Answer\n'],
  ['tooManyQuestions', TABLE + 'BR?,Mist,Rain,A\n'.repeat(1999)],
  ['tooManyQuestions', '1. BR?\nA) Mist *\nB) Rain\n'.repeat(2001)],
])('fails with %s', (failure, text) => {
  expect(parseQuizText(text, 'quiz.csv')).toEqual({ kind: 'failure', failure });
});
