import type { ReactNode } from 'react';

import { StationRow } from '@Components/Aviation/StationRow';
import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { MapStation } from '@Types/aviation';
import { formatReportWind, preventWrap } from '@Utils/Aviation/aviationFormat';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { joinDetails } from '@Utils/text';

import { evaluateStationLimits } from '../stationLimits';

interface MapStationRowProps {
  station: MapStation;
  onSelect: (station: MapStation) => void;
}

export function MapStationRow({ station, onSelect }: MapStationRowProps): ReactNode {
  const limitResult = evaluateStationLimits(station, usePersonalLimits(), useNow());
  return (
    <StationRow
      station={station}
      detail={joinDetails([
        station.wind && preventWrap(formatReportWind(station.wind)),
        ...listLimitMessages(limitResult),
      ])}
      onSelect={() => onSelect(station)}
    />
  );
}
