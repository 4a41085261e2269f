import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { RowLabel, type RowLabelProps } from './RowLabel';

interface RowFrameProps extends RowLabelProps, Omit<PressableProps, 'style' | 'children'> {
  isHighlighted?: boolean;
  /** Rendered after the text. */
  children?: ReactNode;
}

/** The layout that `ListRow` and `SwitchRow` share. */
export function RowFrame({
  title,
  subtitle,
  icon,
  hue,
  isHighlighted,
  children,
  ...pressableProps
}: RowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      actionKey={title}
      {...pressableProps}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <RowLabel title={title} subtitle={subtitle} icon={icon} hue={hue} />
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  highlighted: { backgroundColor: colors.accentTint },
}));
