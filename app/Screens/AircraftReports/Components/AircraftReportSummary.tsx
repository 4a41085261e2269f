import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CautionText } from '@Components/Aviation/CautionText';
import { Badge } from '@Components/Badge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import { i18n } from '@Locales/i18n';
import type { ApiSchemas } from '@Types/api';
import type { AviationReport, ReportGroup } from '@Types/aviation';
import {
  formatAltitude,
  formatBearing,
  formatNauticalMiles,
  formatReportAge,
  preventUnitWrap,
} from '@Utils/Aviation/aviationFormat';
import { joinDetails } from '@Utils/text';
import { formatCompassPoint } from '@Utils/unitFormat';

/** Hazards first. */
const FINDING_KINDS: ReportGroup['kind'][] = [
  'turbulence',
  'icing',
  'wind_shear',
  'weather',
  'cloud',
  'visibility',
  'remark',
  'wind',
  'temperature',
];

function listFindings(groups: ReportGroup[]): string[] {
  return FINDING_KINDS.flatMap((kind) =>
    groups.filter((group) => group.kind === kind).flatMap((group) => group.decodedText ?? []),
  );
}

/** In place of a number, the altitude group can have a phase of flight, such as `/FLDURD`. */
function formatReportAltitude({ altitudeFt, groups }: AviationReport): string {
  if (altitudeFt !== null) return formatAltitude(altitudeFt);
  const altitudeGroup = groups.find(({ kind }) => kind === 'altitude');
  return altitudeGroup?.decodedText ?? i18n.t('aviation:pireps.altitudeUnknown');
}

export function AircraftReportSummary({
  report,
}: {
  report: ApiSchemas['NearbyAircraftReport'];
}): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const { bearingDeg, groups } = report;
  const findings = preventUnitWrap(listFindings(groups).join('\n'));
  const undecodedText = joinDetails(
    groups.map(({ text, decodedText }) => decodedText === null && text),
  );

  return (
    <>
      <View>
        <WrapRow variant="justified">
          <AppText variant="heading">
            {joinDetails([
              `${formatNauticalMiles(report.distanceNm)} ${formatCompassPoint(bearingDeg)}`,
              formatReportAltitude(report),
            ])}
          </AppText>
          {report.isUrgent ? (
            <Badge hue="red" icon="warning" label={t('pireps.urgent')} />
          ) : (
            <Badge variant="outlined" hue="gray" label={report.type} />
          )}
        </WrapRow>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            formatReportAge(report.observedAt, now),
            t('pireps.bearing', { bearing: formatBearing(bearingDeg) }),
            report.aircraft,
          ])}
        </AppText>
      </View>
      {findings !== '' && (
        <AppText color={report.isUrgent ? 'red' : 'textPrimary'}>{findings}</AppText>
      )}
      {undecodedText !== '' && (
        <CautionText message={t('pireps.notDecoded', { text: undecodedText })} />
      )}
    </>
  );
}
