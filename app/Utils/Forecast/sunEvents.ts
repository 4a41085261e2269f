import { MINUTE_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { Forecast } from '@Types/forecast';
import { formatTime, type TimeFormat } from '@Utils/timeFormat';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { selectUpcomingDays } from './forecastSelection';

/** Uses today's sun times until sunset, and then tomorrow's. */
export function describeNextSunEvent(
  forecast: Forecast,
  now: number,
  format: TimeFormat,
): { title: string; value: string; sentence: string } {
  const day = selectUpcomingDays(forecast, now, 2).find(
    ({ sunset }) => sunset === null || Date.parse(sunset) > now,
  );
  if (!day?.sunrise || !day.sunset) {
    const daylight = day?.daylight;
    const isPolar = daylight === 'polar_day' || daylight === 'polar_night';
    return {
      title: i18n.t('currentDetail:sun.title'),
      value: MISSING_VALUE,
      sentence: i18n.t(`currentDetail:sun.${isPolar ? daylight : 'unavailable'}`),
    };
  }

  const hasRisen = Date.parse(day.sunrise) <= now;
  const daylightMinutes = Math.round(
    (Date.parse(day.sunset) - Date.parse(day.sunrise)) / MINUTE_MS,
  );
  return {
    title: i18n.t(hasRisen ? 'currentDetail:sun.sunset' : 'currentDetail:sun.sunrise'),
    value: formatTime(hasRisen ? day.sunset : day.sunrise, format),
    sentence: i18n.t(hasRisen ? 'currentDetail:sun.pastSunrise' : 'currentDetail:sun.nextSunset', {
      time: formatTime(hasRisen ? day.sunrise : day.sunset, { ...format, isZoneHidden: true }),
      hours: Math.floor(daylightMinutes / 60),
      minutes: daylightMinutes % 60,
    }),
  };
}
