import type { Hue } from '@Constants/colors';
import type { Attempt, QuizScore } from '@Types/quiz';

const HIGH_SCORE_PCT = 80;

export function computeScore(attempts: Attempt[]): QuizScore {
  const correctCount = attempts.filter(({ isCorrect }) => isCorrect).length;
  return { correctCount, questionCount: attempts.length };
}

/** Rounds down, so that only a run without mistakes shows 100%. */
export function computeScorePct({ correctCount, questionCount }: QuizScore): number {
  return Math.floor((100 * correctCount) / questionCount);
}

export function rateScore(score: QuizScore): { rating: 'perfect' | 'high' | 'low'; hue: Hue } {
  const scorePct = computeScorePct(score);
  if (scorePct < HIGH_SCORE_PCT) return { rating: 'low', hue: 'orange' };
  return { rating: scorePct === 100 ? 'perfect' : 'high', hue: 'green' };
}
