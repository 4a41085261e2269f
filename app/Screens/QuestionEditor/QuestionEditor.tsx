import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { Screen } from '@Components/Layout/Screen';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { Notice } from '@Components/Notice';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import { splitAtLength } from '@Utils/text';

import { AttachmentRow } from './Components/AttachmentRow';
import { ChoiceFields } from './Components/ChoiceFields';
import { QuestionTextField } from './Components/QuestionTextField';
import { useChoiceSplit } from './hooks/useChoiceSplit';
import { useErrorScroll } from './hooks/useErrorScroll';
import { useQuestionForm } from './hooks/useQuestionForm';
import { useTextSources } from './hooks/useTextSources';

function fitPrompt(text: string): { prompt: string; remainingText: string } {
  const { head, tail } = splitAtLength(text.trim(), MAX_QUESTION_TEXT_LENGTH);
  return { prompt: head, remainingText: tail };
}

export function QuestionEditor({ navigation, route }: ScreenProps<'QuestionEditor'>): ReactNode {
  const { quizId, questionId, source } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const question = quiz?.questions.find(({ id }) => id === questionId);
  const { addQuestions, replaceQuestion, deleteQuestion } = useQuizActions();
  const [isFinished, setIsFinished] = useState(false);
  const form = useQuestionForm(
    source ? { ...fitPrompt(source.text), sourceKind: source.kind } : question,
  );
  const splitChoices = useChoiceSplit(form);
  const { scrollRef, recordLayout, scrollToError } = useErrorScroll();
  const hasChanges = form.isDirty || source !== undefined;
  const { remainingText, sourceKind } = form.values;
  const hasRemainingText = remainingText !== '';

  useEffect(() => {
    if (isFinished && remainingText !== '') {
      navigation.replace('QuestionEditor', {
        quizId,
        source: { text: remainingText, kind: sourceKind },
      });
    }
  }, [isFinished, navigation, quizId, remainingText, sourceKind]);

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

  function saveAndClose(): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => {
      if (question) replaceQuestion(quizId, { ...question, ...values });
      else addQuestions(quizId, [values], values.sourceKind);
      setIsFinished(true);
    }, scrollToError)();
  }

  function deleteAndClose(): void {
    if (quiz && question) deleteQuestion(quiz, question);
    setIsFinished(true);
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
          isDisabled={isFinished}
          onPress={saveAndClose}
        />
      }
    >
      <AttachmentRow {...textSources} />
      <View onLayout={(event) => recordLayout('prompt', event)}>
        <QuestionTextField form={form} name="prompt" />
      </View>
      {hasRemainingText && <Notice hue="indigo" message={t('sources.remainingText')} />}
      {splitChoices && (
        <Button
          variant="secondary"
          icon="list"
          label={t('question.split')}
          onPress={splitChoices}
        />
      )}
      <View onLayout={(event) => recordLayout('choices', event)}>
        <ChoiceFields form={form} />
      </View>
      <View onLayout={(event) => recordLayout('explanation', event)}>
        <QuestionTextField form={form} name="explanation" />
      </View>
      {form.values.prompt.trim() !== '' && <QuestionHelp question={form.values} />}
      <DiscardGuard
        hasChanges={hasChanges && !isFinished}
        isFinished={isFinished && !hasRemainingText}
      />
    </Screen>
  );
}
