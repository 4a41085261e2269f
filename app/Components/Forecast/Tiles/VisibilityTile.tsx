import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '@Hooks/useUnits';
import { formatDistance } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import { ScaleBar } from './ScaleBar';
import type { ForecastTileProps } from './tileProps';

const SCALE_HUES = ['orange', 'gray', 'blue', 'blue'] as const;
const SCALE_MAX_M = 20_000;

const LEVELS = [
  { name: 'veryPoor', maxM: 1000 },
  { name: 'poor', maxM: 4000 },
  { name: 'moderate', maxM: 10_000 },
  { name: 'good', maxM: Infinity },
] as const;

export function VisibilityTile({ forecast, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation('currentDetail');
  const units = useUnits();
  const { visibilityM } = forecast.current;
  const level = LEVELS.find(({ maxM }) => visibilityM !== null && visibilityM < maxM);
  return (
    <DetailTile
      icon="eye-outline"
      title={t('visibility.title')}
      value={formatDistance(visibilityM, units)}
      picture={
        <ScaleBar
          hues={SCALE_HUES}
          fraction={visibilityM === null ? null : visibilityM / SCALE_MAX_M}
        />
      }
      sentence={t(level ? `visibility.${level.name}` : 'unavailable')}
      onPress={onPress}
    />
  );
}
