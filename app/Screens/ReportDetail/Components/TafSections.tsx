import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { NextChangeText } from '@Components/Aviation/NextChangeText';
import { TafTimeline } from '@Components/Aviation/TafTimeline';
import { Card } from '@Components/Layout/Card';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import type { AviationReport, ReportGroup } from '@Types/aviation';
import { listPeriodGroups } from '@Utils/Aviation/tafTimeline';

import { buildGroupRows, buildPeriodRows } from '../reportRows';
import { listInvalidGroups } from '../validationErrors';
import { ExpandableRow } from './ExpandableRow';
import { PeriodSummary } from './PeriodSummary';
import { ReportSection } from './ReportSection';

/** One expandable row per period. A row starts expanded if its summary would hide a problem. */
export function TafSections({ taf }: { taf: AviationReport }): ReactNode {
  const { t } = useTranslation('report');
  const airfield = useAirfield(taf.stationIcao);
  const otherGroups = taf.groups.filter(({ periodIndex }) => periodIndex === null);
  const invalidGroups = listInvalidGroups(taf);
  const needsExpansion = (group: ReportGroup): boolean =>
    group.decodedText === null ||
    invalidGroups.includes(group) ||
    ['wind_shear', 'icing', 'turbulence'].includes(group.kind);

  return (
    <>
      <Card>
        <NextChangeText taf={taf} />
        <TafTimeline taf={taf} />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('periods.timeZones')}
      </AppText>
      <Card style={{ gap: 0, padding: 0, overflow: 'hidden' }}>
        {taf.periods.map((period, index) => {
          const groups = listPeriodGroups(taf, period);
          return (
            <ExpandableRow
              key={index}
              summary={<PeriodSummary period={period} airfield={airfield} />}
              isInitiallyExpanded={groups.some(needsExpansion)}
            >
              <ReportSection
                hasHint
                groups={groups}
                invalidGroups={invalidGroups}
                rows={buildPeriodRows(period, groups)}
                conditions={period}
              >
                {typeof period.continuedPeriodIndex === 'number' && (
                  <AppText variant="caption" color="textSecondary">
                    {t('periods.continued')}
                  </AppText>
                )}
              </ReportSection>
            </ExpandableRow>
          );
        })}
        <ExpandableRow
          summary={<AppText variant="label">{t('periods.header')}</AppText>}
          isInitiallyExpanded={otherGroups.some(needsExpansion)}
        >
          <ReportSection
            hasHint
            groups={otherGroups}
            invalidGroups={invalidGroups}
            rows={buildGroupRows(otherGroups)}
          />
        </ExpandableRow>
      </Card>
    </>
  );
}
