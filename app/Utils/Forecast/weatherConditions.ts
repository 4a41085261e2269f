import type { SkyKind } from '@Constants/weatherColors';
import type { WEATHER_ICONS } from '@Constants/weatherIcons';
import type weatherStrings from '@Locales/en/weather.json';
import { i18n } from '@Locales/i18n';

interface Condition {
  name: keyof typeof weatherStrings.conditions;
  codes: number[];
  icon: keyof typeof WEATHER_ICONS | null;
  sky: SkyKind;
}

export const PARTLY_CLOUDY_CODE = 2;
/** WMO's thunderstorm without precipitation. It comes from the radar, not from the provider. */
export const STORMS_NEARBY_CODE = 17;

const CONDITIONS: Condition[] = [
  { name: 'clear', codes: [0], icon: 'clear', sky: 'clear' },
  { name: 'mostlyClear', codes: [1], icon: 'mostlyClear', sky: 'clear' },
  { name: 'partlyCloudy', codes: [PARTLY_CLOUDY_CODE], icon: 'partlyCloudy', sky: 'clear' },
  { name: 'overcast', codes: [3], icon: 'overcast', sky: 'cloudy' },
  { name: 'fog', codes: [45], icon: 'fog', sky: 'fog' },
  { name: 'freezingFog', codes: [48], icon: 'fog', sky: 'fog' },
  { name: 'drizzle', codes: [51, 53, 55], icon: 'drizzle', sky: 'rain' },
  { name: 'freezingDrizzle', codes: [56, 57], icon: 'sleet', sky: 'rain' },
  { name: 'lightRain', codes: [61], icon: 'rain', sky: 'rain' },
  { name: 'rain', codes: [63], icon: 'rain', sky: 'rain' },
  { name: 'heavyRain', codes: [65], icon: 'rain', sky: 'rain' },
  { name: 'freezingRain', codes: [66, 67], icon: 'sleet', sky: 'rain' },
  { name: 'lightSnow', codes: [71, 77], icon: 'snow', sky: 'snow' },
  { name: 'snow', codes: [73], icon: 'snow', sky: 'snow' },
  { name: 'heavySnow', codes: [75], icon: 'snow', sky: 'snow' },
  { name: 'showers', codes: [80, 81], icon: 'showers', sky: 'rain' },
  { name: 'heavyShowers', codes: [82], icon: 'rain', sky: 'rain' },
  { name: 'snowShowers', codes: [85, 86], icon: 'snow', sky: 'snow' },
  { name: 'stormsNearby', codes: [STORMS_NEARBY_CODE], icon: 'thunderstorm', sky: 'storm' },
  { name: 'thunderstorm', codes: [95], icon: 'thunderstorm', sky: 'storm' },
  // The provider also uses 96 for a strong thunderstorm without hail.
  { name: 'strongThunderstorm', codes: [96, 97], icon: 'thunderstorm', sky: 'storm' },
  { name: 'hailThunderstorm', codes: [99], icon: 'thunderstorm', sky: 'storm' },
];

const UNKNOWN_CONDITION: Condition = { name: 'unknown', codes: [], icon: null, sky: 'cloudy' };

export function getCondition(weatherCode: number | null): Condition {
  if (weatherCode === null) return UNKNOWN_CONDITION;
  return CONDITIONS.find(({ codes }) => codes.includes(weatherCode)) ?? UNKNOWN_CONDITION;
}

export function formatCondition(weatherCode: number | null): string {
  return i18n.t(`weather:conditions.${getCondition(weatherCode).name}`);
}
