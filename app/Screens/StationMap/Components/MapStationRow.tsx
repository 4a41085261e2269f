import type { ReactNode } from 'react';

import { StationRow } from '@Components/Aviation/StationRow';
import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { MapStation } from '@Types/aviation';
import { formatReportWind, preventUnitWrap } from '@Utils/Aviation/aviationFormat';
import { formatExceededLimits } from '@Utils/Aviation/conditionsFormat';
import { joinDetails } from '@Utils/text';

import { listStationLimits } from '../stationLimits';

interface MapStationRowProps {
  station: MapStation;
  onSelect: (station: MapStation) => void;
}

export function MapStationRow({ station, onSelect }: MapStationRowProps): ReactNode {
  const exceededNames = listStationLimits(station, usePersonalLimits(), useNow());
  return (
    <StationRow
      station={station}
      detail={joinDetails([
        station.wind && preventUnitWrap(formatReportWind(station.wind)),
        exceededNames.length > 0 && formatExceededLimits(exceededNames),
      ])}
      onSelect={() => onSelect(station)}
    />
  );
}
