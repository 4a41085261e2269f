import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';

import { FLOATING_SHADOW, MAX_PANEL_WIDTH } from './styles';

interface MapTitleButtonProps {
  title: string;
  /** Moves to a second line if it does not fit beside `title`. */
  detail: string | undefined;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function MapTitleButton({ title, detail, label, onPress }: MapTitleButtonProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <View style={styles.text}>
        <AppText variant={isLargeText ? 'captionStrong' : 'label'} numberOfLines={1}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant={isLargeText ? 'axis' : 'caption'}
            color="textSecondary"
            numberOfLines={1}
          >
            {detail}
          </AppText>
        )}
      </View>
      {!isNarrowLayout && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    flex: 1,
    maxWidth: MAX_PANEL_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}));
