import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconSquare } from '@Components/IconSquare';
import { Card } from '@Components/Layout/Card';
import { Metric, MetricRow } from '@Components/Metric';
import { Notice } from '@Components/Notice';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import {
  formatCellHail,
  formatCellRotation,
  formatCellTitle,
  formatCellTop,
  formatMotionClause,
  formatOffset,
  getCellAppearance,
} from '@Utils/LocalRadar/stormCellFormat';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';

import { type PlaceProps, useArrivalText } from '../hooks/useArrivalText';

export function CellSummary({ cell, ...placeProps }: PlaceProps & { cell: TimedCell }): ReactNode {
  const { t } = useTranslation('localRadar', { keyPrefix: 'cell' });
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const units = useUnits();
  const { placeName, formatSentence } = useArrivalText(placeProps);
  const { hasTornadoSignature } = cell;
  const signature = t(hasTornadoSignature ? 'detected' : 'notDetected');
  const metrics = [
    { label: t('hail'), value: formatCellHail(cell, units) },
    { label: t('rotation'), value: formatCellRotation(cell) },
    {
      label: t('tornadoSignature'),
      value: hasTornadoSignature === null ? t('unknown') : signature,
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
        <View style={styles.heading}>
          {!isLargeText && (
            <IconSquare {...getCellAppearance(cell)} isFilled={cell.isSignificant} />
          )}
          <AppText variant="heading">{formatCellTitle(cell, units)}</AppText>
        </View>
        <AppText>
          {position} <AppText variant="label">{formatSentence(cell)}</AppText>
        </AppText>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  metric: { flexBasis: 120 * textScale },
}));
