import { importAnswers, importQuestions, importText } from '@Dev/testing/quizImport';

import { parseQuizText } from './parseQuizText';
import { readDrafts } from './tableDrafts';

const TABLE = 'Question,A,B,Answer\nWhat is BR?,Mist,Rain,A\nWhat is GR?,Snow,Hail,B\n';
const QUESTIONS = [
  { prompt: 'What is BR?', choices: ['Mist', 'Rain'], answerIndex: 0, problem: undefined },
  { prompt: 'What is GR?', choices: ['Snow', 'Hail'], answerIndex: 1, problem: undefined },
];

const parseEntries = (text) => importQuestions(text, 'quiz.csv');
const parseAnswers = (text) => importAnswers(text, 'quiz.csv');

describe('table', () => {
  it.each([
    ['commas', TABLE],
    ['CRLF', TABLE.replaceAll('\n', '\r\n')],
    ['tabs', TABLE.replaceAll(',', '\t')],
    ['spaces after commas', TABLE.replaceAll(',', ', ')],
    ['empty rows', TABLE.replaceAll('\n', '\n\n,,,\n')],
    ['semicolons and a title row', `Codes, part 1\n\n${TABLE.replaceAll(',', ';')}`],
    ['other header names', TABLE.replace(/.*/, 'PROMPT,option_1,Option 2,Correct Answer')],
    ['long choice names', TABLE.replace('A,B', 'Answer Choice A,Answer Option 2')],
    ['choices named from 0', TABLE.replace('A,B', 'options/0,options/1')],
    ['an unknown prompt name', TABLE.replace('Question', 'Stem')],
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
    ['BR?,,,A', 'tooFewChoices'],
    ['BR?,Mist,Rain,', 'missingAnswer'],
    ['BR?,Mist,Rain,C', 'unknownAnswer'],
    ['BR, in a METAR?,Mist,Rain,A', 'extraCells'],
    ['"BR?,Mist,Rain,A', 'unclosedQuote'],
    [`${'x'.repeat(4001)},Mist,Rain,A`, 'textTooLong'],
  ])('reports the number and problem of invalid row %#', (row, problem) => {
    const { entries } = importText(`${TABLE}\n${row}`, 'quiz.csv');

    expect(entries.filter((entry) => entry.problem)).toMatchObject([{ rowNumber: 5, problem }]);
  });

  it.each(['\t', '|'])('keeps a leading quotation mark with the delimiter %j', (delimiter) => {
    const text = TABLE.replace('What is BR?', '"BR" means?').replaceAll(',', delimiter);

    expect(parseEntries(text)).toMatchObject([{ prompt: '"BR" means?' }, QUESTIONS[1]]);
  });

  it('does not read a table with all choices in one column as flashcards', () => {
    const text = 'Question,Options,Answer\nBR?,Mist/Rain,A\nGR?,Snow/Hail,B';

    expect(parseAnswers(text)).toEqual(['tooFewChoices', 'tooFewChoices']);
  });

  it('keeps the rows above a row that resembles a header', () => {
    const text = 'What is BR?,Mist,Fog,Haze,Mist\nWhich letter means hPa?,A,Q,B,Q';

    expect(parseAnswers(text)).toEqual(['Mist', 'Q']);
  });

  it('reads rows with different numbers of choices and no header', () => {
    expect(parseAnswers('BR?,Mist,Fog,Haze,A\nGR?,Snow,Hail,B')).toEqual(['Mist', 'Hail']);
  });

  it('keeps the last choice of a row without an answer and a header', () => {
    expect(parseAnswers('BR?,Mist,Fog,Haze,A\nGR?,Snow,Hail,Rain,')).toEqual([
      'Mist',
      'missingAnswer',
    ]);
  });

  it('does not read letters as flashcard answers when no choice column is recognized', () => {
    expect(parseAnswers('Question,First,Second,Answer\nBR?,Mist,Fog,A')).toEqual(['tooFewChoices']);
  });

  it('prefers a column of letters to a column of numbers', () => {
    expect(parseAnswers('correct,question,a,b,correct_letter\n1,BR?,Fog,Mist,B')).toEqual(['Mist']);
  });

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
});

describe('flashcards', () => {
  it.each([
    ['tabs', 'BR\tMist\nGR\tHail\n'],
    ['commas', 'BR,Mist\nGR,Hail\n'],
    ['a space after each comma', 'BR, Mist\nGR, Hail\n'],
    ['dashes', 'BR - Mist\nGR - Hail\n'],
    ['semicolons between cards', 'BR,Mist;GR,Hail;'],
    ['a header with an unknown name', 'Acronym,Definition\nBR,Mist\nGR,Hail'],
    ['the definition before the term', 'Definition,Acronym\nMist,BR\nHail,GR'],
    ['Anki tags', '#separator:tab\n#html:false\n#tags column:3\nBR\tMist\tcodes\nGR\tHail\t'],
    [
      'Anki GUIDs and decks',
      '#separator:Semicolon\n#guid column:1\n#deck column:2\n"#k,|";Wx;BR;Mist\nb,|x;Wx;GR;Hail',
    ],
    ['Anki directives in any order', '#deck column:1\n#separator:tab\nWx\tBR\tMist\nWx\tGR\tHail'],
    ['Anki column names', '#separator:tab\n#columns:ID\tFront\tBack\n7\tBR\tMist\n8\tGR\tHail'],
    ['the Anki column Back first', '#separator:tab\n#columns:Back\tFront\nMist\tBR\nHail\tGR'],
    ['unknown Anki column names', '#separator:tab\n#columns:METAR\tEnglish\nBR\tMist\nGR\tHail'],
    ['a directive after #columns', '#columns:Front\tBack\n#separator:tab\nBR\tMist\nGR\tHail'],
    [
      'a fenced Anki file',
      'Deck:\n```text\n#separator:pipe\n#deck column:1\nWx|BR|Mist\nWx|GR|Hail\n```',
    ],
    ['Anki HTML', '#separator:tab\n#html:true\n<b>BR</b>\t<div>Mist&nbsp;</div>\nGR\t&#72;ail'],
  ])('reads %s', (_, text) => {
    expect(importQuestions(text, 'cards.txt')).toEqual([
      { prompt: 'BR', answer: 'Mist', explanation: '' },
      { prompt: 'GR', answer: 'Hail', explanation: '' },
    ]);
  });

  it.each([
    ['\t', 'cumulus\nmature\ndissipating'],
    ['\t', 'rough, milky\nbrittle, white\nthin, light\ncold, dry\nsmall, round'],
    ['\t', '- moist air\n- light wind'],
    [',', 'rough, milky, brittle ice'],
    [',', 'above 3,000 ft'],
    [' - ', 'rough, milky ice - at 3,000 ft'],
    [',', '"milky" ice'],
  ])('keeps an unquoted definition whole with the delimiter %j: %j', (delimiter, definition) => {
    const text = `BR${delimiter}Mist\nRime${delimiter}${definition}\nGR${delimiter}Hail`;

    expect(importAnswers(text, 'cards.txt')).toEqual(['Mist', definition, 'Hail']);
  });

  it.each([
    ['In a METAR, what is FU?,Smoke', 'In a METAR, what is FU?', 'Smoke'],
    ['18,000 ft,Class A floor', '18,000 ft', 'Class A floor'],
    ['Class A floor,18,000 ft', 'Class A floor', '18,000 ft'],
  ])('splits %j at the comma that is not punctuation', (row, prompt, answer) => {
    expect(importQuestions(`${row}\nGR,Hail`, 'cards.txt')[0]).toMatchObject({ prompt, answer });
  });

  it('treats a line whose only comma is punctuation as a line without a delimiter', () => {
    const { source } = parseQuizText('BR,Mist\nGR,Hail\nlarge, or small', 'cards.txt');

    expect(source.rows[2].cells).toEqual(['large, or small']);
  });

  it.each(['BR,Mist\nGR,Hail\nRime,rough,milky', 'BR, Mist\nGR, Hail\nRime, rough, milky'])(
    'reports the row of %j that can be split at two commas',
    (text) => {
      expect(importAnswers(text, 'cards.txt')).toEqual(['Mist', 'Hail', 'extraCells']);
    },
  );

  it.each([
    [
      'a dash in every definition',
      'BR, Mist - thin\nGR, Hail - big',
      ['Mist - thin', 'Hail - big'],
    ],
    [
      'dashes in a multi-line definition',
      'Codes\tBR - Mist\nGR - Hail\nRA - Rain\nFU\tSmoke',
      ['BR - Mist\nGR - Hail\nRA - Rain', 'Smoke'],
    ],
    ['a semicolon in every definition', 'BR,Mist; thin\nGR,Hail; big', ['Mist; thin', 'Hail; big']],
    ['numbers around a semicolon', 'BR;Mist\nGR;Hail\n850;150', ['Mist', 'Hail', '150']],
    [
      'a space after a quoted term',
      '"BR", Mist\nGR,"Ice\nballs"\nRA,Rain',
      ['Mist', 'Ice\nballs', 'Rain'],
    ],
    ['numbered terms', '1. BR\tMist\n2. GR\tHail', ['Mist', 'Hail']],
    [
      'a first term that is a header name',
      'Back\tTurn left\nVeer\tTurn right',
      ['Turn left', 'Turn right'],
    ],
    ['a topic before each question', 'Codes,BR?,Mist\nCodes,GR?,Hail', ['Mist', 'Hail']],
    ['choices in Anki fields', '#separator:tab\nGR?\tSnow\tHail\tRain\tB', ['Hail']],
  ])('reads the answers of a file with %s', (_, text, expectedAnswers) => {
    expect(importAnswers(text, 'cards.txt')).toEqual(expectedAnswers);
  });

  it.each([
    ['an Anki file', '#separator:comma\n#tags column:3'],
    ['a table with three named columns', 'Question,Answer,Notes'],
  ])('keeps numbers around a comma in separate cells in %s', (_, firstLines) => {
    expect(importAnswers(`${firstLines}\nHalf of 500,250,math`, 'cards.txt')).toEqual(['250']);
  });

  it('reads an Anki cloze note whose other fields are empty', () => {
    expect(importAnswers('#separator:tab\nGR is {{c1::hail}}\t', 'cards.txt')).toEqual(['hail']);
  });

  it('reads the deletion of an Anki cloze note as its answer', () => {
    const text = '#separator:tab\nGR is {{c1::hail::noun}}\tFrom French';

    expect(importQuestions(text, 'cards.txt')).toEqual([
      { prompt: 'GR is […]', answer: 'hail', explanation: 'From French' },
    ]);
  });

  it('adds the lines above the first delimiter to the first term if terms are multi-line', () => {
    const { source } = parseQuizText('BR?\nA. Mist\nB. Fog\tMist\nGR\tHail', 'cards.txt');

    expect(readDrafts({ ...source, multilineField: 'term' })).toMatchObject({
      drafts: [{ prompt: 'BR?\nA. Mist\nB. Fog', answerText: 'Mist' }, { prompt: 'GR' }],
      unusedLines: [],
    });
  });

  it('keeps a multi-line definition whole when the columns are swapped', () => {
    const { source } = parseQuizText('BR\tMist\nThin fog\nGR\tHail', 'cards.txt');

    const { drafts } = readDrafts({ ...source, roles: ['answer', 'prompt'] });

    expect(drafts[0]).toMatchObject({ prompt: 'Mist\nThin fog', answerText: 'BR' });
  });

  it.each([
    ['true', 'Low<br>&lt; 500 ft', 'Low\n< 500 ft'],
    ['true', '10<sup>3</sup> <img src="a.png">', '10^3 [image]'],
    ['true', 'vis <3 or ceiling >500', 'vis <3 or ceiling >500'],
    ['false', '<b> &amp;', '<b> &amp;'],
  ])('with #html:%s, reads %j as %j', (isHtml, field, expectedAnswer) => {
    const text = `#separator:tab\n#html:${isHtml}\nFront\t${field}`;

    expect(importAnswers(text, 'cards.txt')).toEqual([expectedAnswer]);
  });
});

it.each([
  ['emptyFile', ' \n'],
  ['emptyFile', 'Question,A,B,Answer\n'],
  ['tooManyQuestions', TABLE + 'BR?,Mist,Rain,A\n'.repeat(1999)],
  ['tooManyQuestions', '1. BR?\nA) Mist *\nB) Rain\n'.repeat(2001)],
  ['tooManyLines', '- Mist\n'.repeat(100_001)],
  ['lineTooLong', ','.repeat(100_001)],
  ['tooManyMarks', `a${'\u0301\u0316'.repeat(16)}`],
])('fails with %s', (failure, text) => {
  expect(parseQuizText(text, 'quiz.csv')).toEqual({ kind: 'failure', failure });
});
