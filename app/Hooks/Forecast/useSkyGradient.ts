import { HIGH_CONTRAST_SKY, SKY_GRADIENTS, type SkyGradient } from '@Constants/weatherColors';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Forecast } from '@Types/forecast';
import { selectSky } from '@Utils/Forecast/sky';

export function useSkyGradient(forecast: Forecast | undefined): SkyGradient {
  const { kind, phase } = selectSky(forecast, useNow());
  return useTheme().isHighContrast ? HIGH_CONTRAST_SKY : SKY_GRADIENTS[kind][phase];
}
