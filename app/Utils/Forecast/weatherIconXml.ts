import { WEATHER_ICONS } from '@Constants/weatherIcons';

import { getCondition } from './weatherConditions';

interface WeatherIconOptions {
  weatherCode: number | null;
  isDay: boolean;
  isOnDark: boolean;
}

// At row size, the original raindrops lack contrast on dark surfaces and the clouds on light ones.
const DARK_REPLACEMENTS = {
  'stroke="#0A5AD4" stroke-width="4"': 'stroke="#5DB8FF" stroke-width="6"',
  'fill="#86C3DB"': 'fill="#FFFFFF" stroke="#FFFFFF" stroke-width="2"',
};
const LIGHT_REPLACEMENTS = {
  'stroke="#0A5AD4" stroke-width="4"': 'stroke="#0A5AD4" stroke-width="6"',
  'fill="#86C3DB"': 'fill="#2A93B8" stroke="#2A93B8" stroke-width="2"',
  'stroke="#E6EFFC"': 'stroke="#7F90A8"',
  '#E2E8F0': '#7F90A8',
  '#F3F7FE': '#DCE5F2',
  '#E6EFFC': '#B9C7DB',
};

/** Returns the SVG text for a weather code, or null for a missing or unknown code. */
export function getWeatherIconXml(options: WeatherIconOptions): string | null {
  const { icon } = getCondition(options.weatherCode);
  if (icon === null) return null;
  const stockXml = WEATHER_ICONS[icon][options.isDay ? 'day' : 'night'];
  return Object.entries(options.isOnDark ? DARK_REPLACEMENTS : LIGHT_REPLACEMENTS).reduce(
    (xml, [stockText, themedText]) => xml.replaceAll(stockText, themedText),
    stockXml.replace('viewBox="0 0 128 128"', 'viewBox="12 14 104 104"'),
  );
}
