import { createForecastQuery } from '@Api/Forecast/forecastQuery';
import type { Units } from '@Constants/units';
import { APP_GROUP_FILES } from '@Constants/widgets';
import { getStore } from '@Stores/Core/store';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import { hasTravelWidget, type WidgetConfig, widgetsStore } from '@Stores/widgetsStore';
import type { Alert, CellAlerts } from '@Types/alert';
import type { CurrentObs, DailyPoint, Forecast, HourlyPoint } from '@Types/forecast';
import type { Place } from '@Types/place';
import { selectUpcomingHours } from '@Utils/Forecast/forecastSelection';
import { roundToGridPoint } from '@Utils/Geo/grid';

import { readAlerts, readForecast, readPlaces, readPreferences } from './storedData';
import type { WidgetServices } from './widgetServices';

const HOUR_COUNT = 48;

const FORECAST_FIELDS = ['fetchedAt', 'timeZone', 'utcOffsetSeconds'] as const;
const HOUR_FIELDS = ['time', 'tempC', 'weatherCode', 'isDay'] as const;
const CURRENT_FIELDS = [...HOUR_FIELDS, 'feelsLikeC', 'humidityPct', 'windKt'] as const;
const DAY_FIELDS = [
  'date',
  'minC',
  'maxC',
  'precipProbPct',
  'weatherCode',
  'daylight',
  'sunrise',
  'sunset',
] as const;
const CELL_ALERTS_FIELDS = ['fetchedAt', 'isComplete', 'isInCoverageArea'] as const;
const ALERT_FIELDS = [
  'event',
  'severity',
  'isImmediate',
  'damageThreat',
  'onset',
  'expires',
  'isUntilFurtherNotice',
] as const;

/** A subset of the `/alerts` response. */
interface SnapshotAlerts extends Pick<CellAlerts, (typeof CELL_ALERTS_FIELDS)[number]> {
  alerts: Pick<Alert, (typeof ALERT_FIELDS)[number]>[];
}

/** A subset of the `/forecast` response, so that one Swift type decodes both. */
interface SnapshotForecast extends Pick<Forecast, (typeof FORECAST_FIELDS)[number]> {
  current: Pick<CurrentObs, (typeof CURRENT_FIELDS)[number]>;
  hourly: Pick<HourlyPoint, (typeof HOUR_FIELDS)[number]>[];
  daily: Pick<DailyPoint, (typeof DAY_FIELDS)[number]>[];
}

interface SnapshotPlace extends Pick<Place, 'id' | 'name' | 'timeZone' | 'elevationM'> {
  grid: string;
  /** Where an extension stores the response that it fetches for this place. */
  forecastFileName: string;
  forecast: SnapshotForecast | null;
  cellAlerts?: SnapshotAlerts;
}

/** What the iOS extensions read. `targets/shared/Snapshot.swift` declares the same fields. */
export interface Snapshot {
  version: 1;
  apiUrl: string;
  units: Pick<Units, 'temp' | 'wind' | 'time'>;
  isHighContrast: boolean;
  /** A change reloads the widgets. The travel extension checks its own authorization. */
  isLocationAllowed: boolean;
  travelPlaceId: string;
  configs: WidgetConfig[];
  places: SnapshotPlace[];
}

function pickFields<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}

function trimForecast(forecast: Forecast): SnapshotForecast {
  const hours = selectUpcomingHours(forecast, Date.parse(forecast.fetchedAt), HOUR_COUNT);
  return {
    ...pickFields(forecast, FORECAST_FIELDS),
    current: pickFields(forecast.current, CURRENT_FIELDS),
    hourly: hours.map((hour) => pickFields(hour, HOUR_FIELDS)),
    daily: forecast.daily.map((day) => pickFields(day, DAY_FIELDS)),
  };
}

function trimAlerts(response: CellAlerts): SnapshotAlerts {
  return {
    ...pickFields(response, CELL_ALERTS_FIELDS),
    alerts: response.alerts.map((alert) => pickFields(alert, ALERT_FIELDS)),
  };
}

function buildSnapshotPlace(storage: WidgetServices['storage'], place: Place): SnapshotPlace {
  const forecast = readForecast(storage, place);
  const alerts = readAlerts(storage, place);
  const grid = roundToGridPoint(place).key;
  const { identity } = createForecastQuery(place);
  const elevationM = typeof identity.elevationM === 'number' ? identity.elevationM : null;
  return {
    ...pickFields(place, ['id', 'name', 'timeZone']),
    grid,
    elevationM,
    forecastFileName: `forecast_${grid.replace(',', '_')}_${elevationM ?? 'default'}.json`,
    forecast: forecast && trimForecast(forecast),
    cellAlerts: alerts && trimAlerts(alerts),
  };
}

export function buildSnapshot(services: WidgetServices, isLocationAllowed: boolean): Snapshot {
  const { storage, http } = services;
  const { configs } = getStore(storage, widgetsStore).getState();
  const { units, isHighContrast } = readPreferences(services);
  // A widget that is added before any config exists shows the first place.
  const places = readPlaces(storage).filter(
    (place, index) => index === 0 || configs.some(({ placeId }) => placeId === place.id),
  );
  return {
    version: 1,
    apiUrl: http.baseUrl,
    units: pickFields(units, ['temp', 'wind', 'time']),
    isHighContrast,
    isLocationAllowed,
    travelPlaceId: CURRENT_LOCATION_ID,
    configs,
    places: places.map((place) => buildSnapshotPlace(storage, place)),
  };
}

/** Returns the files of the extensions that `snapshot` still needs. */
export function getRetainedFileNames(snapshot: Snapshot): string[] {
  const { travelState, travelForecast, travelAlerts } = APP_GROUP_FILES;
  return [
    ...snapshot.places.map((place) => place.forecastFileName),
    ...snapshot.places.map(({ grid }) => `alerts_${grid.replace(',', '_')}.json`),
    ...(hasTravelWidget(snapshot) ? [travelState, travelForecast, travelAlerts] : []),
  ];
}
