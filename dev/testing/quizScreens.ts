import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { quizzesStore } from '@Stores/quizzesStore';
import type { Quiz } from '@Types/quiz';

import { buildQuiz } from './quizFixtures';
import { createSeededServices, openFromMenu, readStore, renderApp, seedStore } from './renderApp';

export async function openQuizLibrary(quizzes = [buildQuiz()]): Promise<FakeServices> {
  const services = createSeededServices([]);
  seedStore(services, quizzesStore, { quizzes });
  await renderApp(services);
  await openFromMenu('Quizzes');
  return services;
}

export function readQuizzes(services: FakeServices): Quiz[] {
  return readStore(services, quizzesStore).quizzes;
}
