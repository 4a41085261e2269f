import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useForecastQuery } from '@Api/forecastQuery';
import { AppText } from '@Components/AppText';
import { WeatherIcon } from '@Components/Forecast/WeatherIcon';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import { positionStore } from '@Stores/positionStore';
import { useStoreState } from '@Stores/useStore';
import type { Place } from '@Types/place';
import { isDaytime } from '@Utils/forecastSelection';
import { formatAge, formatTime } from '@Utils/timeFormat';
import { formatTemperature } from '@Utils/unitFormat';

interface PlaceRowProps {
  place: Place;
  isSelected: boolean;
  dragHandle: ReactNode;
  onSelect: () => void;
  onEdit: () => void;
}

export function PlaceRow({
  place,
  isSelected,
  dragHandle,
  onSelect,
  onEdit,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const { data: forecast, isOld } = useForecastQuery(place);
  const timeFormat = useTimeFormat(forecast?.timeZone);
  const isPositionOutdated = useStoreState(positionStore, (state) => state.isOutdated);
  const description = place.isCurrentLocation
    ? t(isPositionOutdated ? 'lastKnownPosition' : 'followsDevice')
    : place.region;

  return (
    <View testID="place-row" style={[styles.row, isSelected && styles.selected]}>
      <Touchable aria-selected={isSelected} onPress={onSelect} style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="heading">{place.name}</AppText>
          {forecast && <AppText variant="captionStrong">{formatTime(now, timeFormat)}</AppText>}
          {description ? (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        <View style={styles.weather}>
          <View style={styles.group}>
            {forecast && (
              <WeatherIcon
                weatherCode={forecast.current.weatherCode}
                isDay={isDaytime(forecast, now)}
                size={36}
              />
            )}
            <AppText variant="title">
              {formatTemperature(forecast?.current.tempC ?? null, units)}
            </AppText>
          </View>
          {forecast && isOld && (
            <AppText variant="captionStrong" color="orange">
              {formatAge(forecast.fetchedAt, now)}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.group}>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('editLabel', { name: place.name })}
          onPress={onEdit}
        />
        {dragHandle}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  selected: { backgroundColor: colors.accentTint },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190 * textScale,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale },
  weather: { alignItems: 'flex-end' },
  group: { flexDirection: 'row', alignItems: 'center' },
}));
