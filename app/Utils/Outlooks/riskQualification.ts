import type { PlaceAlert } from '@Types/alert';
import type { OutlookHazard, PlaceRisk } from '@Types/outlook';
import { getHazardFamily, type HazardFamily } from '@Utils/Alerts/hazardFamily';

const ALERT_FAMILIES: Record<OutlookHazard, HazardFamily[]> = {
  severe: ['tornado', 'thunderstorm', 'tropical'],
  rainfall: ['flood', 'tropical'],
};

interface RiskContext {
  hazard: OutlookHazard;
  alerts: readonly PlaceAlert[];
  /** The outlook is past its freshness period. */
  isStale: boolean;
}

/** Replaces the status of a day without a risk level, if an alert contradicts it or it is stale. */
export function qualifyRisk(risk: PlaceRisk, { hazard, alerts, isStale }: RiskContext): PlaceRisk {
  if (risk.status === 'risk' || risk.status === 'unavailable') return risk;
  const isUnderAlert = alerts.some(
    ({ event, relation, onset, expires }) =>
      relation !== 'nearby' &&
      ALERT_FAMILIES[hazard].includes(getHazardFamily(event)) &&
      Date.parse(onset) < Date.parse(risk.day.validTo) &&
      Date.parse(expires) > Date.parse(risk.day.validFrom),
  );
  if (isUnderAlert) return { ...risk, status: 'underAlert' };
  return isStale ? { ...risk, status: 'stale' } : risk;
}

export function hasReliableLevel({ status }: PlaceRisk): boolean {
  return status !== 'unavailable' && status !== 'stale' && status !== 'underAlert';
}
