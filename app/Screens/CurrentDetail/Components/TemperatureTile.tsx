import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { TemperatureRangeBar } from '@Components/Forecast/TemperatureRangeBar';
import { DetailTile } from '@Components/Forecast/Tiles/DetailTile';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useUnits } from '@Hooks/useUnits';
import type { CurrentObs, Forecast } from '@Types/forecast';
import { selectToday } from '@Utils/Forecast/forecastSelection';
import { formatTemperature } from '@Utils/unitFormat';

const MIN_NOTICEABLE_DIFFERENCE_C = 1;

function classifyFeelsLike({
  tempC,
  feelsLikeC,
}: CurrentObs): 'unknown' | 'same' | 'warmer' | 'colder' {
  if (tempC === null || feelsLikeC === null) return 'unknown';
  if (Math.abs(feelsLikeC - tempC) < MIN_NOTICEABLE_DIFFERENCE_C) return 'same';
  return feelsLikeC > tempC ? 'warmer' : 'colder';
}

export function TemperatureTile({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const units = useUnits();
  const { current } = forecast;
  const { minC = null, maxC = null } = selectToday(forecast, useNow()) ?? {};
  return (
    <DetailTile
      icon="thermometer-outline"
      title={t('temperature.title')}
      value={formatTemperature(current.tempC, units)}
      picture={
        minC !== null &&
        maxC !== null && (
          <View style={styles.range}>
            <AppText variant="axis" color="textSecondary">
              {formatTemperature(minC, units)}
            </AppText>
            <TemperatureRangeBar
              minC={minC}
              maxC={maxC}
              domainC={[minC, maxC]}
              markerC={current.tempC}
            />
            <AppText variant="axis" color="textSecondary">
              {formatTemperature(maxC, units)}
            </AppText>
          </View>
        )
      }
      sentence={t(`temperature.${classifyFeelsLike(current)}`, {
        temperature: formatTemperature(current.feelsLikeC, units),
      })}
    />
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
