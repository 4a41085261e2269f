import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { useSkyGradient } from '@Hooks/Forecast/useSkyGradient';
import { usePlaceDescription } from '@Hooks/Places/usePlaces';
import { useUnits } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { isDaytime } from '@Utils/Forecast/forecastSelection';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';
import { formatTemperature } from '@Utils/unitFormat';

import { PlaceAlertBadge } from './PlaceAlertBadge';

interface PlaceOptionProps {
  place: Place;
  isSelected: boolean;
  onPress: () => void;
}

/** A row of `PlaceSwitcher`: the place's temperature and alert, on its sky. */
export function PlaceOption({ place, isSelected, onPress }: PlaceOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const units = useUnits();
  const now = useNow();
  const describePlace = usePlaceDescription();
  const { data: forecast, isStale, isFromLastLocation } = useReconciledForecast(place);
  const skyGradient = useSkyGradient(forecast);
  const age = forecast && isStale && formatAge(forecast.fetchedAt, now);
  const details = joinDetails([
    describePlace(place),
    isFromLastLocation ? t('states.lastLocation') : age,
  ]);

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <LinearGradient colors={skyGradient} style={styles.sky}>
        <View style={styles.row}>
          <View style={styles.text}>
            <View style={styles.row}>
              {isSelected && <Icon name="checkmark-circle" size={18} color="onAccent" />}
              <AppText variant="heading" color="onAccent">
                {place.name}
              </AppText>
            </View>
            {details !== '' && (
              <AppText variant="caption" color="onAccent">
                {details}
              </AppText>
            )}
          </View>
          {forecast && !isLargeText && (
            <WeatherIcon
              isOnDark
              weatherCode={forecast.current.weatherCode}
              isDay={isDaytime(forecast, now)}
              size={36}
            />
          )}
          <AppText variant="title" color="onAccent" style={styles.temperature}>
            {formatTemperature(forecast?.current.tempC ?? null, units)}
          </AppText>
        </View>
        <PlaceAlertBadge place={place} />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createStyles(({ outline }) => ({
  sky: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card, ...outline },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flex: 1 },
  temperature: { flexShrink: 0 },
}));
