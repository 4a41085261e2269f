import { useTranslation } from 'react-i18next';

import { MAX_CHOICE_COUNT, MIN_CHOICE_COUNT } from '@Constants/learningLimits';
import { splitFirstQuestion } from '@Utils/Learning/Import/parseQuestionList';
import { parseQuestionText } from '@Utils/Learning/Import/parseQuestionText';
import { resolveAnswers } from '@Utils/Learning/Import/resolveAnswers';
import { NO_ANSWER } from '@Utils/Learning/Quiz/choices';
import { showToast } from '@Utils/toast';

import type { QuestionForm } from './useQuestionForm';

/** Returns a function that moves the options in the prompt to the choices, if it has any. */
export function useChoiceSplit({ values, changeValues }: QuestionForm): (() => void) | null {
  const { t } = useTranslation(['quizzes', 'common']);
  const { head, tail } = splitFirstQuestion(values.prompt);
  const [parsed] = resolveAnswers([parseQuestionText(head)]);
  const choiceCount = parsed?.choices.length ?? 0;
  if (!parsed || choiceCount < MIN_CHOICE_COUNT || choiceCount > MAX_CHOICE_COUNT) return null;

  return () => {
    const previousValues = { ...values };
    const unmatchedAnswer = parsed.answerIndex === NO_ANSWER ? parsed.answerText : '';
    changeValues({
      ...parsed,
      explanation: [values.explanation, unmatchedAnswer, parsed.explanation]
        .filter(Boolean)
        .join('\n'),
      remainingText: tail + values.remainingText,
    });
    if (!previousValues.choices.some(Boolean)) return;
    showToast(t('question.choicesReplaced'), {
      label: t('common:actions.undo'),
      onPress: () => changeValues(previousValues),
    });
  };
}
