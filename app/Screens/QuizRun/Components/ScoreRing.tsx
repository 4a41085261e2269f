import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { QuizScore } from '@Types/quiz';
import { computeScorePct, rateScore } from '@Utils/Learning/Quiz/score';

const SIZE = 160;
/** Fits "100%" at the largest text size. */
const LARGE_TEXT_SIZE = 200;
const STROKE_WIDTH = 12;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({ score }: { score: QuizScore }): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const scorePct = computeScorePct(score);
  const { rating, hue } = rateScore(score);
  return (
    <View accessible style={styles.container}>
      <View style={styles.ring}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.graphic}>
          <Circle {...RING} stroke={colors.surfaceRaised} />
          {scorePct > 0 && (
            <Circle
              {...RING}
              stroke={hues[hue].fill}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * scorePct) / 100, CIRCUMFERENCE]}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          )}
        </Svg>
        <AppText variant="display">{t('results.percent', { scorePct })}</AppText>
      </View>
      <AppText variant="title" style={styles.text}>
        {t(`results.ratings.${rating}`)}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {t('results.score', { ...score })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  container: { alignItems: 'center', paddingVertical: SPACING.sm },
  ring: {
    width: isLargeText ? LARGE_TEXT_SIZE : SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  graphic: { position: 'absolute' },
  text: { textAlign: 'center' },
}));
