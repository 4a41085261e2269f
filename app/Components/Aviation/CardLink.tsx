import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { ChevronRow } from '@Components/Controls/ChevronRow';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface CardLinkProps extends PropsWithChildren {
  title: string;
  onPress: () => void;
}

/** A row of a station card that opens a screen. `children` are text that summarizes the screen. */
export function CardLink({ title, onPress, children }: CardLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <ChevronRow onPress={onPress} style={styles.row}>
      <WrapRow variant="justified">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {children}
        </AppText>
      </WrapRow>
    </ChevronRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
