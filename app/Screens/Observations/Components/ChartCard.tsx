import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useUnits } from '@Hooks/useUnits';
import { formatZuluDayAndTime } from '@Utils/Aviation/aviationFormat';

import { countValues, getCell } from '../entries';
import { formatReasons } from '../formatReasons';
import type { ChartData } from '../seriesGeometry';
import { QcNote } from './QcNote';
import { SeriesChart } from './SeriesChart';

const MAX_REASON_COUNT = 3;

export function ChartCard({ span, field }: ChartData): ReactNode {
  const { t } = useTranslation('observations');
  const units = useUnits();

  const { entries } = span;
  const hasValues = entries.some((entry) => getCell(entry, field).value !== null);
  const suspectEntries = entries.filter((entry) => getCell(entry, field).qc === 'suspect');
  const listedEntries = suspectEntries.slice(-MAX_REASON_COUNT).reverse();
  const unlistedCount = suspectEntries.length - listedEntries.length;

  return (
    <Card title={t(`fields.${field}`)} style={{ gap: SPACING.sm }}>
      {hasValues ? (
        <SeriesChart span={span} field={field} />
      ) : (
        <AppText color="textSecondary">{t('chart.noValues')}</AppText>
      )}
      {field === 'wind' && entries.some(({ gustKt }) => gustKt !== null) && (
        <AppText variant="caption" color="textSecondary">
          {t('chart.windLegend')}
        </AppText>
      )}
      {listedEntries.map((entry) => (
        <QcNote
          key={entry.key}
          status="suspect"
          text={`${formatZuluDayAndTime(entry.time)}: ${formatReasons(entry, field, units)}`}
        />
      ))}
      {unlistedCount > 0 && (
        <QcNote status="suspect" text={t('chart.moreSuspect', { count: unlistedCount })} />
      )}
      {hasValues && countValues(entries, field).missing > 0 && (
        <QcNote status="missing" text={t('chart.missingLegend')} />
      )}
    </Card>
  );
}
