import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { selectChartHours } from '@Utils/Forecast/forecastSelection';
import { listHazards } from '@Utils/Forecast/hazards';

const HOUR_COUNT = 24;

interface HazardLineProps {
  forecast: Forecast;
  /** The card's title names storms, so they are not repeated. */
  hasStormsInSummary: boolean;
}

/** The worst hazard of the next `HOUR_COUNT` hours. */
export function HazardLine({ forecast, hasStormsInSummary }: HazardLineProps): ReactNode {
  const units = useUnits();
  // The chart's caption states the zone.
  const timeFormat = { ...useTimeFormat(forecast.timeZone), isZoneHidden: true };
  const hours = selectChartHours(forecast, useNow(), HOUR_COUNT);
  const hazard = listHazards({ hours, forecast, units, timeFormat }).find(
    ({ kind }) => kind !== 'storms' || !hasStormsInSummary,
  );
  if (hazard === undefined) return null;
  return (
    <AppText
      variant="captionStrong"
      color="orange"
      style={{ marginTop: -SPACING.sm, pointerEvents: 'none' }}
    >
      {hazard.sentence}
    </AppText>
  );
}
