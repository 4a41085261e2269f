import { useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useRouteGuard } from '@Hooks/Navigation/useRouteGuard';
import type { PhotoSource } from '@Services/PhotoService';
import type { Services } from '@Services/Services';
import type { SourceKind } from '@Types/quiz';
import type { ImportedQuiz } from '@Types/quizImport';
import { pickQuizFile, type QuizFileResult } from '@Utils/Learning/Import/pickQuizFile';

export type TextSource = PhotoSource | 'file';

type PhotoResult =
  | { kind: 'text'; text: string }
  | { kind: 'photoFailure'; failure: 'denied' | 'noText' | 'unreadable' };

export interface TextSources {
  /** The source that is being read. */
  activeSource: TextSource | null;
  error: Extract<PhotoResult | QuizFileResult, { failure: string }> | null;
  readSource: (source: TextSource) => Promise<void>;
}

interface TextSourceHandlers {
  onText: (text: string, sourceKind: SourceKind) => void;
  onQuestions: (importedQuiz: ImportedQuiz) => void;
}

async function readPhoto(
  { photo, textRecognition }: Services,
  source: PhotoSource,
): Promise<PhotoResult | null> {
  try {
    const picked = await photo.pickPhoto(source);
    if (picked === 'canceled') return null;
    if (picked === 'denied') return { kind: 'photoFailure', failure: picked };

    const text = (
      await textRecognition.recognizeText(picked.uri).finally(picked.deleteCopy)
    ).trim();
    return text === '' ? { kind: 'photoFailure', failure: 'noText' } : { kind: 'text', text };
  } catch {
    return { kind: 'photoFailure', failure: 'unreadable' };
  }
}

export function useTextSources({ onText, onQuestions }: TextSourceHandlers): TextSources {
  const services = useServices();
  const createRouteGuard = useRouteGuard();
  const [activeSource, setActiveSource] = useState<TextSource | null>(null);
  const [error, setError] = useState<TextSources['error']>(null);

  async function readSource(source: TextSource): Promise<void> {
    setError(null);
    setActiveSource(source);
    const isSameRoute = createRouteGuard();
    const result = await (source === 'file'
      ? pickQuizFile(services.document)
      : readPhoto(services, source));
    setActiveSource(null);
    if (!isSameRoute()) return;

    if (result?.kind === 'text') onText(result.text, source === 'file' ? 'file' : 'photo');
    else if (result?.kind === 'questions') onQuestions(result);
    else setError(result);
  }

  return { activeSource, error, readSource };
}
