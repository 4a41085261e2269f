import type { PropsWithChildren, ReactNode } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNow } from '@Contexts/NowContext';
import { SkyThemeProvider } from '@Contexts/ThemeContext';
import type { Place } from '@Types/place';
import { selectSky } from '@Utils/Forecast/sky';

export function PlaceSkyTheme({ place, children }: PropsWithChildren<{ place: Place }>): ReactNode {
  const { phase } = selectSky(useForecastQuery(place).data, useNow());
  return <SkyThemeProvider isNight={phase === 'night'}>{children}</SkyThemeProvider>;
}
