import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { quizzesStore } from '@Stores/quizzesStore';
import type { Quiz } from '@Types/quiz';

import { openFromMenu } from './interactions';
import { buildQuiz } from './quizFixtures';
import { renderApp } from './renderApp';
import { createSeededServices, readStore, seedStore } from './seededServices';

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
