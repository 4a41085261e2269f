import diagrams from './diagrams.json';
import glossary from './glossary.json';
import quizzes from './quizzes.json';
import referencePages from './referencePages.json';
import screens from './screens.json';
import theoryPages from './theoryPages.json';

export const guide = {
  ...screens,
  diagrams,
  glossary,
  pages: { ...theoryPages, ...referencePages },
  quizzes,
};
