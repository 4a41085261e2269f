/** Reads what the app has stored, without a session. */

import { createForecastQuery } from '@Api/forecastQuery';
import { createResponseStorage } from '@Api/responseStorage';
import type { Units } from '@Constants/units';
import type { StorageService } from '@Services/StorageService';
import { placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { settingsStore } from '@Stores/settingsStore';
import { readUncachedState } from '@Stores/uncachedStore';
import { widgetsStore } from '@Stores/widgetsStore';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { resolveUnits } from '@Utils/units';

import type { WidgetServices } from './widgetServices';

export interface WidgetPreferences {
  units: Units;
  isHighContrast: boolean;
  textScale: number;
}

export function readPreferences({ storage, system }: WidgetServices): WidgetPreferences {
  const { units, highContrast, textScale } = readUncachedState(storage, settingsStore);
  return {
    units: resolveUnits(units, system.getLocalePreferences()),
    isHighContrast: highContrast,
    textScale,
  };
}

export function readPlaces(storage: StorageService): Place[] {
  const { records } = readUncachedState(storage, placesStore);
  return resolvePlaces(records, readUncachedState(storage, positionStore).position);
}

/** Returns the places that fixed widgets show. */
export function readWidgetPlaces(storage: StorageService): Place[] {
  const { configs } = readUncachedState(storage, widgetsStore);
  return readPlaces(storage).filter((place) =>
    configs.some(({ mode, placeId }) => mode === 'fixed' && placeId === place.id),
  );
}

export function readForecast(storage: StorageService, place: Place): Forecast | null {
  const { identity } = createForecastQuery(place);
  const response = createResponseStorage(storage.cache).readResponse(identity);
  return (response as Forecast | undefined) ?? null;
}
