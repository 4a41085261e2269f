import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Screen } from '@Components/Layout/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { usePlaces, useSelectedPlace } from '@Hooks/Places/usePlaces';
import { hasTravelWidget, type WidgetConfig, widgetsStore } from '@Stores/widgetsStore';
import type { ScreenProps } from '@Types/navigation';
import { WidgetSourceFooter } from '@Widgets/Components/WidgetSourceFooter';
import { useIsPermissionGranted } from '@Widgets/hooks/useIsPermissionGranted';
import { syncWidgets } from '@Widgets/syncWidgets';
import { selectTravelPermission } from '@Widgets/travelPermission';

import { InstructionsCard } from './Components/InstructionsCard';
import { WidgetCard } from './Components/WidgetCard';
import { getWidgetStatus } from './widgetStatus';

export function Widgets({ navigation }: ScreenProps<'Widgets'>): ReactNode {
  const { t } = useTranslation('widgets');
  const services = useServices();
  const { configs } = useStoreState(widgetsStore, (state) => state);
  const selectedPlace = useSelectedPlace();
  const places = usePlaces();
  const widgetPlace = places.find(({ id }) => configs.some(({ placeId }) => placeId === id));
  const footerPlace = widgetPlace ?? selectedPlace;
  const { getStatus } = selectTravelPermission(services);
  const isLocationAllowed = useIsPermissionGranted(getStatus, hasTravelWidget({ configs })) ?? true;

  // A tap on a widget that needs setup opens this screen, so those widgets are listed first.
  const needsSetup = (config: WidgetConfig): boolean =>
    ['noPlace', 'locationOff'].includes(getWidgetStatus(config, places, isLocationAllowed));
  const sortedConfigs = [...configs].sort(
    (first, second) => Number(needsSetup(second)) - Number(needsSetup(first)),
  );

  // Android can delay the task that reports an added or removed widget.
  useFocusEffect(useCallback(() => void syncWidgets(services), [services]));

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="add"
          label={t('list.add')}
          onPress={() => navigation.navigate('WidgetSetup')}
        />
      }
    >
      <UnparsedStoreNotice store={widgetsStore} />
      {configs.length === 0 && (
        <EmptyState icon="apps" message={t('list.empty')} detail={t('list.emptyDetail')} />
      )}
      {sortedConfigs.map((config) => (
        <WidgetCard
          key={config.widgetId}
          config={config}
          isLocationAllowed={isLocationAllowed}
          onPress={() => navigation.navigate('WidgetSetup', { widgetId: config.widgetId })}
        />
      ))}
      <InstructionsCard />
      {configs.length > 0 && footerPlace && <WidgetSourceFooter place={footerPlace} />}
    </Screen>
  );
}
