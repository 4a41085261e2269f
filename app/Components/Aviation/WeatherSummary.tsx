import type { ReactNode } from 'react';

import type { AviationReport } from '@Types/aviation';
import { listObservedWeather } from '@Utils/Aviation/aviationHazards';
import { joinDetails } from '@Utils/text';

import { AppText } from '../AppText';
import { CautionText } from './CautionText';

/** The flight category ignores weather, so a report with a thunderstorm can be VFR. */
export function WeatherSummary({ metar }: { metar: AviationReport }): ReactNode {
  const weather = listObservedWeather(metar);
  if (weather.length === 0) return null;
  const summary = joinDetails(weather.map(({ description }) => description));
  if (weather.some(({ isHazard }) => isHazard)) return <CautionText message={summary} />;
  return <AppText variant="caption">{summary}</AppText>;
}
