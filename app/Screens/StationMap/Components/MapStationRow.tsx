import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CautionList } from '@Components/Aviation/CautionList';
import { StationRow } from '@Components/Aviation/StationRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { MapStation } from '@Types/aviation';
import { formatReportWind, preventWrap } from '@Utils/Aviation/aviationFormat';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';

import { evaluateStationLimits } from '../stationLimits';

interface MapStationRowProps {
  station: MapStation;
  onSelect: (station: MapStation) => void;
}

export function MapStationRow({ station, onSelect }: MapStationRowProps): ReactNode {
  const styles = useStyles();
  const messages = listLimitMessages(evaluateStationLimits(station, usePersonalLimits(), useNow()));
  return (
    <View style={styles.card}>
      <StationRow
        station={station}
        detail={station.wind && preventWrap(formatReportWind(station.wind))}
        onSelect={() => onSelect(station)}
      />
      {messages.length > 0 && (
        <View style={styles.cautions}>
          <CautionList messages={messages} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  cautions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
