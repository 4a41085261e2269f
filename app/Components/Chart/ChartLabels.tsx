import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { formatHour } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { WeatherIcon } from '../Forecast/WeatherIcon';
import { WindArrow } from '../Forecast/WindArrow';
import { CenteredLabel } from './CenteredLabel';
import type { ChartGeometry } from './chartGeometry';
import { findMostSignificantHour, selectNearestHours } from './labelHours';

/** The icons above the plot and the times below it. */
export const ChartLabels = memo(function ChartLabels({
  geometry,
  timeZone,
}: {
  geometry: ChartGeometry;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { text } = useTheme();
  const now = useNow();
  const timeFormat = { ...useTimeFormat(timeZone), isZoneHidden: true };
  const { hours, view, height, labelStep, iconStep, iconSize, getX } = geometry;

  const icons = hours.map((hour, index) => {
    if (index % iconStep !== 0) return null;
    // A short storm between two icons must still be visible.
    const { weatherCode, isDay } =
      findMostSignificantHour(selectNearestHours(hours, index, iconStep)) ?? hour;
    return (
      <CenteredLabel key={hour.time} x={getX(index)} top={0}>
        {view.name === 'wind' ? (
          <WindArrow directionDeg={hour.windDirDeg} size={iconSize} />
        ) : (
          <WeatherIcon weatherCode={weatherCode} isDay={isDay ?? true} size={iconSize} />
        )}
      </CenteredLabel>
    );
  });

  const times = hours.map(
    (hour, index) =>
      index % labelStep === 0 && (
        <CenteredLabel key={hour.time} x={getX(index)} top={height - text.axis.lineHeight}>
          <AppText variant="axis" color="textSecondary">
            {isCurrentHour(hour, now) ? t('time.now') : formatHour(hour.time, timeFormat)}
          </AppText>
        </CenteredLabel>
      ),
  );

  return (
    <>
      {icons}
      {times}
    </>
  );
});
