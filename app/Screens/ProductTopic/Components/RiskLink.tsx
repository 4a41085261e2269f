import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { useNow } from '@Contexts/NowContext';
import { usePlaceRisks } from '@Hooks/Outlooks/usePlaceRisks';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import type { OutlookHazard } from '@Types/outlook';
import type { Place } from '@Types/place';
import { findPeakRisk } from '@Utils/Outlooks/placeRisk';
import { formatRiskDay, formatRiskHeadline, getLevelHue } from '@Utils/Outlooks/riskFormat';
import { joinDetails } from '@Utils/text';

/** States the highest risk at `place`, as the Dashboard does. Renders `children` without one. */
export function RiskLink({
  place,
  hazard,
  children,
}: PropsWithChildren<{ place: Place; hazard: OutlookHazard }>): ReactNode {
  const { t } = useTranslation('outlooks');
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = useTimeFormat(usePlaceTimeZone(place));
  const { risksByHazard, query } = usePlaceRisks(place);
  const risk = findPeakRisk(risksByHazard[hazard]);
  if (!risk) return children;

  const { date } = risk.day;
  return (
    <ListRow
      icon="warning"
      hue={getLevelHue(hazard, risk.level)}
      title={formatRiskHeadline(hazard, risk)}
      subtitle={joinDetails([
        place.name,
        formatRiskDay(date, now, timeZone).long,
        query.isStale && t('card.stale'),
      ])}
      onPress={() => navigation.navigate('Outlook', { hazard, date })}
    />
  );
}
