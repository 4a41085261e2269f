import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useRouteGuard } from '@Hooks/Navigation/useRouteGuard';
import { pickQuizFile, type QuizFileFailure } from '@Utils/Learning/Import/pickQuizFile';

interface LibraryImport {
  isReading: boolean;
  failure: QuizFileFailure | null;
  importFile: () => Promise<void>;
}

export function useLibraryImport(): LibraryImport {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const createRouteGuard = useRouteGuard();
  const services = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<QuizFileFailure | null>(null);

  async function importFile(): Promise<void> {
    setFailure(null);
    setIsReading(true);
    const isSameRoute = createRouteGuard();
    const result = await pickQuizFile(services.document);
    setIsReading(false);

    if (result?.kind === 'failure') setFailure(result.failure);
    if (!isSameRoute()) return;
    if (result?.kind === 'questions') navigation.navigate('QuizImport', { importedQuiz: result });
    if (result?.kind === 'text') {
      navigation.navigate('QuestionEditor', {
        newQuizTitle: result.title || t('library.new'),
        source: { text: result.text, kind: 'file' },
      });
    }
  }

  return { isReading, failure, importFile };
}
