import type { ReactNode } from 'react';
import { getPosition, getTimes } from 'suncalc';

import { DAY_MS, MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Coordinates } from '@Types/place';
import { describeNextSunEvent } from '@Utils/Forecast/sunEvents';

import { DetailTile } from './DetailTile';
import { Sparkline } from './Sparkline';
import type { ForecastTileProps } from './tileProps';

const SAMPLE_INTERVAL_MS = 20 * MINUTE_MS;

/** The sun's altitude from one solar midnight to the next. */
function SunPath({ lat, lon }: Coordinates): ReactNode {
  const { hues, isDark } = useTheme();
  const now = useNow();
  const startMs = getTimes(new Date(now), lat, lon).solarNoon.getTime() - DAY_MS / 2;
  const altitudesDeg = Array.from(
    { length: DAY_MS / SAMPLE_INTERVAL_MS + 1 },
    (_, index) => getPosition(new Date(startMs + index * SAMPLE_INTERVAL_MS), lat, lon).altitude,
  );
  return (
    <Sparkline
      values={altitudesDeg}
      currentIndex={Math.round((now - startMs) / SAMPLE_INTERVAL_MS)}
      color={isDark ? hues.yellow.fill : hues.orange.text}
      baseline={0}
    />
  );
}

export function SunTile({ forecast, place, onPress }: ForecastTileProps): ReactNode {
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  return (
    <DetailTile
      {...describeNextSunEvent(forecast, now, timeFormat)}
      icon="partly-sunny-outline"
      picture={<SunPath lat={place.lat} lon={place.lon} />}
      onPress={onPress}
    />
  );
}
