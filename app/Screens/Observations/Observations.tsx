import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createObservationsQuery } from '@Api/Observations/observationsQuery';
import { StationPickerSheet } from '@Components/Aviation/StationPickerSheet';
import { Button } from '@Components/Controls/Button';
import { ScreenFrame, ScreenScrollView } from '@Components/Layout/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useStationResource } from '@Hooks/Aviation/usePlaceStation';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { observationsStore } from '@Stores/observationsStore';
import type { ScreenProps } from '@Types/navigation';

import { ExportButton } from './Components/ExportButton';
import { SeriesControls } from './Components/SeriesControls';
import { SeriesList } from './Components/SeriesList';
import { type EntryFilter, selectSpan } from './entries';

export function Observations({ navigation, route }: ScreenProps<'Observations'>): ReactNode {
  const { t } = useTranslation('observations');
  const store = useStore(observationsStore);
  const { stationId: storedId, hours } = useStoreState(observationsStore, (state) => state);
  const { stationId, query, hasNoNearbyStation } = useStationResource(
    createObservationsQuery,
    useSelectedPlace(),
    route.params?.stationId ?? storedId,
  );
  const span = useMemo(() => query.data && selectSpan(query.data, hours), [query.data, hours]);
  const hasReports = span !== undefined && span.entries.length > 0;
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectStation(selectedId: string): void {
    store.setState({ stationId: selectedId });
    navigation.setParams({ stationId: undefined });
  }

  const pickerButton = <Button label={t('station.choose')} onPress={() => setIsPickerOpen(true)} />;
  const emptyState = hasNoNearbyStation ? (
    <EmptyState
      icon="analytics"
      hue="green"
      message={t('station.none')}
      detail={t('station.noneDetail')}
    >
      {pickerButton}
    </EmptyState>
  ) : (
    <QueryContent query={query} skeletonHeights={[308, 302, 300]}>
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

  const header = !hasNoNearbyStation && (
    <>
      <SeriesControls
        stationId={stationId}
        hours={hours}
        onStationPress={() => setIsPickerOpen(true)}
        onHoursChange={(selectedHours) => store.setState({ hours: selectedHours })}
      />
      <OutdatedStatus query={query} />
    </>
  );
  const footer = span && <SourceFooter source={span.source} query={query} />;

  return (
    <ScreenFrame
      title={t('title')}
      headerActions={hasReports && <ExportButton span={span} filter={filter} />}
    >
      {hasReports ? (
        <SeriesList
          span={span}
          header={header}
          footer={footer}
          filter={filter}
          onFilterChange={setFilter}
        />
      ) : (
        <ScreenScrollView isRefreshable>
          {header}
          {emptyState}
          {footer}
        </ScreenScrollView>
      )}
      <StationPickerSheet
        isOpen={isPickerOpen}
        selectedId={stationId}
        onClose={() => setIsPickerOpen(false)}
        onSelect={selectStation}
      />
    </ScreenFrame>
  );
}
