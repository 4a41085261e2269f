import { useNavigation } from '@react-navigation/native';
import { type ComponentType, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { TileSkeleton } from '@Components/Forecast/ForecastSkeletons';
import { AirQualityTile } from '@Components/Forecast/Tiles/AirQualityTile';
import { HumidityTile } from '@Components/Forecast/Tiles/HumidityTile';
import { MoonTile } from '@Components/Forecast/Tiles/MoonTile';
import { PressureTile } from '@Components/Forecast/Tiles/PressureTile';
import { SunTile } from '@Components/Forecast/Tiles/SunTile';
import type { ForecastTileProps } from '@Components/Forecast/Tiles/tileProps';
import { UvTile } from '@Components/Forecast/Tiles/UvTile';
import { VisibilityTile } from '@Components/Forecast/Tiles/VisibilityTile';
import { WindTile } from '@Components/Forecast/Tiles/WindTile';
import { GridCell } from '@Components/Layout/GridCell';
import { QueryContent } from '@Components/States/QueryContent';
import type { TileType } from '@Stores/dashboardStore';
import type { ChartViewName } from '@Types/forecast';

import type { DashboardCardProps } from '../cardProps';

const FORECAST_TILES: Record<Exclude<TileType, 'airQuality'>, ComponentType<ForecastTileProps>> = {
  uv: UvTile,
  wind: WindTile,
  humidity: HumidityTile,
  pressure: PressureTile,
  visibility: VisibilityTile,
  sun: SunTile,
  moon: MoonTile,
};

const CHARTED_TYPES: (TileType & ChartViewName)[] = ['airQuality', 'uv', 'wind', 'humidity'];

/** Opens the tile's chart if it has one, and otherwise the current conditions. */
export const TileCard = memo(function TileCard({
  place,
  type,
}: DashboardCardProps & { type: TileType }): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const query = useForecastQuery(place);

  function openDetails(): void {
    const view = CHARTED_TYPES.find((name) => name === type);
    if (view) navigation.navigate('Forecast', { view });
    else navigation.navigate('CurrentDetail');
  }

  if (type === 'airQuality') return <AirQualityTile place={place} onPress={openDetails} />;

  const Tile = FORECAST_TILES[type];
  const content = (
    <QueryContent query={query} cardTitle={t(`cards.${type}.title`)} skeleton={<TileSkeleton />}>
      {(forecast) => <Tile place={place} forecast={forecast} onPress={openDetails} />}
    </QueryContent>
  );
  const hasFailed = query.isOffline && !query.data;
  return hasFailed ? <GridCell isFullWidth>{content}</GridCell> : content;
});
