import { LinearGradient } from 'expo-linear-gradient';
import { type ComponentType, memo, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { GridCell } from '@Components/Layout/GridCell';
import { useContentStyle } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { LastLocationAlertsNotice } from '@Components/Places/LastLocationAlertsNotice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { CONTENT_COLUMN } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useUrgentAlert } from '@Hooks/Alerts/useUrgentAlert';
import { useSkyGradient } from '@Hooks/Forecast/useSkyGradient';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import { type CardType, dashboardStore, listVisibleCardTypes } from '@Stores/dashboardStore';

import type { DashboardCardProps } from '../cardProps';
import { useStyles } from '../styles';
import { AlertsCard } from './AlertsCard';
import { AviationCard } from './AviationCard';
import { CurrentCard } from './CurrentCard';
import { DailyCard } from './DailyCard';
import { DashboardHeader } from './DashboardHeader';
import { EditPrompt } from './EditPrompt';
import { HourlyCard } from './HourlyCard';
import { RadarCard } from './RadarCard';
import { UrgentAlertCard } from './UrgentAlertCard';

const CARDS: Record<CardType, ComponentType<DashboardCardProps>> = {
  current: memo(CurrentCard),
  hourly: memo(HourlyCard),
  daily: memo(DailyCard),
  aviation: memo(AviationCard),
  radar: memo(RadarCard),
  alerts: memo(AlertsCard),
};

const FORECAST_CARD_TYPES: CardType[] = ['current', 'hourly', 'daily'];
const COLUMN_CARD_TYPES: CardType[] = ['daily', 'radar'];

/** The forecast cards share one request, so only the first of them reports its failure. */
function omitRepeatedFailures(cardTypes: CardType[]): CardType[] {
  const repeatedTypes = cardTypes.filter((type) => FORECAST_CARD_TYPES.includes(type)).slice(1);
  return cardTypes.filter((type) => !repeatedTypes.includes(type));
}

export function PlaceDashboard({ place }: DashboardCardProps): ReactNode {
  const styles = useStyles();
  const { colors, isHighContrast } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const footerStyle = useContentStyle();
  const refreshProps = usePullToRefresh();
  const query = useForecastQuery(place);
  const [skyTop, skyBottom] = useSkyGradient(query.data);
  const [heroHeight, setHeroHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const hasUrgentAlert = useUrgentAlert(place) !== undefined;
  const visibleTypes = listVisibleCardTypes(
    useStoreState(dashboardStore, (state) => state.cards),
  ).filter((type) => type !== 'alerts' || !hasUrgentAlert);
  const cardTypes =
    query.isOffline && !query.data ? omitRepeatedFailures(visibleTypes) : visibleTypes;
  const hasHero = cardTypes[0] === 'current';

  return (
    <View style={styles.screen}>
      <View style={[styles.overscrollBackdrop, { backgroundColor: skyTop }]} />
      <DashboardHeader query={query} skyColor={skyTop} isCollapsed={isCollapsed} />
      <ScrollView
        testID="dashboard-scroll"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} tintColor={colors.onAccent} />}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > heroHeight)}
      >
        <View onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>
          {/* In the fixed header, the status would take a quarter of a narrow screen. */}
          {isNarrowLayout && (
            <View style={[CONTENT_COLUMN, { backgroundColor: skyTop }]}>
              <UpdateStatus query={query} color="onAccent" />
            </View>
          )}
          {hasUrgentAlert && (
            <View style={{ backgroundColor: skyTop }}>
              <View style={CONTENT_COLUMN}>
                <UrgentAlertCard place={place} />
              </View>
            </View>
          )}
          {hasHero && (
            <LinearGradient colors={[skyTop, skyBottom]}>
              <View style={styles.hero}>
                <CurrentCard isOnSky place={place} />
              </View>
            </LinearGradient>
          )}
        </View>
        <View>
          {!isCollapsed && (
            <LinearGradient
              colors={[hasHero ? skyBottom : skyTop, isHighContrast ? skyTop : colors.background]}
              style={styles.skyFade}
            />
          )}
          <View style={styles.cards}>
            <OutdatedPositionNotice place={place} />
            <LastLocationAlertsNotice place={place} />
            <WrapRow variant="tiles">
              {cardTypes.slice(hasHero ? 1 : 0).map((type) => {
                const DashboardCard = CARDS[type];
                return (
                  <GridCell key={type} isFullWidth={!COLUMN_CARD_TYPES.includes(type)}>
                    <DashboardCard place={place} />
                  </GridCell>
                );
              })}
            </WrapRow>
            <EditPrompt isEmpty={cardTypes.length === 0} />
          </View>
        </View>
        <View style={footerStyle}>
          {query.data && <ForecastFooter source={query.data.source} />}
        </View>
      </ScrollView>
    </View>
  );
}
