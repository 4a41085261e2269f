import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Metric, MetricRow } from '@Components/Metric';
import { Notice } from '@Components/Notice';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import {
  formatCellHail,
  formatCellRotation,
  formatCellTop,
  formatMotionClause,
  formatOffset,
  hasMesocyclone,
} from '@Utils/LocalRadar/stormCellFormat';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';

interface CellSummaryProps extends PlaceProps {
  cell: TimedCell;
  newestCells: TimedCell[];
}

export function CellSummary({ cell, newestCells, ...placeProps }: CellSummaryProps): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cell' });
  const styles = useStyles();
  const units = useUnits();
  const { placeName, formatEarlierPhrase, formatSentence } = useArrivalText(placeProps);
  const earlierPhrase = formatEarlierPhrase(cell, newestCells);
  const { hasTornadoSignature } = cell;
  const signature = t(hasTornadoSignature ? 'detected' : 'notDetected');
  const metrics: ComponentProps<typeof Metric>[] = [
    { label: t('hail'), value: formatCellHail(cell, units) },
    {
      label: t('rotation'),
      value: formatCellRotation(cell),
      color: hasMesocyclone(cell) ? 'red' : undefined,
    },
    {
      label: t('tornadoSignature'),
      value: hasTornadoSignature === null ? t('unknown') : signature,
      color: hasTornadoSignature ? 'red' : undefined,
    },
    { label: t('top'), value: formatCellTop(cell, units) },
  ];
  const position = t('position', {
    offset: formatOffset(cell, placeProps.place, units),
    place: placeName,
    motion: formatMotionClause(cell, units),
  });

  return (
    <>
      {hasTornadoSignature && <Notice icon="warning" hue="red" message={t('tornadoAdvice')} />}
      <Card>
        <AppText variant="heading">{formatSentence(cell)}</AppText>
        <AppText>{position}</AppText>
        {earlierPhrase !== undefined && (
          <AppText variant="label" color="orange">
            {earlierPhrase}
          </AppText>
        )}
      </Card>
      <Card>
        <MetricRow>
          {metrics.map((metric) => (
            <Metric key={metric.label} {...metric} style={styles.metric} />
          ))}
        </MetricRow>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  metric: { flexBasis: 120 * textScale },
}));
