import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { FILE_LIMITS } from '@Constants/learningLimits';
import { pickQuizFile } from '@Utils/Learning/Import/pickQuizFile';

import { createNativeDocument } from './nativeDocument';

const CSV_TEXT = 'Question,A,B,Answer\nWhat does BR mean?,Mist,Broken,A';

const pick = jest.fn();
const extractText = jest.fn();

async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const copy = new File(Paths.cache, 'copy', fileName);
  copy.create({ intermediates: true });
  copy.writeSync(new File(uri).bytesSync());
  return [{ status: 'success', localUri: copy.uri }];
}

function stubPickedFile(name, text, size = text.length) {
  const file = new File(Paths.document, name);
  file.writeSync(text);
  pick.mockResolvedValue([{ uri: file.uri, name, size, type: 'application/octet-stream' }]);
  return file;
}

const createNativeError = (code) => Object.assign(new Error(code), { code });
const importFile = () => pickQuizFile(createNativeDocument());

beforeAll(() => {
  NativeModules.RNDocumentPicker = { pick, keepLocalCopy };
  globalThis.expo.modules.PdfExtractor = {
    extractText,
    getPageCount: async () => 1,
    isPasswordProtected: async () => false,
  };
});

it('reads the rows of a CSV file', async () => {
  stubPickedFile('codes.csv', CSV_TEXT);

  expect(await importFile()).toMatchObject({
    kind: 'questions',
    source: { rows: [{}, { cells: ['What does BR mean?', 'Mist', 'Broken', 'A'] }] },
  });
});

it('deletes its copy after the import', async () => {
  stubPickedFile('codes.csv', CSV_TEXT);

  await importFile();

  expect(Paths.cache.list()).toEqual([]);
});

it('reads a PDF through a path without percent escapes', async () => {
  stubPickedFile('Météo notes.pdf', '%PDF');
  extractText.mockResolvedValue('Fog forms on clear nights.');

  expect(await importFile()).toMatchObject({ kind: 'text', text: 'Fog forms on clear nights.' });
  expect(extractText.mock.lastCall[0]).toMatch(/^[\w:/]+$/);
});

it('reports a protected PDF', async () => {
  stubPickedFile('notes.pdf', '%PDF');
  extractText.mockRejectedValue(createNativeError('PASSWORD_REQUIRED'));

  expect(await importFile()).toEqual({ kind: 'failure', failure: 'passwordProtected' });
});

it('returns null when the picker is canceled', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await importFile()).toBeNull();
});

it('deletes an oversized file only on iOS, where it is a copy', async () => {
  const file = stubPickedFile('codes.csv', CSV_TEXT, FILE_LIMITS.byteCount + 1);

  expect(await importFile()).toEqual({ kind: 'failure', failure: 'tooLarge' });
  expect(file.exists).toBe(Platform.OS === 'android');
});

it('rejects an oversized file whose provider reports no size', async () => {
  stubPickedFile('codes.csv', CSV_TEXT, null);

  expect(await createNativeDocument().pickDocument(CSV_TEXT.length - 1)).toBe('tooLarge');
  expect(Paths.cache.list()).toEqual([]);
});
