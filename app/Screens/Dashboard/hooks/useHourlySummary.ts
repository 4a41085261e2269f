import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNow } from '@Contexts/NowContext';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import { useNextHour } from '@Hooks/Nowcast/useNextHour';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { markStormRows } from '@Utils/Alerts/stormWarning';
import { selectUpcomingHours } from '@Utils/Forecast/forecastSelection';
import { isDry, isStormy, summarizeHours } from '@Utils/Forecast/forecastSummary';
import { refineHours } from '@Utils/Nowcast/reconciliation';
import { findWetPeriods } from '@Utils/Nowcast/wetPeriods';

/** Describes the next `hourCount` hours, with the first of them resolved to five minutes. */
export function useHourlySummary(
  place: Place,
  hourCount: number,
): { text: string; hasStorms: boolean } {
  const { t } = useTranslation(['weather', 'forecast']);
  const now = useNow();
  const { data: forecast, isStale } = useForecastQuery(place);
  // The chart's caption states the zone.
  const timeFormat = { ...useTimeFormat(forecast?.timeZone), isZoneHidden: true };
  const nextHour = useNextHour(place);
  const warningEndMs = useStormWarningEndMs(place);

  const hours = forecast ? selectUpcomingHours(forecast, now, hourCount) : [];
  const refinedRows = nextHour ? refineHours(hours, nextHour) : hours;
  const hasRadarOnset = nextHour?.source === 'radar' && findWetPeriods(nextHour.minutes).length > 0;
  const rows = markStormRows(refinedRows, warningEndMs, hasRadarOnset);
  const hasStorms = rows.some(isStormy);
  if (hours.length === 0) return { text: t('forecast:nextHours', { count: hourCount }), hasStorms };
  if (isStale && rows.every(isDry)) return { text: t('summary.staleDry'), hasStorms };
  return { text: summarizeHours(rows, timeFormat, hours.length), hasStorms };
}
