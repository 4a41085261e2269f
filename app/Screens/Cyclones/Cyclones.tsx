import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCyclonesQuery } from '@Api/Outlooks/outlookQueries';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Screen } from '@Components/Layout/Screen';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';
import type { Cyclone } from '@Types/outlook';
import { findClosestApproach } from '@Utils/Outlooks/closestApproach';

import { ApproachCard } from './Components/ApproachCard';
import { CycloneMap } from './Components/CycloneMap';
import { TrackCard } from './Components/TrackCard';

export function Cyclones({ navigation, route }: ScreenProps<'Cyclones'>): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'cyclones' });
  const now = useNow();
  const place = useSelectedPlace();
  const query = useCyclonesQuery();
  const isOutdated = query.isOffline || query.isStale;

  const getDistanceM = ({ track }: Cyclone): number =>
    (place && findClosestApproach(track, place, now)?.distanceM) ?? Number.MAX_VALUE;
  const cyclones = [...(query.data?.cyclones ?? [])].sort(
    (first, second) => getDistanceM(first) - getDistanceM(second),
  );
  const stormId = route.params?.stormId ?? cyclones[0]?.id;
  const cyclone = cyclones.find(({ id }) => id === stormId);

  function renderCyclone(): ReactNode {
    if (stormId === undefined && !isOutdated) {
      return <EmptyState icon="aperture" hue="pink" message={t('none')} detail={t('noneDetail')} />;
    }
    if (!cyclone || Date.parse(cyclone.expiresAt) <= now) {
      return (
        <EmptyState
          icon="alert-circle"
          hue="orange"
          message={t('unavailable')}
          detail={t('unavailableDetail')}
        />
      );
    }
    return (
      <>
        {place && <OutdatedPositionNotice place={place} />}
        <ApproachCard cyclone={cyclone} place={place} />
        <CycloneMap cyclone={cyclone} place={place} />
        <TrackCard cyclone={cyclone} />
      </>
    );
  }

  return (
    <Screen isRefreshable title={t('title')} headerActions={<PlaceSwitcher />}>
      <OutdatedStatus query={query} />
      {stormId !== undefined && cyclones.some(({ id }) => id !== stormId) && (
        <ChipGroup
          label={t('selector')}
          options={cyclones.map(({ id }) => id)}
          value={stormId}
          getOptionLabel={(optionId) =>
            cyclones.find(({ id }) => id === optionId)?.name ?? optionId
          }
          onChange={(selectedId) => navigation.setParams({ stormId: selectedId })}
        />
      )}
      <QueryContent query={query} skeletonHeights={[160, 330, 220]}>
        {renderCyclone}
      </QueryContent>
      {query.data && <SourceFooter source={query.data.source} query={query} />}
    </Screen>
  );
}
