import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_FRESHNESS } from '@Api/Aviation/reportFreshness';
import { IconButton } from '@Components/Controls/IconButton';
import { Screen } from '@Components/Layout/Screen';
import { QuizFromReportButton } from '@Components/Learning/QuizFromReportButton';
import { Notice } from '@Components/Notice';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import type { AviationReport, DecodedReportParams } from '@Types/aviation';
import { showToast } from '@Utils/toast';

import { findDecidingGroup } from '../categoryExplanation';
import { buildGroupRows, buildObservationRows } from '../reportRows';
import { isObservation, isRecognized } from '../reportTypes';
import { ReportSection } from './ReportSection';
import { ReportTags } from './ReportTags';
import { TafSections } from './TafSections';

function ReportBody({ report }: { report: AviationReport }): ReactNode {
  const { groups } = report;
  if (report.type === 'TAF') return <TafSections taf={report} />;
  if (!isObservation(report) || !isRecognized(report)) {
    return <ReportSection hasHint groups={groups} rows={buildGroupRows(groups)} />;
  }
  return (
    <ReportSection
      hasHint
      groups={groups}
      rows={buildObservationRows(report)}
      conditions={report}
      initialGroup={findDecidingGroup(groups, report)}
    />
  );
}

export function DecodedReport({ report, origin, isUserText }: DecodedReportParams): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { share } = useServices();
  const now = useNow();
  const title = isRecognized(report)
    ? t([`titles.${report.type}`, 'title'], { stationId: report.stationIcao ?? report.type })
    : t('title');

  return (
    <Screen
      title={title}
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() => share.shareText(report.raw).catch(() => showToast(t('shareFailed')))}
        />
      }
    >
      {isRecognized(report) ? (
        <ReportTags report={report} />
      ) : (
        <Notice message={t('unrecognized')} />
      )}
      <ReportBody key={report.id} report={report} />
      <QuizFromReportButton report={report} />
      {origin && (
        <UpdateStatus
          query={{
            data: origin,
            isOffline: false,
            isStale: !REPORT_FRESHNESS.isFresh(origin, now),
          }}
        />
      )}
      <SourceFooter source={isUserText ? t('paste.source') : (origin?.source ?? t('source'))} />
    </Screen>
  );
}
