import { interpolateRgb } from 'd3-interpolate';
import type { TextStyle, ViewStyle } from 'react-native';

import {
  type Colors,
  DARK_COLORS,
  DARK_HIGH_CONTRAST_COLORS,
  DAY_SKY_COLORS,
  type Hue,
  HUES,
  LIGHT_COLORS,
  LIGHT_HIGH_CONTRAST_COLORS,
  NIGHT_SKY_COLORS,
} from '@Constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '@Constants/typography';

const LARGE_TEXT_SCALE = 1.3;
/** At 200% text, a 24-point icon still fits a 44-point control. */
const ICON_GROWTH_RATE = 0.4;

interface ThemeOptions {
  isDark: boolean;
  isHighContrast: boolean;
  isMotionReduced: boolean;
  textScale: number;
  /** Makes surfaces translucent and text white, for content on a sky of this brightness. */
  skyBrightness?: 'day' | 'night';
}

interface HueColors {
  /** Background of `colors.onFill` text. */
  fill: string;
  /** Readable on every surface and on `tint`. */
  text: string;
  tint: string;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  hues: Record<Hue, HueColors>;
  text: Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;
  iconScale: number;
  /** True when rows should stack their content vertically. */
  isLargeText: boolean;
  /** The border of cards and controls; empty unless high contrast is on. */
  outline: Pick<ViewStyle, 'borderWidth' | 'borderColor'>;
}

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries);
}

function selectColors({ isDark, isHighContrast, skyBrightness }: ThemeOptions): Colors {
  if (isHighContrast) return isDark ? DARK_HIGH_CONTRAST_COLORS : LIGHT_HIGH_CONTRAST_COLORS;
  if (skyBrightness) return skyBrightness === 'day' ? DAY_SKY_COLORS : NIGHT_SKY_COLORS;
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns the share of `textPrimary` in the text shade of a hue. */
function getTextColorWeight({ isHighContrast, skyBrightness }: ThemeOptions): number {
  if (skyBrightness) return 0.45;
  return isHighContrast ? 0.3 : 0.08;
}

export function createTheme(options: ThemeOptions): Theme {
  const { isDark, isHighContrast, textScale } = options;
  const colors = selectColors(options);
  const textColorWeight = getTextColorWeight(options);
  return {
    ...options,
    colors,
    hues: mapValues(HUES, ({ fill, darkShade, lightShade = fill }) => ({
      fill,
      text: interpolateRgb(isDark ? lightShade : darkShade, colors.textPrimary)(textColorWeight),
      tint: interpolateRgb(colors.background, fill)(isDark ? 0.16 : 0.22),
    })),
    text: mapValues(TEXT_VARIANTS, ({ fontFamily, fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(textScale, maxScale ?? textScale);
      return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) };
    }),
    iconScale: 1 + (textScale - 1) * ICON_GROWTH_RATE,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
    outline: isHighContrast ? { borderWidth: 1, borderColor: colors.outline } : {},
  };
}
