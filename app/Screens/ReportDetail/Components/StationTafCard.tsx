import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationQuery } from '@Api/Aviation/stationQuery';
import { TafSummary } from '@Components/Aviation/TafSummary';
import { Card } from '@Components/Layout/Card';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { useAirfield } from '@Hooks/Aviation/useAirfield';

export function StationTafCard({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation('aviation');
  const query = useStationQuery(stationId);
  const airfield = useAirfield(stationId);
  const title = t('taf.forecast');
  return (
    <QueryContent query={query} skeletonHeights={[260]} cardTitle={title}>
      {(lookup) => (
        <Card title={title}>
          <OutdatedStatus query={query} />
          <TafSummary lookup={lookup} airfield={airfield} />
        </Card>
      )}
    </QueryContent>
  );
}
