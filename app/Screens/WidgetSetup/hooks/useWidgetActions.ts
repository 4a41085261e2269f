import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { usePlaces } from '@Hooks/Places/usePlaces';
import {
  removeConfig,
  upsertConfig,
  type WidgetConfig,
  type WidgetOptions,
  type WidgetsState,
  widgetsStore,
} from '@Stores/widgetsStore';
import { showToast } from '@Utils/toast';
import { pinWidget } from '@Widgets/pinWidget';
import { syncWidgets } from '@Widgets/syncWidgets';
import { formatWidgetName } from '@Widgets/widgetName';

/** Each action resolves to false, after a message, if it fails. */
interface WidgetActions {
  addWidget: (options: WidgetOptions) => Promise<boolean>;
  saveWidget: (config: WidgetConfig) => Promise<boolean>;
  deleteWidget: (config: WidgetConfig) => Promise<boolean>;
}

export function useWidgetActions(): WidgetActions {
  const { t } = useTranslation(['widgets', 'common']);
  const services = useServices();
  const places = usePlaces();
  const { clock, widget } = services;
  const store = useStore(widgetsStore);

  async function updateWidgets(
    getNextState: (state: WidgetsState) => WidgetsState,
  ): Promise<boolean> {
    if (!store.setState(getNextState)) return false;
    try {
      await syncWidgets(services);
      return true;
    } catch {
      showToast(t('common:states.saveFailed'));
      return false;
    }
  }

  function saveWidget(config: WidgetConfig): Promise<boolean> {
    return updateWidgets((state) => upsertConfig(state, config));
  }

  async function addIosWidget(options: WidgetOptions): Promise<boolean> {
    const equalConfig = store
      .getState()
      .configs.find(
        ({ kind, mode, placeId }) =>
          kind === options.kind && mode === options.mode && placeId === options.placeId,
      );
    // The time is an ID that no widget can still hold from a deleted config.
    const isSaved = await saveWidget(equalConfig ?? { ...options, widgetId: clock.getTime() });
    if (isSaved) showToast(t(`setup.savedForIos.${options.mode}`));
    return isSaved;
  }

  async function addWidget(options: WidgetOptions): Promise<boolean> {
    if (widget.platform === 'ios') return addIosWidget(options);
    const result = await pinWidget({ ...services, widget }, options);
    if (result === 'unsupported') showToast(t('setup.pinUnsupported'));
    if (result === 'saveFailed') showToast(t('common:states.saveFailed'));
    return result !== 'saveFailed';
  }

  async function deleteWidget(config: WidgetConfig): Promise<boolean> {
    const isDeleted = await updateWidgets((state) => removeConfig(state, config.widgetId));
    const undoAction = { label: t('common:actions.undo'), onPress: () => saveWidget(config) };
    const name = formatWidgetName(config, places);
    if (isDeleted) showToast(t('setup.deleted', { name }), undoAction);
    return isDeleted;
  }

  return { addWidget, saveWidget, deleteWidget };
}
