import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { FlightCategory } from '@Types/aviation';
import { formatCategoryInitial, getCategoryHue } from '@Utils/Aviation/flightCategory';

/** Has a fixed size, because the server spaces markers in points. */
export function CategoryDot({ category }: { category: FlightCategory | 'stale' }): ReactNode {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const isStale = category === 'stale';
  const backgroundColor = isStale ? colors.surfaceRaised : hues[getCategoryHue(category)].fill;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor }]}>
      {isStale ? (
        <Icon isFixedSize name="time-outline" size={16} color="orange" />
      ) : (
        <Text allowFontScaling={false} style={styles.initial}>
          {formatCategoryInitial(category)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, text }) => ({
  dot: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.onFill,
  },
  initial: { color: colors.onFill, fontFamily: text.label.fontFamily, fontSize: 12 },
}));
