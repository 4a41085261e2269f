import type { ReactNode } from 'react';

import { useUrgentAlert } from '@Hooks/Alerts/useUrgentAlert';

import type { DashboardCardProps } from '../cardProps';
import { AlertBanner } from './AlertBanner';

/** Precedes every card, also when the user has hidden the Alerts card. */
export function UrgentAlertCard({ place }: DashboardCardProps): ReactNode {
  const alert = useUrgentAlert(place);
  return alert && <AlertBanner alert={alert} place={place} />;
}
