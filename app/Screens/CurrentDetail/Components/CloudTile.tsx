import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailTile } from '@Components/Forecast/Tiles/DetailTile';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Forecast } from '@Types/forecast';
import { isDaytime } from '@Utils/Forecast/forecastSelection';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatPercent } from '@Utils/unitFormat';

const ICON_SIZE = 52;

export function CloudTile({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const { iconScale } = useTheme();
  const isDay = isDaytime(forecast, useNow());
  const { cloudPct, weatherCode } = forecast.current;
  return (
    <DetailTile
      icon="cloud-outline"
      title={t('cloudCover')}
      value={formatPercent(cloudPct)}
      isPictureSquare
      picture={<WeatherIcon weatherCode={weatherCode} isDay={isDay} size={ICON_SIZE * iconScale} />}
      sentence={`${formatCondition(weatherCode)}.`}
    />
  );
}
