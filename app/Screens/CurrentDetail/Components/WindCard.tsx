import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { CompassRose } from '@Components/CompassRose';
import { Card } from '@Components/Layout/Card';
import { Metric } from '@Components/Metric';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { CurrentObs } from '@Types/forecast';
import { formatCompassPoint, formatWindSpeed, MISSING_VALUE } from '@Utils/unitFormat';

export function WindCard({ current }: { current: CurrentObs }): ReactNode {
  const { t } = useTranslation(['currentDetail', 'weather']);
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const { windDirDeg } = current;
  const direction =
    windDirDeg === null
      ? MISSING_VALUE
      : t('directionValue', { point: formatCompassPoint(windDirDeg), degrees: windDirDeg });

  return (
    <Card title={t('weather:wind')} style={styles.card}>
      <View style={styles.content}>
        <View style={styles.metrics}>
          <Metric label={t('speed')} value={formatWindSpeed(current.windKt, units)} />
          <Metric label={t('weather:gusts')} value={formatWindSpeed(current.gustKt, units)} />
          <Metric label={t('direction')} value={direction} />
        </View>
        <View aria-hidden>
          <CompassRose size={116}>
            {windDirDeg !== null && (
              // The unrotated arrow represents a wind from 0° and points downwind.
              <G transform={`rotate(${windDirDeg})`} fill={colors.accentText}>
                <Circle cy={-52} r={7} />
                <Path d="M-2.5-52h5V34H14L0 60-14 34h11.5Z" />
              </G>
            )}
          </CompassRose>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  metrics: { flexGrow: 1, gap: SPACING.sm },
}));
