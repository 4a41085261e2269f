import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { useTheme } from '@Contexts/ThemeContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';

import { PlaceForecast } from './Components/PlaceForecast';

export function Forecast({ navigation, route }: ScreenProps<'Forecast'>): ReactNode {
  const { t } = useTranslation('forecast');
  const { isMotionReduced } = useTheme();
  const place = useSelectedPlace();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const selectedDate = route.params?.date;

  // The chart of a newly selected day is above its row.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [selectedDate, isMotionReduced, scrollRef]);

  return (
    <Screen
      isRefreshable
      title={t('title')}
      headerActions={<PlaceSwitcher />}
      scrollRef={scrollRef}
    >
      {place ? (
        <PlaceForecast
          place={place}
          selectedDate={selectedDate}
          onSelectDate={(date) => navigation.setParams({ date })}
        />
      ) : (
        <NoPlaceState />
      )}
    </Screen>
  );
}
