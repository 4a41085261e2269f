import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { IconSquare } from '@Components/IconSquare';
import { FLOATING_SHADOW } from '@Components/Radar/styles';
import type { Hue } from '@Constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import type { IconName } from '@Types/icon';
import { joinDetails } from '@Utils/text';

import { useIsReadoutInBanner } from '../hooks/useIsReadoutInBanner';

interface SummaryRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  action?: { icon: IconName; onPress: () => void };
}

export function SummaryRow({
  title,
  detail,
  icon = 'thunderstorm',
  hue = 'gray',
  action,
}: SummaryRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  const isIconOnly = useIsReadoutInBanner();
  const label = joinDetails([title, detail]);
  const style = [styles.card, isIconOnly && styles.iconOnly];
  const titleColor = isCompact && hue !== 'gray' ? hue : 'textPrimary';
  const content = isIconOnly ? (
    <Icon name={icon} size={18} color={hue} />
  ) : (
    <>
      {!isCompact && <IconSquare icon={icon} hue={hue} isFilled={hue !== 'gray'} />}
      <View style={styles.text}>
        <AppText
          variant={isLargeText ? 'captionStrong' : 'label'}
          color={titleColor}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {/* With large text, a second line would cover the center of the map. */}
        {detail !== undefined && !isLargeText && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <Icon name={action.icon} size={18} />}
    </>
  );
  return action ? (
    <Touchable aria-label={label} onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="status" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
    ...outline,
  },
  iconOnly: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: 0,
    paddingRight: 0,
    paddingVertical: 0,
  },
  text: { flex: 1 },
}));
