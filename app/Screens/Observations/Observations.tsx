import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StationPickerSheet } from '@Components/Aviation/StationPickerSheet';
import { Button } from '@Components/Button';
import { ScreenFrame } from '@Components/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { QueryContent } from '@Components/States/QueryContent';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { observationsStore } from '@Stores/observationsStore';
import { useStore } from '@Stores/useStore';
import type { ScreenProps } from '@Types/navigation';

import { ExportButton } from './Components/ExportButton';
import { SeriesControls } from './Components/SeriesControls';
import { SeriesList } from './Components/SeriesList';
import { selectSpan } from './entries';
import { useSeriesSelection } from './hooks/useSeriesSelection';

export function Observations({ navigation, route }: ScreenProps<'Observations'>): ReactNode {
  const { t } = useTranslation('observations');
  const store = useStore(observationsStore);
  const { stationId, hours, query, needsStation } = useSeriesSelection(route.params?.stationId);
  const span = useMemo(() => query.data && selectSpan(query.data, hours), [query.data, hours]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectStation(selectedId: string): void {
    store.setState({ stationId: selectedId });
    navigation.setParams({ stationId: undefined });
  }

  const pickerButton = <Button label={t('station.choose')} onPress={() => setIsPickerOpen(true)} />;
  const emptyState = needsStation ? (
    <EmptyState
      icon="analytics"
      hue="green"
      message={t('station.none')}
      detail={t('station.noneDetail')}
    >
      {pickerButton}
    </EmptyState>
  ) : (
    <QueryContent query={query} skeletonHeights={[290, 250, 300]}>
      {() => (
        <EmptyState
          icon="search"
          hue="orange"
          message={t('station.notFound')}
          detail={t('station.notFoundDetail', { stationId })}
        >
          {pickerButton}
        </EmptyState>
      )}
    </QueryContent>
  );

  return (
    <ScreenFrame title={t('title')} headerActions={<ExportButton span={span} />}>
      <SeriesList span={span} emptyState={emptyState}>
        {!needsStation && (
          <SeriesControls
            stationId={stationId}
            hours={hours}
            onStationPress={() => setIsPickerOpen(true)}
            onHoursChange={(selectedHours) => store.setState({ hours: selectedHours })}
          />
        )}
        <UpdateStatus query={query} />
      </SeriesList>
      <StationPickerSheet
        isOpen={isPickerOpen}
        selectedId={stationId}
        onClose={() => setIsPickerOpen(false)}
        onSelect={selectStation}
      />
    </ScreenFrame>
  );
}
