import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryResult } from '@Api/useServerQuery';
import { AppText } from '@Components/AppText';
import { NavigationButton } from '@Components/Layout/NavigationButton';
import { SystemBarStyle } from '@Components/Layout/SystemBarStyle';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { CONTENT_COLUMN, SPACING, TRANSITION_DURATION_MS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { formatTemperature } from '@Utils/unitFormat';

import { DashboardActions } from './DashboardActions';

interface DashboardHeaderProps {
  query: QueryResult<Forecast>;
  skyColor: string;
  /** True after the hero scrolls out of view: the header is opaque and shows the temperature. */
  isCollapsed: boolean;
}

export function DashboardHeader({ query, skyColor, isCollapsed }: DashboardHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const isNarrowLayout = useIsNarrowLayout();
  const { top } = useSafeAreaInsets();
  const backgroundColor = isCollapsed ? colors.background : skyColor;
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: TRANSITION_DURATION_MS }),
  }));
  const color = isCollapsed ? undefined : 'onAccent';

  return (
    <Animated.View style={[{ paddingTop: top + SPACING.sm }, backgroundStyle]}>
      {!isCollapsed && <SystemBarStyle statusBar="light" />}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <NavigationButton variant={isCollapsed ? 'surface' : 'sky'} />
          <PlaceSwitcher variant="title" color={color} />
          {isCollapsed && !isNarrowLayout && query.data && (
            <AppText variant="title" color="textSecondary" style={styles.temperature}>
              {formatTemperature(query.data.current.tempC, units)}
            </AppText>
          )}
          {!isCollapsed && !isNarrowLayout && <DashboardActions />}
        </View>
        {!isNarrowLayout && <UpdateStatus query={query} color={color} />}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(() => ({
  content: { ...CONTENT_COLUMN, gap: SPACING.xs, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  temperature: { flexShrink: 0 },
}));
