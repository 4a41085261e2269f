import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppMap } from '@Components/Map/AppMap';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const HEIGHT_PER_WINDOW_WIDTH = 0.73;
const MAX_HEIGHT = 460;

type KeyedMapProps = PropsWithChildren<Omit<ComponentProps<typeof AppMap>, 'style'>>;

/** A map in a card, with its key in `children`. */
export function KeyedMap({ children, ...mapProps }: KeyedMapProps): ReactNode {
  const styles = useStyles();
  // With `aspectRatio` and `maxHeight`, Yoga would also reduce the width.
  const height = Math.min(useWindowDimensions().width * HEIGHT_PER_WINDOW_WIDTH, MAX_HEIGHT);
  return (
    <View style={styles.card}>
      <AppMap {...mapProps} style={{ height }} />
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
