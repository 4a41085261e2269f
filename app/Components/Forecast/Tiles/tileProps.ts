import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';

import type { DetailTileProps } from './DetailTile';

export interface ForecastTileProps extends Pick<DetailTileProps, 'note' | 'onPress'> {
  forecast: Forecast;
  place: Place;
}
