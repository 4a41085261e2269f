import type { SkyGradient } from '@Constants/weatherColors';
import type { WIDGET_FONTS, WIDGET_KINDS, WIDGET_TEXT_STYLES } from '@Constants/widgets';

import type { CellAlerts } from './alert';
import type { Forecast } from './forecast';

export type WidgetKind = (typeof WIDGET_KINDS)[number];

export interface WidgetSize {
  width: number;
  height: number;
}

/** A widget on an Android home screen. `kind` is the picker entry that it was added from. */
export interface InstalledWidget extends WidgetSize {
  widgetId: number;
  kind: WidgetKind;
}

export interface WidgetWarning {
  title: string;
  expires: string;
  /** When false, `expires` is only the expiry of the message. */
  hasEndTime: boolean;
  isExtreme: boolean;
  /** A tornado or thunderstorm warning. */
  isStorm: boolean;
}

export interface WidgetAlerts {
  /** The greatest threat first. An empty list does not mean that there is no warning. */
  warnings: WidgetWarning[];
  /** `fetchedAt` of the alerts response, or null if that is missing or incomplete. */
  alertsCheckedAt: string | null;
  isOutsideAlertCoverage: boolean;
}

export interface TravelData extends WidgetAlerts {
  forecast: Forecast | null;
  /** The latest refresh failed, so `forecast` can describe an area that the user has left. */
  isOutdated: boolean;
}

/** The files of the iOS travel extension. */
export interface TravelResponses extends Omit<TravelData, keyof WidgetAlerts> {
  alerts?: CellAlerts;
}

/** Rows and columns alternate. A row is as wide as its column. Both center vertically. */
export interface BoxNode {
  type: 'row' | 'column';
  children: WidgetNode[];
  gap: number;
  /** Takes an equal share of the space that the other children of its parent leave. */
  isFlexible: boolean;
  alignItems: 'flex-start' | 'center' | 'flex-end';
  width?: number;
}

export interface TextNode {
  type: 'text';
  text: string;
  fontSize: number;
  weight: keyof typeof WIDGET_FONTS;
  tone: keyof typeof WIDGET_TEXT_STYLES;
  maxLineCount: number;
}

export interface SvgNode extends WidgetSize {
  type: 'svg';
  xml: string;
}

export type WidgetNode = BoxNode | TextNode | SvgNode;

/** A widget as plain data, so that Android and the in-app preview draw the same layout. */
export interface WidgetView {
  rows: WidgetNode[];
  padding: number;
  gradient: SkyGradient;
  accessibilityLabel: string;
  /** The deep link that a tap opens. */
  url: string;
}
