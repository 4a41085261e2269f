import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@Contexts/ThemeContext';

const MIN_COLUMN_WIDTH = 300;

/** A card in a `WrapRow` of tiles. Two adjacent cells share a row on a tablet. */
export function GridCell({
  isFullWidth,
  children,
}: PropsWithChildren<{ isFullWidth?: boolean }>): ReactNode {
  const styles = useStyles();
  return <View style={isFullWidth ? styles.fullWidth : styles.column}>{children}</View>;
}

const useStyles = createStyles(({ textScale }) => ({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * textScale },
  fullWidth: { width: '100%' },
}));
