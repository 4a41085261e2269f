import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@Components/Lists/ListRow';
import { useTheme } from '@Contexts/ThemeContext';
import type { StationSummary } from '@Types/aviation';
import { joinDetails } from '@Utils/text';

import { ObservationBadges } from './ObservationBadges';

export interface StationSelectionProps {
  /** When defined, the rows are the options of a radio group. */
  selectedId?: string | null;
  onSelect: (stationId: string) => void;
}

interface StationRowProps extends StationSelectionProps {
  station: Pick<StationSummary, 'icao' | 'name'> & Partial<StationSummary>;
  distance?: string;
  detail?: string | null;
}

export function StationRow({
  station,
  distance,
  detail,
  selectedId,
  onSelect,
}: StationRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const { icao, name, category, observedAt = null, weatherCodes } = station;
  return (
    <ListRow
      title={joinDetails([icao, distance])}
      subtitle={joinDetails([name, detail])}
      isSelected={selectedId === undefined ? undefined : selectedId === icao}
      accessory={
        category && (
          <View style={{ maxWidth: isLargeText ? '36%' : '45%' }}>
            <ObservationBadges metar={{ category, observedAt }} weatherCodes={weatherCodes} />
          </View>
        )
      }
      onPress={() => onSelect(icao)}
    />
  );
}
