import { HIGH_CONTRAST_SKY, SKY_GRADIENTS, type SkyGradient } from '@Constants/weatherColors';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Forecast } from '@Types/forecast';
import { isDaytime } from '@Utils/Forecast/forecastSelection';
import { getCondition } from '@Utils/Forecast/weatherConditions';

export function useSkyGradient(forecast: Forecast | undefined): SkyGradient {
  const now = useNow();
  if (useTheme().isHighContrast) return HIGH_CONTRAST_SKY;
  const gradients = SKY_GRADIENTS[getCondition(forecast?.current.weatherCode ?? null).sky];
  return forecast && isDaytime(forecast, now) ? gradients.day : gradients.night;
}
