import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
}

interface RowFrameProps extends RowContent, Omit<PressableProps, 'style' | 'children'> {
  isHighlighted?: boolean;
  /** Rendered after the text. */
  children: ReactNode;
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
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Touchable {...pressableProps} style={[styles.row, isHighlighted && styles.highlighted]}>
      {icon && !isNarrowLayout && <IconSquare icon={icon} hue={hue} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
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
  text: { flex: 1 },
}));
