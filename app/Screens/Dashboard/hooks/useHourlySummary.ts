import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNow } from '@Contexts/NowContext';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import { useNextHour } from '@Hooks/Nowcast/useNextHour';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { markStormRows } from '@Utils/Alerts/stormWarning';
import { selectUpcomingHours } from '@Utils/Forecast/forecastSelection';
import { isDry, summarizeHours } from '@Utils/Forecast/forecastSummary';
import { refineHours } from '@Utils/Nowcast/reconciliation';

/** Describes the next `hourCount` hours, with the first of them resolved to five minutes. */
export function useHourlySummary(place: Place, hourCount: number): string {
  const { t } = useTranslation(['weather', 'forecast']);
  const now = useNow();
  const { data: forecast, isStale } = useForecastQuery(place);
  // The chart's caption states the zone.
  const timeFormat = { ...useTimeFormat(forecast?.timeZone), isZoneHidden: true };
  const nextHour = useNextHour(place);
  const warningEndMs = useStormWarningEndMs(place);

  const hours = forecast ? selectUpcomingHours(forecast, now, hourCount) : [];
  if (hours.length === 0) return t('forecast:nextHours', { count: hourCount });
  const rows = markStormRows(nextHour ? refineHours(hours, nextHour) : hours, warningEndMs);
  if (isStale && rows.every(isDry)) return t('summary.staleDry');
  return summarizeHours(rows, timeFormat, hours.length);
}
