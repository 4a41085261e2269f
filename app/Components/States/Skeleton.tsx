import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

/** One card-shaped placeholder per entry of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={styles.title} />
          <View style={styles.body} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  list: { gap: SPACING.md },
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  title: {
    width: '45%',
    height: SPACING.lg,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceRaised,
  },
  body: {
    flex: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceRaised,
    opacity: 0.5,
  },
}));
