import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface MapCardProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  caption: string;
  /** Absolutely positioned. */
  map: ReactNode;
  onPress: () => void;
}

/** A map thumbnail as one button. `children` are labels, which large text moves below the map. */
export function MapCard({ label, caption, map, onPress, children }: MapCardProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.card}>
      <View style={styles.mapArea}>
        {map}
        {!isLargeText && children}
      </View>
      {isLargeText && children && <View style={styles.labels}>{children}</View>}
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  mapArea: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    // Leaves the Google logo uncovered.
    paddingBottom: SPACING.xxl,
  },
  labels: { alignItems: 'flex-start', gap: SPACING.sm, padding: SPACING.md, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
}));
