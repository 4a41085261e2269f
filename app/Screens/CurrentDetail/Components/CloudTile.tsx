import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailTile } from '@Components/Forecast/Tiles/DetailTile';
import { ScaleBar } from '@Components/Forecast/Tiles/ScaleBar';
import type { Forecast } from '@Types/forecast';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatPercent } from '@Utils/unitFormat';

const SCALE_HUES = ['blue', 'gray'] as const;

export function CloudTile({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const { cloudPct, weatherCode } = forecast.current;
  return (
    <DetailTile
      icon="cloud-outline"
      title={t('cloudCover')}
      value={formatPercent(cloudPct)}
      picture={<ScaleBar hues={SCALE_HUES} fraction={cloudPct === null ? null : cloudPct / 100} />}
      sentence={`${formatCondition(weatherCode)}.`}
    />
  );
}
