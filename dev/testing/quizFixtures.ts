import type { Question, Quiz } from '@Types/quiz';

export const CEILING_QUESTION: Question = {
  id: 'ceiling',
  prompt: 'Which layer is a ceiling?',
  choices: ['FEW010', 'SCT020', 'BKN030'],
  answerIndex: 2,
  explanation: 'Broken and overcast layers count.',
  sourceKind: 'text',
};

export const MIST_QUESTION: Question = {
  id: 'mist',
  prompt: 'What does BR mean?',
  choices: ['Mist', 'Breezy'],
  answerIndex: 0,
  explanation: '',
  sourceKind: 'photo',
};

export function buildQuiz(overrides: Partial<Quiz> = {}): Quiz {
  return {
    id: 'codes',
    title: 'Report codes',
    createdAt: '2027-05-01T12:00:00.000Z',
    questions: [CEILING_QUESTION, MIST_QUESTION],
    lastScore: null,
    ...overrides,
  };
}

export function buildQuestions(count: number): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    ...CEILING_QUESTION,
    id: String(index),
    prompt: `Which layer is the ceiling in report ${index + 1}?`,
  }));
}
