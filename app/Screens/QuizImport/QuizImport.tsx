import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { QuizFormGuard } from '@Components/Learning/QuizFormGuard';
import { QuizTitleField } from '@Components/Learning/QuizTitleField';
import { Notice } from '@Components/Notice';
import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import type { ImportEntry } from '@Types/quiz';
import { quizTitleSchema } from '@Utils/Learning/Quiz/quizRules';

import { EntryCard } from './Components/EntryCard';
import { isEntryReady } from './entryStatus';

export function QuizImport({ route }: ScreenProps<'QuizImport'>): ReactNode {
  const { importedQuiz, quizId } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const { createQuiz, addQuestions } = useQuizActions();
  const [titleText, setTitleText] = useState(quiz?.title ?? importedQuiz.title);
  const [entries, setEntries] = useState(importedQuiz.entries);
  const [savedQuizId, setSavedQuizId] = useState<string | null>(null);

  const title = quizTitleSchema.safeParse(titleText).data;
  const questions = entries.filter(isEntryReady);
  const skippedCount = entries.length - questions.length;
  const isOverLimit = (quiz?.questions.length ?? 0) + questions.length > MAX_QUESTION_COUNT;

  function chooseAnswer(entry: ImportEntry, answerIndex: number): void {
    setEntries(entries.map((other) => (other === entry ? { ...entry, answerIndex } : other)));
  }

  function saveQuestions(): void {
    if (title === undefined) return;
    if (quiz) addQuestions(quiz.id, questions, 'file');
    setSavedQuizId(quiz?.id ?? createQuiz({ title, questions }, 'file'));
  }

  return (
    <ScreenFrame
      title={t('import.title')}
      footer={
        <Button
          label={t('import.add', { count: questions.length })}
          isDisabled={questions.length === 0 || isOverLimit || !title || savedQuizId !== null}
          onPress={saveQuestions}
        />
      }
    >
      <ScreenList
        hasFooter
        // Entries with a `problem` are sorted first, so that they are visible without scrolling.
        data={[
          ...entries.filter(({ problem }) => problem),
          ...entries.filter(({ problem }) => !problem),
        ]}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item }) => (
          <EntryCard entry={item} onChooseAnswer={(index) => chooseAnswer(item, index)} />
        )}
        ListHeaderComponent={
          <>
            {!quiz && (
              <QuizTitleField isInvalid={!title} value={titleText} onChangeText={setTitleText} />
            )}
            <Notice
              hue={skippedCount > 0 ? 'orange' : 'green'}
              icon={skippedCount > 0 ? 'alert-circle' : 'checkmark-circle'}
              message={`${t('import.ready', { count: questions.length })}\n${t('import.skipped', { count: skippedCount })}`}
            />
            {questions.length === 0 && <Notice hue="indigo" message={t('import.formatHint')} />}
            {isOverLimit && (
              <Notice
                isActionResult
                hue="red"
                message={t('quiz.full', { max: MAX_QUESTION_COUNT })}
              />
            )}
          </>
        }
      />
      <QuizFormGuard
        hasChanges={entries !== importedQuiz.entries || (!quiz && titleText !== importedQuiz.title)}
        isNewQuiz={!quiz}
        savedQuizId={savedQuizId}
      />
    </ScreenFrame>
  );
}
