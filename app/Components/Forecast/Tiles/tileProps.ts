import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';

export interface ForecastTileProps {
  forecast: Forecast;
  place: Place;
  onPress?: () => void;
}
