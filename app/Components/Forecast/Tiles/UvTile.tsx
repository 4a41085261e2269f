import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { describeSunProtection, formatUvLevel } from '@Utils/Forecast/uvIndex';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import { ScaleBar } from './ScaleBar';
import type { ForecastTileProps } from './tileProps';

const SCALE_HUES = ['green', 'yellow', 'orange', 'red', 'purple'] as const;
const SCALE_MAX_INDEX = 12;

export function UvTile({ forecast, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation('currentDetail');
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const { uvIndex } = forecast.current;
  return (
    <DetailTile
      icon="sunny-outline"
      title={t('uv.title')}
      value={uvIndex === null ? MISSING_VALUE : `${Math.round(uvIndex)} ${formatUvLevel(uvIndex)}`}
      picture={
        <ScaleBar
          hues={SCALE_HUES}
          fraction={uvIndex === null ? null : uvIndex / SCALE_MAX_INDEX}
        />
      }
      sentence={describeSunProtection(forecast, now, timeFormat)}
      onPress={onPress}
    />
  );
}
