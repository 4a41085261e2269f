import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { useSkyGradient } from '@Hooks/Forecast/useSkyGradient';
import { selectSky, type Sky } from '@Utils/Forecast/sky';

import type { PlacePageProps } from '../../cardProps';
import { Stars, Sunlight } from './ClearSkyLight';
import { Clouds, FogBanks } from './Clouds';
import { Precipitation } from './Precipitation';

const SkyLayers = memo(function SkyLayers({
  kind,
  phase,
  cloudCount,
  precipitation,
}: Sky): ReactNode {
  return (
    <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
      {kind === 'clear' && phase === 'night' && <Stars />}
      {kind === 'clear' && phase !== 'night' && cloudCount === 0 && <Sunlight />}
      <Clouds count={cloudCount} />
      {kind === 'fog' && <FogBanks />}
      {precipitation && <Precipitation type={precipitation} />}
    </Animated.View>
  );
});

export function SkyBackdrop({ place, isSelected }: PlacePageProps): ReactNode {
  const { isHighContrast } = useTheme();
  const forecast = useReconciledForecast(place).data;
  const sky = selectSky(forecast, useNow());
  return (
    <LinearGradient testID="sky" colors={useSkyGradient(forecast)} style={StyleSheet.absoluteFill}>
      {isSelected && !isHighContrast && <SkyLayers {...sky} />}
    </LinearGradient>
  );
}
