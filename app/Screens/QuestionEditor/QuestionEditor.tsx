import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@Components/Button';
import { DiscardGuard } from '@Components/DiscardGuard';
import { IconButton } from '@Components/IconButton';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { useQuiz, useQuizActions } from '@Hooks/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import { exceedsLength, truncateText } from '@Utils/Quiz/text';
import { showToast } from '@Utils/toast';

import { AttachmentRow } from './Components/AttachmentRow';
import { ChoiceFields } from './Components/ChoiceFields';
import { QuestionTextField } from './Components/QuestionTextField';
import { useChoiceSplit } from './hooks/useChoiceSplit';
import { useQuestionForm } from './hooks/useQuestionForm';
import { useTextSources } from './hooks/useTextSources';

const fitPrompt = (text: string): string => truncateText(text, MAX_QUESTION_TEXT_LENGTH);

export function QuestionEditor({ navigation, route }: ScreenProps<'QuestionEditor'>): ReactNode {
  const { quizId, questionId, fileText } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const question = quiz?.questions.find(({ id }) => id === questionId);
  const { addQuestions, replaceQuestion, deleteQuestion } = useQuizActions();
  const [isFinished, setIsFinished] = useState(false);
  const [sourceText, setSourceText] = useState(fileText ?? '');
  const form = useQuestionForm(
    fileText ? { prompt: fitPrompt(fileText), sourceKind: 'file' } : question,
  );
  const splitChoices = useChoiceSplit(form);
  const hasChanges = form.isDirty || fileText !== undefined;

  const textSources = useTextSources({
    onText: (text, sourceKind) => {
      const prompt = `${form.getValues('prompt')}\n${fitPrompt(text)}`.trim();
      form.changeValues({ prompt, sourceKind });
      setSourceText(text);
    },
    onQuestions: (importedQuiz) => {
      // A form with input stays open beneath the review.
      if (hasChanges) navigation.navigate('QuizImport', { quizId, importedQuiz });
      else navigation.replace('QuizImport', { quizId, importedQuiz });
    },
  });

  function saveAndClose(): void {
    Keyboard.dismiss();
    void form.handleSubmit(
      (values) => {
        if (question) replaceQuestion(quizId, { ...question, ...values });
        else addQuestions(quizId, [values], values.sourceKind);
        setIsFinished(true);
      },
      // The invalid field can be off the screen.
      () => showToast(t('question.invalid')),
    )();
  }

  function deleteAndClose(): void {
    if (quiz && question) deleteQuestion(quiz, question);
    setIsFinished(true);
  }

  return (
    <Screen
      title={t(questionId ? 'question.edit' : 'question.new')}

      headerActions={
        question && (
          <IconButton icon="trash-outline" label={t('question.delete')} onPress={deleteAndClose} />
        )
      }
      footer={<Button label={t('question.save')} isDisabled={isFinished} onPress={saveAndClose} />}
    >
      <AttachmentRow {...textSources} />
      <QuestionTextField form={form} name="prompt" />
      {exceedsLength(sourceText, MAX_QUESTION_TEXT_LENGTH) && (
        <Notice message={t('sources.truncated', { max: MAX_QUESTION_TEXT_LENGTH })} />
      )}
      {splitChoices && (
        <Button
          variant="secondary"
          icon="list"
          label={t('question.split')}
          onPress={splitChoices}
        />
      )}
      <ChoiceFields form={form} />
      <QuestionTextField form={form} name="explanation" />
      {form.values.prompt.trim() !== '' && <QuestionHelp question={form.values} />}
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
