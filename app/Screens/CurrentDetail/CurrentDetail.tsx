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
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { QueryContent } from '@Components/States/QueryContent';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { useNow } from '@Contexts/NowContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { formatDayAndTime } from '@Utils/timeFormat';

import { CloudTile } from './Components/CloudTile';
import { NearestObservationCard } from './Components/NearestObservationCard';
import { NearTermPrecipitationCard } from './Components/NearTermPrecipitationCard';
import { TemperatureTile } from './Components/TemperatureTile';

const TILES = [
  TemperatureTile,
  HumidityTile,
  AirQualityTile,
  UvTile,
  WindTile,
  CloudTile,
  PressureTile,
  VisibilityTile,
  SunTile,
  MoonTile,
];

function PlaceConditions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const now = useNow();
  const query = useReconciledForecast(place);
  const timeFormat = useTimeFormat(query.data?.timeZone);

  return (
    <>
      <UpdateStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <QueryContent
        query={query}
        skeleton={
          <WrapRow variant="tiles">
            {TILES.map((_, index) => (
              <TileSkeleton key={index} />
            ))}
          </WrapRow>
        }
      >
        {(forecast) => (
          <>
            <WrapRow variant="tiles">
              {TILES.map((Tile, index) => (
                <Tile key={index} forecast={forecast} place={place} />
              ))}
            </WrapRow>
            <AppText variant="caption" color="textSecondary">
              {t('estimate', {
                source: forecast.current.source,
                time: formatDayAndTime(forecast.current.time, now, timeFormat),
              })}
            </AppText>
            <NearTermPrecipitationCard forecast={forecast} />
            <NearestObservationCard place={place} />
            <ForecastFooter hasAirQuality source={forecast.source} />
          </>
        )}
      </QueryContent>
    </>
  );
}

export function CurrentDetail(): ReactNode {
  const { t } = useTranslation('currentDetail');
  const place = useSelectedPlace();
  return (
    <Screen isRefreshable title={place?.name ?? t('title')}>
      {place ? <PlaceConditions place={place} /> : <NoPlaceState />}
    </Screen>
  );
}
