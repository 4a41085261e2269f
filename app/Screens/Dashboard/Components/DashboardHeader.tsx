import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { NavigationButton } from '@Components/Layout/NavigationButton';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Place } from '@Types/place';

import { DashboardActions } from './DashboardActions';
import { PlaceStatus } from './PlaceStatus';
import { RollingTemperature } from './RollingTemperature';

/** In a narrower window, the temperature would truncate most place names. */
const TEMPERATURE_MIN_WINDOW_WIDTH = 360;

interface DashboardHeaderProps {
  place: Place;
  /** The large temperature has scrolled away, so the header shows it. */
  isScrolled: boolean;
}

export function DashboardHeader({ place, isScrolled }: DashboardHeaderProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const canFitTemperature =
    useWindowDimensions().width >= TEMPERATURE_MIN_WINDOW_WIDTH && !isNarrowLayout;
  const { top } = useSafeAreaInsets();
  const tempC = useForecastQuery(place).data?.current.tempC ?? null;

  return (
    <View style={[styles.header, { paddingTop: top + SPACING.xs }]}>
      <View style={styles.titleRow}>
        <NavigationButton variant="sky" />
        <PlaceSwitcher variant="title" />
        {canFitTemperature && isScrolled && tempC !== null && <RollingTemperature tempC={tempC} />}
        {!isNarrowLayout && <DashboardActions />}
      </View>
      {!isNarrowLayout && <PlaceStatus place={place} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
