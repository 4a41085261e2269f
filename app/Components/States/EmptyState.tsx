import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { IconName } from '@Types/icon';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RadarIllustration } from './RadarIllustration';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  detail?: string;
  hue?: Hue;
  /** For use inside a card. */
  isCompact?: boolean;
}

/** An illustration and one sentence. `children` are the next actions. */
export function EmptyState({
  icon,
  message,
  detail,
  hue = 'indigo',
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isSmall = useIsNarrowLayout() || isCompact;
  const { text, tint } = useTheme().hues[hue];
  return (
    <View style={[styles.container, !isCompact && styles.fullSize]}>
      <RadarIllustration size={isSmall ? 88 : 168} color={text}>
        <View style={[styles.iconCircle, { backgroundColor: tint }]}>
          <Icon name={icon} size={isSmall ? 22 : 40} color={hue} />
        </View>
      </RadarIllustration>
      <AppText variant="heading" style={styles.text}>
        {message}
      </AppText>
      {detail !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  fullSize: { flexGrow: 1, paddingVertical: SPACING.xl },
  iconCircle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  text: { textAlign: 'center' },
}));
