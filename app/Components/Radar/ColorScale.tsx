import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ScaleTick } from '@Utils/Radar/legendFormat';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };
const TICK_WIDTH = 60;

interface ColorScaleProps {
  /** Evenly spaced. */
  colors: string[];
  ticks: ScaleTick[];
  /** Read by screen readers, instead of the first and last tick. */
  label?: string;
}

function getTickStyle(position: number): TextStyle {
  if (position === 0) return { left: 0 };
  if (position === 1) return { right: 0 };
  const left = `${100 * position}%` as const;
  return { left, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2, textAlign: 'center' };
}

export function ColorScale({ colors, ticks, label }: ColorScaleProps): ReactNode {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [firstColor = 'transparent', secondColor = firstColor, ...otherColors] = colors;
  const visibleTicks = ticks.filter(({ position }) => !isLargeText || Number.isInteger(position));
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('legend.scale', { low: ticks[0]?.label, high: ticks.at(-1)?.label })}
      style={styles.scale}
    >
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={LEFT}
        end={RIGHT}
        style={styles.gradient}
      />
      {visibleTicks.map((tick) => (
        <AppText
          key={tick.position}
          variant="axis"
          color="textSecondary"
          style={[styles.tick, getTickStyle(tick.position)]}
        >
          {tick.label}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ text, textScale }) => ({
  scale: { paddingBottom: text.axis.lineHeight + 1 },
  gradient: { height: 5 * textScale, borderRadius: RADIUS.pill },
  tick: { position: 'absolute', bottom: 0 },
}));
