import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { IconButton } from '@Components/Controls/IconButton';
import { Screen, ScreenFrame } from '@Components/Layout/Screen';
import { SortableList } from '@Components/Lists/SortableList';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import type { Question } from '@Types/quiz';

import { AddQuestionButton } from './Components/AddQuestionButton';
import { QuestionMenu } from './Components/QuestionMenu';
import { QuestionRow } from './Components/QuestionRow';
import { QuizMenu } from './Components/QuizMenu';
import { QuizOverview } from './Components/QuizOverview';
import { SearchableQuestionList } from './Components/SearchableQuestionList';
import { StudyButton } from './Components/StudyButton';

/** Dragging needs every row mounted. A longer quiz is virtualized and reordered from the menu. */
const MAX_DRAGGABLE_COUNT = 30;

const getQuestionId = (question: Question): string => question.id;

export function QuizEditor({ navigation, route }: ScreenProps<'QuizEditor'>): ReactNode {
  const { quizId } = route.params;
  const { t } = useTranslation('quizzes');
  const quiz = useQuiz(quizId);
  const { updateQuestions } = useQuizActions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [openMenu, setOpenMenu] = useState<'quiz' | 'question' | null>(null);
  const [menuIndex, setMenuIndex] = useState(0);
  if (!quiz) return <Screen title={t('quiz.title')} />;

  const { questions } = quiz;
  const closeMenu = (): void => setOpenMenu(null);
  const frameProps = {
    title: t('quiz.title'),
    headerActions: (
      <IconButton
        icon="ellipsis-horizontal"
        label={t('quiz.options')}
        onPress={() => setOpenMenu('quiz')}
      />
    ),
    footer:
      questions.length === 0 ? <AddQuestionButton quiz={quiz} /> : <StudyButton quiz={quiz} />,
  };

  function renderQuestion(question: Question, dragHandle?: ReactNode): ReactElement {
    const index = questions.findIndex(({ id }) => id === question.id);
    return (
      <QuestionRow
        question={question}
        number={index + 1}
        dragHandle={dragHandle}
        onEdit={() => navigation.navigate('QuestionEditor', { quizId, questionId: question.id })}
        onOpenMenu={() => {
          setMenuIndex(index);
          setOpenMenu('question');
        }}
      />
    );
  }

  return (
    <>
      {questions.length > MAX_DRAGGABLE_COUNT ? (
        <ScreenFrame {...frameProps}>
          <SearchableQuestionList
            header={<QuizOverview quiz={quiz} />}
            questions={questions}
            renderQuestion={renderQuestion}
          />
        </ScreenFrame>
      ) : (
        <Screen {...frameProps} scrollRef={scrollRef}>
          <QuizOverview quiz={quiz} />
          <SortableList
            items={questions}
            scrollRef={scrollRef}
            getKey={getQuestionId}
            getLabel={(question) => question.prompt}
            renderItem={renderQuestion}
            onReorder={(orderedQuestions) => updateQuestions(quizId, () => orderedQuestions)}
          />
        </Screen>
      )}
      <QuizMenu quiz={quiz} isOpen={openMenu === 'quiz'} onClose={closeMenu} />
      <QuestionMenu
        quiz={quiz}
        index={menuIndex}
        isOpen={openMenu === 'question'}
        onClose={closeMenu}
      />
    </>
  );
}
