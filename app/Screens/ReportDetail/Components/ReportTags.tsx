import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { HazardBadge } from '@Components/Aviation/HazardBadge';
import { StaleBadge } from '@Components/Aviation/ObservationBadges';
import { Badge } from '@Components/Badge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import type { AviationReport } from '@Types/aviation';
import { formatReportAge, formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { listObservedHazards } from '@Utils/Aviation/aviationHazards';
import { isObservationStale } from '@Utils/Aviation/flightCategory';
import { getTafStatus } from '@Utils/Aviation/tafTimeline';
import { joinDetails } from '@Utils/text';

import { isObservation } from '../reportTypes';
import { listValidationErrors } from '../validationErrors';

interface ReportTagsProps {
  report: AviationReport;
  isUserText?: boolean;
}

export function ReportTags({ report, isUserText }: ReportTagsProps): ReactNode {
  const { t } = useTranslation(['report', 'aviation']);
  const now = useNow();
  const { observedAt } = report;
  const errorCount = listValidationErrors(report).length;
  const tags = [
    { key: 'correction', hue: 'gray', isShown: report.isCorrection },
    { key: 'amendment', hue: 'gray', isShown: report.isAmendment },
    { key: 'automated', hue: 'gray', isShown: report.isAutomated },
    { key: 'cancelled', hue: 'orange', isShown: report.isCancelled },
    { key: 'nil', hue: 'orange', isShown: report.isNil },
    { key: 'expired', hue: 'orange', isShown: getTafStatus(report, now) === 'expired' },
  ] as const;

  return (
    <WrapRow variant="justified">
      <WrapRow>
        {isObservation(report) ? (
          <>
            <CategoryBadge
              category={report.category}
              isStale={isObservationStale(observedAt, now)}
            />
            <HazardBadge weatherCodes={listObservedHazards(report)} />
            <StaleBadge observedAt={observedAt} />
          </>
        ) : (
          <Badge hue="indigo" label={report.type} />
        )}
        {report.isUrgent && <Badge hue="red" icon="warning" label={t('aviation:pireps.urgent')} />}
        {errorCount > 0 && (
          <Badge hue="orange" label={t('validation.count', { count: errorCount })} />
        )}
        {tags.map(
          ({ key, hue, isShown }) =>
            isShown && <Badge key={key} variant="outlined" hue={hue} label={t(`tags.${key}`)} />,
        )}
      </WrapRow>
      <AppText color="textSecondary">
        {joinDetails([
          observedAt && formatZuluTime(observedAt),
          isUserText ? t('paste.tag') : formatReportAge(observedAt, now),
        ])}
      </AppText>
    </WrapRow>
  );
}
