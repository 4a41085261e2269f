export const DARK_COLORS = {
  background: '#282A2B',
  brandBackground: '#1E2B7A',
  surface: '#35383A',
  surfaceRaised: '#45484C',
  divider: '#4A4E51',
  outline: '#8E9396',
  tabBar: '#3B3D3F',
  textPrimary: '#FFFFFF',
  textSecondary: '#B4B8BA',
  accent: '#405DF0',
  accentText: '#A9B8FF',
  accentTint: '#363E63',
  precipitation: '#70C4FF',
  /** Text on `accent`, on `tabBar` and on the sky. */
  onAccent: '#FFFFFF',
  onTabBarInactive: '#B4B8BA',
  /** Text on the fill of a hue. */
  onFill: '#15171A',
};

export type Colors = typeof DARK_COLORS;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  brandBackground: '#D5DDFF',
  surface: '#F1F2F4',
  surfaceRaised: '#E2E4E8',
  divider: '#DADDE1',
  outline: '#7C8286',
  tabBar: '#303334',
  textPrimary: '#24272A',
  textSecondary: '#5C6266',
  accentText: '#3149CC',
  accentTint: '#E3E7FD',
  precipitation: '#0862B0',
};

export const DARK_HIGH_CONTRAST_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#000000',
  brandBackground: '#000000',
  surface: '#141617',
  surfaceRaised: '#2A2C2E',
  divider: '#8E9396',
  outline: '#D5D8DA',
  tabBar: '#242628',
  textSecondary: '#E2E4E6',
  accent: '#2C46D2',
  accentText: '#C6D0FF',
  accentTint: '#1A2148',
  precipitation: '#9AD5FF',
  onTabBarInactive: '#D5D8DA',
  onFill: '#000000',
};

export const LIGHT_HIGH_CONTRAST_COLORS: Colors = {
  ...LIGHT_COLORS,
  brandBackground: '#FFFFFF',
  surface: '#F7F8F9',
  divider: '#7C8286',
  outline: '#24272A',
  tabBar: '#15171A',
  textPrimary: '#000000',
  textSecondary: '#33373A',
  accent: '#2038B8',
  accentText: '#1C309E',
  precipitation: '#04437A',
  onTabBarInactive: '#D5D8DA',
  onFill: '#000000',
};

/** Content on the Dashboard's sky. Its cards darken the sky. */
export const DAY_SKY_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#151D40',
  surface: 'rgba(8, 16, 48, 0.3)',
  surfaceRaised: 'rgba(8, 16, 48, 0.3)',
  divider: 'rgba(255, 255, 255, 0.14)',
  outline: '#C3CDE6',
  textSecondary: '#EAF0FB',
  accentText: '#FFFFFF',
  accentTint: '#2A3A85',
  precipitation: '#A5DDFF',
};

/** A night sky is too dark to darken, so its cards lighten it. */
export const NIGHT_SKY_COLORS: Colors = {
  ...DAY_SKY_COLORS,
  surface: 'rgba(255, 255, 255, 0.08)',
  surfaceRaised: 'rgba(255, 255, 255, 0.08)',
  textSecondary: '#CDD5EC',
};

interface HueShades {
  fill: string;
  /** Replaces `fill` as text in the light theme. */
  darkShade: string;
  /** Replaces `fill` as text in the dark theme, where `fill` lacks contrast on a raised surface. */
  lightShade?: string;
}

const hues = {
  red: { fill: '#FF7A70', darkShade: '#B3261E', lightShade: '#FF958D' },
  orange: { fill: '#FFB25B', darkShade: '#8A4B00' },
  yellow: { fill: '#F5C84B', darkShade: '#745800' },
  green: { fill: '#4CD97B', darkShade: '#126B33' },
  teal: { fill: '#4FD1C5', darkShade: '#0A6760' },
  blue: { fill: '#5DA9FF', darkShade: '#0B5CB5', lightShade: '#76B7FF' },
  indigo: { fill: '#A0AEFF', darkShade: '#3149CC' },
  purple: { fill: '#C9A0FF', darkShade: '#6B35B8' },
  magenta: { fill: '#E88BFF', darkShade: '#8E24AA', lightShade: '#EA92FF' },
  pink: { fill: '#FF8FA3', darkShade: '#AD1F47' },
  gray: { fill: '#B4B8BA', darkShade: '#565C60' },
} satisfies Record<string, HueShades>;

export type Hue = keyof typeof hues;

export const HUES: Record<Hue, HueShades> = hues;

/** The background of an icon button on the sky. */
export const SKY_HIGHLIGHT = 'rgba(255, 255, 255, 0.14)';
