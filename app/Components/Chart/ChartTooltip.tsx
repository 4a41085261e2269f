import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';
import { Metric } from '../Metric';
import type { HourDetails } from './useHourDetails';

/** One per metric. Fixed widths keep the tooltip's height constant during a drag. */
const COLUMN_WIDTHS = [124, 76, 76];

export function ChartTooltip({ details }: { details: HourDetails }): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  return (
    <View testID="chart-tooltip" style={styles.tooltip}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="label">{details.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details.wind}
          </AppText>
        </View>
        <AppText variant="title" style={styles.temperature}>
          {details.temperature}
        </AppText>
      </View>
      <View style={styles.metrics}>
        {details.metrics.map((metric, index) => (
          <Metric
            key={metric.label}
            {...metric}
            style={{
              flexGrow: COLUMN_WIDTHS[index],
              flexBasis: (COLUMN_WIDTHS[index] ?? 0) * textScale,
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tooltip: {
    gap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  temperature: { flexShrink: 0 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
}));
