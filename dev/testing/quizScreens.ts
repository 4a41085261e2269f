import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { Guide } from '@Screens/Guide/Guide';
import { QuestionEditor } from '@Screens/QuestionEditor/QuestionEditor';
import { QuizEditor } from '@Screens/QuizEditor/QuizEditor';
import { QuizImport } from '@Screens/QuizImport/QuizImport';
import { QuizImportEditor } from '@Screens/QuizImportEditor/QuizImportEditor';
import { QuizRun } from '@Screens/QuizRun/QuizRun';
import { QuizTitleEditor } from '@Screens/QuizTitleEditor/QuizTitleEditor';
import { Quizzes } from '@Screens/Quizzes/Quizzes';
import type { Quiz } from '@Types/quiz';

import { buildQuiz } from './quizFixtures';
import { readStoredQuizzes, seedQuizzes } from './quizStorage';
import { renderScreen } from './renderScreen';
import { createSeededServices } from './seededServices';

export async function openQuizLibrary(quizzes = [buildQuiz()]): Promise<FakeServices> {
  const services = createSeededServices([]);
  seedQuizzes(services.storage, quizzes);
  return renderScreen(
    {
      Quizzes,
      QuizEditor,
      QuizTitleEditor,
      QuestionEditor,
      QuizImport,
      QuizImportEditor,
      QuizRun,
      Guide,
    },
    { services },
  );
}

export function readQuizzes(services: FakeServices): Quiz[] {
  return readStoredQuizzes(services.storage);
}
