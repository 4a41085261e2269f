import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIosAnnouncement } from '@Hooks/useIosAnnouncement';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { useMessageReveal } from '@Hooks/useScrollReveal';
import type { IconName } from '@Types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

const WARNING_HUES: Hue[] = ['orange', 'red'];

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon?: IconName;
  hue?: Hue;
  /** For use over a map that has little room. */
  isCompact?: boolean;
  /** Scrolls the notice into view. Not for a notice that a background refresh can cause. */
  isActionResult?: boolean;
}

/** An inline message. `children` are its actions. */
export function Notice({
  message,
  icon = 'information-circle',
  hue = 'orange',
  isCompact,
  isActionResult,
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const { hues } = useTheme();
  useIosAnnouncement(WARNING_HUES.includes(hue) ? message : undefined);
  const noticeRef = useMessageReveal(isActionResult ? message : undefined);
  return (
    <View
      ref={noticeRef}
      style={[styles.notice, isCompact && styles.compact, { backgroundColor: hues[hue].tint }]}
    >
      {!isNarrowLayout && !isCompact && <Icon name={icon} color={hue} />}
      <View style={styles.content}>
        <AppText aria-live="polite" variant={isCompact ? 'captionStrong' : 'body'}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    ...outline,
  },
  compact: { paddingVertical: SPACING.xs },
  content: { flex: 1, alignItems: 'flex-start' },
}));
