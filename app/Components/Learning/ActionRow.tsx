import type { PropsWithChildren, ReactNode } from 'react';

import { Touchable } from '@Components/Controls/Touchable';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface ActionRowProps extends PropsWithChildren {
  onPress: () => void;
  /** Separate controls at the end of the row. */
  actions: ReactNode;
}

export function ActionRow({ children, onPress, actions }: ActionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        {children}
      </Touchable>
      {actions}
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: SPACING.xs,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? '100%' : 0,
    justifyContent: 'center',
    padding: SPACING.sm,
  },
}));
