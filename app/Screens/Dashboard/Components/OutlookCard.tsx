import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceRisks } from '@Hooks/Outlooks/usePlaceRisks';
import type { OutlookHazard } from '@Types/outlook';
import { findPeakRisk } from '@Utils/Outlooks/placeRisk';

import type { DashboardCardProps } from '../cardProps';
import { RiskRow } from './RiskRow';
import { StatusLine } from './StatusLine';

const HAZARDS = ['severe', 'rainfall'] as const;

/** An absent card means no risk, so a missing or stale outlook renders a status line. */
export function OutlookCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { risksByHazard, query } = usePlaceRisks(place);

  function isUnchecked(hazard: OutlookHazard): boolean {
    if (!query.data) return query.isOffline;
    const risks = risksByHazard[hazard];
    if (!query.data.isInCoverageArea || findPeakRisk(risks)) return false;
    if (query.isStale) return query.isOffline || !query.isFetching;
    return risks[0] === undefined || risks[0].status === 'unavailable';
  }

  const uncheckedHazards = HAZARDS.filter(isUnchecked);
  const [uncheckedHazard] = uncheckedHazards;
  return (
    <>
      {HAZARDS.map((hazard) => (
        <RiskRow
          key={hazard}
          place={place}
          hazard={hazard}
          risks={risksByHazard[hazard]}
          isStale={query.isStale}
        />
      ))}
      {uncheckedHazard && (
        <StatusLine
          icon="cloud-offline-outline"
          text={t(`riskUnchecked.${uncheckedHazards.length > 1 ? 'both' : uncheckedHazard}`)}
          onPress={() => navigation.navigate('Outlook', { hazard: uncheckedHazard })}
        />
      )}
    </>
  );
}
