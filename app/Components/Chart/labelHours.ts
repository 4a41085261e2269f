import type { HourlyPoint } from '@Types/forecast';
import { getCondition } from '@Utils/Forecast/weatherConditions';

/** Most significant first. */
const SIGNIFICANT_ICONS = ['thunderstorm', 'sleet', 'snow', 'rain', 'showers'];

/** Returns the hours that are nearer to the label at `index` than to another label. */
export function selectNearestHours(
  hours: HourlyPoint[],
  index: number,
  labelStep: number,
): HourlyPoint[] {
  const startIndex = index - Math.floor(labelStep / 2);
  const isLastLabel = index + labelStep >= hours.length;
  return hours.slice(Math.max(0, startIndex), isLastLabel ? hours.length : startIndex + labelStep);
}

/** Returns undefined when no hour has more than drizzle. */
export function findMostSignificantHour(hours: HourlyPoint[]): HourlyPoint | undefined {
  return SIGNIFICANT_ICONS.flatMap((icon) =>
    hours.filter(({ weatherCode }) => getCondition(weatherCode).icon === icon),
  )[0];
}
