import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, WIDGET_KINDS } from '@Constants/widgets';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { usePlaces } from '@Hooks/Places/usePlaces';
import { findConfig, type WidgetOptions, widgetsStore } from '@Stores/widgetsStore';
import { refreshPlace } from '@Widgets/refreshWidgetData';
import { syncWidgets } from '@Widgets/syncWidgets';

import { WidgetForm } from './Components/WidgetForm';
import { useWidgetActions } from './hooks/useWidgetActions';

export type LauncherWidgetSetupProps = Omit<WidgetConfigurationScreenProps, 'renderWidget'>;

/** Widget setup as an Android launcher opens it, when a widget is added or reconfigured. */
export function LauncherWidgetSetup({
  widgetInfo: { widgetId, widgetName },
  setResult,
}: LauncherWidgetSetupProps): ReactNode {
  const { t } = useTranslation('widgets');
  const services = useServices();
  const places = usePlaces();
  const { saveWidget } = useWidgetActions();
  const config = findConfig(
    useStoreState(widgetsStore, (state) => state),
    widgetId,
  );
  const kind = WIDGET_KINDS.find((option) => ANDROID_WIDGET_NAMES[option] === widgetName);

  async function saveAndClose(options: WidgetOptions): Promise<void> {
    if (!(await saveWidget({ ...options, widgetId }))) return;
    // Closing cancels the preview's request, and the next scheduled update can be 30 minutes away.
    const place = places.find(({ id }) => id === options.placeId);
    if (place) void refreshPlace(services, place).then(() => syncWidgets(services));
    setResult('ok');
  }

  // The app's session caches the places and would overwrite one that this session added.
  async function openPlaces(options: WidgetOptions): Promise<void> {
    await saveAndClose(options);
    services.system.openUrl('echotop://places');
  }

  return (
    <WidgetForm
      initialOptions={config ?? { kind: kind ?? 'current', mode: 'fixed', placeId: null }}
      submitLabel={t('setup.save')}
      onSubmit={saveAndClose}
      onAddPlace={openPlaces}
    />
  );
}
