import type { WidgetTaskHandler } from 'react-native-android-widget';

import { MINUTE_MS } from '@Constants/durations';

import { refreshWidgetData } from './refreshWidgetData';
import { syncWidgets } from './syncWidgets';
import type { WidgetServices } from './widgetServices';

/** Android starts one task per widget and event. Tasks within this time have the same cause. */
const COALESCING_WINDOW_MS = MINUTE_MS;

/** Returns the handler of Android's headless task. */
export function createWidgetTaskHandler(services: WidgetServices): WidgetTaskHandler {
  const { clock } = services;
  const userActionTimes = new Map<number, number>();
  let refresh: { startTime: number; completion: Promise<void> } | undefined;

  function isRecent(time: number | undefined): boolean {
    return time !== undefined && Math.abs(clock.getTime() - time) < COALESCING_WINDOW_MS;
  }

  function joinRefresh(): Promise<void> {
    if (!refresh || !isRecent(refresh.startTime)) {
      const completion = refreshWidgetData(services).finally(() => syncWidgets(services));
      refresh = { startTime: clock.getTime(), completion };
    }
    return refresh.completion;
  }

  return async ({ widgetAction, widgetInfo: { widgetId } }) => {
    if (widgetAction !== 'WIDGET_UPDATE') userActionTimes.set(widgetId, clock.getTime());
    await syncWidgets(services, widgetId);
    // An addition can also cause WIDGET_UPDATE: when the launcher sends the size first, and when
    // WorkManager enables its receiver for the first task, which Android treats as a package change.
    const isUserAction = isRecent(userActionTimes.get(widgetId));
    if (widgetAction === 'WIDGET_UPDATE' && !isUserAction) await joinRefresh();
  };
}
