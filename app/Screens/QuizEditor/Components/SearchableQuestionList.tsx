import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { SearchField } from '@Components/Forms/SearchField';
import { ScreenList } from '@Components/Layout/ScreenList';
import { MAX_SEARCH_LENGTH } from '@Constants/limits';
import type { Question } from '@Types/quiz';
import { searchQuestions } from '@Utils/Learning/Quiz/questions';

interface SearchableQuestionListProps {
  /** Hidden during a search, so that the results are above the keyboard. */
  header: ReactNode;
  questions: Question[];
  renderQuestion: (question: Question) => ReactElement;
}

export function SearchableQuestionList({
  header,
  questions,
  renderQuestion,
}: SearchableQuestionListProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matchingQuestions = useMemo(() => searchQuestions(questions, query), [questions, query]);
  return (
    <ScreenList
      hasFooter
      data={matchingQuestions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderQuestion(item)}
      ListHeaderComponent={
        <>
          <SearchField
            isLabelHidden
            label={t('quiz.search')}
            placeholder={t('quiz.search')}
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
          {query === '' && header}
        </>
      }
      ListEmptyComponent={<AppText color="textSecondary">{t('quiz.noMatch', { query })}</AppText>}
    />
  );
}
