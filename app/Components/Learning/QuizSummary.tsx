import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { QuizIndexEntry } from '@Types/quiz';
import { rateScore } from '@Utils/Learning/Quiz/score';

import { AppText } from '../AppText';
import { IconSquare } from '../IconSquare';

export function QuizSummary({
  quiz,
  children,
}: PropsWithChildren<{ quiz: QuizIndexEntry }>): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={styles.summary}>
      {!isNarrowLayout && <IconSquare icon="school" hue="purple" />}
      <View style={styles.text}>
        <AppText variant="heading">{quiz.title}</AppText>
        <WrapRow>
          <AppText variant="caption" color="textSecondary">
            {t('quiz.questionCount', { count: quiz.questionCount })}
          </AppText>
          {quiz.lastScore?.questionCount === quiz.questionCount && (
            <AppText variant="captionStrong" color={rateScore(quiz.lastScore).hue}>
              {t('quiz.lastScore', { ...quiz.lastScore })}
            </AppText>
          )}
        </WrapRow>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
}));
