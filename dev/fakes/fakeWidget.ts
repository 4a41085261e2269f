import type { AndroidWidgetService, IosWidgetService } from '@Services/WidgetService';
import type { InstalledWidget, TravelResponses, WidgetView } from '@Types/widget';

/** Implements the iOS and Android operations; `platform` selects which the app calls. */
export interface FakeWidget
  extends Omit<AndroidWidgetService, 'platform'>, Omit<IosWidgetService, 'platform'> {
  platform: 'android' | 'ios';
  snapshotText: string | null;
  retainedFileNames: string[];
  travelResponses: TravelResponses;
  installedWidgets: InstalledWidget[];
  viewsByWidgetId: Map<number, WidgetView>;
  isPinSupported: boolean;
}

export function createFakeWidget(): FakeWidget {
  const fake: FakeWidget = {
    platform: 'ios',
    snapshotText: null,
    retainedFileNames: [],
    travelResponses: { forecast: null, isOutdated: false },
    installedWidgets: [],
    viewsByWidgetId: new Map(),
    isPinSupported: true,
    writeSnapshot: (snapshotText, retainedFileNames) =>
      void Object.assign(fake, { snapshotText, retainedFileNames }),
    readTravelResponses: () => fake.travelResponses,
    getInstalledWidgets: async () => fake.installedWidgets,
    drawWidget: async ({ widgetId }, view) => void fake.viewsByWidgetId.set(widgetId, view),
    requestPin: async (kind) => {
      if (!fake.isPinSupported) return false;
      const widgetId = Math.max(0, ...fake.installedWidgets.map((widget) => widget.widgetId)) + 1;
      fake.installedWidgets.push({ widgetId, kind, width: 330, height: 170 });
      return true;
    },
    clearData: async () => {
      fake.snapshotText = null;
      fake.travelResponses = { forecast: null, isOutdated: false };
      fake.viewsByWidgetId.clear();
    },
  };
  return fake;
}
