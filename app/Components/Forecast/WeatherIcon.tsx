import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { getWeatherIconXml } from '@Utils/Forecast/weatherIconXml';

import { Icon } from '../Icon';

interface WeatherIconProps {
  weatherCode: number | null;
  isDay: boolean;
  size: number;
  /** Defaults to the value of the active theme. */
  isOnDark?: boolean;
}

export const WeatherIcon = memo(function WeatherIcon({
  weatherCode,
  isDay,
  size,
  isOnDark,
}: WeatherIconProps): ReactNode {
  const { isDark } = useTheme();
  const idPrefix = useId();
  const xml = getWeatherIconXml({ weatherCode, isDay, isOnDark: isOnDark ?? isDark });
  return (
    <View aria-hidden>
      {xml === null ? (
        <Icon isFixedSize name="help-circle-outline" size={size} color="textSecondary" />
      ) : (
        // Differently colored copies of one icon must not share gradient IDs.
        <SvgXml xml={xml.replace(/ id="|url\(#/g, `$&${idPrefix}`)} width={size} height={size} />
      )}
    </View>
  );
});
