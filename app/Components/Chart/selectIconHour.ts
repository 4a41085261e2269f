import type { HourlyPoint } from '@Types/forecast';
import { getCondition } from '@Utils/weatherConditions';

/** Most significant first. */
const SIGNIFICANT_ICONS = ['thunderstorm', 'sleet', 'snow', 'rain', 'showers'];

/**
 * Returns the hour with the most significant weather among those nearest to the label at `index`,
 * so that a short storm between two labels has an icon. Returns undefined for dry hours.
 */
export function selectIconHour(
  hours: HourlyPoint[],
  index: number,
  labelStep: number,
): HourlyPoint | undefined {
  const startIndex = index - Math.floor(labelStep / 2);
  const isLastLabel = index + labelStep >= hours.length;
  const endIndex = isLastLabel ? hours.length : startIndex + labelStep;
  const nearestHours = hours.slice(Math.max(0, startIndex), endIndex);
  return SIGNIFICANT_ICONS.flatMap((icon) =>
    nearestHours.filter(({ weatherCode }) => getCondition(weatherCode).icon === icon),
  )[0];
}
