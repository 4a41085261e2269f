import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

import { AppText } from '@Components/AppText';
import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { formatTemperature } from '@Utils/unitFormat';

const TIMING = { duration: 300 };
// `theme.text` already includes the system font scale. The library ignores its `textProps`, and
// passes no props to a degree symbol.
const TEXT_PROPS = { allowFontScaling: false };

export function RollingTemperature({ tempC }: { tempC: number }): ReactNode {
  const { colors, text, textScale } = useTheme();
  const label = formatTemperature(tempC, useUnits());
  return (
    <View accessible role="img" aria-label={label} style={{ flexDirection: 'row' }}>
      {/* The library renders all ten digits of each column, and memoizes them without their style. */}
      <AnimatedRollingNumber
        key={textScale}
        aria-hidden
        value={tempC}
        formattedText={label.replace('°', '')}
        spinningAnimationConfig={TIMING}
        numberTextProps={TEXT_PROPS}
        signTextProps={TEXT_PROPS}
        textStyle={[text.title, { color: colors.textPrimary }]}
      />
      <AppText variant="title">°</AppText>
    </View>
  );
}
