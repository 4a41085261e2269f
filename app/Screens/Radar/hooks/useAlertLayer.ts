import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { SheetVisibility } from '@Components/Overlays/Sheet';
import { useTheme } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { type MapAlerts, useMapAlerts } from '@Hooks/Alerts/useMapAlerts';
import type { MapLine } from '@Services/MapService';
import { radarStore } from '@Stores/radarStore';
import type { Alert } from '@Types/alert';
import type { MapBounds } from '@Types/map';
import type { Place } from '@Types/place';
import { createAlertOutline } from '@Utils/Alerts/alertGeometry';
import { sortAlertsByThreat } from '@Utils/Alerts/alertThreat';
import { isStormWarning } from '@Utils/Alerts/stormWarning';
import { padBounds } from '@Utils/Map/mapBounds';

// The reported region excludes the parts of the map around the controls.
const ALERT_MARGIN_FRACTION = 0.6;

interface AlertLayer {
  alerts: MapAlerts;
  /** A storm warning lies on the strongest echoes, which have the color of its polygon. */
  warningOutlines: MapLine[];
  handlePolygonsPress: (alertIds: string[]) => void;
  choiceSheetProps: SheetVisibility & { alerts: Alert[]; onSelect: (alertId: string) => void };
}

/** A press on one alert opens it, and a press on several opens AlertChoiceSheet. */
export function useAlertLayer(bounds: MapBounds, place: Place): AlertLayer {
  const navigation = useNavigation();
  const [choice, setChoice] = useState({ isOpen: false, alertIds: [] as string[] });
  const alerts = useMapAlerts(padBounds(bounds, ALERT_MARGIN_FRACTION), place, {
    isEnabled: useStoreState(radarStore, (state) => state.areAlertsVisible),
  });
  const { hues } = useTheme();
  const warningOutlines = useMemo(() => {
    const warnings = sortAlertsByThreat(alerts.alerts.filter(isStormWarning));
    return warnings.reverse().flatMap((warning) => createAlertOutline(warning, hues));
  }, [alerts.alerts, hues]);

  const closeChoice = (): void => setChoice({ ...choice, isOpen: false });

  function openAlert(alertId: string): void {
    closeChoice();
    navigation.navigate('AlertDetail', { alertId, bbox: alerts.bbox });
  }

  function handlePolygonsPress(alertIds: string[]): void {
    if (alertIds.length === 1 && alertIds[0]) openAlert(alertIds[0]);
    else setChoice({ isOpen: true, alertIds });
  }

  return {
    alerts,
    warningOutlines,
    handlePolygonsPress,
    choiceSheetProps: {
      isOpen: choice.isOpen,
      onClose: closeChoice,
      alerts: alerts.alerts.filter(({ id }) => choice.alertIds.includes(id)),
      onSelect: openAlert,
    },
  };
}
