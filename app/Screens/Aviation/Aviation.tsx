import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useStationQuery } from '@Api/Aviation/stationQuery';
import { AppText } from '@Components/AppText';
import { NearestStations } from '@Components/Aviation/NearestStations';
import { Screen } from '@Components/Layout/Screen';
import { ListSection } from '@Components/Lists/ListSection';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { useTimeFormat } from '@Hooks/useUnits';
import { aviationStore } from '@Stores/aviationStore';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';
import { joinDetails } from '@Utils/text';
import { formatTime } from '@Utils/timeFormat';
import { showToast } from '@Utils/toast';

import { AviationToolbar } from './Components/AviationToolbar';
import { HeaderActions } from './Components/HeaderActions';
import { DeferredStationCard } from './Components/StationCard';
import { StationLookupForm } from './Components/StationLookupForm';
import { useStationLookup } from './hooks/useStationLookup';

/** The cards that can be visible in the first frame. */
const INITIAL_CARD_COUNT = 2;

export function Aviation(): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const { isMotionReduced } = useTheme();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const place = useSelectedPlace();
  const { lookupIds, addStations } = useStationLookup();
  const favouriteIds = useStoreState(aviationStore, (state) => state.favourites)
    .map(({ icao }) => icao)
    .filter((icao) => !lookupIds.includes(icao));
  const shownIds = [...lookupIds, ...favouriteIds];
  const firstId = shownIds[0] ?? null;
  const firstQuery = useStationQuery(firstId);
  const now = useNow();
  const timeFormat = useTimeFormat();
  const isNarrowLayout = useIsNarrowLayout();
  const isOutdated = firstQuery.isOffline || firstQuery.isStale;
  const subtitle = joinDetails([
    !isOutdated &&
      firstQuery.data &&
      t('common:states.updated', { time: formatTime(firstQuery.data.fetchedAt, timeFormat) }),
    t('clock', { time: formatZuluTime(now) }),
  ]);

  function addSuggestion(stationId: string): void {
    const errorMessage = addStations([stationId]);
    if (errorMessage) showToast(errorMessage);
    else scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  function renderCard(stationId: string): ReactNode {
    return (
      <DeferredStationCard
        key={stationId}
        stationId={stationId}
        isDeferred={shownIds.indexOf(stationId) >= INITIAL_CARD_COUNT}
        hasOwnStatus={stationId !== firstId}
        isScreenOffline={firstQuery.isOffline}
      />
    );
  }

  return (
    <Screen
      isRefreshable
      title={t('title')}
      subtitle={
        !isNarrowLayout && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )
      }
      headerActions={<HeaderActions hasStations={firstId !== null} />}
      scrollRef={scrollRef}
    >
      <StationLookupForm>
        <AviationToolbar />
        <OutdatedStatus query={firstQuery} />
        <UnparsedStoreNotice store={aviationStore} />
        {lookupIds.map(renderCard)}
        {favouriteIds.length > 0 && (
          <ListSection title={t('favourites.title')}>{favouriteIds.map(renderCard)}</ListSection>
        )}
        {firstId === null && (
          <EmptyState
            isCompact={place !== undefined}
            icon="airplane"
            hue="green"
            message={t('empty.message')}
            detail={t('empty.detail', { max: MAX_LOOKUP_STATION_COUNT })}
          />
        )}
        {place && <NearestStations place={place} excludedIds={shownIds} onSelect={addSuggestion} />}
      </StationLookupForm>
      <SourceFooter
        source={firstQuery.data?.source ?? PROVIDER_NAMES.aviation}
        query={isNarrowLayout ? firstQuery : undefined}
      />
    </Screen>
  );
}
