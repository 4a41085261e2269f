import type { ReactNode } from 'react';

import type { StationSummary } from '@Types/aviation';
import { joinDetails } from '@Utils/text';

import { ListRow } from '../ListRow';
import { ObservationBadges } from './ObservationBadges';

export interface StationSelectionProps {
  /** When defined, the rows are the options of a radio group. */
  selectedId?: string | null;
  onSelect: (stationId: string) => void;
}

interface StationRowProps extends StationSelectionProps {
  station: Pick<StationSummary, 'icao' | 'name'> & Partial<StationSummary>;
  detail?: string | null;
}

export function StationRow({ station, detail, selectedId, onSelect }: StationRowProps): ReactNode {
  const { icao, name, category, observedAt = null } = station;
  return (
    <ListRow
      title={icao}
      subtitle={joinDetails([name, detail])}
      isSelected={selectedId === undefined ? undefined : selectedId === icao}
      accessory={category && <ObservationBadges metar={{ category, observedAt }} />}
      onPress={() => onSelect(icao)}
    />
  );
}
