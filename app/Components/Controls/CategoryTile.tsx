import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { Touchable } from './Touchable';

const RINGS_SIZE = 84;
const RING_RADII = [32, 58, RINGS_SIZE];
const BORDER_ALPHA_HEX = '73';

interface CategoryTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  hue: Hue;
  /** `wide` fills a row of `compact` tiles, with the icon beside the text. */
  variant?: 'standard' | 'compact' | 'wide';
  onPress: () => void;
}

/** Takes half of a `WrapRow`, or all of it when the text is large. */
export function CategoryTile({
  title,
  subtitle,
  icon,
  hue,
  variant = 'standard',
  onPress,
}: CategoryTileProps): ReactNode {
  const styles = useStyles();
  const { hues, outline, isHighContrast } = useTheme();
  const { fill } = hues[hue];
  const circleSize = variant === 'standard' ? 44 : 36;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, styles[variant], { borderColor: fill + BORDER_ALPHA_HEX }, outline]}
    >
      {!isHighContrast && (
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx={RINGS_SIZE} cy={0} r={radius} fill={fill} opacity={0.09} />
          ))}
        </Svg>
      )}
      <View
        style={[
          styles.iconCircle,
          { width: circleSize, height: circleSize, backgroundColor: fill },
        ]}
      >
        <Icon name={icon} size={circleSize / 2} color="onFill" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  standard: { gap: SPACING.sm, paddingVertical: SPACING.md + 2 },
  compact: { gap: SPACING.xs },
  wide: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexShrink: 1 },
  rings: { position: 'absolute', top: 0, right: 0 },
  iconCircle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
}));
