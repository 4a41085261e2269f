import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { SearchField } from '@Components/Forms/SearchField';
import { Screen, ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { FileFailureNotice } from '@Components/Learning/FileFailureNotice';
import { EmptyState } from '@Components/States/EmptyState';
import { useStoreState } from '@Contexts/useStore';
import { useQuizActions } from '@Hooks/Learning/useQuizzes';
import { quizzesStore } from '@Stores/quizzesStore';
import type { ScreenProps } from '@Types/navigation';

import { QuizRow } from './Components/QuizRow';
import { useLibraryImport } from './hooks/useLibraryImport';
import { searchQuizzes } from './searchQuizzes';

export function Quizzes({ navigation }: ScreenProps<'Quizzes'>): ReactNode {
  const { t } = useTranslation('quizzes');
  const quizzes = useStoreState(quizzesStore, (state) => state.quizzes);
  const { createQuiz } = useQuizActions();
  const { isReading, failure, importFile } = useLibraryImport();
  const [query, setQuery] = useState('');

  const failureNotice = failure && <FileFailureNotice failure={failure} />;
  const frameProps = {
    title: t('title'),
    headerActions: (
      <IconButton
        icon="document-attach-outline"
        label={t('library.import')}
        isDisabled={isReading}
        onPress={importFile}
      />
    ),
    footer: (
      <Button
        icon="add"
        label={t(isReading ? 'sources.reading' : 'library.new')}
        isBusy={isReading}
        onPress={() => navigation.navigate('QuizTitleEditor')}
      />
    ),
  };

  function addStarterQuiz(): void {
    navigation.navigate('QuizEditor', {
      quizId: createQuiz(t('starter', { returnObjects: true })),
    });
  }

  if (quizzes.length === 0) {
    return (
      <Screen {...frameProps}>
        {failureNotice}
        <EmptyState
          icon="school"
          hue="purple"
          message={t('library.empty')}
          detail={t('library.emptyDetail')}
        >
          <Button variant="secondary" label={t('library.addStarter')} onPress={addStarterQuiz} />
          <Button
            variant="secondary"
            label={t('library.importShort')}
            isDisabled={isReading}
            onPress={importFile}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <ScreenList
        hasFooter
        data={searchQuizzes(quizzes, query)}
        keyExtractor={(quiz) => quiz.id}
        renderItem={({ item }) => <QuizRow quiz={item} />}
        ListHeaderComponent={
          <>
            {failureNotice}
            <SearchField
              label={t('library.search')}
              placeholder={t('library.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            hue="purple"
            message={t('library.noMatch', { query: query.trim() })}
            detail={t('library.noMatchDetail')}
          />
        }
      />
    </ScreenFrame>
  );
}
