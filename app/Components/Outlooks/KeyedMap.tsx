import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppMap } from '@Components/Map/AppMap';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

type KeyedMapProps = PropsWithChildren<Omit<ComponentProps<typeof AppMap>, 'style'>>;

/** A map in a card, with its key in `children`. */
export function KeyedMap({ children, ...mapProps }: KeyedMapProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppMap {...mapProps} style={styles.map} />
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
  map: { width: '100%', aspectRatio: 1.25, maxHeight: 460 },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
