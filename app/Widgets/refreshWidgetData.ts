import { hashKey } from '@tanstack/react-query';

import { createAlertsQuery } from '@Api/Alerts/alertsQuery';
import { createApiClient } from '@Api/Client/client';
import { createResponseStorage } from '@Api/Client/responseStorage';
import { isWithinMaxAge, type ServerQuery } from '@Api/Client/serverQuery';
import { createForecastQuery } from '@Api/Forecast/forecastQuery';
import { MINUTE_MS } from '@Constants/durations';
import type { CellAlerts } from '@Types/alert';
import type { Forecast } from '@Types/forecast';
import type { GridPoint, Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

import { readAlerts, readForecast, readWidgetPlaces } from './storedData';
import { canReadLocation, readTravelState, updateTravelState } from './travelState';
import type { WidgetServices } from './widgetServices';
import { summarizeAlerts, UNCHECKED_ALERTS } from './widgetWarnings';

const MIN_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

function getRequestKey(place: Place): string {
  return hashKey([createForecastQuery(place).identity]);
}

/** Resolves to null after a failure or the timeout. */
function fetchResponse<Data>(
  { http }: WidgetServices,
  { request }: ServerQuery<Data>,
): Promise<Data | null> {
  return createApiClient(http)
    .sendRequest(request)
    .catch(() => null);
}

/** Stores the response in the app's cache, so that the app also opens with it. */
async function refreshForecast(services: WidgetServices, place: Place): Promise<Forecast | null> {
  const { clock, storage } = services;
  const stored = readForecast(storage, place);
  if (stored && isWithinMaxAge(stored, MIN_REFRESH_INTERVAL_MS, clock.getTime())) return stored;

  const query = createForecastQuery(place);
  const forecast = await fetchResponse(services, query);
  // The running app can have moved or deleted the place during the request.
  const isInUse = readWidgetPlaces(storage).map(getRequestKey).includes(getRequestKey(place));
  if (forecast && isInUse) {
    const responses = createResponseStorage(storage.cache);
    responses.writeResponse(query.identity, forecast, query.maxPersistedCount ?? 0);
  }
  return forecast;
}

async function refreshAlerts(
  services: WidgetServices,
  gridKey: string,
): Promise<CellAlerts | null> {
  const { storage } = services;
  const query = createAlertsQuery(gridKey);
  const alerts = await fetchResponse(services, query);
  const isInUse = readWidgetPlaces(storage).some(
    (place) => roundToGridPoint(place).key === gridKey,
  );
  if (alerts && isInUse) {
    const responses = createResponseStorage(storage.cache);
    responses.writeResponse(query.identity, alerts, query.maxPersistedCount ?? 0);
  }
  return alerts;
}

/** Resolves to null when the position must not or cannot be read. */
async function updateTravelGrid(services: WidgetServices): Promise<GridPoint | null> {
  const { clock, location, storage } = services;
  if (!(await canReadLocation(services))) {
    updateTravelState(storage, { isOutdated: true });
    return null;
  }

  const now = clock.getTime();
  const { lastRefresh, lastGrid } = readTravelState(storage);
  // The absolute value keeps a clock that was set back from suspending the updates.
  if (lastRefresh && Math.abs(now - Date.parse(lastRefresh)) < MIN_REFRESH_INTERVAL_MS) return null;
  if (!updateTravelState(storage, { lastRefresh: new Date(now).toISOString() })) return null;

  const position = await location.getPosition();
  if (!position) {
    updateTravelState(storage, { isOutdated: true });
    return null;
  }
  const grid = roundToGridPoint(position);
  const hasMoved = grid.key !== lastGrid?.key;
  const changes = hasMoved ? { lastGrid: grid, ...UNCHECKED_ALERTS } : {};
  return updateTravelState(storage, changes) ? grid : null;
}

export async function refreshPlace(services: WidgetServices, place: Place): Promise<void> {
  await Promise.all([
    refreshForecast(services, place),
    refreshAlerts(services, roundToGridPoint(place).key),
  ]);
}

/** Fetches each response that a fixed widget lacks. Resolves to true if one has arrived. */
export async function fetchMissingResponses(services: WidgetServices): Promise<boolean> {
  const { storage } = services;
  const places = readWidgetPlaces(storage);
  const forecastRequests = places
    .filter((place) => !readForecast(storage, place))
    .map((place) => refreshForecast(services, place));
  const alertRequests = places
    .filter((place) => !readAlerts(storage, place))
    .map((place) => refreshAlerts(services, roundToGridPoint(place).key));
  const responses = await Promise.all([...forecastRequests, ...alertRequests]);
  return responses.some((response) => response !== null);
}

/** Fetches the data of all Android widgets. Only a system-scheduled update may call it. */
export async function refreshWidgetData(services: WidgetServices): Promise<void> {
  const places = readWidgetPlaces(services.storage);
  const placesByRequestKey = new Map(places.map((place) => [getRequestKey(place), place]));
  const requests = [...placesByRequestKey.values()].map((place) => ({
    gridKey: roundToGridPoint(place).key,
    response: refreshForecast(services, place),
  }));
  const gridKeys = [...new Set(requests.map(({ gridKey }) => gridKey))];
  const alertRequests = new Map(gridKeys.map((key) => [key, refreshAlerts(services, key)]));

  async function refreshTravelForecast(grid: GridPoint): Promise<void> {
    const query = createForecastQuery({ ...grid, elevationM: null, timeZone: null });
    const sharedRequest = requests.find(({ gridKey }) => gridKey === grid.key);
    const forecast = await (sharedRequest?.response ?? fetchResponse(services, query));
    const changes = forecast ? { forecast, isOutdated: false } : { isOutdated: true };
    updateTravelState(services.storage, changes);
  }

  async function refreshTravelWarnings({ key }: GridPoint): Promise<void> {
    const alerts = await (alertRequests.get(key) ??
      fetchResponse(services, createAlertsQuery(key)));
    if (alerts) updateTravelState(services.storage, summarizeAlerts(alerts));
  }

  async function refreshTravelData(): Promise<void> {
    const grid = await updateTravelGrid(services);
    if (grid) await Promise.all([refreshTravelForecast(grid), refreshTravelWarnings(grid)]);
  }

  await Promise.all([
    refreshTravelData(),
    ...requests.map(({ response }) => response),
    ...alertRequests.values(),
  ]);
}
