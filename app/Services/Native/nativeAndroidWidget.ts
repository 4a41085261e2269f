import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import { SKY_GRADIENTS } from '@Constants/weatherColors';
import { ANDROID_WIDGET_NAMES, WIDGET_KINDS } from '@Constants/widgets';
import { i18n } from '@Locales/i18n';
import type { InstalledWidget, WidgetView } from '@Types/widget';

import type { AndroidWidgetService } from '../WidgetService';
import { renderAndroidWidget } from './renderAndroidWidget';

async function getInstalledWidgets(): Promise<InstalledWidget[]> {
  const widgetsByKind = await Promise.all(
    WIDGET_KINDS.map(async (kind) => {
      const widgets = await getWidgetInfo(ANDROID_WIDGET_NAMES[kind]);
      return widgets.map(({ widgetId, width, height }) => ({ widgetId, kind, width, height }));
    }),
  );
  return widgetsByKind.flat();
}

function drawWidget({ widgetId, kind }: InstalledWidget, view: WidgetView): Promise<void> {
  return requestWidgetUpdateById({
    widgetId,
    widgetName: ANDROID_WIDGET_NAMES[kind],
    renderWidget: () => renderAndroidWidget(view),
  });
}

/** The system keeps each widget's bitmap until another drawing replaces it. */
async function clearData(): Promise<void> {
  const emptyView: WidgetView = {
    rows: [],
    padding: 0,
    gradient: SKY_GRADIENTS.clear.night,
    accessibilityLabel: i18n.t('widgets:states.choosePlace'),
    url: 'echotop://widgets',
  };
  const widgets = await getInstalledWidgets();
  await Promise.all(widgets.map((widget) => drawWidget(widget, emptyView)));
}

export function createAndroidWidget(): AndroidWidgetService {
  return {
    platform: 'android',
    getInstalledWidgets,
    drawWidget,
    clearData,
    requestPin: (kind) =>
      requestPinWidget({ widgetName: ANDROID_WIDGET_NAMES[kind] }).catch(() => false),
  };
}
