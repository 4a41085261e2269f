import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, WIDGET_KINDS } from '@Constants/widgets';
import { useServices } from '@Contexts/ServicesContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { usePlaces } from '@Hooks/Places/usePlaces';
import { settingsStore } from '@Stores/settingsStore';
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
  const navigation = useNavigation();
  const services = useServices();
  const places = usePlaces();
  const { saveWidget } = useWidgetActions();
  const store = useStore(widgetsStore);
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);
  const [initialOptions] = useState((): WidgetOptions => {
    const state = store.getState();
    const kind =
      WIDGET_KINDS.find((option) => ANDROID_WIDGET_NAMES[option] === widgetName) ?? 'current';
    // Options that expire belong to a pin request, not to a widget from the launcher's picker.
    const pendingOptions = state.pendingExpiryMs === null ? state.pendingOptions : null;
    const defaultOptions: WidgetOptions =
      pendingOptions?.kind === kind ? pendingOptions : { kind, mode: 'fixed', placeId: null };
    return findConfig(state, widgetId) ?? defaultOptions;
  });

  useEffect(() => void store.setState({ pendingOptions: null }), [store]);

  async function saveAndClose(options: WidgetOptions): Promise<void> {
    if (!(await saveWidget({ ...options, widgetId }))) return;
    // Closing cancels the preview's request, and the next scheduled update can be 30 minutes away.
    const place = places.find(({ id }) => id === options.placeId);
    if (place) void refreshPlace(services, place).then(() => syncWidgets(services));
    setResult('ok');
  }

  async function addPlace(options: WidgetOptions): Promise<void> {
    if (isFirstRunComplete) return navigation.navigate('PlaceSearch');
    // Only the app shows first run. `reconcileConfigs` then assigns the first place to this widget.
    await saveAndClose(options);
    services.system.openUrl('echotop://places');
  }

  return (
    <WidgetForm
      initialOptions={initialOptions}
      submitLabel={t('setup.save')}
      onSubmit={saveAndClose}
      onAddPlace={addPlace}
    />
  );
}
