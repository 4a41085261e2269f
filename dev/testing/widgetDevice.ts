import type { WidgetInfo, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES } from '@Constants/widgets';
import { createFakeServices, type FakeServices } from '@Dev/fakes/createFakeServices';
import { getStore } from '@Stores/Core/store';
import { placesStore } from '@Stores/placesStore';
import { type WidgetOptions, widgetsStore } from '@Stores/widgetsStore';
import type { WidgetKind } from '@Types/widget';
import { createWidgetTaskHandler } from '@Widgets/widgetTaskHandler';

import { buildAlertsResponse } from './alertFixtures';
import { buildForecast } from './forecastFixtures';
import { HARBOR, KANSAS_CITY } from './placeFixtures';

export const FIXED_WIDGET: WidgetOptions = {
  kind: 'hourly',
  mode: 'fixed',
  placeId: KANSAS_CITY.id,
};
export const TRAVEL_WIDGET: WidgetOptions = { kind: 'hourly', mode: 'travel', placeId: null };
export const NEW_YORK_POSITION = { lat: 40.7128, lon: -74.006, accuracyM: 20 };
export const WIDGET_SIZE = { width: 330, height: 170 };

interface AndroidDevice extends FakeServices {
  /** Runs the real task handler, as Android does for one widget. */
  runTask: (action: WidgetTaskHandlerProps['widgetAction'], widgetId?: number) => Promise<void>;
  getWidgetLabel: (widgetId?: number) => string | undefined;
  dumpStorage: () => string;
}

export function buildWidgetInfo(widgetId: number, kind: WidgetKind = 'hourly'): WidgetInfo {
  const screenInfo = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };
  return { ...WIDGET_SIZE, widgetId, widgetName: ANDROID_WIDGET_NAMES[kind], screenInfo };
}

/** Returns services at `NEW_YORK_POSITION` with background permission. Widget IDs start at 1. */
export function createAndroidDevice(...widgets: WidgetOptions[]): AndroidDevice {
  const services = createFakeServices();
  const { http, location, storage, widget } = services;
  const configs = widgets.map((options, index) => ({ ...options, widgetId: index + 1 }));
  getStore(storage, placesStore).setState({ records: [KANSAS_CITY, HARBOR] });
  getStore(storage, widgetsStore).setState({ configs });
  http.stubRoute('/forecast', () => buildForecast());
  http.stubRoute('/alerts', () => buildAlertsResponse());
  location.permission = 'granted';
  location.backgroundPermission = 'granted';
  location.position = NEW_YORK_POSITION;
  widget.platform = 'android';
  widget.installedWidgets = configs.map(({ widgetId, kind }) => ({
    ...WIDGET_SIZE,
    widgetId,
    kind,
  }));

  const handleTask = createWidgetTaskHandler(services);
  return {
    ...services,
    runTask: (widgetAction, widgetId = 1) =>
      handleTask({
        widgetAction,
        widgetInfo: buildWidgetInfo(widgetId),
        renderWidget: () => undefined,
      }),
    getWidgetLabel: (widgetId = 1) => widget.viewsByWidgetId.get(widgetId)?.accessibilityLabel,
    dumpStorage: () =>
      [storage.userData, storage.location, storage.cache]
        .flatMap((area) => area.getKeys().map((key) => key + area.getItem(key)))
        .join(),
  };
}
