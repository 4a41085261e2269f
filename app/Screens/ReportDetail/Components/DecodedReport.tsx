import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REPORT_FRESHNESS } from '@Api/Aviation/reportFreshness';
import { AppText } from '@Components/AppText';
import { FavouriteButton } from '@Components/Aviation/FavouriteButton';
import { IconButton } from '@Components/Controls/IconButton';
import { Screen } from '@Components/Layout/Screen';
import { QuizFromReportButton } from '@Components/Learning/QuizFromReportButton';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { AviationReport, DecodedReportParams, StationReportParams } from '@Types/aviation';
import { showToast } from '@Utils/toast';

import { findDecidingGroup } from '../categoryExplanation';
import { buildGroupRows, buildObservationRows } from '../reportRows';
import { formatReportTitle, isObservation } from '../reportTypes';
import { listInvalidGroups, listValidationErrors } from '../validationErrors';
import { EditReportButton } from './EditReportButton';
import { IgnoredTextNotice } from './IgnoredTextNotice';
import { ObservationLimits } from './ObservationLimits';
import { ReportSection } from './ReportSection';
import { ReportTags } from './ReportTags';
import { StationTafCard } from './StationTafCard';
import { TafSections } from './TafSections';
import { ValidationCard } from './ValidationCard';

function ReportBody({ report }: { report: AviationReport }): ReactNode {
  const { groups } = report;
  const errors = listValidationErrors(report);
  const validationCard = errors.length > 0 && <ValidationCard errors={errors} />;
  if (report.type === 'TAF') {
    return (
      <>
        {validationCard}
        <TafSections taf={report} />
      </>
    );
  }

  const sectionProps = { groups, invalidGroups: listInvalidGroups(report), validationCard };
  if (!isObservation(report)) {
    return <ReportSection hasHint rows={buildGroupRows(groups)} {...sectionProps} />;
  }
  return (
    <ReportSection
      hasHint={errors.length === 0}
      rows={buildObservationRows(report)}
      conditions={report}
      initialGroup={errors.length === 0 ? findDecidingGroup(groups, report) : undefined}
      {...sectionProps}
    />
  );
}

export function DecodedReport({
  report,
  origin,
  isUserText,
  ignoredTexts = [],
  station,
}: DecodedReportParams & { station?: StationReportParams['station'] }): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const styles = useStyles();
  const { share } = useServices();
  const now = useNow();
  const hasErrors = listValidationErrors(report).length > 0;
  const isOriginStale = origin !== undefined && !REPORT_FRESHNESS.isFresh(origin, now);
  const originQuery = { data: origin, isOffline: false, isStale: isOriginStale };

  return (
    <Screen
      title={formatReportTitle(report)}
      footer={isUserText && <EditReportButton label={t('paste.edit')} isPrimary={hasErrors} />}
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() => share.shareText(report.raw).catch(() => showToast(t('shareFailed')))}
        />
      }
    >
      {station && (
        <View style={styles.station}>
          <AppText variant="heading">{station.name ?? station.icao}</AppText>
          <FavouriteButton stationId={station.icao} name={station.name} />
        </View>
      )}
      <ReportTags report={report} isUserText={isUserText} />
      <OutdatedStatus query={originQuery} />
      {ignoredTexts.length > 0 && <IgnoredTextNotice texts={ignoredTexts} />}
      {isObservation(report) && <ObservationLimits metar={report} />}
      <ReportBody key={report.id} report={report} />
      {station && <StationTafCard stationId={station.icao} />}
      <QuizFromReportButton report={report} />
      <SourceFooter
        source={isUserText ? t('paste.source') : (origin?.source ?? PROVIDER_NAMES.aviation)}
        query={originQuery}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  station: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.sm,
  },
}));
