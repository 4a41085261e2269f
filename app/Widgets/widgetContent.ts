import { i18n } from '@Locales/i18n';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import type { CellAlerts } from '@Types/alert';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import type { TravelData, WidgetAlerts, WidgetKind } from '@Types/widget';
import { resolveTimeZone } from '@Utils/timeZones';

import { summarizeAlerts, UNCHECKED_ALERTS } from './widgetWarnings';

const SETUP_URL = 'echotop://widgets';

/** What a widget shows, independent of its size and of the time. */
export interface WidgetContent extends WidgetAlerts {
  kind: WidgetKind;
  title: string;
  isFollowingDevice: boolean;
  /** A problem that the user must solve. With a forecast, it replaces the title. */
  notice: string | null;
  forecast: Forecast | null;
  /** Shown when there is neither a forecast nor a notice. */
  emptyMessage: string;
  url: string;
  /** Replaces `url` while a warning is shown. */
  alertsUrl: string;
}

function buildAlertsUrl(placeId: string): string {
  return `echotop://alerts?placeId=${encodeURIComponent(placeId)}`;
}

function buildForecastUrl(kind: WidgetKind, placeId: string): string {
  const destination = kind === 'current' ? 'current' : 'forecast';
  return `echotop://${destination}?placeId=${encodeURIComponent(placeId)}`;
}

function applyTimeZone(forecast: Forecast, timeZone = forecast.timeZone): Forecast {
  return { ...forecast, timeZone: resolveTimeZone(timeZone, forecast.utcOffsetSeconds) };
}

export function getFixedContent(
  kind: WidgetKind,
  place: Place | undefined,
  { forecast = null, alerts }: { forecast?: Forecast | null; alerts?: CellAlerts } = {},
): WidgetContent {
  return {
    kind,
    title: place?.name ?? i18n.t('widgets:appName'),
    isFollowingDevice: false,
    notice: place ? null : i18n.t('widgets:states.choosePlace'),
    forecast: forecast && applyTimeZone(forecast, place?.timeZone ?? undefined),
    emptyMessage: i18n.t('states.noData'),
    url: place ? buildForecastUrl(kind, place.id) : SETUP_URL,
    ...summarizeAlerts(alerts),
    alertsUrl: place ? buildAlertsUrl(place.id) : SETUP_URL,
  };
}

export function getTravelContent(
  kind: WidgetKind,
  { forecast, isOutdated, warnings, alertsCheckedAt, isOutsideAlertCoverage }: TravelData,
  isLocationAllowed: boolean,
): WidgetContent {
  const alerts = { warnings, alertsCheckedAt, isOutsideAlertCoverage };
  return {
    kind,
    title: i18n.t(forecast && isOutdated ? 'widgets:lastLocation' : 'widgets:nearYou'),
    isFollowingDevice: isLocationAllowed && !isOutdated,
    notice: isLocationAllowed ? null : i18n.t('widgets:states.locationOff'),
    forecast: forecast && applyTimeZone(forecast),
    emptyMessage: i18n.t('widgets:states.waiting'),
    url: isLocationAllowed ? buildForecastUrl(kind, CURRENT_LOCATION_ID) : SETUP_URL,
    ...(isLocationAllowed ? alerts : UNCHECKED_ALERTS),
    alertsUrl: buildAlertsUrl(CURRENT_LOCATION_ID),
  };
}
