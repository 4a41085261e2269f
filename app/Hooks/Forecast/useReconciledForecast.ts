import { useMemo } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import { useNextHour } from '@Hooks/Nowcast/useNextHour';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { markStormPeriod } from '@Utils/Alerts/stormWarning';
import { reconcileForecast } from '@Utils/Nowcast/reconciliation';

/** Like `useForecastQuery`, with data that agrees with the radar and the storm warnings. */
export function useReconciledForecast(place: Place): QueryResult<Forecast> {
  const query = useForecastQuery(place);
  const nextHour = useNextHour(place);
  const warningEndMs = useStormWarningEndMs(place);
  const now = useNow();
  const data = useMemo(() => {
    if (!query.data) return undefined;
    const forecast = nextHour ? reconcileForecast(query.data, nextHour) : query.data;
    return warningEndMs === null ? forecast : markStormPeriod(forecast, now, warningEndMs);
  }, [query.data, nextHour, warningEndMs, now]);
  return { ...query, data };
}
