import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Notice } from '@Components/Notice';
import { useNow } from '@Contexts/NowContext';
import { formatReportAge, formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { isObservationStale } from '@Utils/Aviation/flightCategory';
import { joinDetails } from '@Utils/text';

import type { StationFill } from '../stationFill';

interface FillStatusProps {
  fill: StationFill;
  isEdited: boolean;
}

export function FillStatus({ fill: { stationId, metar }, isEdited }: FillStatusProps): ReactNode {
  const { t } = useTranslation('calculators');
  const now = useNow();
  const { observedAt } = metar;
  const report = joinDetails([
    stationId,
    observedAt && formatZuluTime(observedAt),
    formatReportAge(observedAt, now),
    isEdited && t('fill.edited'),
  ]);

  if (isObservationStale(observedAt, now))
    return <Notice icon="time-outline" message={t('fill.stale', { report })} />;
  return (
    <AppText aria-live="polite" variant="caption" color="textSecondary">
      {t('fill.filled', { report })}
    </AppText>
  );
}
