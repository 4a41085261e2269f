import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '@Hooks/useUnits';
import { formatPercent, formatTemperature } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import { ScaleBar } from './ScaleBar';
import type { ForecastTileProps } from './tileProps';

const SCALE_HUES = ['yellow', 'teal', 'blue'] as const;
const HUMID_MIN_DEW_POINT_C = 16;
const OPPRESSIVE_MIN_DEW_POINT_C = 21;

function classifyDewPoint(dewPointC: number | null): 'unknown' | 'dry' | 'humid' | 'oppressive' {
  if (dewPointC === null) return 'unknown';
  if (dewPointC >= OPPRESSIVE_MIN_DEW_POINT_C) return 'oppressive';
  return dewPointC >= HUMID_MIN_DEW_POINT_C ? 'humid' : 'dry';
}

export function HumidityTile({ forecast, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation(['currentDetail', 'weather']);
  const units = useUnits();
  const { humidityPct, dewPointC } = forecast.current;
  return (
    <DetailTile
      icon="water-outline"
      title={t('weather:humidity')}
      value={formatPercent(humidityPct)}
      picture={
        <ScaleBar hues={SCALE_HUES} fraction={humidityPct === null ? null : humidityPct / 100} />
      }
      sentence={t(`humidity.${classifyDewPoint(dewPointC)}`, {
        dewPoint: formatTemperature(dewPointC, units),
      })}
      onPress={onPress}
    />
  );
}
