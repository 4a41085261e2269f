import type { FakeServices } from '@Dev/fakes/createFakeServices';
import type { Quiz } from '@Types/quiz';

import { openFromMenu } from './interactions';
import { buildQuiz } from './quizFixtures';
import { readStoredQuizzes, seedQuizzes } from './quizStorage';
import { renderApp } from './renderApp';
import { createSeededServices } from './seededServices';

export async function openQuizLibrary(quizzes = [buildQuiz()]): Promise<FakeServices> {
  const services = createSeededServices([]);
  seedQuizzes(services.storage, quizzes);
  await renderApp(services);
  await openFromMenu('Quizzes');
  return services;
}

export function readQuizzes(services: FakeServices): Quiz[] {
  return readStoredQuizzes(services.storage);
}
