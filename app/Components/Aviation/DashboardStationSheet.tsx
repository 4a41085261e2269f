import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import type { SheetVisibility } from '@Components/Overlays/Sheet';
import { useStore, useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';

import { StationPickerSheet } from './StationPickerSheet';

export function DashboardStationSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation('aviation');
  const store = useStore(aviationStore);
  const stationId = useStoreState(aviationStore, (state) => state.dashboardStationId);

  function selectNearest(): void {
    onClose();
    store.setState({ dashboardStationId: null });
  }

  return (
    <StationPickerSheet
      isOpen={isOpen}
      selectedId={stationId}
      onClose={onClose}
      onSelect={(dashboardStationId) => store.setState({ dashboardStationId })}
    >
      <ListRow
        icon="navigate"
        hue="blue"
        title={t('nearest.station')}
        subtitle={t('dashboard.nearestDetail')}
        isSelected={stationId === null}
        onPress={selectNearest}
      />
    </StationPickerSheet>
  );
}
