import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { QuizFormGuard } from '@Components/Learning/QuizFormGuard';
import { QuizTitleField } from '@Components/Learning/QuizTitleField';
import { Notice } from '@Components/Notice';
import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import type { ImportCorrections, ImportEntry, SourceLine } from '@Types/quizImport';
import { listValidationErrors, quizTitleSchema } from '@Utils/Learning/Quiz/quizRules';

import { AnswerFormatSection } from './Components/AnswerFormatSection';
import { ColumnsSection } from './Components/ColumnsSection';
import { EntryCard } from './Components/EntryCard';
import { ImportSummary } from './Components/ImportSummary';
import { MultilineSection } from './Components/MultilineSection';
import { UnusedLineCard } from './Components/UnusedLineCard';
import { isUnresolved, useImportReview } from './hooks/useImportReview';

const LIST_NAMES = ['questions', 'unusedLines'] as const;

/** A long file would otherwise hide its problems. */
function sortProblemsFirst(entries: ImportEntry[]): ImportEntry[] {
  return [
    ...entries.filter(({ problem }) => problem),
    ...entries.filter(({ problem }) => !problem),
  ];
}

function applyCorrection(entry: ImportEntry, corrections?: ImportCorrections): ImportEntry {
  const question = corrections?.[entry.rowNumber];
  return question
    ? { ...entry, question, problem: listValidationErrors(question)[0]?.problem }
    : entry;
}

export function QuizImport({ navigation, route }: ScreenProps<'QuizImport'>): ReactNode {
  const { importedQuiz, quizId, corrections } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const { createQuiz, addQuestions } = useQuizActions();
  const review = useImportReview(importedQuiz.source);
  const initialTitle = quiz?.title ?? importedQuiz.title;
  const [titleText, setTitleText] = useState(initialTitle);
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('questions');
  const [savedQuizId, setSavedQuizId] = useState<string | null>(null);

  const title = quiz?.title ?? quizTitleSchema.safeParse(titleText).data;
  const questions = review.entries
    .map((entry) => applyCorrection(entry, corrections))
    .flatMap(({ question, problem }) => (problem ? [] : [question]));
  const isOverLimit = (quiz?.questions.length ?? 0) + questions.length > MAX_QUESTION_COUNT;
  const isBlocked = review.isUndecided && questions.length === 0;
  const lists = { questions: sortProblemsFirst(review.entries), unusedLines: review.unusedLines };

  function saveQuestions(): void {
    if (title === undefined) return;
    if (quiz) addQuestions(quiz.id, questions, 'file');
    setSavedQuizId(quiz?.id ?? createQuiz({ title, questions }, 'file'));
  }

  function renderItem({ item }: { item: ImportEntry | SourceLine }): ReactElement {
    const { rowNumber } = item;
    const location = t(review.table ? 'import.row' : 'import.line', { rowNumber });
    if ('text' in item) return <UnusedLineCard location={location} text={item.text} />;
    const entry = applyCorrection(item, corrections);
    return (
      <EntryCard
        location={location}
        entry={entry}
        isCorrected={entry !== item}
        isPending={review.isUndecided && isUnresolved(entry)}
        onCorrect={(question) =>
          navigation.setParams({ corrections: { ...corrections, [rowNumber]: question } })
        }
        onEdit={(question) =>
          navigation.navigate('QuizImportEditor', { rowNumber, question, corrections })
        }
      />
    );
  }

  return (
    <ScreenFrame
      title={t('import.title')}
      footer={
        <Button
          label={isBlocked ? t('import.undecided') : t('import.add', { count: questions.length })}
          isDisabled={questions.length === 0 || isOverLimit || !title || savedQuizId !== null}
          onPress={saveQuestions}
        />
      }
    >
      <ScreenList<ImportEntry | SourceLine>
        hasFooter
        data={lists[listName]}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {!isBlocked && <ImportSummary review={review} readyCount={questions.length} />}
            {isOverLimit && (
              <Notice
                isActionResult
                hue="red"
                message={t('quiz.full', { max: MAX_QUESTION_COUNT })}
              />
            )}
            <MultilineSection review={review} />
            <AnswerFormatSection review={review} />
            {review.table && (
              <ColumnsSection
                table={review.table}
                columns={review.columns}
                isUnreadable={questions.length === 0 && !isBlocked}
                onChange={review.changeTable}
              />
            )}
            {!quiz && (
              <QuizTitleField isInvalid={!title} value={titleText} onChangeText={setTitleText} />
            )}
            {review.unusedLines.length > 0 && (
              <SegmentedControl
                label={t('import.show')}
                options={LIST_NAMES}
                value={listName}
                getOptionLabel={(name) => t(`import.lists.${name}`)}
                onChange={setListName}
              />
            )}
          </>
        }
      />
      <QuizFormGuard
        hasChanges={review.hasChanges || corrections !== undefined || titleText !== initialTitle}
        isNewQuiz={!quiz}
        savedQuizId={savedQuizId}
      />
    </ScreenFrame>
  );
}
