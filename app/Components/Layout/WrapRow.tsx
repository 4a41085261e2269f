import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

type WrapRowProps = ViewProps & {
  /** `justified` puts the first and the last child at opposite ends. */
  variant?: 'inline' | 'justified' | 'chips' | 'tiles';
};

/** A row whose children move to the next line when they do not fit. */
export function WrapRow({ variant = 'inline', style, ...viewProps }: WrapRowProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, styles[variant], style]} {...viewProps} />;
}

const INLINE_STYLE = {
  flexShrink: 1,
  alignItems: 'center',
  columnGap: SPACING.sm,
  rowGap: SPACING.xs,
} as const;

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  inline: INLINE_STYLE,
  justified: { ...INLINE_STYLE, width: '100%', justifyContent: 'space-between' },
  // A chip's touch area provides the space between rows.
  chips: { columnGap: SPACING.sm },
  tiles: { gap: SPACING.md },
}));
