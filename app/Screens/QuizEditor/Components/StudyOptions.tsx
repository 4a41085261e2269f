import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ListRow } from '@Components/Lists/ListRow';
import { RowFrame } from '@Components/Lists/RowFrame';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { SPACING } from '@Constants/layout';
import { ROUND_SIZES } from '@Constants/learningLimits';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useRoundPosition } from '@Hooks/Learning/useStudy';
import { defineRoundStore, quizIndexStore } from '@Stores/Learning/quizStores';
import type { Quiz } from '@Types/quiz';

export function StudyOptions({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const indexStore = useStore(quizIndexStore);
  const roundStore = useStore(defineRoundStore(quiz.id));
  const { isShuffled, roundSize } = useStoreState(quizIndexStore, (state) => state);
  const hasUnfinishedRound = useRoundPosition(quiz.id) !== null;
  const questionCount = quiz.questions.length;

  return (
    <>
      {hasUnfinishedRound && (
        <RowFrame
          icon="stop-circle-outline"
          title={t('study.end')}
          subtitle={t('study.endDetail')}
          onPress={roundStore.removeState}
        />
      )}
      {!hasUnfinishedRound && questionCount > ROUND_SIZES[0] && (
        <View style={{ gap: SPACING.xs }}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            {t('study.roundSize')}
          </AppText>
          <SegmentedControl
            label={t('study.roundSize')}
            options={ROUND_SIZES}
            value={roundSize}
            getOptionLabel={(size) => (size === 'all' ? t('study.all') : String(size))}
            onChange={(size) => indexStore.setState({ roundSize: size })}
          />
        </View>
      )}
      {questionCount > 1 && (
        <SwitchRow
          icon="shuffle"
          title={t('quiz.shuffle')}
          value={isShuffled}
          onChange={(value) => indexStore.setState({ isShuffled: value })}
        />
      )}
      <ListRow
        icon="trophy-outline"
        title={t('quiz.start')}
        subtitle={t('quiz.startDetail')}
        onPress={() => navigation.navigate('QuizRun', { quizId: quiz.id })}
      />
    </>
  );
}
