import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { PlaceAlertBadge } from '@Components/Places/PlaceAlertBadge';
import { LastLocationBadge } from '@Components/States/LastLocationBadge';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { useSkyGradient } from '@Hooks/Forecast/useSkyGradient';
import { usePlaceDescription } from '@Hooks/Places/usePlaces';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { isDaytime, selectToday } from '@Utils/Forecast/forecastSelection';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatAge, formatTime } from '@Utils/timeFormat';
import { formatTemperature } from '@Utils/unitFormat';

const ICON_SIZE = 44;
/** In a narrower window, the icon would wrap most names. */
const ICON_MIN_WINDOW_WIDTH = 360;

/** A place's name, local time and current weather, on its sky gradient. */
export function PlaceSummary({
  place,
  isSelected,
}: {
  place: Place;
  isSelected: boolean;
}): ReactNode {
  const { t } = useTranslation(['weather', 'common']);
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const describePlace = usePlaceDescription();
  const query = useReconciledForecast(place);
  const { data: forecast, isStale, isFromLastLocation } = query;
  const emptyMessage = query.isOffline ? formatFailure(query) : t('common:states.loading');
  const timeFormat = useTimeFormat(forecast?.timeZone);
  const hasIcon = useWindowDimensions().width >= ICON_MIN_WINDOW_WIDTH;
  const today = forecast && selectToday(forecast, now);
  const range = today && {
    high: formatTemperature(today.maxC, units),
    low: formatTemperature(today.minC, units),
  };
  const ageBadge = forecast && isStale && (
    <Badge
      variant="tinted"
      hue="orange"
      icon="time-outline"
      label={formatAge(forecast.fetchedAt, now)}
    />
  );

  return (
    <LinearGradient colors={useSkyGradient(forecast)} style={styles.sky}>
      <WrapRow variant="justified">
        <View style={styles.text}>
          <View style={styles.group}>
            {isSelected && <Icon name="checkmark-circle" size={18} color="onAccent" />}
            <AppText variant="heading" color="onAccent">
              {place.name}
            </AppText>
          </View>
          <AppText variant="caption" color="onAccent">
            {describePlace(place)}
          </AppText>
        </View>
        {forecast && (
          <View style={styles.group}>
            {hasIcon && (
              <WeatherIcon
                isOnDark
                weatherCode={forecast.current.weatherCode}
                isDay={isDaytime(forecast, now)}
                size={ICON_SIZE}
              />
            )}
            <AppText variant="display" color="onAccent">
              {formatTemperature(forecast.current.tempC, units)}
            </AppText>
          </View>
        )}
      </WrapRow>
      <WrapRow variant="justified">
        <AppText variant="captionStrong" color="onAccent">
          {forecast
            ? joinDetails([
                formatTime(now, timeFormat),
                formatCondition(forecast.current.weatherCode),
              ])
            : emptyMessage}
        </AppText>
        {range && (
          <AppText variant="caption" color="onAccent" aria-label={t('highAndLow', range)}>
            {t('highAndLowShort', range)}
          </AppText>
        )}
      </WrapRow>
      <PlaceAlertBadge place={place}>
        {isFromLastLocation ? <LastLocationBadge /> : ageBadge}
      </PlaceAlertBadge>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  sky: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * textScale, minHeight: ICON_SIZE },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
