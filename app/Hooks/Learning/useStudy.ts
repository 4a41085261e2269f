import { useNow } from '@Contexts/NowContext';
import { useSession } from '@Contexts/SessionContext';
import { useStoreState } from '@Contexts/useStore';
import { defineProgressStore, defineRoundStore } from '@Stores/Learning/quizStores';
import type { QuizIndexEntry, RunPosition } from '@Types/quiz';
import { countStatuses, scheduleReview, type StudyCounts } from '@Utils/Learning/Quiz/schedule';
import { getDeviceTimeZone, getLocalDate } from '@Utils/timeZones';

/** Returns the device's date as YYYY-MM-DD. */
export function useToday(): string {
  return getLocalDate(useNow(), getDeviceTimeZone());
}

/** Reads no question. */
export function useStudyCounts({ id, questionCount }: QuizIndexEntry): StudyCounts {
  const records = useStoreState(defineProgressStore(id), (state) => state.records);
  return countStatuses(records, questionCount, useToday());
}

/** Returns where the quiz's unfinished round resumes, or null if it has none. */
export function useRoundPosition(quizId: string): RunPosition | null {
  const items = useStoreState(defineRoundStore(quizId), (state) => state.items);
  const nextIndex = items.findIndex(({ attempt }) => !attempt);
  return nextIndex < 0 ? null : { number: nextIndex + 1, questionCount: items.length };
}

type AnswerRecorder = (quizId: string, questionId: string, isCorrect: boolean) => void;

/** Returns a function that reschedules a question. It writes only the quiz's progress store. */
export function useAnswerRecorder(): AnswerRecorder {
  const { getStore } = useSession();
  const today = useToday();
  return (quizId, questionId, isCorrect) => {
    getStore(defineProgressStore(quizId)).setState(({ records }) => {
      const previous = records.find(({ id }) => id === questionId);
      const record = { id: questionId, ...scheduleReview(previous, isCorrect, today) };
      return { records: [...records.filter((other) => other !== previous), record] };
    });
  };
}
