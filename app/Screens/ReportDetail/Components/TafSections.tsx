import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { TafTimeline } from '@Components/Aviation/TafTimeline';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { AviationReport, TafPeriod } from '@Types/aviation';
import { formatZuluDayAndTime, formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { listPeriodGroups } from '@Utils/Aviation/tafTimeline';
import { joinDetails } from '@Utils/text';

import { buildGroupRows, buildPeriodRows } from '../reportRows';
import { listInvalidGroups } from '../validationErrors';
import { ReportSection } from './ReportSection';

function PeriodHeader({ period }: { period: TafPeriod }): ReactNode {
  const { t } = useTranslation('report');
  const { validFrom, validTo, transitionEnd, probabilityPct } = period;
  const isContinuation = typeof period.continuedPeriodIndex === 'number';
  const range =
    validFrom && validTo
      ? t('periods.range', {
          start: formatZuluDayAndTime(validFrom),
          end: formatZuluDayAndTime(validTo),
        })
      : t('periods.timeUnknown');

  return (
    <View>
      <WrapRow variant="justified">
        <Heading>
          {joinDetails([
            t([`periods.${period.changeIndicator}`, 'periods.other']),
            probabilityPct !== null && t('periods.probability', { percent: probabilityPct }),
          ])}
        </Heading>
        <CategoryBadge category={period.category} />
      </WrapRow>
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          range,
          transitionEnd && t('periods.transition', { time: formatZuluTime(transitionEnd) }),
        ])}
      </AppText>
      {isContinuation && (
        <AppText variant="caption" color="textSecondary">
          {t('periods.continued')}
        </AppText>
      )}
    </View>
  );
}

/** One section per period, so that a group's explanation stays beside it in a long forecast. */
export function TafSections({ taf }: { taf: AviationReport }): ReactNode {
  const otherGroups = taf.groups.filter(({ periodIndex }) => periodIndex === null);
  const headerGroups = otherGroups.filter(({ section }) => section !== 'remarks');
  const remarkGroups = otherGroups.filter(({ section }) => section === 'remarks');
  const invalidGroups = listInvalidGroups(taf);

  return (
    <>
      <Card>
        <TafTimeline taf={taf} />
      </Card>
      <ReportSection
        hasHint
        groups={headerGroups}
        invalidGroups={invalidGroups}
        rows={buildGroupRows(headerGroups)}
      />
      {taf.periods.map((period, index) => {
        const groups = listPeriodGroups(taf, period);
        const rows = buildPeriodRows(period, groups);
        return (
          <ReportSection
            key={index}
            groups={groups}
            invalidGroups={invalidGroups}
            rows={rows}
            conditions={period}
          >
            <PeriodHeader period={period} />
          </ReportSection>
        );
      })}
      {remarkGroups.length > 0 && (
        <ReportSection
          groups={remarkGroups}
          invalidGroups={invalidGroups}
          rows={buildGroupRows(remarkGroups)}
        />
      )}
    </>
  );
}
