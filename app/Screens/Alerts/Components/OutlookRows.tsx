import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@Components/Lists/ListRow';
import { useNow } from '@Contexts/NowContext';
import { usePlaceRisks } from '@Hooks/Outlooks/usePlaceRisks';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import type { OutlookHazard } from '@Types/outlook';
import type { Place } from '@Types/place';
import { findPeakRisk } from '@Utils/Outlooks/placeRisk';
import { formatLevelName, formatRiskDay } from '@Utils/Outlooks/riskFormat';
import { joinDetails } from '@Utils/text';

const ROWS = [
  { hazard: 'severe', icon: 'thunderstorm', hue: 'orange' },
  { hazard: 'rainfall', icon: 'rainy', hue: 'blue' },
] as const;

/** Links to each outlook and names its highest risk. It never states that there is none. */
export function OutlookRows({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('outlooks');
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = useTimeFormat(usePlaceTimeZone(place));
  const { risksByHazard, query } = usePlaceRisks(place);
  if (query.data?.isInCoverageArea === false) return null;

  function formatSubtitle(hazard: OutlookHazard): string {
    const risk = findPeakRisk(risksByHazard[hazard]);
    if (!risk) return t(`${hazard}.subtitle`);
    const name = formatLevelName(hazard, risk.level);
    const day = formatRiskDay(risk.day.date, now, timeZone).long;
    return joinDetails([t('peakRisk', { name, day }), query.isStale && t('card.stale')]);
  }

  return ROWS.map(({ hazard, ...symbol }) => (
    <ListRow
      key={hazard}
      {...symbol}
      title={t(`${hazard}.title`)}
      subtitle={formatSubtitle(hazard)}
      onPress={() => navigation.navigate('Outlook', { hazard })}
    />
  ));
}
