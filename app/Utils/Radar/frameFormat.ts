import { MINUTE_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { MapFrame } from '@Types/imagery';
import { formatAge } from '@Utils/timeFormat';

/** "2 min ago", "Forecast · in 20 min", or the reason why `frame` is not drawn. */
export function formatFrameDetail(frame: MapFrame | undefined, now: number): string {
  if (frame?.state === 'loading') return i18n.t('radar:loop.loading');
  if (frame?.state !== 'ready') return i18n.t('radar:loop.noImage');
  if (!frame.isForecast) return formatAge(frame.time, now);
  const minutes = Math.ceil((Date.parse(frame.time) - now) / MINUTE_MS);
  return i18n.t(minutes > 0 ? 'radar:loop.forecastAhead' : 'radar:loop.forecast', { minutes });
}
