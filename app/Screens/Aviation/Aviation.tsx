import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStationQuery } from '@Api/Aviation/stationQuery';
import { AppText } from '@Components/AppText';
import { NearestStations } from '@Components/Aviation/NearestStations';
import { Heading } from '@Components/Heading';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { SPACING } from '@Constants/layout';
import { MIN_SEARCH_LENGTH } from '@Constants/limits';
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
import { StationCard } from './Components/StationCard';
import { StationLookupForm } from './Components/StationLookupForm';
import { StationPoller } from './Components/StationPoller';
import { useStationLookup } from './hooks/useStationLookup';

export function Aviation(): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const { isMotionReduced } = useTheme();
  const listRef = useRef<FlashListRef<string>>(null);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim().length >= MIN_SEARCH_LENGTH;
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
    else listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  function renderCard({ item: stationId }: { item: string }): ReactElement {
    return (
      <View style={{ gap: SPACING.sm }}>
        {stationId === favouriteIds[0] && <Heading>{t('favourites.title')}</Heading>}
        {/* Without `key`, a recycled cell would keep another station's selected TAF period. */}
        <StationCard
          key={stationId}
          stationId={stationId}
          hasOwnStatus={stationId !== firstId}
          isScreenOffline={firstQuery.isOffline}
        />
      </View>
    );
  }

  return (
    <ScreenFrame
      title={t('title')}
      subtitle={
        !isNarrowLayout && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )
      }
      headerActions={<HeaderActions hasStations={firstId !== null} />}
    >
      <ScreenList
        isRefreshable
        listRef={listRef}
        data={isSearching ? [] : shownIds}
        keyExtractor={(stationId) => stationId}
        renderItem={renderCard}
        ListHeaderComponent={
          <>
            <StationLookupForm text={searchText} onChangeText={setSearchText} />
            {!isSearching && (
              <>
                <AviationToolbar />
                <OutdatedStatus query={firstQuery} />
                <UnparsedStoreNotice store={aviationStore} />
              </>
            )}
          </>
        }
        ListFooterComponent={
          <>
            {!isSearching && firstId === null && (
              <EmptyState
                isCompact={place !== undefined}
                icon="airplane"
                hue="green"
                message={t('empty.message')}
                detail={t('empty.detail', { max: MAX_LOOKUP_STATION_COUNT })}
              />
            )}
            {!isSearching && place && (
              <NearestStations place={place} excludedIds={shownIds} onSelect={addSuggestion} />
            )}
            <SourceFooter
              source={firstQuery.data?.source ?? PROVIDER_NAMES.aviation}
              query={isNarrowLayout ? firstQuery : undefined}
            />
          </>
        }
      />
      {shownIds.map((stationId) => (
        <StationPoller key={stationId} stationId={stationId} />
      ))}
    </ScreenFrame>
  );
}
