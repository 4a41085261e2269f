import { useTranslation } from 'react-i18next';

import { MAX_CHOICE_COUNT } from '@Constants/learningLimits';
import type { QuestionForm } from '@Hooks/Learning/useQuestionForm';
import { parseQuestionList } from '@Utils/Learning/Import/parseQuestionList';
import { detectAnswerFormat, resolveAnswer } from '@Utils/Learning/Import/resolveAnswers';
import { NO_ANSWER } from '@Utils/Learning/Quiz/choices';
import { isFlashcard } from '@Utils/Learning/Quiz/questions';
import { showToast } from '@Utils/toast';

const joinTexts = (texts: string[]): string => texts.filter(Boolean).join('\n');

/** Returns a function that moves the options in the prompt to the choices, if it has any. */
export function useChoiceSplit({ values, changeValues }: QuestionForm): (() => void) | null {
  const { t } = useTranslation(['quizzes', 'common']);
  const { drafts, unusedLines } = parseQuestionList(values.prompt);
  const [draft] = drafts;
  if (!draft) return null;
  const { question } = resolveAnswer(draft, detectAnswerFormat([draft]).format);
  if (isFlashcard(question) || question.choices.length > MAX_CHOICE_COUNT) return null;

  return () => {
    const previousValues = { ...values };
    const lines = values.prompt.split('\n');
    const laterRowNumbers = [...drafts, ...unusedLines]
      .map(({ rowNumber }) => rowNumber)
      .filter((rowNumber) => rowNumber > draft.rowNumber);
    const laterText = lines.slice(Math.min(...laterRowNumbers) - 1).join('\n');
    const unmatchedAnswer = question.answerIndex === NO_ANSWER ? draft.answerText : '';
    changeValues({
      ...question,
      kind: 'choices',
      prompt: joinTexts([...lines.slice(0, draft.rowNumber - 1), question.prompt]),
      explanation: joinTexts([values.explanation, unmatchedAnswer, question.explanation]),
      remainingText: laterText + values.remainingText,
    });
    if (!previousValues.choices.some(Boolean)) return;
    showToast(t('question.choicesReplaced'), {
      label: t('common:actions.undo'),
      onPress: () => changeValues(previousValues),
    });
  };
}
