import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { joinDetails } from '@Utils/text';
import { formatWindSpeed } from '@Utils/unitFormat';

import { WindArrow } from '../WindArrow';
import { DetailTile } from './DetailTile';
import type { ForecastTileProps } from './tileProps';

const DIAL_SIZE = 56;
const TICK_ANGLES_DEG = Array.from({ length: 24 }, (_, index) => index * 15);

function WindDial({ directionDeg }: { directionDeg: number | null }): ReactNode {
  const { colors, hues, iconScale } = useTheme();
  const size = DIAL_SIZE * iconScale;
  return (
    <View style={{ padding: size / 8 }}>
      <Svg width={size} height={size} viewBox="-32 -32 64 64" style={StyleSheet.absoluteFill}>
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-32}
            y2={angleDeg % 90 === 0 ? -25 : -28}
            stroke={angleDeg === 0 ? hues.red.fill : colors.outline}
            strokeWidth={angleDeg % 90 === 0 ? 2 : 1}
            transform={`rotate(${angleDeg})`}
          />
        ))}
      </Svg>
      <WindArrow directionDeg={directionDeg} size={size * 0.75} />
    </View>
  );
}

export function WindTile({ forecast, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation(['currentDetail', 'weather']);
  const units = useUnits();
  const { windKt, windDirDeg, gustKt } = forecast.current;

  function getSentence(): string {
    const gust = formatWindSpeed(gustKt, units);
    if (windDirDeg === null) return gustKt === null ? t('wind.unknown') : t('wind.gusts', { gust });
    const directions = t('wind.directions', { returnObjects: true });
    const direction =
      directions[Math.round((windDirDeg / 360) * directions.length) % directions.length];
    return t(gustKt === null ? 'wind.direction' : 'wind.directionAndGusts', {
      direction,
      gust,
    });
  }

  return (
    <DetailTile
      icon="navigate-outline"
      title={joinDetails([t('weather:wind'), windDirDeg !== null && `${windDirDeg}°`])}
      value={formatWindSpeed(windKt, units)}
      isPictureSquare
      picture={<WindDial directionDeg={windDirDeg} />}
      sentence={getSentence()}
      onPress={onPress}
    />
  );
}
