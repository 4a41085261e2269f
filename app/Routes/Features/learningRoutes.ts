import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { AskAi } from '@Screens/AskAi/AskAi';
import { Guide } from '@Screens/Guide/Guide';
import { GuidePage } from '@Screens/GuidePage/GuidePage';
import { QuestionEditor } from '@Screens/QuestionEditor/QuestionEditor';
import { QuizEditor } from '@Screens/QuizEditor/QuizEditor';
import { QuizImport } from '@Screens/QuizImport/QuizImport';
import { QuizRun } from '@Screens/QuizRun/QuizRun';
import { QuizTitleEditor } from '@Screens/QuizTitleEditor/QuizTitleEditor';
import { Quizzes } from '@Screens/Quizzes/Quizzes';
import type { GuideLookup, GuidePageId } from '@Types/guide';
import type { ImportedQuiz, QuizContent, SourceKind } from '@Types/quiz';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AskAi: { text: string };
      Guide: { lookup: GuideLookup } | undefined;
      GuidePage: { pageId: GuidePageId };
      QuestionEditor: {
        quizId: string;
        questionId?: string;
        source?: { text: string; kind: SourceKind };
      };
      QuizEditor: { quizId: string };
      /** Without `quizId`, the questions become a new quiz. */
      QuizImport: { importedQuiz: ImportedQuiz; quizId?: string };
      QuizRun:
        { quizId: string; unsavedQuiz?: never } | { quizId?: never; unsavedQuiz: QuizContent };
      /** Without `quizId`, creates a quiz. */
      QuizTitleEditor: { quizId: string } | undefined;
      Quizzes: undefined;
    }
  }
}

export const learningRoutes: FeatureRoutes = {
  screens: {
    AskAi,
    Guide,
    GuidePage,
    QuestionEditor,
    QuizEditor,
    QuizImport,
    QuizRun,
    QuizTitleEditor,
    Quizzes,
  },
  destinations: [
    {
      name: 'Quizzes',
      icon: 'school',
      inactiveIcon: 'school-outline',
      hue: 'purple',
      getTitle: () => i18n.t('quizzes:title'),
      // Not a count, which would parse every stored quiz when the menu opens.
      useSubtitle: () => useTranslation('quizzes').t('subtitle'),
    },
    {
      name: 'Guide',
      icon: 'book',
      inactiveIcon: 'book-outline',
      hue: 'indigo',
      getTitle: () => i18n.t('guide:title'),
      useSubtitle: () => useTranslation('guide').t('subtitle'),
    },
  ],
};
