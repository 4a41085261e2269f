import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { StudyCounts } from '@Utils/Learning/Quiz/schedule';

/** A bar of the due, learned and new questions of a quiz, with their counts. */
export function StudyProgress({ counts }: { counts: StudyCounts }): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const allSegments = [
    { name: 'due', count: counts.dueCount, color: 'purple' },
    { name: 'learned', count: counts.learnedCount, color: 'green' },
    { name: 'new', count: counts.newCount, color: 'textSecondary' },
  ] as const;
  const segments = allSegments.filter(({ count }) => count > 0);
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {segments.map(({ name, count }) => (
          <View key={name} style={[styles.segment, styles[name], { flexGrow: count }]} />
        ))}
      </View>
      <WrapRow style={styles.counts}>
        {segments.map(({ name, count, color }) => (
          <AppText key={name} variant="captionStrong" color={color}>
            {t(`study.counts.${name}`, { count })}
          </AppText>
        ))}
        {counts.nextReviewInDays !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('study.nextReview', { count: counts.nextReviewInDays })}
          </AppText>
        )}
      </WrapRow>
    </View>
  );
}

const useStyles = createStyles(({ colors, hues, textScale }) => ({
  container: { gap: SPACING.xs, marginTop: SPACING.xs },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 6, height: 6, borderRadius: RADIUS.pill },
  counts: { columnGap: SPACING.sm * textScale, rowGap: 0 },
  due: { backgroundColor: hues.purple.text },
  learned: { backgroundColor: hues.green.text },
  new: { backgroundColor: colors.divider },
}));
