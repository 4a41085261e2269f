import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface WrapRowProps extends PropsWithChildren {
  /** Puts the first and the last child at opposite ends. */
  isJustified?: boolean;
}

/** A row whose children move to the next line when the text is large. */
export function WrapRow({ isJustified, children }: WrapRowProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, isJustified && styles.justified]}>{children}</View>;
}

const useStyles = createStyles(() => ({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  justified: { width: '100%', justifyContent: 'space-between' },
}));
