import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Notice } from '@Components/Notice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { PlaceAlertLink } from '@Components/Places/PlaceAlertLink';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceRisks } from '@Hooks/Outlooks/usePlaceRisks';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat } from '@Hooks/useUnits';
import type { OutlookHazard } from '@Types/outlook';
import type { Place } from '@Types/place';
import { qualifyRisk } from '@Utils/Outlooks/riskQualification';
import { formatDayAndTime } from '@Utils/timeFormat';

import { DayStrip } from './DayStrip';
import { OutlookLinks } from './OutlookLinks';
import { RiskCard } from './RiskCard';
import { RiskMap } from './RiskMap';

interface PlaceOutlookProps {
  place: Place;
  hazard: OutlookHazard;
  /** The default is the first day. */
  date: string | undefined;
  onSelectDate: (date: string) => void;
}

export function PlaceOutlook({ place, hazard, date, onSelectDate }: PlaceOutlookProps): ReactNode {
  const { t } = useTranslation(['outlooks', 'common']);
  const now = useNow();
  const timeFormat = useTimeFormat(usePlaceTimeZone(place));
  const { risksByHazard, query } = usePlaceRisks(place);
  const { alerts } = usePlaceAlerts(place);
  const risks = risksByHazard[hazard].map((dayRisk) =>
    qualifyRisk(dayRisk, { hazard, alerts, isStale: query.isStale }),
  );
  const risk = risks.find(({ day }) => day.date === date) ?? risks[0];

  if (query.data?.isInCoverageArea === false) {
    return <EmptyState icon="earth" message={t('notOffered')} detail={t('notOfferedDetail')} />;
  }

  function renderOutlook(): ReactNode {
    if (!risk) {
      return (
        <EmptyState
          icon="alert-circle"
          hue="orange"
          message={t('headline.unavailable')}
          detail={t('detail.unavailable')}
        >
          <Button
            label={t('common:actions.retry')}
            isBusy={query.isFetching}
            onPress={query.refetch}
          />
        </EmptyState>
      );
    }
    // Overnight, the day 1 file is replaced about 6 hours before its period ends.
    const isPresentUncovered = risk === risks[0] && Date.parse(risk.day.validFrom) > now;
    const startTime = formatDayAndTime(risk.day.validFrom, now, timeFormat);
    return (
      <>
        {isPresentUncovered && <Notice isCompact message={t('notStarted', { time: startTime })} />}
        <RiskCard hazard={hazard} risk={risk} timeFormat={timeFormat} />
        <DayStrip
          hazard={hazard}
          risks={risks}
          selectedRisk={risk}
          timeZone={timeFormat.timeZone}
          onSelectDate={onSelectDate}
        />
        <RiskMap hazard={hazard} risk={risk} place={place} isAgeShown={query.isStale} />
      </>
    );
  }

  return (
    <>
      <PlaceAlertLink place={place} />
      <OutdatedStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <QueryContent query={query} skeletonHeights={[160, [60, 60, 60], 330]}>
        {renderOutlook}
      </QueryContent>
      <OutlookLinks hazard={hazard} dayNumber={risk?.day.dayNumber ?? 1} />
      {query.data && <SourceFooter source={t(`${hazard}.source`)} query={query} />}
    </>
  );
}
