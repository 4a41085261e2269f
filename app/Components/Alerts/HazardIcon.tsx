import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';
import type { HazardFamily } from '@Utils/Alerts/hazardFamily';

import { type ContentColor, getContentColor } from '../AppText';
import { Icon } from '../Icon';

/** `path` is a stroke on a 24-point grid, for a hazard that Ionicons lacks. */
const SYMBOLS: Record<HazardFamily, { icon: IconName } | { path: string }> = {
  tornado: { path: 'M3 4h18M5 8h13M8 12h9M11 16h6M11 20h3' },
  thunderstorm: { icon: 'thunderstorm' },
  marine: { icon: 'boat' },
  tropical: { path: 'M7 12a5 5 0 1 0 10 0a5 5 0 1 0-10 0C7 6 10 3 16 2M17 12c0 6-3 9-9 10' },
  coastal: { path: 'M2 15c5 0 4-11 13-11-3 3-2 11 7 11M2 20q2.5 2 5 0t5 0 5 0 5 0' },
  flood: {
    path: 'M4 9l8-6 8 6M7 7v4M17 7v4M2 15q2.5 2 5 0t5 0 5 0 5 0M2 20q2.5 2 5 0t5 0 5 0 5 0',
  },
  winter: { icon: 'snow' },
  heat: { icon: 'thermometer' },
  fire: { icon: 'flame' },
  air: { path: 'M3 6h13M20 6h1M7 10h14M3 14h14M3 18h1M8 18h13' },
  wind: { path: 'M2 8h9a2.5 2.5 0 1 0-2.5-3M2 12h17a3 3 0 1 0-3-3.5M2 16h12a2.5 2.5 0 1 1-2.5 3' },
  geologic: { icon: 'pulse' },
  civil: { icon: 'megaphone' },
  other: { icon: 'warning' },
};

interface HazardIconProps {
  family: HazardFamily;
  color: ContentColor;
  size?: number;
  isFixedSize?: boolean;
}

/** Decorative: the adjacent text names the hazard. */
export function HazardIcon({ family, color, size = 24, isFixedSize }: HazardIconProps): ReactNode {
  const theme = useTheme();
  const symbol = SYMBOLS[family];
  if ('icon' in symbol)
    return <Icon name={symbol.icon} size={size} color={color} isFixedSize={isFixedSize} />;
  const scaledSize = isFixedSize ? size : size * theme.iconScale;
  return (
    <Svg
      aria-hidden
      width={scaledSize}
      height={scaledSize}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path
        d={symbol.path}
        fill="none"
        stroke={getContentColor(theme, color)}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
