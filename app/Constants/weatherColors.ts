import { scaleLinear } from 'd3-scale';

export type SkyGradient = readonly [top: string, bottom: string];

export type SkyKind = 'clear' | 'cloudy' | 'fog' | 'rain' | 'snow' | 'storm';
export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

export const SKY_GRADIENTS: Record<SkyKind, Record<SkyPhase, SkyGradient>> = {
  clear: {
    dawn: ['#1C3FA6', '#A94B6B'],
    day: ['#0D43C2', '#226BCB'],
    dusk: ['#2B2488', '#B04A2E'],
    night: ['#070C2E', '#232B73'],
  },
  cloudy: {
    dawn: ['#2F4380', '#8C5A78'],
    day: ['#2A4B85', '#4A6A9C'],
    dusk: ['#302F6E', '#8E5657'],
    night: ['#0F1630', '#27335A'],
  },
  fog: {
    dawn: ['#3D4870', '#6F5369'],
    day: ['#384F6B', '#475E73'],
    dusk: ['#3A3B62', '#705152'],
    night: ['#151B2B', '#262F42'],
  },
  rain: {
    dawn: ['#223863', '#685478'],
    day: ['#1C3F66', '#35678A'],
    dusk: ['#242B5A', '#6B485F'],
    night: ['#081527', '#18344F'],
  },
  snow: {
    dawn: ['#35488C', '#7E5E92'],
    day: ['#2C4C84', '#4269A3'],
    dusk: ['#35377D', '#7F5883'],
    night: ['#0D1636', '#243261'],
  },
  storm: {
    dawn: ['#272A52', '#634668'],
    day: ['#262C4D', '#454F78'],
    dusk: ['#26214A', '#693B52'],
    night: ['#0E0D24', '#2B2851'],
  },
};

/** The greatest opacity of a white cloud, fog bank or glow that text can scroll over. */
export const SKY_HAZE_OPACITY = 0.09;

export const HIGH_CONTRAST_SKY: SkyGradient = ['#0D1640', '#0D1640'];

/** Maps °C to the color that charts and range bars share. */
export const getTemperatureColor = scaleLinear(
  [-25, -10, 0, 10, 18, 25, 31, 40],
  ['#B69CFF', '#7F9CFF', '#5DB8FF', '#4FD1C5', '#9BD96B', '#F5C84B', '#FF8F45', '#F2504B'],
).clamp(true);
