import type { ReactNode } from 'react';

import { StationRow } from '@Components/Aviation/StationRow';
import type { MapStation } from '@Types/aviation';
import { formatReportWind, preventUnitWrap } from '@Utils/Aviation/aviationFormat';

interface MapStationRowProps {
  station: MapStation;
  onSelect: (station: MapStation) => void;
}

export function MapStationRow({ station, onSelect }: MapStationRowProps): ReactNode {
  return (
    <StationRow
      station={station}
      detail={station.wind && preventUnitWrap(formatReportWind(station.wind))}
      onSelect={() => onSelect(station)}
    />
  );
}
