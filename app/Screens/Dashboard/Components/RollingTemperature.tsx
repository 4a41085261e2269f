import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { formatTemperature } from '@Utils/unitFormat';

const TIMING = { duration: 300 };
// `theme.text` already includes the system font scale.
const TEXT_PROPS = { allowFontScaling: false };

export function RollingTemperature({ tempC }: { tempC: number }): ReactNode {
  const { colors, text, textScale } = useTheme();
  const label = formatTemperature(tempC, useUnits());
  return (
    <View accessible role="img" aria-label={label}>
      {/* The library renders all ten digits of each column, and memoizes them without their style. */}
      <AnimatedRollingNumber
        key={textScale}
        aria-hidden
        value={tempC}
        formattedText={label}
        spinningAnimationConfig={TIMING}
        textProps={TEXT_PROPS}
        textStyle={[text.title, { color: colors.textPrimary }]}
      />
    </View>
  );
}
