import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { TileSkeleton } from '@Components/Forecast/ForecastSkeletons';
import { AirQualityTile } from '@Components/Forecast/Tiles/AirQualityTile';
import { HumidityTile } from '@Components/Forecast/Tiles/HumidityTile';
import { MoonTile } from '@Components/Forecast/Tiles/MoonTile';
import { PressureTile } from '@Components/Forecast/Tiles/PressureTile';
import { SunTile } from '@Components/Forecast/Tiles/SunTile';
import { UvTile } from '@Components/Forecast/Tiles/UvTile';
import { VisibilityTile } from '@Components/Forecast/Tiles/VisibilityTile';
import { WindTile } from '@Components/Forecast/Tiles/WindTile';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { PlaceAlertLink } from '@Components/Places/PlaceAlertLink';
import { UncheckedAlertsNotice } from '@Components/Places/UncheckedAlertsNotice';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { formatDayAndTime } from '@Utils/timeFormat';

import { CloudTile } from './CloudTile';
import { NearestObservationCard } from './NearestObservationCard';
import { NearTermPrecipitationCard } from './NearTermPrecipitationCard';
import { TemperatureTile } from './TemperatureTile';

/** Each group fills its rows at both 2 and 3 tiles per row. */
const TILE_GROUPS = [
  [TemperatureTile, HumidityTile],
  [WindTile, CloudTile, AirQualityTile, UvTile, PressureTile, VisibilityTile],
  [SunTile, MoonTile],
];

/** Renders skeletons without a `forecast`. */
function TileGrid({ place, forecast }: { place: Place; forecast?: Forecast }): ReactNode {
  return TILE_GROUPS.map((tiles, groupIndex) => (
    <WrapRow key={groupIndex} variant="tiles">
      {tiles.map((Tile, index) =>
        forecast ? (
          <Tile key={index} forecast={forecast} place={place} />
        ) : (
          <TileSkeleton key={index} />
        ),
      )}
    </WrapRow>
  ));
}

function EstimateTime({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const textAlign = useTheme().isLargeText ? 'left' : 'center';
  const time = formatDayAndTime(forecast.current.time, useNow(), useTimeFormat(forecast.timeZone));
  return (
    <AppText variant="caption" color="textSecondary" style={{ textAlign }}>
      {t('estimate', { time })}
    </AppText>
  );
}

export function PlaceConditions({ place }: { place: Place }): ReactNode {
  const { isLargeText } = useTheme();
  const query = useReconciledForecast(place);
  const estimateTime = query.data && <EstimateTime forecast={query.data} />;

  return (
    <Screen isRefreshable title={place.name} subtitle={!isLargeText && estimateTime}>
      {isLargeText && estimateTime}
      <OutdatedStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <PlaceAlertLink place={place} />
      <UncheckedAlertsNotice place={place} />
      <QueryContent query={query} skeleton={<TileGrid place={place} />}>
        {(forecast) => (
          <>
            <TileGrid place={place} forecast={forecast} />
            <NearTermPrecipitationCard forecast={forecast} />
            <NearestObservationCard place={place} />
            <ForecastFooter hasAirQuality source={forecast.source} query={query} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
