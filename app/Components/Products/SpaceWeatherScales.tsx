import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';

import { AppText } from '../AppText';
import { ScaleForecast } from './ScaleForecast';
import { formatLevelName, getLevelHue } from './scaleLevels';

const LEVELS = [1, 2, 3, 4, 5];

function ScaleRow({ scale, level }: { scale: 'R' | 'S' | 'G'; level: number | null }): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().hues[getLevelHue(level)].fill };
  const name = t(`scales.${scale}`);
  const code = `${scale}${level ?? ''}`;
  return (
    <View accessible aria-label={`${name}, ${code}, ${formatLevelName(level)}`} style={styles.row}>
      <View style={[styles.code, fill]}>
        <AppText variant="heading" color="onFill">
          {code}
        </AppText>
      </View>
      <View style={styles.details}>
        <WrapRow variant="justified">
          <AppText variant="label">{name}</AppText>
          <AppText color="textSecondary">{formatLevelName(level)}</AppText>
        </WrapRow>
        <View style={styles.meter}>
          {LEVELS.map((step) => (
            <View key={step} style={[styles.step, step <= (level ?? 0) && fill]} />
          ))}
        </View>
      </View>
    </View>
  );
}

export function SpaceWeatherScales({
  scales,
}: {
  scales: ApiSchemas['SpaceWeatherScales'];
}): ReactNode {
  return (
    <>
      <ScaleRow scale="R" level={scales.radioBlackoutLevel} />
      <ScaleRow scale="S" level={scales.radiationLevel} />
      <ScaleRow scale="G" level={scales.geomagneticLevel} />
      {scales.forecast.length > 0 && <ScaleForecast days={scales.forecast} />}
    </>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: isLargeText
    ? { gap: SPACING.xs, paddingBottom: SPACING.sm }
    : { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  code: {
    alignSelf: isLargeText ? 'flex-start' : 'auto',
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  details: { flex: isLargeText ? undefined : 1, gap: SPACING.sm },
  meter: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.surfaceRaised },
}));
