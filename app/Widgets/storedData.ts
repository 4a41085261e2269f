/** Reads what the app has stored, without a session. */

import { createAlertsQuery } from '@Api/Alerts/alertsQuery';
import { createResponseStorage } from '@Api/Client/responseStorage';
import { createForecastQuery } from '@Api/Forecast/forecastQuery';
import type { Units } from '@Constants/units';
import type { StorageService } from '@Services/StorageService';
import { getStore } from '@Stores/Core/store';
import { placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { settingsStore } from '@Stores/settingsStore';
import { widgetsStore } from '@Stores/widgetsStore';
import type { CellAlerts } from '@Types/alert';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { resolveUnits } from '@Utils/units';

import type { WidgetServices } from './widgetServices';

export interface WidgetPreferences {
  units: Units;
  isHighContrast: boolean;
  textScale: number;
}

export function readPreferences({ storage, system }: WidgetServices): WidgetPreferences {
  const { units, highContrast, textScale } = getStore(storage, settingsStore).getState();
  return {
    units: resolveUnits(units, system.getLocalePreferences()),
    isHighContrast: highContrast,
    textScale,
  };
}

export function readPlaces(storage: StorageService): Place[] {
  const { records } = getStore(storage, placesStore).getState();
  return resolvePlaces(records, getStore(storage, positionStore).getState().position);
}

/** Returns the places that fixed widgets show. */
export function readWidgetPlaces(storage: StorageService): Place[] {
  const { configs } = getStore(storage, widgetsStore).getState();
  return readPlaces(storage).filter((place) =>
    configs.some(({ mode, placeId }) => mode === 'fixed' && placeId === place.id),
  );
}

export function readForecast(storage: StorageService, place: Place): Forecast | null {
  const { identity } = createForecastQuery(place);
  const response = createResponseStorage(storage.cache).readResponse(identity);
  return (response as Forecast | undefined) ?? null;
}

export function readAlerts(storage: StorageService, place: Place): CellAlerts | undefined {
  const { identity } = createAlertsQuery(roundToGridPoint(place).key);
  return createResponseStorage(storage.cache).readResponse(identity) as CellAlerts | undefined;
}
