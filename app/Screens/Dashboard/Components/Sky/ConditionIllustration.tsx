import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { WEATHER_ICONS } from '@Constants/weatherIcons';
import { getCondition } from '@Utils/Forecast/weatherConditions';

import { CLOUD_PATH, Glow } from './shapes';

const VIEW_WIDTH = 150;
const VIEW_HEIGHT = 112;
const GLOW_RADIUS_RATIO = 1.55;

/** Like the sun, the crescent has a radius of 1. */
const CRESCENT_PATH = 'M-0.12-0.99A1 1 0 1 0 0.97 0.24A0.84 0.84 0 0 1-0.12-0.99Z';
const RAIN = {
  d: 'M56 86l-5 14M77 90l-6 18M98 86l-5 14M117 88l-5 14',
  stroke: '#8FD3FF',
  strokeWidth: 4,
};
const DRIZZLE = { ...RAIN, d: 'M56 88l-2 5M77 96l-2 5M98 88l-2 5M117 96l-2 5' };
const SLEET = { ...RAIN, d: 'M56 86l-5 14M75 97v.1M98 86l-5 14M115 97v.1', strokeWidth: 5 };
const SNOW = {
  d: 'M52 89v.1M68 103v.1M83 89v.1M98 103v.1M114 89v.1',
  stroke: '#FFFFFF',
  strokeWidth: 8,
};
const FOG = { d: 'M20 88h84M116 88h18M38 101h14M64 101h58', stroke: '#C9D3E6', strokeWidth: 5 };
const BOLT = { d: 'M80 56l-14 30h14l-6 24l27-34H86l9-20Z', fill: '#FFCE45', stroke: '#FFCE45' };

const WHITE_CLOUD = ['#FFFFFF', '#DCE7FA'];
const GRAY_CLOUD = { colors: ['#E9EEF9', '#AEBBD6'], transform: 'translate(20 16) scale(.62)' };
const STORM_CLOUD = { ...GRAY_CLOUD, colors: ['#B9C1DD', '#7F89AE'] };

interface Scene {
  /** The sun by day and the moon by night. */
  disc?: { x: number; y: number; radius: number };
  cloud?: { colors: string[]; transform: string };
  mark?: { d: string; stroke: string; strokeWidth?: number; fill?: string };
}

const SCENES: Record<keyof typeof WEATHER_ICONS, Scene> = {
  clear: { disc: { x: 88, y: 56, radius: 40 } },
  mostlyClear: {
    disc: { x: 82, y: 52, radius: 39 },
    cloud: { colors: WHITE_CLOUD, transform: 'translate(72 64) scale(.39)' },
  },
  partlyCloudy: {
    disc: { x: 64, y: 44, radius: 35 },
    cloud: { colors: WHITE_CLOUD, transform: 'translate(34 46) scale(.58)' },
  },
  overcast: { cloud: { ...GRAY_CLOUD, transform: 'translate(18 32) scale(.65)' } },
  fog: { cloud: GRAY_CLOUD, mark: FOG },
  drizzle: { cloud: GRAY_CLOUD, mark: DRIZZLE },
  rain: { cloud: GRAY_CLOUD, mark: RAIN },
  showers: { disc: { x: 46, y: 32, radius: 26 }, cloud: GRAY_CLOUD, mark: RAIN },
  sleet: { cloud: GRAY_CLOUD, mark: SLEET },
  snow: { cloud: { ...GRAY_CLOUD, colors: WHITE_CLOUD }, mark: SNOW },
  thunderstorm: { cloud: STORM_CLOUD, mark: BOLT },
};

function VerticalGradient({ id, colors }: { id: string; colors: string[] }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      {colors.map((color, index) => (
        <Stop key={color} offset={index} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

interface ConditionIllustrationProps {
  weatherCode: number | null;
  isDay: boolean;
  hasGlow: boolean;
  maxWidth: number;
}

/** The large counterpart of `WeatherIcon`. An unknown `weatherCode` draws an empty scene. */
export const ConditionIllustration = memo(function ConditionIllustration({
  weatherCode,
  isDay,
  hasGlow,
  maxWidth,
}: ConditionIllustrationProps): ReactNode {
  const discGradientId = useId();
  const cloudGradientId = useId();
  const { icon } = getCondition(weatherCode);
  const { disc, cloud, mark }: Scene = icon ? SCENES[icon] : {};
  const scale = Math.min(1, maxWidth / VIEW_WIDTH);
  const glowRadius = (disc?.radius ?? 0) * GLOW_RADIUS_RATIO * scale;

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      {disc && hasGlow && (
        <View
          style={{
            position: 'absolute',
            zIndex: -1,
            top: disc.y * scale - glowRadius,
            left: disc.x * scale - glowRadius,
            width: 2 * glowRadius,
            height: 2 * glowRadius,
          }}
        >
          <Glow color={isDay ? '#FFE9A8' : '#C9D8FF'} opacity={isDay ? 0.4 : 0.1} />
        </View>
      )}
      <Svg
        width={VIEW_WIDTH * scale}
        height={VIEW_HEIGHT * scale}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <VerticalGradient
            id={discGradientId}
            colors={isDay ? ['#FFE27A', '#FFBE3D'] : ['#FFFBEA', '#D5DEFA']}
          />
          {cloud && <VerticalGradient id={cloudGradientId} colors={cloud.colors} />}
        </Defs>
        {disc && (
          <G
            transform={`translate(${disc.x} ${disc.y}) scale(${disc.radius})`}
            fill={`url(#${discGradientId})`}
          >
            {isDay ? <Circle r={1} /> : <Path d={CRESCENT_PATH} />}
          </G>
        )}
        {cloud && !disc && (
          <Path
            d={CLOUD_PATH}
            transform="translate(0 10) scale(.44)"
            fill={cloud.colors[1]}
            opacity={0.45}
          />
        )}
        {cloud && (
          <Path d={CLOUD_PATH} transform={cloud.transform} fill={`url(#${cloudGradientId})`} />
        )}
        {mark && <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...mark} />}
      </Svg>
    </View>
  );
});
