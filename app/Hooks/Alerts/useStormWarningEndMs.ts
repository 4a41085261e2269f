import type { Place } from '@Types/place';
import { findStormWarningEndMs } from '@Utils/Alerts/stormWarning';

import { usePlaceAlerts } from './usePlaceAlerts';

export function useStormWarningEndMs(place: Place): number | null {
  return findStormWarningEndMs(usePlaceAlerts(place).alerts);
}
