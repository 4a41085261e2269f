import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { Screen } from '@Components/Layout/Screen';
import { QuestionFields } from '@Components/Learning/QuestionFields';
import { QuizFormGuard } from '@Components/Learning/QuizFormGuard';
import { Notice } from '@Components/Notice';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { useErrorScroll } from '@Hooks/Learning/useErrorScroll';
import { useQuestionForm } from '@Hooks/Learning/useQuestionForm';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import type { QuestionContent } from '@Types/quiz';
import { getQuestionKind } from '@Utils/Learning/Quiz/questions';
import { splitAtLength } from '@Utils/text';

import { AttachmentRow } from './Components/AttachmentRow';
import { useChoiceSplit } from './hooks/useChoiceSplit';
import { useTextSources } from './hooks/useTextSources';

function fitPrompt(text: string): { prompt: string; remainingText: string } {
  const { head, tail } = splitAtLength(text.trim(), MAX_QUESTION_TEXT_LENGTH);
  return { prompt: head, remainingText: tail };
}

export function QuestionEditor({ navigation, route }: ScreenProps<'QuestionEditor'>): ReactNode {
  const { quizId, newQuizTitle = '', questionId, source } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const question = quiz?.questions.find(({ id }) => id === questionId);
  const { createQuiz, addQuestions, replaceQuestion, deleteQuestion } = useQuizActions();
  const [savedQuizId, setSavedQuizId] = useState<string | null>(null);
  const form = useQuestionForm(
    source
      ? { ...fitPrompt(source.text), sourceKind: source.kind }
      : { ...question, kind: getQuestionKind(question ?? quiz?.questions.at(-1)) },
  );
  const splitChoices = useChoiceSplit(form);
  const { scrollRef, recordLayout, scrollToError } = useErrorScroll();
  const hasChanges = form.isDirty || source !== undefined;
  const { remainingText, sourceKind } = form.values;
  const hasRemainingText = remainingText !== '';

  useEffect(() => {
    if (savedQuizId && remainingText !== '') {
      navigation.replace('QuestionEditor', {
        quizId: savedQuizId,
        source: { text: remainingText, kind: sourceKind },
      });
    }
  }, [navigation, remainingText, savedQuizId, sourceKind]);

  const textSources = useTextSources({
    onText: (text, kind) => {
      const fitted = fitPrompt(`${form.getValues('prompt')}\n${text}`);
      form.changeValues({
        prompt: fitted.prompt,
        remainingText: form.getValues('remainingText') + fitted.remainingText,
        sourceKind: kind,
      });
    },
    onQuestions: (importedQuiz) => {
      // A form with unsaved input stays in the stack below `QuizImport`.
      if (hasChanges) navigation.navigate('QuizImport', { quizId, importedQuiz });
      else navigation.replace('QuizImport', { quizId, importedQuiz });
    },
  });

  function saveQuestion(content: QuestionContent): void {
    if (quizId && question) replaceQuestion(quizId, { ...content, id: question.id, sourceKind });
    else if (quizId) addQuestions(quizId, [content], sourceKind);
    setSavedQuizId(quizId ?? createQuiz({ title: newQuizTitle, questions: [content] }, sourceKind));
  }

  function saveAndClose(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveQuestion, scrollToError)();
  }

  function deleteAndClose(): void {
    if (!quiz || !question) return;
    deleteQuestion(quiz, question);
    setSavedQuizId(quiz.id);
  }

  return (
    <Screen
      title={t(questionId ? 'question.edit' : 'question.new')}
      scrollRef={scrollRef}
      headerActions={
        question && (
          <IconButton icon="trash-outline" label={t('question.delete')} onPress={deleteAndClose} />
        )
      }
      footer={
        <Button
          label={t(hasRemainingText ? 'question.saveAndContinue' : 'question.save')}
          isDisabled={savedQuizId !== null}
          onPress={saveAndClose}
        />
      }
    >
      <AttachmentRow {...textSources} />
      <QuestionFields form={form} recordLayout={recordLayout}>
        {hasRemainingText && <Notice hue="indigo" message={t('sources.remainingText')} />}
        {splitChoices && (
          <Button
            variant="secondary"
            icon="list"
            label={t('question.split')}
            onPress={splitChoices}
          />
        )}
      </QuestionFields>
      <QuizFormGuard
        hasChanges={hasChanges && !savedQuizId}
        isNewQuiz={!quizId}
        savedQuizId={hasRemainingText ? null : savedQuizId}
      />
    </Screen>
  );
}
