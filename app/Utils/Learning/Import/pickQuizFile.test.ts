import { createFakeDocument } from '@Dev/fakes/fakeDocument';

import { pickQuizFile } from './pickQuizFile';

const LIST = '1. Where does water freeze?\nA) 0 °C\nB) 10 °C\nAnswer: A';

const createDocuments = (file) => Object.assign(createFakeDocument(), { file });

it.each([
  ['text with a byte-order mark', { name: 'quiz.TXT', content: `\ufeff${LIST}` }],
  ['the text layer of a PDF', { name: 'quiz.pdf', pdfResult: { text: LIST } }],
])('reads %s and deletes the copy', async (_, file) => {
  const documents = createDocuments(file);

  const result = await pickQuizFile(documents);

  expect(result.source.drafts).toMatchObject([{ choices: ['0 °C', '10 °C'], answerText: 'A' }]);
  expect(documents.temporaryCopyCount).toBe(0);
});

it.each([
  ['tooLarge', { name: 'quiz.txt', sizeBytes: 10 * 1024 * 1024 + 1 }],
  ['unsupportedType', { name: 'quiz.xlsx', content: 'PK' }],
  ['unsupportedEncoding', { name: 'quiz.txt', content: Buffer.from(LIST, 'latin1') }],
  ['unsupportedEncoding', { name: 'quiz.txt', content: Buffer.from('Notes', 'utf16le') }],
  ['noTextLayer', { name: 'scan.pdf', pdfResult: { text: '\n' } }],
  ['passwordProtected', { name: 'quiz.pdf', pdfResult: { failure: 'passwordProtected' } }],
])('fails with %s and leaves no copy', async (failure, file) => {
  const documents = createDocuments(file);

  expect(await pickQuizFile(documents)).toEqual({ kind: 'failure', failure });
  expect(documents.temporaryCopyCount).toBe(0);
});

it('reports a picker error as unreadable', async () => {
  const documents = { pickDocument: () => Promise.reject(new Error('Provider is offline')) };

  expect(await pickQuizFile(documents)).toEqual({ kind: 'failure', failure: 'unreadable' });
});
