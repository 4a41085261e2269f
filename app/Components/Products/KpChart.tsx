import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { WrapRow } from '@Components/Layout/WrapRow';
import { DAY_MS, HOUR_MS } from '@Constants/durations';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import type { ApiSchemas } from '@Types/api';
import { formatWeekday } from '@Utils/timeFormat';
import { formatNumber } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { formatLevelName, getLevelHue } from './scaleLevels';

const INTERVAL_MS = 3 * HOUR_MS;
const PLOT_HEIGHT = 132;
const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 2;
const MAX_KP = 9;
const STORM_KP = 5;

type KpReading = ApiSchemas['KpReading'];

interface KpChartProps {
  /** Oldest first. */
  readings: KpReading[];
  isOutdated: boolean;
}

function KpPlot({ readings, width }: { readings: KpReading[]; width: number }): ReactNode {
  const { colors, hues, text, isDark } = useTheme();
  const { fontFamily, fontSize, lineHeight } = text.axis;
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  const times = readings.map(({ time }) => Date.parse(time));
  const timeRange = [Math.min(...times), Math.max(...times) + INTERVAL_MS];
  const plotLeft = fontSize + SPACING.xs;
  const getX = scaleLinear(timeRange, [plotLeft, width]);
  const getY = scaleLinear([0, MAX_KP], [PLOT_HEIGHT, fontSize / 2]);
  const barWidth = Math.max(1, getX(INTERVAL_MS) - getX(0) - BAR_GAP);
  const dayStarts = times.filter(
    (time) => time % DAY_MS === 0 && getX(time) + 2 * fontSize < width,
  );

  return (
    <Svg width={width} height={PLOT_HEIGHT + lineHeight + SPACING.xs}>
      {[0, STORM_KP, MAX_KP].map((kp) => (
        <G key={kp}>
          <Line x1={plotLeft} x2={width} y1={getY(kp)} y2={getY(kp)} stroke={colors.divider} />
          <Text y={getY(kp) + fontSize / 3} {...labelProps}>
            {String(kp)}
          </Text>
        </G>
      ))}
      {readings.map(({ time, kp, stormLevel }) => {
        const height = Math.max(MIN_BAR_HEIGHT, PLOT_HEIGHT - getY(kp));
        const hue = hues[getLevelHue(stormLevel)];
        return (
          <Rect
            key={time}
            x={getX(Date.parse(time))}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={2}
            fill={hue.fill}
            stroke={isDark ? undefined : hue.text}
            strokeWidth={0.5}
          />
        );
      })}
      {dayStarts.map((time) => (
        <Text key={time} x={getX(time)} y={PLOT_HEIGHT + lineHeight} {...labelProps}>
          {formatWeekday(new Date(time).toISOString())}
        </Text>
      ))}
    </Svg>
  );
}

export function KpChart({ readings, isOutdated }: KpChartProps): ReactNode {
  const { t } = useTranslation('products');
  const [width, handleLayout] = useMeasuredWidth();
  const latest = readings.at(-1);
  if (!latest) return null;

  const level = latest.stormLevel;
  const levelLabel =
    level > 0 ? t('kp.storm', { level, name: formatLevelName(level) }) : t('kp.calm');
  const latestKp = formatNumber(latest.kp, 1);
  const peakKp = formatNumber(Math.max(...readings.map(({ kp }) => kp)), 1);
  return (
    <>
      <WrapRow>
        <AppText variant="display">{latestKp}</AppText>
        {!isOutdated && <Badge hue={getLevelHue(level)} label={levelLabel} />}
      </WrapRow>
      <View
        accessible
        role="img"
        aria-label={t('kp.summary', { latestKp, peakKp })}
        onLayout={handleLayout}
      >
        <KpPlot readings={readings} width={width} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('kp.explanation')}
      </AppText>
    </>
  );
}
