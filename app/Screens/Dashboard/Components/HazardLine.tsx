import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { selectChartHours } from '@Utils/Forecast/forecastSelection';
import { listHazards } from '@Utils/Forecast/hazards';

const HOUR_COUNT = 24;

/** The worst hazard of the next `HOUR_COUNT` hours, except storms, which the card's title names. */
export function HazardLine({ forecast }: { forecast: Forecast }): ReactNode {
  const units = useUnits();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const hours = selectChartHours(forecast, useNow(), HOUR_COUNT);
  const hazard = listHazards({ hours, forecast, units, timeFormat }).find(
    ({ kind }) => kind !== 'storms',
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
