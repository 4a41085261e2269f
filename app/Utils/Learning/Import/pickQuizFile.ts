import { FILE_LIMITS } from '@Constants/learningLimits';
import type { DocumentService, PickedDocument } from '@Services/DocumentService';

import { type ParsedQuizText, parseQuizText } from './parseQuizText';

const TEXT_NAME_PATTERN = /^[^.]*$|\.(?:txt|text|md|markdown|csv|tsv)$/i;

type TextFailure = 'tooLarge' | 'unsupportedType' | 'unsupportedEncoding' | 'unreadable';
type ReadFailure = { failure: TextFailure | 'passwordProtected' | 'noTextLayer' };

export type QuizFileResult = ParsedQuizText | ({ kind: 'failure' } & ReadFailure);
export type QuizFileFailure = Extract<QuizFileResult, { kind: 'failure' }>['failure'];

async function readText(file: PickedDocument): Promise<{ text: string } | ReadFailure> {
  if (file.name.toLowerCase().endsWith('.pdf')) {
    const result = await file.extractPdfText();
    return 'text' in result && result.text.trim() === '' ? { failure: 'noTextLayer' } : result;
  }
  if (!TEXT_NAME_PATTERN.test(file.name)) return { failure: 'unsupportedType' };

  const bytes = await file.readBytes();
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // NUL is valid UTF-8, but only binary files and UTF-16 text contain it.
    return text.includes('\0') ? { failure: 'unsupportedEncoding' } : { text };
  } catch {
    return { failure: 'unsupportedEncoding' };
  }
}

/** Returns null when the user cancels the picker. Never rejects. */
export async function pickQuizFile(documents: DocumentService): Promise<QuizFileResult | null> {
  try {
    const file = await documents.pickDocument(FILE_LIMITS.byteCount);
    if (file === 'canceled') return null;
    if (file === 'tooLarge') return { kind: 'failure', failure: file };

    const result = await readText(file).finally(file.deleteCopy);
    if ('failure' in result) return { kind: 'failure', ...result };
    return parseQuizText(result.text, file.name);
  } catch {
    return { kind: 'failure', failure: 'unreadable' };
  }
}
