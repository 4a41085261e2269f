import type { ChoiceQuestion, Question, Quiz } from '@Types/quiz';

export const CEILING_QUESTION: Question & ChoiceQuestion = {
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

export const LAPSE_RATE_FLASHCARD: Question = {
  id: 'lapseRate',
  prompt: 'Lapse rate',
  answer: 'How fast air cools with height: about 2 °C per 1,000 ft in the standard atmosphere.',
  explanation: '',
  sourceKind: 'text',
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

export function buildQuestions(count: number): (Question & ChoiceQuestion)[] {
  return Array.from({ length: count }, (_, index) => ({
    ...CEILING_QUESTION,
    id: String(index),
    prompt: `Which layer is the ceiling in report ${index + 1}?`,
  }));
}
