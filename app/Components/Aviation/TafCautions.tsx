import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { AviationReport } from '@Types/aviation';
import { listForecastHazards } from '@Utils/Aviation/aviationHazards';
import type { Timeline } from '@Utils/Aviation/tafTimeline';

import { CautionText } from './CautionText';

/** A routine TAF is issued up to this long before it becomes valid. */
const ROUTINE_LEAD_TIME_MS = HOUR_MS;

interface TafCautionsProps {
  taf: AviationReport;
  timeline: Timeline;
}

/** States what the categories of `timeline` do not show. */
export function TafCautions({ taf, timeline }: TafCautionsProps): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  return (
    <>
      {listForecastHazards(taf, now).map(({ code, start, end }) => (
        <CautionText
          key={code}
          message={t('taf.hazard', {
            hazard: t(`hazards.${code}`),
            start: formatDeviceTime(start),
            end: formatDeviceTime(end),
          })}
        />
      ))}
      {timeline.start - now > ROUTINE_LEAD_TIME_MS && (
        <CautionText message={t('taf.notYetValid', { time: formatDeviceTime(timeline.start) })} />
      )}
      {!timeline.isComplete && <CautionText message={t('taf.incomplete')} />}
    </>
  );
}
