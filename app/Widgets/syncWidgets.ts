import { PixelRatio } from 'react-native';

import type { StorageService } from '@Services/StorageService';
import type { AndroidWidgetService } from '@Services/WidgetService';
import { getStore } from '@Stores/Core/store';
import {
  discardExpiredOptions,
  findConfig,
  reconcileConfigs,
  type WidgetConfig,
  widgetsStore,
} from '@Stores/widgetsStore';

import { buildWidgetView } from './Layouts/buildWidgetView';
import { buildSnapshot, getRetainedFileNames } from './snapshot';
import { readAlerts, readForecast, readPlaces, readPreferences } from './storedData';
import { canReadLocation, eraseUnusedTravelState, readTravelState } from './travelState';
import { getFixedContent, getTravelContent, type WidgetContent } from './widgetContent';
import type { WidgetServices } from './widgetServices';

function readContent(
  storage: StorageService,
  { kind, mode, placeId }: WidgetConfig,
  isLocationAllowed: boolean,
): WidgetContent {
  if (mode === 'travel') return getTravelContent(kind, readTravelState(storage), isLocationAllowed);
  const place = readPlaces(storage).find(({ id }) => id === placeId);
  if (!place) return getFixedContent(kind, undefined);
  return getFixedContent(kind, place, {
    forecast: readForecast(storage, place),
    alerts: readAlerts(storage, place),
  });
}

async function syncAndroidWidgets(
  services: WidgetServices & { widget: AndroidWidgetService },
  widgetId: number | undefined,
): Promise<void> {
  const { clock, storage, widget } = services;
  const installedWidgets = await widget.getInstalledWidgets();
  getStore(storage, widgetsStore).setState((state) =>
    reconcileConfigs(
      discardExpiredOptions(state, clock.getTime()),
      installedWidgets,
      readPlaces(storage)[0]?.id ?? null,
    ),
  );
  eraseUnusedTravelState(storage);

  const isLocationAllowed = await canReadLocation(services);
  const state = getStore(storage, widgetsStore).getState();
  const preferences = readPreferences(services);
  const textScale = preferences.textScale * PixelRatio.getFontScale();
  await Promise.all(
    installedWidgets
      .filter((installed) => widgetId === undefined || installed.widgetId === widgetId)
      .map(async (installed) => {
        const config = findConfig(state, installed.widgetId);
        // The size is 0 until the launcher reports it, which starts another task.
        if (!config || installed.width === 0 || installed.height === 0) return;
        const content = readContent(storage, config, isLocationAllowed);
        const options = { ...preferences, textScale, size: installed, now: clock.getTime() };
        await widget.drawWidget(installed, buildWidgetView(content, options));
      }),
  );
}

/**
 * Makes the widgets show the stored data, without a request or a position.
 * `widgetId` limits the drawing to one Android widget.
 */
export async function syncWidgets(services: WidgetServices, widgetId?: number): Promise<void> {
  const { widget } = services;
  if (widget.platform === 'android') return syncAndroidWidgets({ ...services, widget }, widgetId);

  const snapshot = buildSnapshot(services, await canReadLocation(services));
  if (snapshot.configs.length === 0 && snapshot.places.length === 0) return widget.clearData();
  widget.writeSnapshot(JSON.stringify(snapshot), getRetainedFileNames(snapshot));
}
