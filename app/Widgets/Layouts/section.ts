import type { Units } from '@Constants/units';
import type { Forecast } from '@Types/forecast';
import type { WidgetNode, WidgetSize } from '@Types/widget';

import type { WidgetContent } from '../widgetContent';
import type { UpdateSummary, WeatherSummary } from './weatherSummary';

/** `width` and `height` are the space inside the padding, before scaling. */
export interface LayoutContext extends WidgetSize {
  content: WidgetContent;
  forecast: Forecast;
  weather: WeatherSummary;
  update: UpdateSummary;
  units: Units;
  now: number;
  isWide: boolean;
}

/** A part of a widget, with the phrases that a screen reader speaks for it. */
export interface Section {
  rows: WidgetNode[];
  phrases: string[];
}
