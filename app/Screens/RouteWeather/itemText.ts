import type { Hue } from '@Constants/colors';
import type { RouteResponse } from '@Types/aviation';
import type { TimeFormatter } from '@Utils/Aviation/conditionsFormat';

export interface ItemText {
  title: string;
  subtitle?: string;
  hue: Hue;
  /** One line per finding of the item. */
  findings: string[];
  details: string[];
}

export interface TextContext {
  route: RouteResponse;
  now: number;
  formatDeviceTime: TimeFormatter;
}
