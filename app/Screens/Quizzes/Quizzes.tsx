import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { SearchField } from '@Components/Forms/SearchField';
import { Screen, ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { FileFailureNotice } from '@Components/Learning/FileFailureNotice';
import { ListRow } from '@Components/Lists/ListRow';
import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedDataNotice } from '@Components/UnparsedDataNotice';
import { useQuizActions, useQuizIndex, useUnparsedQuizDataCount } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';

import { QuizRow } from './Components/QuizRow';
import { useLibraryImport } from './hooks/useLibraryImport';
import { useQuizSearch } from './hooks/useQuizSearch';

export function Quizzes({ navigation }: ScreenProps<'Quizzes'>): ReactNode {
  const { t } = useTranslation('quizzes');
  const quizzes = useQuizIndex();
  const unparsedCount = useUnparsedQuizDataCount();
  const { createQuiz } = useQuizActions();
  const { isReading, failure, importFile } = useLibraryImport();
  const [query, setQuery] = useState('');
  const matchingQuizzes = useQuizSearch(quizzes, query);

  const notices = (
    <>
      {failure && <FileFailureNotice failure={failure} />}
      <UnparsedDataNotice count={unparsedCount} />
    </>
  );
  const guideRow = (
    <ListRow
      icon="book-outline"
      title={t('library.practice')}
      subtitle={t('library.practiceDetail')}
      onPress={() => navigation.navigate('Guide')}
    />
  );
  const frameProps = {
    title: t('title'),
    headerActions: (
      <IconButton
        icon="download-outline"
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
    const quizId = createQuiz(t('starter', { returnObjects: true }));
    if (quizId) navigation.navigate('QuizEditor', { quizId });
  }

  if (quizzes.length === 0) {
    return (
      <Screen {...frameProps}>
        {notices}
        <EmptyState
          icon="school"
          hue="purple"
          message={t('library.empty')}
          detail={t('library.emptyDetail')}
        >
          <Button variant="secondary" label={t('library.addStarter')} onPress={addStarterQuiz} />
          <AppText variant="caption" color="textSecondary" style={{ textAlign: 'center' }}>
            {t('library.starterNotice')}
          </AppText>
          <Button
            variant="secondary"
            label={t('library.importShort')}
            isDisabled={isReading}
            onPress={importFile}
          />
        </EmptyState>
        {guideRow}
      </Screen>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <ScreenList
        hasFooter
        data={matchingQuizzes}
        keyExtractor={(quiz) => quiz.id}
        renderItem={({ item }) => <QuizRow quiz={item} />}
        ListHeaderComponent={
          <>
            {notices}
            <SearchField
              label={t('library.search')}
              placeholder={t('library.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        ListFooterComponent={query === '' ? guideRow : null}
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
