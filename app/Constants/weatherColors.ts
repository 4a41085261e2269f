import { scaleLinear } from 'd3-scale';

export type SkyGradient = readonly [top: string, bottom: string];

export const SKY_GRADIENTS = {
  clear: { day: ['#1F55C4', '#3A72CF'], night: ['#0D1640', '#22306E'] },
  cloudy: { day: ['#41587C', '#5B7194'], night: ['#1A2133', '#323D57'] },
  wet: { day: ['#2C4660', '#456482'], night: ['#121D2B', '#283B52'] },
  storm: { day: ['#2E3158', '#4B4F7D'], night: ['#17162E', '#312F58'] },
} satisfies Record<string, Record<'day' | 'night', SkyGradient>>;

export const HIGH_CONTRAST_SKY: SkyGradient = ['#0D1640', '#0D1640'];

/** Maps °C to the color that charts and range bars share. */
export const getTemperatureColor = scaleLinear(
  [-25, -10, 0, 10, 18, 25, 31, 40],
  ['#B69CFF', '#7F9CFF', '#5DB8FF', '#4FD1C5', '#9BD96B', '#F5C84B', '#FF8F45', '#F2504B'],
).clamp(true);
