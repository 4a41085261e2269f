import type { PlaceAlert } from '@Types/alert';
import type { Place } from '@Types/place';
import { isAlertUrgent, sortAlertsByThreat } from '@Utils/Alerts/alertThreat';

import { usePlaceAlerts } from './usePlaceAlerts';

/** Returns the greatest immediate danger that can include `place`. */
export function useUrgentAlert(place: Place): PlaceAlert | undefined {
  return sortAlertsByThreat(usePlaceAlerts(place).alerts).find(isAlertUrgent);
}
