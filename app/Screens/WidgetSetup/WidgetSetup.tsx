import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { useServices } from '@Contexts/ServicesContext';
import { getStore } from '@Stores/Core/store';
import { findConfig, type WidgetOptions, widgetsStore } from '@Stores/widgetsStore';
import type { ScreenProps } from '@Types/navigation';

import { WidgetForm } from './Components/WidgetForm';
import { useWidgetActions } from './hooks/useWidgetActions';

const DEFAULT_OPTIONS: WidgetOptions = { kind: 'hourly', mode: 'fixed', placeId: null };

export function WidgetSetup({ navigation, route }: ScreenProps<'WidgetSetup'>): ReactNode {
  const { t } = useTranslation('widgets');
  const { storage, widget } = useServices();
  const { addWidget, saveWidget, deleteWidget } = useWidgetActions();
  const [config] = useState(() =>
    findConfig(getStore(storage, widgetsStore).getState(), route.params?.widgetId),
  );
  const [isFinished, setIsFinished] = useState(false);
  const isAndroid = widget.platform === 'android';

  async function closeOnSuccess(action: Promise<boolean>): Promise<void> {
    if ((await action) && navigation.isFocused()) setIsFinished(true);
  }

  return (
    <WidgetForm
      initialOptions={config ?? DEFAULT_OPTIONS}
      submitLabel={t(isAndroid && !config ? 'setup.pin' : 'setup.save')}
      isFinished={isFinished}
      onSubmit={(options) =>
        closeOnSuccess(config ? saveWidget({ ...config, ...options }) : addWidget(options))
      }
      onAddPlace={() => navigation.navigate('PlaceSearch')}
    >
      {config && isAndroid && (
        <AppText variant="caption" color="textSecondary">
          {t('setup.removalHint')}
        </AppText>
      )}
      {config && !isAndroid && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('setup.delete')}
          onPress={() => closeOnSuccess(deleteWidget(config))}
        />
      )}
    </WidgetForm>
  );
}
