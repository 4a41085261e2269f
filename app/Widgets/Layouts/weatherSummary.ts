import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { MINUTE_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import type { SkyPhase } from '@Constants/weatherColors';
import { i18n } from '@Locales/i18n';
import type { CurrentObs, Forecast } from '@Types/forecast';
import type { WidgetAlerts } from '@Types/widget';
import { advanceCurrentConditions } from '@Utils/Forecast/currentConditions';
import { isCurrentHour, isDaytime, selectToday } from '@Utils/Forecast/forecastSelection';
import { getSkyPhase } from '@Utils/Forecast/sky';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatDayAndTime } from '@Utils/timeFormat';
import { getDeviceTimeZone } from '@Utils/timeZones';
import { formatPercent, formatTemperature, formatWindSpeed } from '@Utils/unitFormat';

/** Longer than two update periods plus the server's cache time, so one late update is not marked. */
const STALE_AGE_MS = 90 * MINUTE_MS;

export interface WeatherSummary {
  weatherCode: number | null;
  isDay: boolean;
  skyPhase: SkyPhase;
  temperature: string;
  condition: string;
  highAndLow: string;
  details: string[];
}

export interface UpdateSummary {
  text: string;
  isStale: boolean;
}

function formatDetails({ feelsLikeC, windKt, humidityPct }: CurrentObs, units: Units): string[] {
  return [
    i18n.t('weather:feelsLike', { temperature: formatTemperature(feelsLikeC, units) }),
    i18n.t('widgets:wind', { speed: formatWindSpeed(windKt, units) }),
    i18n.t('widgets:humidity', { percent: formatPercent(humidityPct) }),
  ];
}

/** Returns null if `forecast` has no hourly row for `now`. */
export function summarizeWeather(
  forecast: Forecast,
  now: number,
  units: Units,
): WeatherSummary | null {
  if (!forecast.hourly.some((hour) => isCurrentHour(hour, now))) return null;

  const { current } = advanceCurrentConditions(forecast, now);
  const today = selectToday(forecast, now);
  return {
    weatherCode: current.weatherCode,
    isDay: isDaytime(forecast, now),
    skyPhase: getSkyPhase(forecast, now),
    temperature: formatTemperature(current.tempC, units),
    condition: formatCondition(current.weatherCode),
    highAndLow: i18n.t('weather:highAndLow', {
      high: formatTemperature(today?.maxC ?? null, units),
      low: formatTemperature(today?.minC ?? null, units),
    }),
    details: formatDetails(current, units),
  };
}

/** A current forecast without a current alerts check must not read as the absence of a warning. */
export function summarizeUpdate(
  forecast: Forecast,
  { alertsCheckedAt, isOutsideAlertCoverage }: WidgetAlerts,
  { now, units, isWide }: { now: number; units: Units; isWide: boolean },
): UpdateSummary {
  const format = { timeZone: getDeviceTimeZone(), hourCycle: units.time };
  const time = formatDayAndTime(forecast.fetchedAt, now, format);
  if (!isWithinMaxAge(forecast, STALE_AGE_MS, now)) {
    return { isStale: true, text: i18n.t('widgets:states.old', { time }) };
  }
  if (isOutsideAlertCoverage) {
    const text = i18n.t(`widgets:states.alertsNotOffered.${isWide ? 'long' : 'short'}`, { time });
    return { isStale: false, text };
  }
  if (!alertsCheckedAt || !isWithinMaxAge({ fetchedAt: alertsCheckedAt }, STALE_AGE_MS, now)) {
    return { isStale: true, text: i18n.t('widgets:states.alertsUnchecked') };
  }
  return { isStale: false, text: i18n.t('states.updated', { time }) };
}
