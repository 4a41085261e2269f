import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';

import { DashboardStationSheet } from './DashboardStationSheet';

/** Shows and changes the station of the Dashboard's aviation card. */
export function DashboardStationRow(): ReactNode {
  const { t } = useTranslation('aviation');
  const stationId = useStoreState(aviationStore, (state) => state.dashboardStationId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="airplane"
        hue="green"
        title={t('dashboard.title')}
        subtitle={stationId ?? t('nearest.station')}
        onPress={() => setIsOpen(true)}
      />
      <DashboardStationSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
