import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { Heading } from '../Heading';
import { Metric, MetricRow } from '../Metric';
import { ScaleForecast } from './ScaleForecast';
import { formatLevelName, getLevelHue } from './scaleLevels';

const LEVELS = [1, 2, 3, 4, 5];

interface ScaleReading {
  scale: 'R' | 'S' | 'G';
  level: number | null;
}

interface SpaceWeatherScalesProps {
  scales: ApiSchemas['SpaceWeatherScales'];
  isOutdated: boolean;
}

function ScaleMeter({ scale, level }: ScaleReading): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().hues[getLevelHue(level)].fill };
  return (
    <View style={styles.meter}>
      <Metric
        label={t(`scales.names.${scale}`)}
        value={level === null ? MISSING_VALUE : `${scale}${level}`}
      />
      <View style={styles.steps}>
        {LEVELS.map((step) => (
          <View key={step} style={[styles.step, step <= (level ?? 0) && fill]} />
        ))}
      </View>
    </View>
  );
}

export function SpaceWeatherScales({ scales, isOutdated }: SpaceWeatherScalesProps): ReactNode {
  const { t } = useTranslation('products');
  const readings: ScaleReading[] = [
    { scale: 'R', level: scales.radioBlackoutLevel },
    { scale: 'S', level: scales.radiationLevel },
    { scale: 'G', level: scales.geomagneticLevel },
  ];

  function formatHeadline(): string {
    if (isOutdated) return t('scales.outdated');
    const events = readings
      .filter(({ level }) => level)
      .map(({ scale, level }) => t(`scales.events.${scale}`, { name: formatLevelName(level) }));
    if (events.length > 0) return events.join('\n');
    return t(readings.every(({ level }) => level === 0) ? 'scales.quiet' : 'scales.incomplete');
  }

  return (
    <>
      <Heading variant="title">{formatHeadline()}</Heading>
      <MetricRow>
        {readings.map((reading) => (
          <ScaleMeter key={reading.scale} {...reading} />
        ))}
      </MetricRow>
      {scales.forecast.length > 0 && <ScaleForecast days={scales.forecast} />}
    </>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  meter: { flexGrow: 1, flexBasis: 76 * textScale, gap: SPACING.xs },
  steps: { flexDirection: 'row', gap: 3 },
  step: {
    flex: 1,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
    ...outline,
  },
}));
