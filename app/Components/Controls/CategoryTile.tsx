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
  onPress: () => void;
}

/** Takes half of a `WrapRow`, or all of it when the text is large. */
export function CategoryTile({
  title,
  subtitle,
  icon,
  hue,
  onPress,
}: CategoryTileProps): ReactNode {
  const styles = useStyles();
  const { hues, outline, isHighContrast } = useTheme();
  const { fill } = hues[hue];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { borderColor: fill + BORDER_ALPHA_HEX }, outline]}
    >
      {!isHighContrast && (
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx={RINGS_SIZE} cy={0} r={radius} fill={fill} opacity={0.09} />
          ))}
        </Svg>
      )}
      <View style={[styles.iconCircle, { backgroundColor: fill }]}>
        <Icon name={icon} size={22} color="onFill" />
      </View>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', top: 0, right: 0 },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
}));
