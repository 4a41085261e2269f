import { useServices } from '@Contexts/ServicesContext';
import type { Session } from '@Contexts/session';
import { useSession } from '@Contexts/SessionContext';
import type { StorageService } from '@Services/StorageService';
import { migrateLegacyQuizzes } from '@Stores/Learning/legacyQuizzes';
import { createQuizLibrary, type QuizLibrary } from '@Stores/Learning/quizLibrary';

const librariesBySession = new WeakMap<Session, QuizLibrary>();

function openLibrary(session: Session, storage: StorageService): QuizLibrary {
  migrateLegacyQuizzes(storage);
  const library = createQuizLibrary(session.getStore);
  librariesBySession.set(session, library);
  return library;
}

/** The first call of a session runs the migration, which therefore does not delay start-up. */
export function useQuizLibrary(): QuizLibrary {
  const session = useSession();
  const { storage } = useServices();
  return librariesBySession.get(session) ?? openLibrary(session, storage);
}
